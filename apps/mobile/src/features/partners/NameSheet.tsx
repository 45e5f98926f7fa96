import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PARTNER_NAME, partnerNameSchema } from '@plimsoll/training';
import { useForm } from 'react-hook-form';

import { FormInput } from '../../ui';
import { FormSheet } from '../forms/FormSheet';
import { useSheetAction } from '../forms/useSheetAction';
import { useChange } from './usePartners';

export function NameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const change = useChange();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(partnerNameSchema),
    defaultValues: { name },
  });
  const save = useSheetAction(
    (fields: { name: string }) => change('PUT', '/partners/name', fields),
    onClose,
  );
  const submit = handleSubmit(save.run);
  return (
    <FormSheet
      title="Your name"
      saveLabel="Save name"
      isDirty={formState.isDirty}
      saving={save}
      onSave={submit}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="name"
        label="Name that partners see"
        hint="A first name or a nickname is enough."
        maxLength={MAX_PARTNER_NAME}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
