import { Screen, ScreenHeader } from '../ui';

export function CoachScreen() {
  return <Screen header={<ScreenHeader title="Coach" />}>{null}</Screen>;
}
