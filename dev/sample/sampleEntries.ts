import {
  measureStretches,
  METRES_PER_KM,
  shiftDay,
  weekdayOf,
  type Day,
  type Entry,
  type RunSession,
  type Trainee,
} from '@plimsoll/training';

import { fixesOf, parkLoop, withDrift } from '../routes';
import { aTrainee } from './builders';
import { entriesOf, entriesOfKind } from './entries';
import { simulate } from './simulate';

const WEEKS = 12;
/** Ways to spread four sessions over a week, as days after its first, the most even first. */
const SPREADS = [
  [0, 1, 3, 5],
  [0, 2, 4, 6],
  [0, 2, 4, 5],
  [0, 2, 3, 5],
  [0, 1, 3, 4],
  [0, 2, 3, 6],
  [0, 1, 4, 5],
  [0, 3, 4, 6],
  [0, 2, 3, 4],
] as const;
const ANSWERS = { goal: 'hybrid', weeklyRunKm: 12, recent5kSec: 1470, longRunMinutes: 75 } as const;

/**
 * A hybrid trainee with twelve weeks behind them, trained through the real rules. Today is the
 * first day of week 5 of their second program, and they have not checked in yet.
 */
export function sampleEntries(today: Day): Entry[] {
  const { trainee, programs, sessions } = simulate({
    trainee: squatsFirst(shiftDay(today, -WEEKS * 7)),
    body: { squatKg: 105, potential: 0.4, easySecPerKm: 375 },
    until: today,
  });

  return [
    ...entriesOfKind('program', programs.slice(0, -1)),
    ...entriesOf({ ...trainee, sessions: [] }),
    ...sessions.flatMap((session, index): Entry[] =>
      session.type === 'run' && session.run.kind === 'long'
        ? outdoors(session, index)
        : [{ kind: 'session', body: session }],
    ),
  ];
}

/** Picks training days that open the week with squats, where the weekday allows. */
function squatsFirst(startDate: Day): Trainee {
  const trainingOn = (spread: readonly number[]) => {
    const weekdays = spread.map((days) => weekdayOf(shiftDay(startDate, days))).sort();
    return aTrainee({ answers: { ...ANSWERS, weekdays }, startDate });
  };
  const opensWithSquats = ({ program }: Trainee) => {
    const [first] = program.sessions;
    return first?.type === 'strength' && first.items[0]?.exerciseId === 'back-squat';
  };
  return SPREADS.map(trainingOn).find(opensWithSquats) ?? trainingOn(SPREADS[0]);
}

/** The same run round a park, measured from GPS fixes as the recorder would. */
function outdoors(session: RunSession, seed: number): Entry[] {
  const { id, day, run, startedAt, durationSec } = session;
  const fixes = fixesOf({
    metres: run.distanceKm * METRES_PER_KM,
    course: parkLoop(seed),
    secPerKm: durationSec / run.distanceKm,
    startAt: startedAt,
    everySec: 5,
  });
  const { distanceKm, measured, stretches } = measureStretches([withDrift(fixes, seed)]);
  return [
    { kind: 'route', body: { sessionId: id, day, stretches } },
    {
      kind: 'session',
      body: { ...session, run: { ...run, mode: 'outdoor', hasRoute: true, distanceKm, measured } },
    },
  ];
}
