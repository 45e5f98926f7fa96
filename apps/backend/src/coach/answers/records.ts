import {
  capitalised,
  formatCount,
  formatRecord,
  formatRecordBasis,
  formatRecordGain,
  historyOf,
  liftName,
  personalRecords,
  recordsSetBy,
  sessionsBetween,
  workingSets,
  type CoachFact,
  type LiftRecord,
  type PersonalRecord,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { allTime, lastDays } from '../understanding/periods';
import {
  exerciseOf,
  liftAsked,
  type Answer,
  type Answerer,
  type Answers,
  type Asked,
} from './answer';
import { forEachLift } from './eachLift';
import { liftsDone, openFinished, recap, sessionsDuring, setsText } from './finished';
import { plateau, trend } from './trends';
import { answerForNearest } from './upcoming';
import { dayName, during, onDay, paceText, sentences } from './wording';

const ROWS_SHOWN = 6;
const LATELY_DAYS = 28;

function nameOf(asked: Asked, record: PersonalRecord): string {
  return record.kind === 'run'
    ? `${record.distanceKm} km`
    : exerciseOf(asked, record.exerciseId).name;
}

function rowOf(asked: Asked, record: PersonalRecord): CoachFact {
  const value = formatRecord(record, asked.trainee.settings.weightUnit);
  return { label: nameOf(asked, record), value: `${value} · ${dayName(record.day, asked.today)}` };
}

async function allBests(asked: Asked): Promise<Answer> {
  const { lifts, runs } = personalRecords(await asked.wholeHistory());
  const weight = ({ kind, value }: PersonalRecord) => (kind === 'oneRepMax' ? value : 0);
  const onBar = ({ exerciseId }: LiftRecord) =>
    Number(exerciseOf(asked, exerciseId).resistance === 'barbell');
  const bigLiftsFirst = [...lifts].sort((a, b) => onBar(b) - onBar(a) || weight(b) - weight(a));
  const shown = [...bigLiftsFirst.slice(0, ROWS_SHOWN), ...runs];
  if (shown.length === 0)
    return { text: 'You have no records yet. Your first session sets the marks to beat.' };
  return {
    text: 'These are your top records, with weights as estimated one-rep maxes. Progress has them all, under Records.',
    facts: shown.map((record) => rowOf(asked, record)),
  };
}

async function best(asked: Asked): Promise<Answer> {
  const lift = liftAsked(asked);
  if (!lift) return allBests(asked);

  const history = await asked.wholeHistory({ lifts: [{ exerciseId: lift.id }] });
  const record = personalRecords(history).lifts.find(({ exerciseId }) => exerciseId === lift.id);
  if (!record)
    return answerForNearest(asked, lift, `You have no ${liftName(lift)} record yet`, best);

  const unit = asked.trainee.settings.weightUnit;
  const heaviest = history
    .flat()
    .flatMap((session) => liftsDone(session, lift.id).flatMap(workingSets))
    .reduce((most, set) => (set.reps > 0 && set.loadKg > most.loadKg ? set : most), record.set);
  const setText = (set: typeof heaviest) => setsText(asked, { exerciseId: lift.id, sets: [set] });
  const when = onDay(record.day, asked.today);
  return {
    text:
      record.kind === 'oneRepMax'
        ? sentences(
            `Your best ${liftName(lift)} is ${setText(record.set)} ${when}, an estimated one-rep max of ${formatRecord(record, unit)}`,
            heaviest !== record.set && `Your heaviest set is ${setText(heaviest)}`,
          )
        : `Your ${liftName(lift)} record is ${formatRecord(record, unit)} (${formatRecordBasis(record, unit).toLowerCase()}), set ${when}.`,
    actions: [openFinished(record.sessionId)],
    suggestions: [`Is my ${liftName(lift)} improving?`],
  };
}

async function runBest(asked: Asked): Promise<Answer> {
  const history = await asked.wholeHistory({ type: 'run' });
  const [longest] = history
    .flat()
    .filter((session) => session.type === 'run')
    .sort((a, b) => b.run.distanceKm - a.run.distanceKm);
  if (!longest)
    return {
      text: 'You have no running records yet. I keep your fastest 1 km, 5 km and 10 km from any run.',
    };
  if (says(asked.words, 'longest, f[ua]rthest')) {
    return {
      text: `Your longest run was ${onDay(longest.day, asked.today)}: ${recap(asked, longest)}.`,
      actions: [openFinished(longest.id)],
    };
  }

  const { runs } = personalRecords(history);
  const record = runs.find(({ distanceKm }) => distanceKm === asked.raceKm);
  if (!record) {
    return {
      text: sentences(
        asked.raceKm !== undefined && 'You have no record at that distance',
        'I keep your fastest 1 km, 5 km and 10 km from any run that covers them',
      ),
      facts: runs.map((run) => rowOf(asked, run)),
    };
  }
  return {
    text: sentences(
      `Your fastest ${nameOf(asked, record)} is ${formatRecord(record, 'kg')}, or ${paceText(asked, record.value / record.distanceKm)}, set ${onDay(record.day, asked.today)}`,
      record.fromAveragePace && 'That comes from the run’s average pace',
    ),
    actions: [openFinished(record.sessionId)],
  };
}

async function recent(asked: Asked): Promise<Answer> {
  const {
    today,
    trainee,
    exerciseIds,
    periods: [period = lastDays(today, LATELY_DAYS)] = [],
  } = asked;
  const history = await asked.wholeHistory();
  const { lifts, runs } = personalRecords(history);
  const standing = exerciseIds
    ? lifts.filter(({ exerciseId }) => exerciseIds.includes(exerciseId))
    : [...lifts, ...runs];
  // A lift's first outing stands as its record, but broke none.
  const broken = standing
    .flatMap(({ day, key, sessionId }) =>
      sessionsBetween(history, day, day)
        .filter((session) => session.id === sessionId)
        .flatMap((session) =>
          recordsSetBy(session, history).filter((record) => record.key === key),
        ),
    )
    .sort((a, b) => b.day.localeCompare(a.day));
  const inPeriod = broken.filter(({ day }) => day >= period.from && day <= period.to);
  const latest = inPeriod[0] ?? broken[0];
  if (!latest)
    return {
      text: 'You haven’t broken a record yet. The first outing of each lift or distance sets the mark to beat.',
    };

  const unit = trainee.settings.weightUnit;
  return {
    text: sentences(
      `${capitalised(during(period, today))} you set ${inPeriod.length > 0 ? formatCount(inPeriod.length, 'new record') : 'none of your current records'}`,
      `The latest is ${nameOf(asked, latest)} ${onDay(latest.day, today)}: ${latest.kind === 'oneRepMax' ? 'an estimated max of ' : ''}${formatRecord(latest, unit)}, ${formatRecordGain(latest, unit)}`,
    ),
    facts:
      inPeriod.length > 1
        ? inPeriod.slice(0, ROWS_SHOWN).map((record) => rowOf(asked, record))
        : [],
    actions: [openFinished(latest.sessionId)],
  };
}

/** "My best squat in November" is answered from November's sessions alone. */
function withinSpanAsked(answerer: Answerer): Answerer {
  return async (asked) => {
    const span = asked.periods?.find(({ name, from }) => name && from > allTime(asked.today).from);
    if (!span) return answerer(asked);

    const sessions = await sessionsDuring(asked, span);
    const answer = await answerer({ ...asked, wholeHistory: async () => historyOf(sessions) });
    return {
      ...answer,
      text: sentences(`Counting only what you logged ${span.name}:`, answer.text),
    };
  };
}

export const RECORDS: Answers = {
  best: withinSpanAsked(forEachLift(best)),
  runBest: withinSpanAsked(runBest),
  recent,
  trend: forEachLift(trend),
  plateau: forEachLift(plateau),
};
