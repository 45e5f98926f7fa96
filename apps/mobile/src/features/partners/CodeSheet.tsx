import { zodResolver } from '@hookform/resolvers/zod';
import { inviteCodeSchema, type InvitePreview } from '@plimsoll/training';
import { useForm } from 'react-hook-form';

import { useAccount } from '../../context/AppContext';
import { FormInput } from '../../ui';
import { FormSheet } from '../forms/FormSheet';
import { useSheetAction } from '../forms/useSheetAction';
import type { InviteRequest } from './RequestSheet';

interface CodeSheetProps {
  onFound: (request: InviteRequest) => void;
  onClose: () => void;
}

export function CodeSheet({ onFound, onClose }: CodeSheetProps) {
  const { api } = useAccount();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(inviteCodeSchema),
    defaultValues: { inviteCode: '' },
  });
  const lookUp = useSheetAction(async (fields: { inviteCode: string }) => {
    const { name } = await api<InvitePreview>('POST', '/partners/preview', fields);
    onFound({ ...fields, name });
  }, onClose);
  const submit = handleSubmit(lookUp.run);
  return (
    <FormSheet
      title="Enter a code"
      subtitle="Nothing is shared until you accept."
      saveLabel="Continue"
      isDirty={formState.isDirty}
      saving={lookUp}
      onSave={submit}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="inviteCode"
        label="Invite code"
        placeholder="8 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
