import { loadTrend, type History } from '@plimsoll/training';

import { useToday } from '../../../context/useClock';
import { Text } from '../../../ui';
import { NothingYet } from '../NothingYet';
import { TabPage } from '../TabPage';
import { useActivities } from '../useActivities';
import { LoadCard } from './LoadCard';

export function LoadTab({ history }: { history: History }) {
  const trends = loadTrend(history, useToday());
  const activities = useActivities(history);

  return (
    <TabPage>
      {history.length === 0 ? (
        <NothingYet
          icon="pulse"
          title="No load yet"
          message="After 28 days of training, this compares your last 7 days with your usual week."
        />
      ) : (
        <>
          {activities.map((type) => (
            <LoadCard key={type} type={type} trend={trends[type]} />
          ))}
          <Text variant="caption" tone="muted">
            Your usual week is a quarter of the last 28 days. At 1.00×, the last 7 days match it.
          </Text>
        </>
      )}
    </TabPage>
  );
}
