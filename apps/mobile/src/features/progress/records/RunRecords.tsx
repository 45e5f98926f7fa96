import {
  formatClock,
  raceEstimates,
  recentBest5kSec,
  RECORD_DISTANCES_KM,
  type RunRecord,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useToday } from '../../../context/useClock';
import { useSettings, useTrainee } from '../../../context/useRecords';
import {
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Quantity,
  Stack,
  Text,
  useLargeText,
} from '../../../ui';
import { shortDate } from '../dayWords';
import { paceOver } from './recordWords';

export function RunRecords({ records }: { records: readonly RunRecord[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const trainee = useTrainee();
  const best5kSec = recentBest5kSec(trainee, today);
  const evidence =
    best5kSec === trainee.profile.recent5kSec
      ? 'the 5 km time in your profile'
      : 'your recent running';
  const notYetRun = RECORD_DISTANCES_KM.filter(
    (km) => !records.some(({ distanceKm }) => distanceKm === km),
  );
  return (
    <>
      <ListGroup title="Fastest times">
        {records.map(({ distanceKm, value, day, fromAveragePace }) => (
          <ListRow
            key={distanceKm}
            title={`${distanceKm} km`}
            subtitle={shortDate(day, today) + (fromAveragePace ? ' · from average pace' : '')}
            leading={!largeText && <IconTile icon="trophy" tone="gold" />}
            trailing={
              <>
                <TimeAndPace seconds={value} distanceKm={distanceKm} />
                <Icon name="chevron-forward" size={18} tone="muted" />
              </>
            }
            onPress={() => navigation.navigate('RunRecord', { distanceKm })}
          />
        ))}
        {notYetRun.map((km) => (
          <ListRow
            key={km}
            title={`${km} km`}
            subtitle={`Run ${km} km without a pause to set it`}
            leading={!largeText && <IconTile icon="trophy-outline" tone="hold" />}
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
          : `Estimates follow ${evidence}, and assume that you train for the distance.`}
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
        {paceOver(distanceKm, seconds, unit)}
      </Text>
    </Stack>
  );
}
