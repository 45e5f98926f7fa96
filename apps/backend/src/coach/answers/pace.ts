import {
  formatClock,
  formatCount,
  formatNumber,
  fromKm,
  KM_PER,
  paceRange,
  raceEstimates,
  formatPace,
  type PaceRange,
  type RunTarget,
  type StepEffort,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { lastDays } from '../understanding/periods';
import type { Answer, Answers, Asked } from './answer';
import {
  averagePace,
  hasPace,
  latestSession,
  openFinished,
  recap,
  sessionsDuring,
} from './finished';
import { best5k, fitnessText, NO_PACES, race } from './races';
import { isOfKind } from './sessionKinds';
import { nextOfKind, openSession, outline } from './upcoming';
import { during, onDay, paceText, paragraphs, sentences } from './wording';

const LATELY_DAYS = 28;
const TALK_TEST =
  'Effort beats the watch: on an easy or long run you should be able to talk in sentences.';

/** `6:06–6:54 /km`, with the time for a repeat that is named, or the speed on a treadmill. */
function rangeText(asked: Asked, { fastest, slowest }: PaceRange): string {
  const unit = asked.trainee.settings.distanceUnit;
  const range = `${formatPace(fastest, unit)}–${paceText(asked, slowest)}`;
  const metres = Number(/\b([2468]00)(?: ?m|s)/.exec(asked.words)?.[1]);
  const split = (secondsPerKm: number) => formatClock(Math.round((secondsPerKm * metres) / 1000));
  if (metres) return `${range} (${split(fastest)}–${split(slowest)} for ${metres} m)`;

  const speed = (secondsPerKm: number) => formatNumber(fromKm(3600 / secondsPerKm, unit), 1);
  return says(asked.words, 'treadmill, mph, kph, km h')
    ? `${range} (${speed(slowest)}–${speed(fastest)} ${unit === 'km' ? 'km/h' : 'mph'})`
    : range;
}

export function paceAdvice(
  asked: Asked,
  { kind, runWalk }: Pick<RunTarget, 'kind' | 'runWalk'>,
): string {
  const range = runWalk ? null : paceRange(kind === 'interval' ? 'fast' : 'easy', best5k(asked));
  if (kind === 'interval')
    return `Run the repeats ${range ? `at ${rangeText(asked, range)}` : 'hard, but short of a sprint'}`;
  return range ? `Aim for ${rangeText(asked, range)}` : 'Go slowly enough to talk in sentences';
}

function target(asked: Asked): Answer {
  const { sessionKind = 'run', words, today } = asked;
  const best = best5k(asked);
  const [, tenKm, half] = best ? raceEstimates(best) : [];
  if (tenKm && half && says(words, 'tempo, threshold')) {
    const range = {
      fastest: tenKm.seconds / tenKm.distanceKm,
      slowest: half.seconds / half.distanceKm,
    };
    return {
      text: `Your tempo pace is about ${rangeText(asked, range)}, between your 10 km and half marathon estimates. It should feel comfortably hard.`,
    };
  }

  const session = nextOfKind(asked, sessionKind);
  const run = session?.prescription.type === 'run' ? session.prescription : undefined;
  const row = (label: string, effort: StepEffort) => {
    const range = paceRange(effort, best);
    return range ? { label, value: rangeText(asked, range) } : [];
  };
  return {
    text: paragraphs(
      sentences(
        asked.periods?.[0]?.from === today && session?.day !== today && 'There is no run due today',
        session && run && `${run.title} ${onDay(session.day, today)} is ${outline(asked, session)}`,
        paceAdvice(
          asked,
          run?.target ?? { kind: sessionKind === 'interval' ? 'interval' : 'easy' },
        ),
      ),
      best ? sentences(`These come from ${fitnessText(asked, best)}`, TALK_TEST) : NO_PACES,
    ),
    facts: [
      row('Easy and long', 'easy'),
      row('Repeats', 'fast'),
      row('Warm-up, recovery', 'gentle'),
    ].flat(),
    actions: session && run && [openSession(asked, session)],
  };
}

/** A pace such as `6:30 per km` or `10 minute mile`, in seconds a kilometre. */
function paceNamed({ words, trainee }: Asked): number | undefined {
  const match = /\b(\d{1,2}) ([0-5]\d)s?\b/.exec(words) ?? /\b(\d{1,2}) ?min/.exec(words);
  if (!match) return undefined;
  const stated = says(words, 'km, k, kilomet*') ? 'km' : trainee.settings.distanceUnit;
  return (
    (Number(match[1]) * 60 + Number(match[2] ?? 0)) /
    KM_PER[says(words, 'miles?, mi') ? 'mi' : stated]
  );
}

function check(asked: Asked): Answer {
  const effort = asked.sessionKind === 'interval' ? 'fast' : 'easy';
  const range = paceRange(effort, best5k(asked));
  if (!range) return { text: sentences(TALK_TEST, NO_PACES) };

  const verdict = (pace: number) =>
    pace < range.fastest
      ? 'faster than that'
      : pace > range.slowest
        ? 'slower than that, which does no harm'
        : 'within that range';
  const named = paceNamed(asked);
  const { from } = lastDays(asked.today, LATELY_DAYS);
  const usual = averagePace(
    asked.trainee.sessions.filter(
      (session) => session.day >= from && !isOfKind(session, 'interval'),
    ),
  );
  return {
    text: paragraphs(
      sentences(
        `Your ${effort === 'fast' ? 'pace for repeats' : 'easy pace'} is ${rangeText(asked, range)}`,
        named !== undefined && `${paceText(asked, named)} is ${verdict(named)}`,
        effort === 'easy' &&
          usual !== undefined &&
          `Your easy and long runs averaged ${paceText(asked, usual)} over the last four weeks, ${verdict(usual)}`,
      ),
      effort === 'fast'
        ? 'Pick a pace at which the last repeat matches the first, even if that is slower.'
        : `${TALK_TEST} If you can’t, slow down.`,
    ),
  };
}

async function recent(asked: Asked): Promise<Answer> {
  const { today, sessionKind, periods: [period = lastDays(today, LATELY_DAYS)] = [] } = asked;
  const runs = (await sessionsDuring(asked, period)).filter(
    (session) => hasPace(session) && isOfKind(session, sessionKind),
  );
  const last = runs.at(-1) ?? (await latestSession(asked, ({ type }) => type === 'run'));
  if (!last) return { text: 'You haven’t logged a run yet.' };

  const average = averagePace(runs);
  return {
    text: sentences(
      runs.length === 0 && `I find no such run ${during(period, today)}`,
      runs.length > 1 &&
        average !== undefined &&
        `You averaged ${paceText(asked, average)} over ${formatCount(runs.length, 'run')} ${during(period, today)}`,
      `${last.title} ${onDay(last.day, today)} was ${recap(asked, last)}`,
    ),
    actions: [openFinished(last.id)],
  };
}

function withOwnPace(advice: string) {
  return (asked: Asked): Answer => ({
    text: paragraphs(
      advice,
      asked.raceKm
        ? race(asked).text
        : `${paceAdvice(asked, { kind: 'easy' })} on easy and long runs.`,
    ),
  });
}

export const PACE: Answers = {
  target,
  check,
  recent,
  race,
  strategy: withOwnPace(
    'Start a little slower than feels right, settle into an even effort, and speed up only in the last third. On hills and in heat, hold the effort and let the pace drop.',
  ),
  faster: withOwnPace(
    'Speed comes from steady weeks: keep about four-fifths of your running easy, let the distance grow slowly, and run fast once a week. Lifting helps too.',
  ),
};
