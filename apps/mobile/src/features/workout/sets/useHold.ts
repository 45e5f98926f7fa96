import { useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { usePlayer } from '../player/PlayerContext';

/** Time to put the phone down and get into position. */
const LEAD_IN_MS = 5000;

export type Hold = ReturnType<typeof useHold>;

/** A timed set's countdown, kept as instants. `onCutShort` is told the seconds that were held. */
export function useHold(onCutShort: (seconds: number) => void) {
  const { clock } = useServices();
  const { send } = usePlayer();
  const [span, setSpan] = useState<{ from: number; until: number } | null>(null);
  return {
    span,
    start(seconds: number) {
      const from = clock.now() + LEAD_IN_MS;
      setSpan({ from, until: from + seconds * 1000 });
      send({ type: 'skipRest' });
    },
    stop() {
      const now = clock.now();
      if (span && now > span.from && now < span.until)
        onCutShort(Math.floor((now - span.from) / 1000));
      setSpan(null);
    },
  };
}
