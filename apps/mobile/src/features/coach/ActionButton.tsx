import type { CoachAction, CoachChange } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../context/useAction';
import { Button, type IconName } from '../../ui';
import { useApplyChange } from '../plan/planChange';
import { usePlan } from '../plan/usePlan';
import { isInEffect } from './isInEffect';
import { planChangeFor } from './planChangeFor';

/** These outlast the day, so they get the quieter button. */
const LASTING: CoachChange['type'][] = ['swapForGood', 'skip'];

function MakeChange({ change, label }: { change: CoachChange; label: string }) {
  const plan = usePlan();
  const { mutate, isPending } = useAction(useApplyChange());
  const isDone = isInEffect(plan, change);
  const planChange = isDone ? undefined : planChangeFor(plan, change);
  return (
    <Button
      compact
      label={label}
      variant={planChange && !LASTING.includes(change.type) ? 'primary' : 'secondary'}
      icon={isDone ? 'checkmark' : undefined}
      disabled={!planChange}
      loading={isPending}
      onPress={() => planChange && mutate(planChange)}
    />
  );
}

export function ActionButton({ action }: { action: CoachAction }) {
  const { navigate } = useNavigation();
  const link = (icon: IconName, onPress: () => void) => (
    <Button
      compact
      variant="outline"
      tone="accent"
      label={action.label}
      icon={icon}
      onPress={onPress}
    />
  );

  switch (action.type) {
    case 'openToday':
      return link('today-outline', () => navigate('Tabs', { screen: 'Today' }));
    case 'openCheckIn':
      return link('pulse', () => navigate('CheckIn'));
    case 'openPlanned':
      return link('calendar-outline', () => navigate('PlanDay', { sessionId: action.sessionId }));
    case 'openFinished':
      return link('time-outline', () => navigate('SessionDetail', { sessionId: action.sessionId }));
    case 'openExercise':
      return link('play-circle-outline', () =>
        navigate('Exercise', { exerciseId: action.exerciseId }),
      );
    default:
      return <MakeChange change={action} label={action.label} />;
  }
}
