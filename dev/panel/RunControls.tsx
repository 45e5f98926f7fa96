import { ChipGroup } from '@plimsoll/mobile/src/ui';
import { useStore } from 'zustand';

import type { Fakes } from '../fakes';
import { LOCATION_ACCESSES } from '../fakes/location';
import { REPLAYS, SIGNALS } from '../fakes/runner';
import { Choice } from './Choice';

export function RunControls({ fakes: { location } }: { fakes: Fakes }) {
  return (
    <>
      <ChipGroup
        label="Location"
        options={LOCATION_ACCESSES.map((value) => ({ value, label: value }))}
        value={useStore(location.access)}
        onChange={(value: (typeof LOCATION_ACCESSES)[number]) => location.access.setState(value)}
      />
      <Choice label="Replay a route" store={location.runner.replay} values={REPLAYS} />
      <Choice label="GPS signal" store={location.runner.signal} values={SIGNALS} />
    </>
  );
}
