import { useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { Notice } from '../../../ui';

export const EXACT_ALARM_ADVICE =
  'Allow Plimsoll under Alarms & reminders, or alerts can come late';

/** Android 14 withholds exact alarms at first, and expo-notifications cannot tell if it has. */
export function ExactAlarmNotice() {
  const { openExactAlarmSettings } = useServices().push;
  const [opened, setOpened] = useState(false);
  if (!openExactAlarmSettings || opened) return null;

  const open = () => {
    setOpened(true);
    openExactAlarmSettings();
  };
  return (
    <Notice
      icon="alarm"
      title="Get alerts on time"
      message={`${EXACT_ALARM_ADVICE}.`}
      action={{ label: 'Open Alarms & reminders', onPress: open }}
    />
  );
}
