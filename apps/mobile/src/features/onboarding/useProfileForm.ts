import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { profileFieldsSchema, type ProfileFields } from './profileFields';

export type ProfileForm = UseFormReturn<ProfileFields>;

export interface StepProps {
  form: ProfileForm;
}

export function useProfileForm(defaultValues: Partial<ProfileFields>): ProfileForm {
  const form = useForm<ProfileFields>({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues,
  });

  // Steps are checked before the form is submitted, when it does not yet clear errors by itself.
  useEffect(() => {
    const { unsubscribe } = form.watch((_fields, { name }) => name && form.clearErrors(name));
    return unsubscribe;
  }, [form]);

  return form;
}

/** The fields as they change, or undefined while any is missing or wrong. */
export function useValidFields({ control }: ProfileForm): ProfileFields | undefined {
  return useWatch({ control, compute: (fields) => profileFieldsSchema.safeParse(fields).data });
}
