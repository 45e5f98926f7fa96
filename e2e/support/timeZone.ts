// Jest hands a test a copy of `process`, and only the real one moves the time zone.
const { env } = process.getBuiltinModule('process');
const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Puts the phone in a time zone until the test ends. */
export function travelTo(timeZone) {
  env.TZ = timeZone;
}

afterEach(() => travelTo(homeZone));
