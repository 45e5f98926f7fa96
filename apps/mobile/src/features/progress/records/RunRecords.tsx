import {
  formatClock,
  formatPace,
  raceEstimates,
  recentBest5kSec,
  RECORD_DISTANCES_KM,
  type RunRecord,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useToday } from '../../../context/useClock';
import { useSettings, useTrainee } from '../../../context/useRecords';
import { IconTile, ListGroup, ListRow, Quantity, Stack, Text } from '../../../ui';
import { shortDate } from '../dayWords';

export function RunRecords({ records }: { records: readonly RunRecord[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const best5kSec = recentBest5kSec(useTrainee(), today);
  const notYetRun = RECORD_DISTANCES_KM.filter(
    (km) => !records.some(({ distanceKm }) => distanceKm === km),
  );
  return (
    <>
      <ListGroup title="Fastest times">
        {records.map(({ distanceKm, value, day, fromAveragePace, sessionId }) => (
          <ListRow
            key={distanceKm}
            title={`${distanceKm} km`}
            subtitle={shortDate(day, today) + (fromAveragePace ? ' · from average pace' : '')}
            leading={<IconTile icon="trophy" tone="gold" />}
            trailing={<TimeAndPace seconds={value} distanceKm={distanceKm} />}
            onPress={() => navigation.navigate('SessionDetail', { sessionId })}
          />
        ))}
        {notYetRun.map((km) => (
          <ListRow
            key={km}
            title={`${km} km`}
            subtitle={`Run ${km} km without a pause to set it`}
            leading={<IconTile icon="trophy-outline" tone="hold" />}
          />
        ))}
      </ListGroup>
      {best5kSec !== null && (
        <ListGroup title="Race estimates">
          {raceEstimates(best5kSec).map(({ name, ...race }) => (
            <ListRow key={name} accessible title={name} trailing={<TimeAndPace {...race} />} />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" tone="muted">
        {best5kSec === null
          ? 'Race estimates appear once you have a recent run of 2 km or more.'
          : 'Estimates follow your recent running, and assume that you train for the distance.'}
      </Text>
    </>
  );
}

function TimeAndPace({ seconds, distanceKm }: { seconds: number; distanceKm: number }) {
  const unit = useSettings().distanceUnit;
  return (
    <Stack gap="none" align="flex-end">
      <Quantity size="h3" value={formatClock(seconds)} />
      <Text variant="caption" tone="muted" tabular>
        {`${formatPace(seconds / distanceKm, unit)} /${unit}`}
      </Text>
    </Stack>
  );
}
