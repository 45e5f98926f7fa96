import { recoverySampleSchema, type RecoverySample, type RecoverySource } from '@plimsoll/training';

import type { RecordStore } from '../../store/recordStore';

const FIELDS = recoverySampleSchema.keyof().options;

export async function saveIfChanged(records: RecordStore, sample: RecoverySample): Promise<void> {
  const { trainee } = records.state.getState();
  // The source may have been switched off while it was answering.
  if (!trainee?.settings.connectedSources.includes(sample.source)) return;
  const isHeld = trainee.recovery.some((held) =>
    FIELDS.every((name) => held[name] === sample[name]),
  );
  if (!isHeld) await records.save([{ kind: 'recovery', body: sample }]);
}

export async function setConnected(records: RecordStore, source: RecoverySource, isOn: boolean) {
  const settings = records.state.getState().trainee?.settings;
  if (!settings) return;
  const others = settings.connectedSources.filter((other) => other !== source);
  const connectedSources = isOn ? [...others, source] : others;
  await records.save([{ kind: 'settings', body: { ...settings, connectedSources } }]);
}
