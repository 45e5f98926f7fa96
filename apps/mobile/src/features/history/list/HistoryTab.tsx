import type { HistoryFilter } from '@plimsoll/training';
import { useState } from 'react';

import { useHistory } from '../../../context/useRecords';
import { NothingYet } from '../../progress/NothingYet';
import { TabPage } from '../../progress/TabPage';
import { ImportOffer } from '../../today/ImportOffer';
import { HistoryFilters } from './HistoryFilters';
import { WeekList } from './WeekList';

export function HistoryTab() {
  const { history } = useHistory();
  const [filter, setFilter] = useState<HistoryFilter>({});

  if (history.length === 0) {
    return (
      <TabPage>
        <NothingYet
          icon="time"
          title="No sessions yet"
          message="Every workout and run that you finish is kept here, week by week."
        />
        <ImportOffer />
      </TabPage>
    );
  }
  return (
    <>
      <HistoryFilters history={history} filter={filter} onChange={setFilter} />
      {/* A new filter starts again from the top. */}
      <WeekList key={`${filter.type}/${filter.until}`} filter={filter} />
    </>
  );
}
