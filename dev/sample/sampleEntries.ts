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
/** Days after the first of the week. */
const TRAINING_DAYS = [0, 1, 3, 5];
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

/** Turns the week so that it opens with squats, whichever weekday it starts on. */
function squatsFirst(startDate: Day): Trainee {
  const turnedBy = (turn: number) => {
    const weekdays = TRAINING_DAYS.map((days) =>
      weekdayOf(shiftDay(startDate, days - turn)),
    ).sort();
    return aTrainee({ answers: { ...ANSWERS, weekdays }, startDate });
  };
  const opensWithSquats = ({ program }: Trainee) => {
    const [first] = program.sessions;
    return first?.type === 'strength' && first.items[0]?.exerciseId === 'back-squat';
  };
  return TRAINING_DAYS.map(turnedBy).find(opensWithSquats) ?? turnedBy(0);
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
