import { useState } from 'react';

import { useApp } from '../../context/AppContext';
import { Button, ConfirmDialog } from '../../ui';

/** The way out when part of the phone's storage stays unreadable. */
export function RepairButton() {
  const { auth } = useApp();
  const [asking, setAsking] = useState(false);

  function repair() {
    setAsking(false);
    void auth.repair();
  }

  return (
    <>
      <Button variant="ghost" label="Repair this phone’s copy" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Have you restarted the app?"
        message="If that did not help, Plimsoll can drop the part that it cannot read and fetch it from your account again. Anything in that part that had not synced is lost."
        destructive
        confirmLabel="Drop it and fetch again"
        onConfirm={repair}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
