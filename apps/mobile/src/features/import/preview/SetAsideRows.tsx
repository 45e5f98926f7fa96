import type { Preview } from '@plimsoll/interchange';

import { ListRow } from '../../../ui';
import { ShortList } from '../ShortList';

type SetAsideRow = Preview['setAside'][number];

interface SetAsideRowsProps {
  rows: readonly SetAsideRow[];
  /** Several files were picked, so a line needs its file's name. */
  namesFiles: boolean;
}

export function SetAsideRows({ rows, namesFiles }: SetAsideRowsProps) {
  function placeOf({ file, line }: SetAsideRow): string {
    if (line === null) return file;
    return namesFiles ? `${file}, line ${line}` : `Line ${line}`;
  }
  return (
    <ShortList
      title="Set aside"
      items={rows}
      rowFor={(row) => <ListRow accessible title={placeOf(row)} subtitle={row.reason} />}
    />
  );
}
