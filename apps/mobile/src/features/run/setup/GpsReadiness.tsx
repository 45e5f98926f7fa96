import { gpsQuality, type GpsQuality } from '@plimsoll/training';
import { useEffect, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useSettings } from '../../../context/useRecords';
import { useSave } from '../../../context/useSave';
import type { LocationAccess } from '../../../services';
import { Notice, Row, Text } from '../../../ui';
import { GpsBadge } from '../location/GpsBadge';
import { isObstacle, LocationNotice } from '../location/LocationNotice';

/** Says whether an outdoor run will be measured, and if not, what would mend that. */
export function GpsReadiness({ access }: { access: LocationAccess | undefined }) {
  const settings = useSettings();
  const save = useSave();

  if (!settings.location) {
    const turnOn = () => save.mutate([{ kind: 'settings', body: { ...settings, location: true } }]);
    return (
      <Notice
        title="Location is off in Plimsoll"
        message="The run is timed, and you type the distance afterwards."
        action={{ label: 'Turn location on', onPress: turnOn }}
      />
    );
  }
  if (access === 'unasked') {
    return (
      <Notice
        icon="location"
        title="Next, your phone asks about location"
        message="Plimsoll uses it to measure your distance, pace and route. It keeps recording while the phone is locked, and stops when you finish. You can also run without it."
      />
    );
  }
  if (isObstacle(access)) return <LocationNotice obstacle={access} />;
  return access === 'granted' ? <Signal /> : null;
}

function Signal() {
  const { location } = useServices();
  const [quality, setQuality] = useState<GpsQuality>('searching');
  useEffect(() => location.watch((fix) => setQuality(gpsQuality(fix, fix.t))), [location]);
  return (
    <Row accessible>
      <GpsBadge quality={quality} />
      <Text variant="caption" tone="muted" grow>
        {quality === 'good' ? 'Records with the phone locked' : 'Open sky helps, or start anyway'}
      </Text>
    </Row>
  );
}
