import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@plimsoll/training';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FailureNotice } from '../features/signIn/FailureNotice';
import { useSendCode } from '../features/signIn/useSendCode';
import type { SignInProps } from '../navigation/SignInNavigator';
import { Button, FormInput, Headline, Screen, ScreenHeader, Stack } from '../ui';

export function SignInEmailScreen({ navigation }: SignInProps<'Email'>) {
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    // The next screen makes room only for a keyboard that opens.
    Keyboard.dismiss();
    sendCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  });

  return (
    <Screen
      header={<ScreenHeader title="Sign in" onBack={navigation.goBack} />}
      footer={<Button label="Send code" loading={sendCode.isPending} onPress={submit} />}
    >
      <Stack gap="xl">
        <Headline
          title="What’s your e-mail?"
          subtitle="New or returning, we send you a code. There is no password."
        />
        <FormInput
          control={control}
          name="email"
          label="E-mail address"
          placeholder="name@example.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={submit}
        />
      </Stack>
      <FailureNotice error={sendCode.error} />
    </Screen>
  );
}
