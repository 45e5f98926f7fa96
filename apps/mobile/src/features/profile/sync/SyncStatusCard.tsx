import { dayOf, formatDay, type Day } from '@plimsoll/training';
import { format } from 'date-fns/format';

import { useToday } from '../../../context/useClock';
import { useRecords } from '../../../context/useRecords';
import { Card, IconTile, Row, Stack, Text } from '../../../ui';
import { useSyncStatus } from './useSyncStatus';

function lastSynced(at: number, today: Day): string {
  const day = dayOf(at) === today ? 'today' : formatDay(dayOf(at));
  return `Last synced ${day} at ${format(at, 'HH:mm')}`;
}

export function SyncStatusCard() {
  const { label, icon, tone, advice } = useSyncStatus();
  const syncedAt = useRecords(({ index }) => index.syncedAt);
  const today = useToday();
  return (
    <Card accessible>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Stack gap="xxs" grow>
          <Text variant="h3">{label}</Text>
          {syncedAt !== null && (
            <Text variant="caption" tone="muted">
              {lastSynced(syncedAt, today)}
            </Text>
          )}
        </Stack>
      </Row>
      {advice ? <Text tone="muted">{advice}</Text> : null}
    </Card>
  );
}
