import { StyleSheet } from 'react-native';

import { LegalLinks } from '../features/legal/LegalLinks';
import { SignOutNotice } from '../features/signIn/SignOutNotice';
import { SocialButtons } from '../features/signIn/SocialButtons';
import { Waterline } from '../features/signIn/Waterline';
import type { SignInProps } from '../navigation/SignInNavigator';
import { spacing } from '../theme/tokens';
import { Button, Stack, Text } from '../ui';

export function WelcomeScreen({ navigation }: SignInProps<'Welcome'>) {
  return (
    <Waterline>
      <Stack gap="sm" align="center" justify="center" style={styles.pitch}>
        <Text variant="h2" tone="accent">
          Plimsoll
        </Text>
        <Text role="heading" variant="big" align="center">
          {'Lift and run.\nOne plan.'}
        </Text>
        <Text variant="h3" weight="regular" tone="muted" align="center">
          {'It adapts to how you feel,\nand tells you why.'}
        </Text>
      </Stack>
      <SignOutNotice />
      <Button
        icon="mail"
        label="Continue with e-mail"
        onPress={() => navigation.navigate('Email')}
      />
      <SocialButtons />
      <LegalLinks />
    </Waterline>
  );
}

const styles = StyleSheet.create({ pitch: { flexGrow: 1, paddingVertical: spacing.lg } });
