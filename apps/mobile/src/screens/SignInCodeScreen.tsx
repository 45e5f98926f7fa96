import { SIGN_IN_CODE_MINUTES } from '@plimsoll/training';

import { CodeInput } from '../features/signIn/CodeInput';
import { FailureNotice } from '../features/signIn/FailureNotice';
import { ResendCode } from '../features/signIn/ResendCode';
import { useCodeSignIn } from '../features/signIn/useCodeSignIn';
import type { SignInProps } from '../navigation/SignInNavigator';
import { Button, Headline, Screen, ScreenHeader, Stack } from '../ui';

export function SignInCodeScreen({ navigation, route }: SignInProps<'Code'>) {
  const { email } = route.params;
  const signIn = useCodeSignIn(email);

  return (
    <Screen
      header={<ScreenHeader title="Sign in" onBack={navigation.goBack} />}
      footer={<Button label="Sign in" loading={signIn.isPending} onPress={signIn.submit} />}
    >
      <Stack gap="xl">
        <Headline
          title="Check your inbox"
          subtitle={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
        />
        <CodeInput code={signIn.code} error={signIn.codeError} onChange={signIn.enter} />
      </Stack>
      <FailureNotice error={signIn.failure} />
      <Stack gap="none">
        <ResendCode email={email} onSent={signIn.startAgain} />
        <Button compact variant="ghost" label="Change address" onPress={navigation.goBack} />
      </Stack>
    </Screen>
  );
}
