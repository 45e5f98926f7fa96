import { useServices } from '../../../context/AppContext';
import type { LocationAccess } from '../../../services';
import { Notice } from '../../../ui';

const OBSTACLES = {
  denied: { title: 'Location is not allowed', remedy: 'Allow it in Settings' },
  approximate: {
    title: 'Location is only approximate',
    remedy: 'Turn on precise location in Settings',
  },
  off: { title: 'Location is switched off on this phone', remedy: 'Switch it on in Settings' },
};

type LocationObstacle = keyof typeof OBSTACLES;

export function isObstacle(access: LocationAccess | undefined): access is LocationObstacle {
  return access !== undefined && access in OBSTACLES;
}

export function LocationNotice({ obstacle }: { obstacle: LocationObstacle }) {
  const { device } = useServices();
  const { title, remedy } = OBSTACLES[obstacle];
  return (
    <Notice
      kind="warning"
      title={title}
      message={`${remedy} to get your pace and route. You can still run, and type the distance afterwards.`}
      action={{ label: 'Open Settings', onPress: device.openSettings }}
    />
  );
}
