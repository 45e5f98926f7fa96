import { useSettings } from '../context/useRecords';
import { RunSummary } from '../features/run/summary/RunSummary';
import { useSavedSession } from '../features/session/savedSession';
import type { ScreenProps } from '../navigation/types';
import { EmptyState, Screen } from '../ui';

export function RunSummaryScreen({ navigation, route }: ScreenProps<'RunSummary'>) {
  const session = useSavedSession(route.params.sessionId);
  const { distanceUnit } = useSettings();
  const toToday = () => navigation.popTo('Tabs', { screen: 'Today' });

  if (session?.type === 'run') {
    // If sync changes the unit, the fields start afresh: a 5 shown in km must not save as miles.
    return <RunSummary key={distanceUnit} session={session} onDone={toToday} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="runner"
        title="This run was deleted"
        message="It is no longer in your history."
        action={{ label: 'Back to Today', onPress: toToday }}
      />
    </Screen>
  );
}
