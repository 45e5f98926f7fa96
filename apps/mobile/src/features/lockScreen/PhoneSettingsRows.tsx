import { useServices } from '../../context/AppContext';
import { Icon, ListGroup, ListRow } from '../../ui';
import { EXACT_ALARM_ADVICE } from './alerts/ExactAlarmNotice';

/** The switches that only the phone's own Settings has. */
export function PhoneSettingsRows() {
  const { device, push } = useServices();
  const leavesApp = <Icon name="open-outline" size={18} tone="muted" />;
  return (
    <ListGroup title="In your phone's Settings">
      <ListRow
        icon="watch-outline"
        title="Lock screen and watch"
        subtitle="Log a set, pause and finish without opening the app"
        trailing={leavesApp}
        onPress={device.openSettings}
      />
      {push.openExactAlarmSettings && (
        <ListRow
          icon="alarm-outline"
          title="Alerts on time"
          subtitle={EXACT_ALARM_ADVICE}
          trailing={leavesApp}
          onPress={push.openExactAlarmSettings}
        />
      )}
    </ListGroup>
  );
}
