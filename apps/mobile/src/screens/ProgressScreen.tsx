import { useState } from 'react';

import { HistoryTab } from '../features/history/list/HistoryTab';
import { LogSessionButton } from '../features/history/LogSessionButton';
import { LoadTab } from '../features/progress/load/LoadTab';
import { ProgramTab } from '../features/progress/program/ProgramTab';
import { RecordsTab } from '../features/progress/records/RecordsTab';
import { VolumeTab } from '../features/progress/volume/VolumeTab';
import { WholeHistory } from '../features/progress/WholeHistory';
import { Screen, ScreenHeader, TopTabs } from '../ui';

const TABS = ['History', 'Volume', 'Load', 'Records', 'Program'] as const;
const OPTIONS = TABS.map((tab) => ({ value: tab, label: tab }));

export function ProgressScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]>('History');
  return (
    <Screen
      aboveTabBar
      scroll={false}
      padded={false}
      header={
        <>
          <ScreenHeader title="Progress" trailing={<LogSessionButton />} />
          <TopTabs options={OPTIONS} value={tab} onChange={setTab} />
        </>
      }
    >
      {tab === 'History' && <HistoryTab />}
      {tab === 'Volume' && <WholeHistory>{(all) => <VolumeTab history={all} />}</WholeHistory>}
      {tab === 'Load' && <WholeHistory>{(all) => <LoadTab history={all} />}</WholeHistory>}
      {tab === 'Records' && <WholeHistory>{(all) => <RecordsTab history={all} />}</WholeHistory>}
      {tab === 'Program' && <ProgramTab />}
    </Screen>
  );
}
