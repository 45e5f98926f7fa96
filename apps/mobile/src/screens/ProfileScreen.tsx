import { Screen, ScreenHeader } from '../ui';

export function ProfileScreen() {
  return <Screen header={<ScreenHeader title="Profile" />}>{null}</Screen>;
}
