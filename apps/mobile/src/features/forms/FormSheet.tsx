import { useState, type ReactNode } from 'react';

import { BottomSheet, Button, ConfirmDialog } from '../../ui';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** From `useSheetAction`. */
  saving: { isPending: boolean; failure: ReactNode };
  /** Makes it ask before it closes. */
  isDirty: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  saveLabel,
  saving,
  isDirty,
  onSave,
  onClose,
  ...sheet
}: FormSheetProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <BottomSheet
        {...sheet}
        visible
        onClose={isDirty ? () => setAsking(true) : onClose}
        footer={
          <>
            {saving.failure}
            <Button label={saveLabel} loading={saving.isPending} onPress={onSave} />
          </>
        }
      />
      {asking && (
        <ConfirmDialog
          visible
          title="Discard your changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          destructive
          onConfirm={onClose}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
