import { StyleSheet } from 'react-native';

import { useUser } from '../../context/AppContext';
import { spacing } from '../../theme/tokens';
import { Loading, Notice, Row, Stack, Text, Touchable } from '../../ui';
import { LegalLinks } from '../legal/LegalLinks';
import { FailureNotice } from '../signIn/FailureNotice';
import { Checkout } from './Checkout';
import { usePlans, useRestore } from './useBilling';

/** The plans and the button that buys one, or why there are none. Restore is there either way. */
export function Offer() {
  const restore = useRestore();
  return (
    <Stack gap="none" style={styles.offer}>
      <Plans />
      <Row wrap gap="none" justify="center">
        <Touchable
          disabled={restore.isPending}
          onPress={() => restore.mutate()}
          style={styles.restore}
        >
          <Text variant="caption" weight="semibold">
            {restore.isPending ? 'Restoring…' : 'Restore purchase'}
          </Text>
        </Touchable>
        <LegalLinks />
      </Row>
    </Stack>
  );
}

function Plans() {
  const { email } = useUser();
  const { data: plans, error, refetch } = usePlans();

  if (!plans && error) {
    return (
      <FailureNotice error={error} action={{ label: 'Try again', onPress: () => refetch() }} />
    );
  }
  if (!plans) return <Loading label="Fetching prices" />;
  if (!plans[0]) {
    return (
      <Notice
        icon="storefront"
        title="The store is not available"
        message={`Memberships can’t be bought in this version. If ${email} has been given one, Restore purchase picks it up.`}
      />
    );
  }
  return <Checkout plans={plans} suggested={plans[0]} />;
}

const styles = StyleSheet.create({
  // The links' tall targets already leave room below them.
  offer: { marginBottom: -spacing.sm },
  restore: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
