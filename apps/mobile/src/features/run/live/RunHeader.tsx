import { useNavigation } from '@react-navigation/native';

import { Badge, ScreenHeader } from '../../../ui';
import { GpsBadge } from '../location/GpsBadge';
import { useRunReading, type RunOutline } from './useRun';

export function RunHeader({ run }: { run: RunOutline }) {
  const navigation = useNavigation();
  const gps = useRunReading((view) => view.gps);
  const unmeasured = <Badge label={run.mode === 'treadmill' ? 'Treadmill' : 'No GPS'} />;
  return (
    <ScreenHeader
      title={run.title}
      onCollapse={navigation.goBack}
      trailing={gps ? <GpsBadge quality={gps} /> : unmeasured}
    />
  );
}
