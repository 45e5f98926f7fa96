import type { Clock, Recovery } from '@plimsoll/mobile/src/services';
import { dayOf, type RecoverySource } from '@plimsoll/training';
import { createStore } from 'zustand/vanilla';

export const ACCESSES = ['granted', 'denied'] as const;
export const NIGHTS = ['good', 'poor', 'none', 'fails'] as const;

const MEASURES = {
  healthStore: {
    good: { sleepHours: 7.8, restingHr: 52, hrv: 68, steps: 2400 },
    poor: { sleepHours: 4.9, restingHr: 63, hrv: 34, steps: 600 },
  },
  ring: {
    good: { sleepHours: 7.6, restingHr: 51, hrv: 71, readinessScore: 88 },
    poor: { sleepHours: 4.7, restingHr: 62, hrv: 31, readinessScore: 32 },
  },
};

export type FakeRecovery = ReturnType<typeof createFakeRecovery>;

export function createFakeRecovery(source: RecoverySource, clock: Clock) {
  const access = createStore<(typeof ACCESSES)[number]>(() => 'granted');
  const night = createStore<(typeof NIGHTS)[number]>(() => 'good');

  const recovery: Recovery = {
    source,
    connect: async () => access.getState(),
    async getToday() {
      const lastNight = night.getState();
      if (access.getState() === 'denied') return 'denied';
      if (lastNight === 'fails') throw new Error('The source did not answer.');
      if (lastNight === 'none') return null;
      return { source, date: dayOf(clock.now()), ...MEASURES[source][lastNight] };
    },
  };
  return { ...recovery, access, night };
}
