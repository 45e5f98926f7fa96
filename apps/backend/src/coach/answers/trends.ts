import {
  daysBetween,
  formatList,
  formatRecord,
  liftName,
  liftProgression,
  sessionsBetween,
  shiftDay,
  type CoachFact,
  type Exercise,
  type LiftRecord,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { lastDays } from '../understanding/periods';
import { exerciseOf, liftAsked, type Answer, type Asked } from './answer';
import { averagePace, liftsDone, sessionsDuring } from './finished';
import { answerForNearest } from './upcoming';
import { onDay, paceText, paragraphs, sentences } from './wording';

const ROWS_SHOWN = 6;
/** Long enough to span a light week without calling it a plateau. */
const STALLED_DAYS = 21;
const BLOCK_DAYS = 28;

interface LiftTrend {
  lift: Exercise;
  first: LiftRecord;
  /** The best of the last four weeks that it was trained in, since the very last may have been light. */
  now: LiftRecord;
  best: LiftRecord;
  percent: number;
}

const bestOf = (outings: LiftRecord[]) =>
  outings.reduce((best, outing) => (outing.value > best.value ? outing : best));

const hasLoad = ({ now }: LiftTrend) => now.kind === 'oneRepMax';

/** The lift that is named, or else each one trained lately: by gain, with loaded lifts first. */
async function liftTrends(asked: Asked): Promise<LiftTrend[]> {
  const named = liftAsked(asked);
  const history = await asked.wholeHistory(named && { lifts: [{ exerciseId: named.id }] });
  const [period] = asked.periods ?? [];
  const lastLifted = history.flat().findLast(({ type }) => type === 'strength')?.day ?? asked.today;
  const lately = sessionsBetween(history, lastDays(lastLifted, BLOCK_DAYS).from, lastLifted);
  const ids =
    asked.exerciseIds?.slice(0, 1) ??
    lately.flatMap((session) => liftsDone(session)).map(({ exerciseId }) => exerciseId);

  return [...new Set(ids)]
    .flatMap((id) => {
      const outings = liftProgression(history, id);
      const [first, ...later] = outings.filter(({ day }) => !period?.name || day >= period.from);
      const last = later.at(-1);
      if (!first || !last) return [];
      const now = bestOf(later.filter(({ day }) => day > shiftDay(last.day, -BLOCK_DAYS)));
      const percent = Math.round((100 * (now.value - first.value)) / first.value);
      return { lift: exerciseOf(asked, id), first, now, best: bestOf(outings), percent };
    })
    .sort((a, b) => Number(hasLoad(b)) - Number(hasLoad(a)) || b.percent - a.percent);
}

function changeText({ percent }: LiftTrend): string {
  return percent === 0 ? 'level' : `${percent > 0 ? 'up' : 'down'} ${Math.abs(percent)}%`;
}

function trendText({ trainee, today }: Asked, trend: LiftTrend): string {
  const at = (record: LiftRecord) =>
    `${formatRecord(record, trainee.settings.weightUnit)} ${onDay(record.day, today)}`;
  const measure = trend.now.kind === 'oneRepMax' ? 'estimated max' : 'best set';
  return `Your ${liftName(trend.lift)} is ${changeText(trend)}: its ${measure} went from ${at(trend.first)} to ${at(trend.now)}`;
}

function rowOf({ trainee }: Asked, { lift, first, now }: LiftTrend): CoachFact {
  const unit = trainee.settings.weightUnit;
  return { label: lift.name, value: `${formatRecord(first, unit)} → ${formatRecord(now, unit)}` };
}

function isAboutRunning(asked: Asked): boolean {
  return (
    !liftAsked(asked) &&
    (asked.raceKm !== undefined || says(asked.words, 'run*, faster, quicker, pace'))
  );
}

async function runTrend(asked: Asked): Promise<Answer> {
  const paceUpTo = async (day: string) => {
    const pace = averagePace(await sessionsDuring(asked, lastDays(day, BLOCK_DAYS)));
    return pace && paceText(asked, pace);
  };
  const now = await paceUpTo(asked.today);
  const before = await paceUpTo(shiftDay(asked.today, -BLOCK_DAYS));
  return {
    text: paragraphs(
      now && before
        ? `You averaged ${now} over the last four weeks, against ${before} in the four before.`
        : 'I need runs in each of the last two months to see a trend.',
      'Most runs are meant to be easy, so training pace moves slowly. Race times come down with steady weeks, a growing long run and one faster session a week.',
    ),
    suggestions: ['What could I run a 5k in?'],
  };
}

function aboutTrends(answer: (asked: Asked, top: LiftTrend, all: LiftTrend[]) => Answer) {
  const answerer = async (asked: Asked): Promise<Answer> => {
    if (isAboutRunning(asked)) return runTrend(asked);
    const trends = await liftTrends(asked);
    if (trends[0]) return answer(asked, trends[0], trends);

    const lift = liftAsked(asked);
    const lack = `I need two sessions of ${lift ? liftName(lift) : 'a lift'} to see a trend.`;
    return lift ? answerForNearest(asked, lift, lack, answerer) : { text: lack };
  };
  return answerer;
}

export const trend = aboutTrends((asked, top, all) => ({
  text: sentences(
    all.length > 1 &&
      `${all.filter(({ percent }) => percent > 0).length} of the ${all.length} lifts that you train have gone up`,
    trendText(asked, top),
  ),
  facts: all.length > 1 ? all.slice(0, ROWS_SHOWN).map((each) => rowOf(asked, each)) : [],
}));

export const plateau = aboutTrends((asked, top, all) => {
  const { today, trainee } = asked;
  const stalled = all.filter(({ best }) => daysBetween(best.day, today) > STALLED_DAYS);
  const bestText = `Your ${liftName(top.lift)} last set a best ${onDay(top.best.day, today)} (${top.best.kind === 'oneRepMax' ? 'estimated max ' : ''}${formatRecord(top.best, trainee.settings.weightUnit)})`;
  const one = `${bestText}, ${stalled.length > 0 ? 'so it has stalled for now' : 'which is too recent to call a plateau'}`;
  const several =
    stalled.length > 0
      ? `Over three weeks have passed without a new best on ${formatList(stalled.slice(0, ROWS_SHOWN).map(({ lift }) => liftName(lift)))}`
      : 'Every lift that you train has set a best in the last three weeks, so this is no plateau yet';
  return {
    text: paragraphs(
      sentences(all.length > 1 ? several : one),
      'To keep it moving, check in before each session, log your RPE, take the full rests, and sleep and eat enough. If you miss reps twice running, I take 10% off so that you can build back past it.',
    ),
    suggestions: ['When do I add weight?'],
  };
});
