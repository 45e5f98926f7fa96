import { alternativesFor } from '..';
import { aLift, anItem, aTrainee, TODAY, trained, workout } from './scenes';

const SQUAT = [anItem('back-squat')];
const pain = (level, ...painAreas) => ({ feel: { pain: level, painAreas } });
const idsOf = ({ lifts }) => lifts.map(({ exerciseId }) => exerciseId);

describe('pain, restrictions and limitations', () => {
  test('knee pain 4 swaps the back squat and names the knee', () => {
    const { decision, lifts } = workout(SQUAT, pain(4, 'knee'));
    expect(lifts).toMatchObject([{ exerciseId: 'hip-thrust', swappedFrom: 'back-squat' }]);
    expect(decision).toEqual({
      kind: 'conservative',
      reason: 'Knee pain 4/5, so today is easier.',
      changes: ['Back squat swapped', '−1 set'],
    });
  });

  test('severe pain is named once, where only one of its places rules a lift out', () => {
    expect(workout(SQUAT, pain(4, 'knee', 'elbow')).decision.reason).toBe(
      'Knee and elbow pain 4/5, so today is easier.',
    );
  });

  test('mild pain swaps it too, and says so', () => {
    expect(workout(SQUAT, pain(1, 'knee')).decision.reason).toBe(
      'Adjusted for knee pain 1/5. Readiness 66. Progress takes 70 or more.',
    );
  });

  test('an area left ticked at pain 0 swaps nothing', () => {
    expect(idsOf(workout(SQUAT, pain(0, 'knee')))).toEqual(['back-squat']);
  });

  test('the alternative brings its own load', () => {
    const sessions = [trained(3, [aLift('back-squat'), aLift('hip-thrust', { loadKg: 110 })])];
    expect(workout(SQUAT, { ...pain(1, 'knee'), sessions }).lifts[0].target.loadKg).toBe(110);
  });

  test('an alternative already in the session is passed over', () => {
    expect(idsOf(workout([...SQUAT, anItem('hip-thrust')], pain(2, 'knee')))).toEqual([
      'dumbbell-glute-bridge',
      'hip-thrust',
    ]);
  });

  test('a knee has an alternative with no equipment at all', () => {
    expect(idsOf(workout(SQUAT, { ...pain(2, 'knee'), choice: { equipment: [] } }))).toEqual([
      'glute-bridge',
    ]);
  });

  test.each([
    ['your deep knee bend restriction', { feel: { restrictions: ['deepKneeBend'] } }],
    ['your knee limitation', { feel: null, answers: { limitations: ['knee'] } }],
  ])('a lift is swapped for %s', (cause, scene) => {
    expect(workout(SQUAT, scene).lifts[0].reason).toContain(
      `Replaces back squat because of ${cause}.`,
    );
  });

  test('a lift with no safe alternative is removed, with a note', () => {
    const prescription = workout([...SQUAT, anItem('bench-press')], pain(2, 'shoulder', 'elbow'));
    expect(idsOf(prescription)).toEqual(['back-squat']);
    expect(prescription.decision.changes).toEqual(['Bench press removed']);
  });

  test('an emptied session becomes rest', () => {
    const { lifts, decision } = workout([anItem('bench-press')], pain(2, 'shoulder', 'elbow'));
    expect(lifts).toEqual([]);
    expect(decision.reason).toBe(
      'Rest today: every lift is ruled out by shoulder and elbow pain 2/5.',
    );
  });

  test('"It hurts" offers what spares the sore area and is not in the workout', () => {
    const offered = alternativesFor(aTrainee(), 'back-squat', {
      day: TODAY,
      avoid: ['knee'],
      inSession: ['hip-thrust'],
    });
    expect(offered.map(({ id }) => id)).toEqual(['dumbbell-glute-bridge', 'glute-bridge']);
  });
});

describe("the trainee's own changes", () => {
  const forGood = (replacedBy) => ({ liftPreferences: [{ exerciseId: 'back-squat', replacedBy }] });
  const forToday = (...swaps) => ({ choice: { swaps: swaps.map(([from, to]) => ({ from, to })) } });

  test('only dumbbells today turns a back squat into a goblet squat', () => {
    expect(idsOf(workout(SQUAT, { choice: { equipment: ['dumbbells'] } }))).toEqual([
      'goblet-squat',
    ]);
  });

  test('a swap for good replaces the planned lift', () => {
    expect(idsOf(workout(SQUAT, forGood('leg-press')))).toEqual(['leg-press']);
  });

  test('a swap for today can undo it', () => {
    expect(
      idsOf(workout(SQUAT, { ...forGood('leg-press'), ...forToday(['leg-press', 'back-squat']) })),
    ).toEqual(['back-squat']);
  });

  test('pain overrules a swap for today', () => {
    expect(
      idsOf(workout(SQUAT, { ...forToday(['back-squat', 'leg-press']), ...pain(2, 'knee') })),
    ).toEqual(['hip-thrust']);
  });

  test("pain rules out an own exercise that took the squat's place", () => {
    const ownExercises = [
      {
        id: 'own',
        name: 'Hack squat',
        pattern: 'squat',
        resistance: 'stack',
        measure: 'reps',
        perSide: false,
      },
    ];
    expect(idsOf(workout(SQUAT, { ownExercises, ...forGood('own'), ...pain(2, 'knee') }))).toEqual([
      'hip-thrust',
    ]);
  });

  test('20 minutes keeps the main lifts and their rests', () => {
    const items = ['back-squat', 'bench-press', 'barbell-row', 'dumbbell-curl'].map((id) =>
      anItem(id),
    );
    const { lifts, decision } = workout(items, { choice: { minutes: 20 } });
    expect(
      lifts.map(({ exerciseId, target }) => [exerciseId, target.sets, target.restSec]),
    ).toEqual([
      ['back-squat', 2, 180],
      ['bench-press', 2, 180],
      ['barbell-row', 2, 180],
    ]);
    expect(decision.changes).toEqual(['Cut to 20 min']);
  });

  test('a session that already fits is left alone', () => {
    expect(workout(SQUAT, { choice: { minutes: 20 } }).decision.changes).toEqual([]);
  });
});

describe('harder variations', () => {
  const PUSH_UP = [anItem('push-up', { reps: 8 })];
  const outgrown = trained(5, [aLift('push-up', { loadKg: 0, reps: 15 })]);
  const movedOn = trained(2, [
    { ...aLift('decline-push-up', { loadKg: 0, reps: 8 }), swappedFrom: 'push-up' },
  ]);

  test('15 push-ups earn decline push-ups', () => {
    const { lifts, decision } = workout(PUSH_UP, { sessions: [outgrown] });
    expect(lifts).toMatchObject([{ exerciseId: 'decline-push-up', target: { reps: 8 } }]);
    expect(decision).toMatchObject({ kind: 'progress', changes: ['New: Decline push-up'] });
  });

  test('but not on a Hold day', () => {
    expect(idsOf(workout(PUSH_UP, { sessions: [outgrown], feel: null }))).toEqual(['push-up']);
  });

  test('once earned they stay, on any day', () => {
    expect(idsOf(workout(PUSH_UP, { sessions: [outgrown, movedOn], feel: null }))).toEqual([
      'decline-push-up',
    ]);
  });

  test('also when the push-ups are months in the past', () => {
    expect(idsOf(workout(PUSH_UP, { sessions: [movedOn] }))).toEqual(['decline-push-up']);
  });
});
