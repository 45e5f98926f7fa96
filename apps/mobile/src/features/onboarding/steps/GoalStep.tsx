import { GOAL_LABELS, type Goal } from '@plimsoll/training';
import { useController } from 'react-hook-form';

import type { StepProps } from '../useProfileForm';
import { ChoiceList, type Choice } from './ChoiceList';

const GOALS: Choice<Goal>[] = [
  {
    value: 'hybrid',
    icon: 'infinite',
    subtitle: 'Lift and run, spaced so that neither spoils the other',
  },
  { value: 'strength', icon: 'barbell', subtitle: 'Get stronger on the main lifts, week by week' },
  {
    value: 'running',
    icon: 'runner',
    tone: 'run',
    subtitle: 'Go further and faster, from your first jog on',
  },
];

export function GoalStep({ form: { control } }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'goal' });
  return (
    <ChoiceList
      label="Goal"
      choices={GOALS}
      titles={GOAL_LABELS}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
