import { BODY_SCHEMAS } from '@plimsoll/training';

import { readImport } from '..';
import { aFile, gpx, imported, NOW, read, RUN_START, segment } from './fixtures';

const AFTER_A_BREAK = segment({ fromSec: 580, fromM: 1300 });

test('a track becomes a run, saved after its route', async () => {
  const { entries } = await imported(gpx(`<name>Park &amp; back</name>${segment()}`));
  expect(entries.map(({ kind, body }) => BODY_SCHEMAS[kind].parse(body))).toMatchObject([
    { sessionId: entries[1].body.id },
    {
      title: 'Park & back',
      startedAt: RUN_START,
      durationSec: 400,
      run: { distanceKm: expect.closeTo(1, 1) },
    },
  ]);
});

test('a segment that follows at once is a lap', async () => {
  const { sessions } = await imported(gpx(segment() + segment({ fromSec: 404, fromM: 1010 })));
  expect(sessions[0].durationSec).toBe(804);
});

test.each([
  ['segments', gpx(segment() + AFTER_A_BREAK)],
  ['tracks', gpx(segment(), AFTER_A_BREAK)],
])('a break between two %s adds neither time nor distance', async (_, text) => {
  expect((await imported(text)).sessions).toMatchObject([
    { durationSec: 800, run: { distanceKm: expect.closeTo(2, 1) } },
  ]);
});

test.each([
  ['on the spot is a pause', 1000, 800],
  ['on the move is lost signal', 1500, 1000],
])('a gap inside a segment %s', async (_, fromM, durationSec) => {
  const joined = (segment() + segment({ fromSec: 600, fromM })).replace('</trkseg><trkseg>', '');
  expect((await imported(gpx(joined))).sessions[0].durationSec).toBe(durationSec);
});

test('tracks on two days are two runs', async () => {
  expect((await imported(gpx(segment(), segment({ fromSec: 86_400 })))).preview.runs).toBe(2);
});

test('a track that is read in several slices keeps its whole distance', async () => {
  expect((await imported(gpx(segment({ seconds: 12_000 })))).preview.distanceKm).toBeCloseTo(30, 1);
});

test('tags with a namespace prefix are read', async () => {
  const text = gpx(segment()).replace(/<(\/?)(\w)/g, '<$1g:$2');
  expect((await imported(text)).sessions[0].durationSec).toBe(400);
});

test.each([
  ['typed as cycling', gpx(`<type>road_biking</type>${segment()}`), 'This is a ride, not a run.'],
  ['named as a ride', gpx(`<name>Morning Ride</name>${segment()}`), 'This is a ride, not a run.'],
  ['at a cyclist’s speed', gpx(segment({ speed: 7 })), 'At 25 km/h this is a ride'],
  ['of a swim', gpx(`<type>swimming</type>${segment()}`), 'This is “swimming”, not a run.'],
  ['without times', gpx(segment().replace(/<time>.*?<\/time>/g, '')), 'has no times'],
  ['dated 1970', gpx(segment().replaceAll('<time>2024', '<time>1970')), 'clock was never set'],
  ['that never moves', gpx(segment({ speed: 0 })), 'covers no distance'],
  ['cut short', gpx(segment()).slice(0, 3000), 'damaged or cut short'],
])('a track %s is refused', async (_, text, message) => {
  expect(await read(text)).toEqual({
    status: 'refused',
    message: expect.stringContaining(message),
  });
});

describe('several files', () => {
  const run = aFile(gpx(segment()), 'run.gpx');

  test('a ride among runs is set aside by name', async () => {
    const ride = aFile(gpx(`<type>cycling</type>${segment()}`), 'ride.gpx');
    const { findings } = await readImport([ride, run], { now: NOW });
    expect(findings.setAside).toEqual([
      { file: 'ride.gpx', line: null, reason: 'This is a ride, not a run.' },
    ]);
  });

  test('one run picked twice is imported once', async () => {
    expect((await readImport([run, run], { now: NOW })).findings.sessions).toHaveLength(1);
  });
});
