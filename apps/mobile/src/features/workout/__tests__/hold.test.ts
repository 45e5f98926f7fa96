import { after, at, ON_TARGET, planned, START, workoutOf } from './workouts';

const PLANK = planned('plank', { reps: 0, seconds: 30, loadKg: 0 });
const holding = () =>
  after(workoutOf([PLANK, planned('back-squat')]), { type: 'startHold', seconds: 30 });
const secondsLoggedAt = (now) => at(now, holding(), ON_TARGET).lifts[0].sets[0].seconds;

test('a countdown runs on while the trainee looks at another lift', () => {
  const { hold } = after(holding(), { type: 'showLift', liftIndex: 1 });
  expect(hold).toEqual({ liftIndex: 0, from: START + 5000, until: START + 35_000 });
});

test('a plank logged from the wrist after 22 seconds counts 22', () => {
  expect(secondsLoggedAt(START + 27_000)).toBe(22);
});

test('a plank logged long after its countdown counts the full time', () => {
  expect(secondsLoggedAt(START + 90_000)).toBe(30);
});

test.each([
  ['logging the set', ON_TARGET],
  ['a pause', { type: 'pause' }],
  ['skipping the lift', { type: 'planSets', liftIndex: 0, count: 0 }],
  ['swapping the lift', { type: 'swapLift', liftIndex: 0, to: planned('dead-bug') }],
])('%s ends the countdown', (_, action) => {
  expect(after(holding(), action).hold).toBeUndefined();
});

test('adding a set leaves the countdown running', () => {
  expect(after(holding(), { type: 'planSets', liftIndex: 0, count: 4 }).hold).toBeDefined();
});
