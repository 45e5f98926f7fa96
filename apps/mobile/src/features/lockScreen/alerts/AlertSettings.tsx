import type { Settings } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { useSave } from '../../../context/useSave';
import { ListGroup, Notice, ToggleRow } from '../../../ui';
import { DeniedNotice } from './DeniedNotice';
import { ReminderRows } from './ReminderRows';
import { usePushPermission } from './usePushPermission';

export function AlertSettings() {
  const settings = useSettings();
  const save = useSave();
  const { permission, request } = usePushPermission();

  function change(changes: Partial<Settings>) {
    save.mutate([{ kind: 'settings', body: { ...settings, ...changes } }]);
    const switchesOn = changes.notifications || changes.reminderTime;
    if (switchesOn && permission === 'unasked') request();
  }

  return (
    <>
      <ListGroup>
        <ToggleRow
          icon="notifications-outline"
          title="Alerts"
          subtitle="When a rest ends, a run changes step or a workout is left open"
          value={settings.notifications}
          onChange={(notifications) => change({ notifications })}
        />
      </ListGroup>
      {settings.notifications && (
        <>
          {permission === 'denied' && <DeniedNotice missed="when to lift, run or rest" />}
          {permission === 'unasked' && (
            <Notice
              message="Alerts need your permission on this phone."
              action={{ label: 'Allow notifications', onPress: () => request() }}
            />
          )}
          <ReminderRows
            time={settings.reminderTime}
            onChange={(reminderTime) => change({ reminderTime })}
          />
        </>
      )}
    </>
  );
}
