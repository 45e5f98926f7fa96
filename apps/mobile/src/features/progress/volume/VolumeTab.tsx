import type { History } from '@plimsoll/training';
import { useMemo, useState } from 'react';

import { useToday } from '../../../context/useClock';
import { RangePicker, RANGES } from '../charts/RangePicker';
import { NothingYet } from '../NothingYet';
import { TabPage } from '../TabPage';
import { useActivities } from '../useActivities';
import { VolumeCard } from './VolumeCard';
import { volumeRange } from './volumeChart';

export function VolumeTab({ history }: { history: History }) {
  const today = useToday();
  const activities = useActivities(history);
  const [weeks, setWeeks] = useState(RANGES.season);
  const range = useMemo(() => volumeRange(history, weeks, today), [history, weeks, today]);

  return (
    <TabPage>
      {history.length === 0 ? (
        <NothingYet
          icon="bar-chart"
          title="No volume yet"
          message="Finish a session to see what you lift and how far you run, week by week."
        />
      ) : (
        <>
          <RangePicker value={weeks} onChange={setWeeks} />
          {activities.map((type) => (
            <VolumeCard key={`${type}/${weeks}`} range={range} type={type} />
          ))}
        </>
      )}
    </TabPage>
  );
}
