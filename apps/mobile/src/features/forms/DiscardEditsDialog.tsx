import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '../../ui';

/** Asks before Back, a swipe or Android's back button leaves the screen with edits unsaved. */
export function DiscardEditsDialog({ hasEdits }: { hasEdits: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmDialog
      destructive
      visible={leaving !== null}
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
