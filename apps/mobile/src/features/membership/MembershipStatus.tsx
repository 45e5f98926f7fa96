import { dayOf, formatDay } from '@plimsoll/training';

import { useUser } from '../../context/AppContext';
import { Badge, Card, Mark, Row, Stat, Text } from '../../ui';

export function MembershipStatus({ isActive }: { isActive: boolean }) {
  const { email, entitlementExpiresAt } = useUser();
  return (
    <Card tone={isActive ? 'accent' : undefined} gap="lg">
      <Row>
        <Mark size={30} />
        <Text variant="h3" grow>
          Plimsoll
        </Text>
        {isActive ? (
          <Badge sunken tone="progress" icon="checkmark-circle" label="Active" />
        ) : (
          <Badge tone="conservative" icon="lock-closed" label="Ended" />
        )}
      </Row>
      {entitlementExpiresAt && (
        <Stat
          // Only the store knows whether renewal has been turned off.
          label={isActive ? 'Renews or ends on' : 'Ended on'}
          value={formatDay(dayOf(Date.parse(entitlementExpiresAt)), 'd MMMM yyyy')}
          caption={email}
        />
      )}
    </Card>
  );
}
