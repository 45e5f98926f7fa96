import type { Fix } from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

import { fixesOf, parkLoop } from '../routes';
import type { FakeClock } from './clock';

export const SIGNALS = ['good', 'weak', 'none'] as const;
const ACCURACY_M = { good: 5, weak: 25 };

export const REPLAYS = ['off', '1×', '10×', '60×'] as const;

/** Someone who carries the phone around a course. */
export function createFakeRunner(clock: FakeClock, deliver: (fixes: Fix[]) => Promise<void>) {
  const signal = createStore<(typeof SIGNALS)[number]>(() => 'good');
  const replay = createStore<(typeof REPLAYS)[number]>(() => 'off');
  const way = { course: parkLoop(1), metres: 0 };

  function fixesNow(): Fix[] {
    const quality = signal.getState();
    if (quality === 'none') return [];
    const here = { course: way.course, fromM: way.metres, metres: 0 };
    return fixesOf({ ...here, startAt: clock.now(), accuracy: ACCURACY_M[quality] });
  }

  /** One second's running. A pace of Infinity is standing still. */
  async function stride(secPerKm = 330) {
    way.metres += 1000 / secPerKm;
    const fixes = fixesNow();
    if (fixes.length > 0) await deliver(fixes);
  }

  /** Moves the clock on, with a fix each second. */
  async function runFor(seconds: number, secPerKm?: number) {
    await stride(Infinity);
    for (let second = 0; second < seconds; second += 1) {
      clock.advance(1000);
      await stride(secPerKm);
    }
  }

  let timer: ReturnType<typeof setInterval> | undefined;
  replay.subscribe((speed) => {
    clearInterval(timer);
    if (speed === 'off') return;
    // One of the seconds has passed by itself.
    timer = setInterval(() => void stride().then(() => runFor(parseInt(speed) - 1)), 1000);
  });

  return { signal, replay, way, fixesNow, runFor };
}
