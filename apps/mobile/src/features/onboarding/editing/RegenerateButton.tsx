import { PROGRAM_WEEKS } from '@plimsoll/training';
import { useState } from 'react';

import { Button, ConfirmDialog } from '../../../ui';
import type { ProfileForm } from '../useProfileForm';

interface RegenerateButtonProps {
  form: ProfileForm;
  loading: boolean;
  onConfirm: () => void;
}

export function RegenerateButton({ form, loading, onConfirm }: RegenerateButtonProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        label="Regenerate program"
        loading={loading}
        onPress={form.handleSubmit(() => setAsking(true))}
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Start a new ${PROGRAM_WEEKS} weeks?`}
        message="Your current program is archived. Your history and records stay, and your loads carry over."
        confirmLabel="Start new program"
        onConfirm={() => {
          setAsking(false);
          onConfirm();
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
