import { useServices } from '../../context/AppContext';
import { Icon, ListGroup, ListRow } from '../../ui';

/** The switches that only the phone's own Settings has. */
export function PhoneSettingsRows() {
  const { device, push } = useServices();
  const leavesApp = <Icon name="open-outline" size={18} tone="muted" />;
  return (
    <ListGroup title="In your phone's Settings">
      <ListRow
        icon="watch-outline"
        title="Lock screen and watch"
        subtitle="The session under way shows there, with buttons to log a set, pause and finish"
        trailing={leavesApp}
        onPress={device.openSettings}
      />
      {push.openExactAlarmSettings && (
        <ListRow
          icon="alarm-outline"
          title="Alerts on time"
          subtitle="Allow Plimsoll under Alarms & reminders, or an alert can come a minute or more late"
          trailing={leavesApp}
          onPress={push.openExactAlarmSettings}
        />
      )}
    </ListGroup>
  );
}
