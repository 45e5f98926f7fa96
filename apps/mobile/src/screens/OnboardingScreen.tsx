import { Screen, ScreenHeader } from '../ui';

export function OnboardingScreen() {
  return <Screen header={<ScreenHeader title="Onboarding" />}>{null}</Screen>;
}
