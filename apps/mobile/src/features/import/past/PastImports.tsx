import { pastImports, type PastImport } from '@plimsoll/interchange';
import { remembered, type History } from '@plimsoll/training';
import { useState } from 'react';

import { Button, ConfirmDialog, ListRow } from '../../../ui';
import { WholeHistory } from '../../progress/WholeHistory';
import { describeContents, describeDays } from '../importWords';
import { ShortList } from '../ShortList';

const importsIn = remembered((history: History) => pastImports(history.flat()));

export function PastImports({ onUndo }: { onUndo: (past: PastImport) => void }) {
  const [asking, setAsking] = useState<PastImport | null>(null);

  const rowFor = (past: PastImport) => (
    <ListRow
      title={describeContents(past)}
      subtitle={describeDays(past)}
      trailing={
        <Button
          label="Undo"
          aria-label={`Undo the import of ${describeContents(past)}, ${describeDays(past)}`}
          variant="outline"
          compact
          onPress={() => setAsking(past)}
        />
      }
    />
  );

  return (
    <>
      <WholeHistory>
        {(history) => <ShortList title="Past imports" items={importsIn(history)} rowFor={rowFor} />}
      </WholeHistory>
      {asking && (
        <ConfirmDialog
          visible
          title="Undo this import?"
          message={`This removes ${describeContents(asking)} from all your devices. What you logged in Plimsoll stays.`}
          confirmLabel="Undo import"
          destructive
          onConfirm={() => onUndo(asking)}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  );
}
