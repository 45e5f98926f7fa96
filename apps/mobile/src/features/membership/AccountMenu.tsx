import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUser } from '../../context/AppContext';
import { spacing } from '../../theme/tokens';
import { BottomSheet, Icon, Text, Touchable, useLargeText } from '../../ui';
import { AccountActions } from '../account/AccountActions';
import { useSignOut } from '../account/useSignOut';

/** Sign-out, export and deletion, for the screens that come before Profile can be reached. */
export function AccountMenu() {
  const { email } = useUser();
  const signOut = useSignOut();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const [isOpen, setOpen] = useState(false);

  // The sheet would cover a screen that one of its rows opens.
  useEffect(() => navigation.addListener('blur', () => setOpen(false)), [navigation]);

  return (
    <>
      <Touchable aria-label="Account" onPress={() => setOpen(true)} style={styles.button}>
        <Icon name="person-circle-outline" size={largeText ? 32 : 22} tone="muted" />
        {!largeText && (
          <Text variant="caption" weight="semibold" tone="muted" numberOfLines={1}>
            Account
          </Text>
        )}
      </Touchable>
      <BottomSheet visible={isOpen} title="Account" subtitle={email} onClose={() => setOpen(false)}>
        <AccountActions onSignOut={signOut.request} />
      </BottomSheet>
      {signOut.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
