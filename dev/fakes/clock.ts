export type FakeClock = ReturnType<typeof createFakeClock>;

/** Stands still at `start` until it is moved. With no `start`, it also runs with real time. */
export function createFakeClock(start?: number) {
  let offset = 0;
  const now = () => (start ?? Date.now()) + offset;
  return {
    now,
    advance(ms: number) {
      offset += ms;
    },
    set(instant: number) {
      offset += instant - now();
    },
  };
}
