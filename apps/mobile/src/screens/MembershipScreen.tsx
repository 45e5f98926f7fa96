import { LegalLinks } from '../features/legal/LegalLinks';
import { MembershipStatus } from '../features/membership/MembershipStatus';
import { StoreActions } from '../features/membership/StoreActions';
import { useMembership } from '../features/membership/useMembership';
import type { ScreenProps } from '../navigation/types';
import { Button, Screen, ScreenHeader } from '../ui';

export function MembershipScreen({ navigation }: ScreenProps<'Membership'>) {
  const isActive = useMembership() === 'active';
  const seePlans = () => navigation.popTo('Tabs', { screen: 'Today' });
  return (
    <Screen
      header={<ScreenHeader title="Membership" onBack={navigation.goBack} />}
      footer={!isActive && <Button label="See plans" onPress={seePlans} />}
    >
      <MembershipStatus isActive={isActive} />
      <StoreActions />
      <LegalLinks />
    </Screen>
  );
}
