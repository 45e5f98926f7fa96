import { Screen, ScreenHeader } from '../ui';

export function TodayScreen() {
  return <Screen header={<ScreenHeader title="Today" />}>{null}</Screen>;
}
