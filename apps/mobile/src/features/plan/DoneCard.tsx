import {
  formatClock,
  formatNumber,
  formatPace,
  fromKg,
  fromKm,
  totalsOf,
  type Session,
  type Units,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useSettings } from '../../context/useRecords';
import { Card, Icon, Row, Stat, Text } from '../../ui';

function statsOf(session: Session, { weightUnit, distanceUnit }: Units) {
  const { sets, volumeKg, distanceKm, durationSec } = totalsOf([session]);
  const time = { label: 'Time', value: formatClock(durationSec) };
  if (session.type === 'strength') {
    const volume = formatNumber(fromKg(volumeKg, weightUnit));
    return [
      volumeKg > 0
        ? { label: 'Volume', value: volume, unit: weightUnit }
        : {
            label: 'Exercises',
            value: session.lifts.filter((lift) => lift.sets.length > 0).length,
          },
      time,
      { label: 'Sets', value: sets },
    ];
  }
  const distance = formatNumber(fromKm(distanceKm, distanceUnit), 2);
  const pace = formatPace(durationSec / distanceKm, distanceUnit);
  return [
    { label: 'Distance', value: distance, unit: distanceUnit },
    time,
    { label: 'Pace', value: pace, unit: `/${distanceUnit}` },
  ];
}

/** A finished session in three numbers. It opens the whole of it. */
export function DoneCard({ session }: { session: Session }) {
  const navigation = useNavigation();
  const stats = statsOf(session, useSettings());
  return (
    <Card
      tone="progress"
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <Row>
        <Icon name="checkmark-circle" size={26} tone="progress" />
        <Text variant="h2" grow>{`${session.title} done`}</Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      <Row wrap justify="space-between">
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </Row>
    </Card>
  );
}
