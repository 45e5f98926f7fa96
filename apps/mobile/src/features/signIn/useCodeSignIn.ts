import { codeSignInSchema, SIGN_IN_CODE_DIGITS, type SignedIn } from '@plimsoll/training';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';

import { isApiError } from '../../api/errors';
import { useApp } from '../../context/AppContext';

const isAboutTheCode = (error: unknown) =>
  isApiError(error, 'wrong_code') || isApiError(error, 'code_expired');

/** Signs in as soon as the last digit is there. */
export function useCodeSignIn(email: string) {
  const { auth, publicApi } = useApp();
  const form = useForm({
    resolver: zodResolver(codeSignInSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });

  const verify = useMutation({
    mutationFn: async (proof: { email: string; code: string }) =>
      auth.signIn(await publicApi<SignedIn>('POST', '/auth/verify', proof)),
    onError(error) {
      if (!isAboutTheCode(error)) return;
      form.setValue('code', '');
      form.setError('code', { message: error.message });
    },
  });
  const submit = form.handleSubmit((proof) => verify.mutate(proof));

  return {
    code: field.value,
    codeError: fieldState.error?.message,
    /** A failure that is not the code's fault, so the same code can be tried again. */
    failure: isAboutTheCode(verify.error) ? null : verify.error,
    isPending: verify.isPending,
    submit,

    enter(code: string) {
      if (verify.isPending) return;
      form.clearErrors();
      field.onChange(code);
      if (code.length === SIGN_IN_CODE_DIGITS) void submit();
    },

    startAgain() {
      form.reset();
      verify.reset();
    },
  };
}
