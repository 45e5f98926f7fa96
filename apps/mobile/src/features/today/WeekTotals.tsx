import { formatNumber, fromKg, fromKm, mondayOf, totalsOf } from '@plimsoll/training';

import { Row, SectionHeader, Stack, StatCard } from '../../ui';
import { usePlan } from '../plan/usePlan';
import { thisWeek } from '../plan/week';

/** What has been done since Monday, under its own heading. */
export function WeekTotals() {
  const plan = usePlan();
  const { trainee, today } = plan;
  const { weightUnit, distanceUnit } = trainee.settings;
  const monday = mondayOf(today);
  const totals = totalsOf(trainee.sessions.filter(({ day }) => day >= monday));
  const stillDue = thisWeek(plan).filter(({ due }) => due).length;
  const isBodyWeightOnly = totals.sets > 0 && totals.volumeKg === 0;
  const runs = totals.distanceKm > 0 || trainee.profile.goal !== 'strength';

  return (
    <Stack gap="sm">
      <SectionHeader title="This week" />
      <Row align="stretch">
        <StatCard
          label="Sessions"
          value={totals.sessions}
          unit={stillDue > 0 ? `of ${totals.sessions + stillDue}` : undefined}
        />
        {isBodyWeightOnly ? (
          <StatCard label="Sets" value={totals.sets} />
        ) : (
          <StatCard
            label="Lifted"
            value={formatNumber(fromKg(totals.volumeKg, weightUnit))}
            unit={weightUnit}
          />
        )}
        {runs ? (
          <StatCard
            label="Run"
            value={formatNumber(fromKm(totals.distanceKm, distanceUnit), 1)}
            unit={distanceUnit}
          />
        ) : (
          <StatCard label="Trained" value={formatNumber(totals.durationSec / 60)} unit="min" />
        )}
      </Row>
    </Stack>
  );
}
