import { Screen, ScreenHeader } from '../ui';

export function ProgressScreen() {
  return <Screen header={<ScreenHeader title="Progress" />}>{null}</Screen>;
}
