import { capitalised } from '@plimsoll/training';

import { DecisionCard } from '../features/history/detail/DecisionCard';
import { LiftSets } from '../features/history/detail/LiftSets';
import { PlanPlace } from '../features/history/detail/PlanPlace';
import { RunOverview } from '../features/history/detail/RunOverview';
import { SessionHeading } from '../features/history/detail/SessionHeading';
import { useDeleteSession } from '../features/history/detail/useDeleteSession';
import { SessionGone } from '../features/history/SessionGone';
import { SESSION_NOUNS } from '../features/history/sessionWords';
import { ExportGpxButton } from '../features/import/export/ExportGpxButton';
import { SplitsCard } from '../features/run/summary/SplitsCard';
import { NewRecords } from '../features/session/NewRecords';
import { useSavedSession } from '../features/session/savedSession';
import { WorkoutStats } from '../features/workout/summary/WorkoutStats';
import type { ScreenProps } from '../navigation/types';
import { Button, IconButton, Screen, ScreenHeader } from '../ui';

export function SessionDetailScreen({ navigation, route }: ScreenProps<'SessionDetail'>) {
  const removal = useDeleteSession();
  // One that was deleted here stays in view while the screen slides away.
  const session = useSavedSession(route.params.sessionId) ?? removal.variables;
  if (!session) return <SessionGone />;

  const noun = SESSION_NOUNS[session.type];
  const isGoing = removal.isPending || removal.isSuccess;
  const edit = () => navigation.navigate('EditSession', { sessionId: session.id });
  return (
    <Screen
      header={
        <ScreenHeader
          title={capitalised(noun)}
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Delete ${noun}`}
              tone="danger"
              disabled={isGoing}
              onPress={() => removal.mutate(session, { onSuccess: () => navigation.goBack() })}
            />
          }
        />
      }
      footer={
        <Button label={`Edit ${noun}`} icon="create-outline" variant="secondary" onPress={edit} />
      }
    >
      <SessionHeading session={session} />
      {session.type === 'run' ? (
        <RunOverview session={session} />
      ) : (
        <WorkoutStats session={session} />
      )}
      <PlanPlace session={session} />
      {session.decision && <DecisionCard decision={session.decision} />}
      <NewRecords session={session} />
      {session.type === 'run' ? (
        <SplitsCard session={session} />
      ) : (
        session.lifts.map((lift, index) => <LiftSets key={index} lift={lift} />)
      )}
      <ExportGpxButton session={session} />
    </Screen>
  );
}
