import { historyCsv } from '@plimsoll/interchange';
import { dayOf } from '@plimsoll/training';

import { useAccount, useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { useRecords, useSettings } from '../../../context/useRecords';
import { ListRow } from '../../../ui';
import { heldIn } from '../held';
import { letScreenDraw } from '../letScreenDraw';

export function ExportCsvRow() {
  const { records } = useAccount();
  const { clock, files } = useServices();
  const units = useSettings();
  const isEmpty = useRecords(({ history }) => history.length === 0);
  const share = useAction(async () =>
    files.share({
      name: `plimsoll-history-${dayOf(clock.now())}.csv`,
      mimeType: 'text/csv',
      text: await historyCsv(await heldIn(records), units, letScreenDraw),
    }),
  );
  return (
    <ListRow
      icon="grid-outline"
      title="Export history as CSV"
      value={share.isPending ? 'Preparing…' : undefined}
      trailing={null}
      disabled={isEmpty || share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
