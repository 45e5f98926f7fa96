import { previewImport, readImport, type PickedFile } from '@plimsoll/interchange';
import type { Units } from '@plimsoll/training';

import { useAccount, useServices } from '../../context/AppContext';
import { heldIn } from './held';
import { useLongTask } from './useLongTask';

interface Picked {
  files: readonly PickedFile[];
  units?: Units;
}

/** Reads the picked files, and writes nothing. */
export function useReading() {
  const { records } = useAccount();
  const { clock } = useServices();
  return useLongTask(async ({ files, units }: Picked, onProgress) => {
    const reading = await readImport(files, { now: clock.now(), units, onProgress });
    if (reading.status !== 'ready') return reading;
    return { ...reading, preview: previewImport(reading.findings, await heldIn(records)) };
  });
}
