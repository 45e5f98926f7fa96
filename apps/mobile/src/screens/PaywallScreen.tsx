import { Screen, ScreenHeader } from '../ui';

export function PaywallScreen({ aboveTabBar }: { aboveTabBar?: boolean }) {
  return (
    <Screen aboveTabBar={aboveTabBar} header={<ScreenHeader title="Paywall" />}>
      {null}
    </Screen>
  );
}
