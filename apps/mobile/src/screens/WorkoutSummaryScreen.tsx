import { formatDay } from '@plimsoll/training';

import { NewRecords } from '../features/session/NewRecords';
import { NotesField } from '../features/session/NotesField';
import { useSavedSession } from '../features/session/savedSession';
import { LiftsDone } from '../features/workout/summary/LiftsDone';
import { MissingRatings } from '../features/workout/summary/MissingRatings';
import { WorkoutStats } from '../features/workout/summary/WorkoutStats';
import type { ScreenProps } from '../navigation/types';
import { Button, EmptyState, Screen, ScreenHeader } from '../ui';

/** The workout is in history before this opens, and each change here is saved as it is made. */
export function WorkoutSummaryScreen({ navigation, route }: ScreenProps<'WorkoutSummary'>) {
  const session = useSavedSession(route.params.sessionId);
  const toToday = () => navigation.popTo('Tabs', { screen: 'Today' });

  if (session?.type !== 'strength') {
    return (
      <Screen>
        <EmptyState
          icon="barbell"
          title="This workout was deleted"
          message="It is no longer in your history."
          action={{ label: 'Back to Today', onPress: toToday }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={`${session.title} done`} trailing={formatDay(session.day)} />}
      footer={
        <>
          <NotesField session={session} />
          <Button label="Save workout" onPress={toToday} />
        </>
      }
    >
      <WorkoutStats session={session} />
      <NewRecords session={session} />
      <MissingRatings session={session} />
      <LiftsDone session={session} />
    </Screen>
  );
}
