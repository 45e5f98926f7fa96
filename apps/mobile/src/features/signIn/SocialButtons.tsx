import type { SignedIn } from '@plimsoll/training';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { useApp } from '../../context/AppContext';
import type { SocialSignIn } from '../../services';
import { sizes } from '../../theme/tokens';
import { Button, Row, Stack } from '../../ui';
import { FailureNotice } from './FailureNotice';

export function SocialButtons() {
  const { auth, publicApi, services } = useApp();
  const signIn = useMutation({
    async mutationFn({ name, askProvider }: SocialSignIn) {
      const proof = await askProvider().catch((cause) => {
        throw new Error(`${name} could not sign you in. Try again, or use your e-mail.`, { cause });
      });
      if (proof) await auth.signIn(await publicApi<SignedIn>('POST', '/auth/social', proof));
    },
  });

  if (services.socialSignIns.length === 0) return null;
  // Apple's button cannot be disabled, so the buttons make way while one is at work.
  if (signIn.isPending) return <Button variant="ghost" label="Signing in" loading />;
  return (
    <>
      <Row style={styles.row}>
        {services.socialSignIns.map((social) => (
          <Stack key={social.name} grow>
            <social.Button onPress={() => signIn.mutate(social)} />
          </Stack>
        ))}
      </Row>
      <FailureNotice error={signIn.error} />
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.button } });
