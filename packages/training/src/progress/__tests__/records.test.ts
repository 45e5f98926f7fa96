import {
  formatRecord,
  formatRecordBasis,
  formatRecordGain,
  historyOf,
  liftProgression,
  personalRecords,
  recordsSetBy,
} from '..';
import { toKg } from '../../units';
import { run, set, workout } from './sessions';

const recordsOf = (...sessions) => personalRecords(historyOf(sessions));
const listed = (...sessions) =>
  recordsOf(...sessions).lifts.map((record) => formatRecord(record, 'kg'));
const best = workout('2026-12-10', [set(100, 5)]);

describe('lift records', () => {
  test('105 × 5 takes the record from 100 × 5', () => {
    expect(recordsOf(best, workout('2027-01-07', [set(105, 5)])).lifts).toMatchObject([
      {
        exerciseId: 'squat',
        value: expect.closeTo(122.5),
        sessionId: '2027-01-07',
        day: '2027-01-07',
      },
    ]);
  });

  test('a failed 140 leaves the estimate at 116.7', () => {
    expect(listed(best, workout('2027-01-07', [set(140, 0)]))).toEqual(['116.7 kg']);
  });

  test('a lift that was only ever missed is not listed', () => {
    expect(listed(workout('2027-01-07', [set(140, 0), set(0, 0)]))).toEqual([]);
  });

  test('a warm-up is never a record', () => {
    expect(listed(best, workout('2027-01-07', [set(120, 5, { warmup: true })]))).toEqual([
      '116.7 kg',
    ]);
  });

  test('a set from an abandoned workout can be a record', () => {
    expect(listed(best, { ...workout('2027-01-07', [set(105, 5)]), state: 'abandoned' })).toEqual([
      '122.5 kg',
    ]);
  });

  test('correcting 800 × 5 to 80 × 5 corrects the record', () => {
    expect(listed(workout('2027-01-07', [set(800, 5)]))).toEqual(['933.3 kg']);
    expect(listed(workout('2027-01-07', [set(80, 5)]))).toEqual(['93.3 kg']);
  });

  test('deleting the record workout gives the record back to the one before', () => {
    const history = historyOf([best, workout('2027-01-07', [set(105, 5)])]);
    personalRecords(history);
    expect(personalRecords([history[0], []]).lifts[0].day).toBe('2026-12-10');
  });

  test('a record that is matched keeps its first date', () => {
    expect(recordsOf(best, workout('2027-01-07', [set(100, 5)])).lifts[0].day).toBe('2026-12-10');
  });

  test('push-ups record the most reps', () => {
    expect(listed(workout('2027-01-07', [set(0, 12), set(0, 15)], 'pushUp'))).toEqual(['15 reps']);
  });

  test('a plank records the longest hold', () => {
    expect(
      listed(
        workout('2027-01-07', [set(0, 0, { seconds: 75 }), set(0, 0, { seconds: 60 })], 'plank'),
      ),
    ).toEqual(['1:15']);
  });

  test('a carry records the heaviest load', () => {
    expect(
      listed(
        workout('2027-01-07', [set(24, 0, { seconds: 30 }), set(16, 0, { seconds: 60 })], 'carry'),
      ),
    ).toEqual(['24 kg']);
  });

  test('weighted pull-ups leave the body-weight record standing', () => {
    expect(
      listed(
        workout('2027-01-04', [set(0, 12)], 'pullUp'),
        workout('2027-01-07', [set(10, 6)], 'pullUp'),
      ),
    ).toEqual(['12 kg', '12 reps']);
  });

  test('a pound user reads the set as it was typed', () => {
    const [record] = recordsOf(workout('2027-01-07', [set(toKg(135, 'lb'), 5)])).lifts;
    expect(formatRecordBasis(record, 'lb')).toBe('Estimated 1RM from 135 lb × 5');
  });
});

describe('run records', () => {
  test('a typed 6 km in 33 minutes gives 1 and 5 km times from average pace', () => {
    expect(recordsOf(run('2027-01-07', 6, 33)).runs).toMatchObject([
      { distanceKm: 1, value: 330, fromAveragePace: true },
      { distanceKm: 5, value: 1650, fromAveragePace: true },
    ]);
  });

  test('a tracked 6 km with a pause in the middle sets only its fastest kilometre', () => {
    const measured = {
      splits: { km: [], mi: [] },
      bestEfforts: [{ distanceKm: 1, seconds: 290.4 }],
    };
    expect(recordsOf(run('2027-01-07', 6, 33, { measured })).runs).toMatchObject([
      { distanceKm: 1, value: 290, fromAveragePace: false },
    ]);
  });

  test('a run with no time sets no record', () => {
    expect(recordsOf(run('2027-01-07', 5, 0)).runs).toEqual([]);
  });
});

describe('new records', () => {
  const gains = (session, ...others) =>
    recordsSetBy(session, historyOf(others)).map((record) => formatRecordGain(record, 'kg'));
  const heavier = workout('2027-01-07', [set(102.5, 5), set(105, 5)]);

  test('a workout about to be saved shows one PR for its best set', () => {
    expect(gains(heavier, best)).toEqual(['5.8 kg more than before']);
  });

  test('a saved workout keeps its PR after a later one beats it', () => {
    expect(
      gains(
        heavier,
        best,
        heavier,
        workout('2027-01-14', [set(110, 5)]),
        workout('2027-02-04', [set(115, 5)]),
      ),
    ).toEqual(['5.8 kg more than before']);
  });

  test('a PR is measured from the all-time best, not from last time', () => {
    expect(gains(heavier, best, workout('2027-01-04', [set(90, 5)]))).toEqual([
      '5.8 kg more than before',
    ]);
  });

  test('beating last month is no PR while an older best stands', () => {
    expect(gains(heavier, workout('2020-03-01', [set(120, 5)]), best)).toEqual([]);
  });

  test('an evening workout has to beat the morning one', () => {
    const evening = { ...heavier, id: 'evening', startedAt: Date.parse('2027-01-07T18:00Z') };
    expect(gains(evening, best, heavier, evening)).toEqual([]);
  });

  test('a first outing is no PR', () => {
    expect(gains(best, best)).toEqual([]);
  });

  test('102.06 kg is no PR over 225 lb', () => {
    expect(
      gains(
        workout('2027-01-07', [set(102.06, 5)]),
        workout('2027-01-04', [set(toKg(225, 'lb'), 5)]),
      ),
    ).toEqual([]);
  });

  test('a faster 5 km breaks the 1 and 5 km records', () => {
    expect(gains(run('2027-01-07', 5, 25), run('2027-01-02', 5, 27))).toEqual([
      '0:24 faster than before',
      '2:00 faster than before',
    ]);
  });
});

describe("a lift's chart", () => {
  const values = (points) => points.map(({ value }) => value);
  const pullUps = historyOf([
    workout('2026-12-01', [set(0, 8), set(0, 10)], 'pullUp'),
    workout('2026-12-08', [set(10, 6)], 'pullUp'),
    best,
    workout('2027-01-05', [set(0, 9)], 'pullUp'),
  ]);

  test('has the best set of each session that was done the way it is done now', () => {
    expect(values(liftProgression(pullUps, 'pullUp'))).toEqual([10, 9]);
  });

  test('can show the weighted sessions instead', () => {
    expect(values(liftProgression(pullUps, 'pullUp', 'oneRepMax'))).toEqual([12]);
  });
});
