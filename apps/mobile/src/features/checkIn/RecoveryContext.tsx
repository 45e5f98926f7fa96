import { formatNumber, type RecoverySample } from '@plimsoll/training';

import { Divider, Row, Stat } from '../../ui';

const MEASURES = [
  { name: 'sleepHours', label: 'Sleep', unit: 'h', decimals: 1 },
  { name: 'restingHr', label: 'Resting HR', unit: 'bpm', decimals: 0 },
  { name: 'hrv', label: 'HRV', unit: 'ms', decimals: 0 },
  { name: 'steps', label: 'Steps', unit: '', decimals: 0 },
] as const;

/** What the ring and the health store measured. It informs the trainee, and decides nothing. */
export function RecoveryContext({ samples }: { samples: readonly RecoverySample[] }) {
  const stats = MEASURES.flatMap(({ name, label, unit, decimals }) => {
    const value = samples.find((sample) => sample[name] !== undefined)?.[name];
    return value === undefined ? [] : { label, unit, value: formatNumber(value, decimals) };
  });
  if (stats.length === 0) return null;

  return (
    <>
      <Divider />
      <Row wrap justify="space-around">
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} size="h3" align="center" />
        ))}
      </Row>
    </>
  );
}
