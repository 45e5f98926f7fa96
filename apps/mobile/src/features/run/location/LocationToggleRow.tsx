import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../context/useRecords';
import { useSave } from '../../../context/useSave';
import { spacing } from '../../../theme/tokens';
import { ToggleRow } from '../../../ui';
import { isObstacle, LocationNotice } from './LocationNotice';
import { useLocationAccess } from './useLocationAccess';

/** The location setting, for a `ListGroup`, with what the phone does to stand in its way. */
export function LocationToggleRow() {
  const settings = useSettings();
  const save = useSave();
  const { access, request } = useLocationAccess();

  function change(location: boolean) {
    save.mutate([{ kind: 'settings', body: { ...settings, location } }]);
    if (location && access === 'unasked') request.mutate();
  }

  return (
    <>
      <ToggleRow
        icon="location-outline"
        title="Location"
        subtitle="Tracks outdoor runs, even locked"
        value={settings.location}
        onChange={change}
      />
      {settings.location && isObstacle(access) && (
        <View style={styles.notice}>
          <LocationNotice obstacle={access} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
