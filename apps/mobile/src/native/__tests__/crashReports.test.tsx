import { addBreadcrumb, flush, getClient, setExtra, setTag, setUser } from '@sentry/react-native';

import { startCrashReports } from '../crashReports';

const DSN = 'http://key@127.0.0.1/1';
const PRIVATE = /knee|pain|chest|Hampstead|51\.5608\b|-0\.1657|ada@/i;

/** The real SDK, with a transport that keeps what it is given. */
function startCapturing() {
  const envelopes = [];
  const transport = () => ({
    send: async (envelope) => void envelopes.push(envelope),
    flush: async () => true,
  });
  const { report } = startCrashReports({ dsn: DSN, release: 'plimsoll@1.0.0', transport });
  async function sent() {
    await flush();
    const text = JSON.stringify(envelopes);
    const items = JSON.parse(text).flatMap(([, items]) => items);
    return { text, types: items.map(([{ type }]) => type), event: items[0]?.[1] };
  }
  return { report, sent };
}

// React Native's own handler, which Sentry calls after its own, would fail the test.
beforeAll(() => ErrorUtils.setGlobalHandler(() => undefined));

test('without a DSN, Sentry is not started', () => {
  const before = getClient();
  startCrashReports({ dsn: undefined }).report(new Error('Oops'));
  expect(getClient()).toBe(before);
});

test.each([
  ['health data in a message', new Error('Bad check-in: pain 4 in knee')],
  ['coach text in a cause', new Error('Failed', { cause: new Error('I have chest pain') })],
  ['coordinates in a field', Object.assign(new Error('Bad fix'), { lat: 51.5608, lng: -0.1657 })],
  ['a note that reads like a stack', new Error('Note\n  at Hampstead (51.5608,-0.1657:30:15)')],
  ['an error named by its data', Object.assign(new Error('Oops'), { name: 'knee pain 4' })],
  ['a thrown string', 'I have chest pain'],
  ['a thrown object', { painAreas: ['knee'], lat: 51.5608 }],
])('%s is reported without it', async (_, error) => {
  const { report, sent } = startCapturing();
  report(error);
  const { text, types } = await sent();
  expect(types).toEqual(['event']);
  expect(text).not.toMatch(PRIVATE);
});

test('what other code tells Sentry about the trainee is left out', async () => {
  const { report, sent } = startCapturing();
  setUser({ email: 'ada@example.com' });
  setTag('area', 'knee');
  setExtra('fix', { lat: 51.5608 });
  addBreadcrumb({ message: 'I have chest pain' });
  report(new Error('Oops'));
  const { text, types } = await sent();
  expect(types).toEqual(['event']);
  expect(text).not.toMatch(PRIVATE);
});

test('a report keeps the class of error and where it was thrown, but no time from its message', async () => {
  const { report, sent } = startCapturing();
  const error = new TypeError('Bad note: woke\nat 07:30:15');
  error.stack = `${error}\n    at logSet (address at /var/Plimsoll.app/main.jsbundle:1:48213)`;
  report(error);
  const [exception] = (await sent()).event.exception.values;
  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace.frames).toEqual([
    { filename: 'app:///main.jsbundle', lineno: 1, colno: 48213, in_app: true },
  ]);
});

test('an error that nothing catches is reported the same way', async () => {
  const { sent } = startCapturing();
  await ErrorUtils.getGlobalHandler()(new RangeError('knee pain at 51.5608'), true);
  const { text, event } = await sent();
  expect(event.level).toBe('fatal');
  expect(text).not.toMatch(PRIVATE);
});
