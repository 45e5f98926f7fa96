import { useServices } from '../../../context/AppContext';
import { Notice } from '../../../ui';

/** `missed` ends the sentence "a locked phone cannot tell you…". */
export function DeniedNotice({ missed }: { missed: string }) {
  const { device } = useServices();
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are not allowed"
      message={`A locked phone cannot tell you ${missed}. You can train as usual.`}
      action={{ label: 'Open Settings', onPress: device.openSettings }}
    />
  );
}
