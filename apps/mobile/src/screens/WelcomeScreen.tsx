import { Screen, ScreenHeader } from '../ui';

export function WelcomeScreen() {
  return <Screen header={<ScreenHeader title="Welcome" />}>{null}</Screen>;
}
