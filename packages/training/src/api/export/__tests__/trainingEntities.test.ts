import { aCheckIn, aLift, aRun, aTrainee, aWorkout, entriesOf } from '../../../../../../dev/sample';
import { trainingEntities } from '../trainingEntities';

const startedAt = Date.parse('2027-01-04T07:00:00Z');

const exportOf = (...entries) => trainingEntities('u1', entries);
const workout = (fields = {}) => ({
  kind: 'session',
  body: aWorkout({ id: 'w1', startedAt, ...fields }),
});
const RUN = { kind: 'session', body: aRun({ id: 'r1', startedAt }) };

test('an account with no profile yet can still be exported', () => {
  expect(exportOf()).toMatchObject({ profile: null, programs: [], personalRecords: [] });
});

describe('the plan', () => {
  const trainee = aTrainee();
  const archived = { kind: 'program', body: { ...trainee.program, id: 'old' } };
  const exported = exportOf(archived, ...entriesOf(trainee));

  test('the profile has its days a week and units', () => {
    expect(exported.profile).toMatchObject({
      userId: 'u1',
      daysPerWeek: 3,
      units: { weight: 'kg', distance: 'km' },
    });
  });

  test('only the program that the profile names is active', () => {
    expect(exported.programs).toMatchObject([
      { id: 'old', weeks: 8, status: 'archived' },
      { weeks: 8, status: 'active' },
    ]);
  });

  test('an archived program keeps its planned sessions', () => {
    expect(exported.plannedSessions.filter(({ programId }) => programId === 'old')).toHaveLength(
      24,
    );
  });
});

test('a session has its times and volume', () => {
  expect(exportOf(workout()).completedSessions).toMatchObject([
    { startedAt: '2027-01-04T07:00:00.000Z', endedAt: '2027-01-04T07:30:00.000Z', volumeKg: 900 },
  ]);
});

test('a deleted session is left out', () => {
  expect(exportOf({ kind: 'session', body: null }).completedSessions).toEqual([]);
});

test('a set is exported as it was typed', () => {
  const lifts = [{ ...aLift('leg-press', { sets: 1, loadKg: 11.25 }), swappedFrom: 'back-squat' }];

  expect(exportOf(workout({ lifts })).setLogs).toEqual([
    {
      id: 'w1:0:0',
      sessionId: 'w1',
      exerciseId: 'leg-press',
      swappedFrom: 'back-squat',
      setIndex: 0,
      reps: 5,
      loadKg: 11.25,
      rpe: 7,
    },
  ]);
});

test('each exercise that was logged is described once', () => {
  expect(exportOf(workout(), workout({ id: 'w2' })).exercises).toMatchObject([
    { id: 'bench-press', pattern: 'push', demoUrl: 'assets/demos/bench-press.webp' },
  ]);
});

test('a decision names its session', () => {
  const decision = { kind: 'hold', reason: 'No check-in today', changes: [] };

  expect(exportOf(workout({ decision })).decisions).toEqual([
    { ...decision, sessionId: 'w1', createdAt: '2027-01-04T07:00:00.000Z' },
  ]);
});

test('a run carries its route, with the pause in it', () => {
  const stretches = [[{ lat: 1, lng: 2, t: 3 }], [{ lat: 4, lng: 5, t: 6 }]];
  const route = { kind: 'route', body: { sessionId: 'r1', day: '2027-01-04', stretches } };

  expect(exportOf(RUN, route).runLogs[0].route).toEqual([
    { lat: 1, lng: 2, t: 3, stretch: 0 },
    { lat: 4, lng: 5, t: 6, stretch: 1 },
  ]);
});

test('records are those of lifts and of runs', () => {
  expect(exportOf(workout(), RUN).personalRecords).toMatchObject([
    {
      exerciseId: 'bench-press',
      value: 70,
      sessionId: 'w1',
      achievedAt: '2027-01-04T07:30:00.000Z',
    },
    { runDistance: 1, value: 360, sessionId: 'r1' },
    { runDistance: 5, value: 1800, sessionId: 'r1' },
  ]);
});

test('check-ins and recovery samples have an id and an owner', () => {
  const sample = { kind: 'recovery', body: { source: 'ring', date: '2027-01-04', hrv: 60 } };

  expect(exportOf({ kind: 'checkIn', body: aCheckIn() }, sample)).toMatchObject({
    checkIns: [{ id: '2027-01-04', userId: 'u1', readiness: 72 }],
    recoverySamples: [{ id: 'ring:2027-01-04', userId: 'u1', hrv: 60 }],
  });
});
