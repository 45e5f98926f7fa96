import {
  BODY_SCHEMAS,
  decisionSchema,
  plannedRefSchema,
  prescribedLiftSchema,
  runTargetSchema,
  scheduleSchema,
} from '../../model';
import { daysOfRandomLives } from './lives';

const days = daysOfRandomLives(10, 1);
const shown = days.flatMap(({ prescription, preview }) => [prescription, preview]);
const decisions = shown.map(({ decision }) => decision);
const lifts = [
  ...shown.flatMap(({ lifts = [] }) => lifts),
  ...days.map(({ addedLift }) => addedLift),
];

test('the random lives meet all three decisions', () => {
  expect(new Set(decisions.map(({ kind }) => kind))).toEqual(
    new Set(['hold', 'progress', 'conservative']),
  );
});

describe('whatever I have logged, felt or chosen', () => {
  test.each([
    ['decision', decisionSchema, decisions],
    ['lift', prescribedLiftSchema, lifts],
    ['run target', runTargetSchema, shown.flatMap(({ target }) => target ?? [])],
    ['link to the plan', plannedRefSchema, shown.map(({ planned }) => planned)],
    ['schedule', scheduleSchema, days.map(({ schedule }) => schedule)],
  ])('every %s can be saved', (_, schema, values) => {
    expect(values.find((value) => !schema.safeParse(value).success)).toBeUndefined();
  });

  test('my next program can be saved', () => {
    const entries = days.flatMap(({ nextProgram }) => nextProgram);
    expect(entries).not.toEqual([]);
    expect(
      entries.find(({ kind, body }) => !BODY_SCHEMAS[kind].safeParse(body).success),
    ).toBeUndefined();
  });

  test('no reason has a hole in it', () => {
    const reasons = [...decisions, ...lifts].map(({ reason }) => reason);
    expect(reasons.filter((reason) => /undefined|NaN|Infinity|^$| {2}| \./.test(reason))).toEqual(
      [],
    );
  });
});
