import {
  aCheckIn,
  aLift,
  aPlannedRef,
  aRun,
  aWorkout,
  A_MONDAY,
} from '../../../../../../dev/sample';
import { aPlan } from '../../plan/__tests__/plans';
import { fitInto } from '../dayChanges';
import { outlookAfter } from '../outlook';
import { todayState } from '../todayState';
import { whatWasPutBack, whenNext } from '../waitingWords';

test("a free run leaves today's workout on offer", () => {
  expect(todayState(aPlan({ sessions: [aRun()] })).kind).toBe('trainingDay');
});

test('an abandoned workout is offered again', () => {
  const abandoned = aWorkout({ state: 'abandoned', planned: aPlannedRef(1, 1) });
  expect(todayState(aPlan({ sessions: [abandoned] })).kind).toBe('trainingDay');
});

test('a rest day does not offer a run to a knee that hurts badly', () => {
  const sessions = [aWorkout({ planned: aPlannedRef(1, 1) })];
  const checkIns = [aCheckIn({ date: '2027-01-05', pain: 4, painAreas: ['knee'] })];
  expect(todayState(aPlan({ sessions, checkIns }, '2027-01-05')).kind).toBe('recovering');
});

test('a workout at RPE 9 promises a Hold for next time', () => {
  const session = aWorkout({
    planned: aPlannedRef(1, 1),
    lifts: [aLift('bench-press', { rpe: 9 })],
  });
  expect(outlookAfter(aPlan({ sessions: [session] }), session)).toMatchObject({
    entry: { day: '2027-01-11' },
    decision: { kind: 'hold' },
  });
});

test("a second choice keeps the day's first, and so does its Undo", () => {
  const { save, undo } = fitInto(aPlan({ dayChoices: [{ date: A_MONDAY, easier: true }] }), 20);
  expect(save[0].body).toEqual({ date: A_MONDAY, easier: true, minutes: 20 });
  expect(undo[0].body).toEqual({ date: A_MONDAY, easier: true });
});

test('the day after a missed session says where it went', () => {
  const plan = aPlan({}, '2027-01-05');
  expect(whenNext(plan, plan.calendar[0], 'first')).toMatch(
    /^Your session from Mon 4 Jan has moved to tomorrow/,
  );
});

test('a day taken by a missed session says where its own went', () => {
  const plan = aPlan({}, '2027-01-06');
  expect(whatWasPutBack(plan, plan.calendar[0])).toMatch(/has moved to Mon 11 Jan/);
});
