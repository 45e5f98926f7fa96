import { bodiesOf, BODY_SCHEMAS, keyOf, nextSession, traineeFrom } from '@plimsoll/training';

import { longHistory, sampleEntries } from '..';

const TODAY = '2027-03-11';
const sample = sampleEntries(TODAY);
const long = longHistory(10, TODAY, { runs: true });

test('the sample trainee opens week 5 of their second program today', () => {
  const trainee = traineeFrom(sample);
  expect(trainee.program.id).toBe('program-2');
  expect(nextSession(trainee, TODAY)).toMatchObject({
    day: TODAY,
    planned: { week: 5, dayIndex: 0 },
  });
});

test('the sample trainee has seen all three decisions', () => {
  const kinds = bodiesOf('session', sample).map(({ decision }) => decision.kind);
  expect(new Set(kinds)).toEqual(new Set(['hold', 'progress', 'conservative']));
});

test('a long history has the workouts asked for, of 20 sets each', () => {
  const workouts = bodiesOf('session', long).filter(({ type }) => type === 'strength');
  expect(workouts.map(({ lifts }) => lifts.flatMap(({ sets }) => sets).length)).toEqual(
    Array(10).fill(20),
  );
});

describe.each(Object.entries({ sample, long }))('the %s history', (_, entries) => {
  test('holds only records that the server accepts', () => {
    expect(entries.filter(({ kind, body }) => !BODY_SCHEMAS[kind].safeParse(body).success)).toEqual(
      [],
    );
  });

  test('holds no record twice', () => {
    expect(new Set(entries.map(keyOf).map(({ kind, id }) => `${kind} ${id}`)).size).toBe(
      entries.length,
    );
  });
});
