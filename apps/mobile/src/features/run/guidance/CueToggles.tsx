import type { Settings } from '@plimsoll/training';

import { useSettings } from '../../../context/useRecords';
import { useSave } from '../../../context/useSave';
import { ListGroup, ToggleRow } from '../../../ui';

export function CueToggles() {
  const settings = useSettings();
  const save = useSave();
  const change = (fields: Partial<Settings>) =>
    save.mutate([{ kind: 'settings', body: { ...settings, ...fields } }]);
  return (
    <ListGroup title="Cues for steps and splits">
      <ToggleRow
        icon="volume-high-outline"
        title="Voice"
        value={settings.voiceCues}
        onChange={(voiceCues) => change({ voiceCues })}
      />
      <ToggleRow
        icon="pulse-outline"
        title="Vibration"
        value={settings.hapticCues}
        onChange={(hapticCues) => change({ hapticCues })}
      />
    </ListGroup>
  );
}
