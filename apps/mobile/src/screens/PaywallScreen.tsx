import { StyleSheet } from 'react-native';

import { AccountMenu } from '../features/membership/AccountMenu';
import { Offer } from '../features/membership/Offer';
import { FirstPitch, LapsedPitch } from '../features/membership/Pitch';
import { useMembership } from '../features/membership/useMembership';
import { spacing } from '../theme/tokens';
import { Mark, Row, Screen, useLargeText } from '../ui';

export function PaywallScreen({ aboveTabBar }: { aboveTabBar?: boolean }) {
  const hasLapsed = useMembership() === 'lapsed';
  // With large text, a pinned offer would leave no room for anything else.
  const pinsOffer = !useLargeText();
  return (
    <Screen
      aboveTabBar={aboveTabBar}
      header={
        <Row justify="space-between" style={styles.header}>
          <Mark size={30} />
          <AccountMenu />
        </Row>
      }
      footer={pinsOffer && <Offer />}
    >
      {hasLapsed ? <LapsedPitch /> : <FirstPitch />}
      {!pinsOffer && <Offer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
