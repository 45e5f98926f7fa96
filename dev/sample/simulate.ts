import {
  daysBetween,
  exerciseById,
  instantOn,
  liftingSeconds,
  nextProgramEntries,
  nextSession,
  pauseOn,
  pauseProgram,
  prescribe,
  PROGRAM_WEEKS,
  resumeProgram,
  shiftDay,
  traineeFrom,
  type CheckIn,
  type Day,
  type Prescription,
  type Program,
  type Session,
  type Trainee,
} from '@plimsoll/training';
import { randomLcg } from 'd3-random';

import { afterTraining, liftSets, runResult, type Body } from './body';
import { aCheckIn, aRun, aWorkout } from './builders';
import { entriesOf } from './entries';

interface Scenario {
  trainee: Trainee;
  body: Body;
  /** Training runs from the start of the trainee's program to the day before this. */
  until: Day;
  seed?: number;
  ill?: { from: Day; until: Day };
}

export interface Simulation {
  /** As the rules see them at the end, with recent months only. */
  trainee: Trainee;
  programs: Program[];
  sessions: Session[];
}

/** Trains a virtual trainee through the real rules, a day at a time and program after program. */
export function simulate({ trainee: starting, body, until, seed = 1, ill }: Scenario): Simulation {
  const random = randomLcg(seed);
  const programs = [starting.program];
  const sessions: Session[] = [];
  let trainee = starting;

  for (let day = starting.program.startDate; day < until; day = shiftDay(day, 1)) {
    if (day === ill?.from) {
      trainee = { ...trainee, schedule: pauseProgram(trainee.schedule, 'illness', day) };
    }
    if (day === ill?.until) {
      trainee = { ...trainee, schedule: resumeProgram(trainee.schedule, day) };
    }
    if (pauseOn(trainee.schedule, day)) continue;

    if (
      !nextSession(trainee, day) &&
      daysBetween(trainee.program.startDate, day) >= PROGRAM_WEEKS * 7
    ) {
      trainee = inNextProgram(trainee, `program-${programs.length + 1}`, day);
      programs.push(trainee.program);
    }
    const next = nextSession(trainee, day);
    if (next?.day !== day) continue;

    trainee = { ...trainee, checkIns: [...trainee.checkIns, howTheyFeel(day, random())] };
    const weeksTrained = sessions.length / trainee.profile.weekdays.length;
    const today = withForm(afterTraining(body, weeksTrained), random());
    const session = train(today, prescribe(trainee, next.planned, day), trainee, day, random());
    sessions.push(session);
    trainee = { ...trainee, sessions: [...trainee.sessions, session] };
  }
  return { trainee, programs, sessions };
}

function inNextProgram(trainee: Trainee, id: string, today: Day): Trainee {
  const kept = entriesOf(trainee).filter(({ kind }) => kind !== 'profile');
  const next = traineeFrom([
    ...kept,
    ...nextProgramEntries(trainee, trainee.profile, { id, today }),
  ]);
  if (!next) throw new Error('The new profile names no program');
  return next;
}

function howTheyFeel(date: Day, luck: number): CheckIn {
  if (luck < 0.06) return aCheckIn({ date, energy: 2, soreness: 4, stress: 4 });
  if (luck < 0.25) return aCheckIn({ date, energy: 2, soreness: 3, stress: 4 });
  if (luck < 0.55) return aCheckIn({ date });
  return aCheckIn({ date, energy: 4, soreness: 2, stress: luck < 0.8 ? 3 : 2 });
}

/** No two days are alike: form moves strength and pace by up to 2% either way. */
function withForm(body: Body, luck: number): Body {
  const form = 0.98 + 0.04 * luck;
  return { ...body, squatKg: body.squatKg * form, easySecPerKm: body.easySecPerKm / form };
}

function train(
  body: Body,
  prescription: Prescription,
  { weights }: Trainee,
  day: Day,
  luck: number,
): Session {
  const { title, planned, decision } = prescription;
  const startedAt = instantOn(day, '06:30') + Math.round(luck * 60) * 60_000;
  const common = { day, startedAt, title, planned, decision };

  if (prescription.type === 'run') {
    const { target } = prescription;
    const { durationSec, ...result } = runResult(body, target);
    return aRun({ ...common, durationSec, run: { ...result, kind: target.kind, target } });
  }
  const lifts = prescription.lifts.map((lift) => ({
    ...lift,
    sets: liftSets(body, exerciseById(lift.exerciseId), lift.target, weights),
  }));
  return aWorkout({
    ...common,
    lifts,
    durationSec: liftingSeconds(lifts.map(({ target }) => target)),
  });
}
