import {
  formatNumber,
  formatVolume,
  historyOf,
  loadTrend,
  type LoadTrend,
} from '@plimsoll/training';

import type { Answer, Asked } from './answer';
import { offerEasier } from './upcoming';
import { paragraphs, sentences } from './wording';

/** A week this much heavier than usual is worth a word of caution. */
const BIG_RISE_PERCENT = 30;

export async function trainingLoad(asked: Asked): Promise<Answer> {
  const { trainee, today } = asked;
  const recent = loadTrend(historyOf(trainee.sessions), today);
  const mayReachBack = Object.values(recent).some(
    (trend) => trend.baselineBuilding && trend.usualWeek > 0,
  );
  const { strength, run } = mayReachBack ? loadTrend(await asked.wholeHistory(), today) : recent;
  const trends = (asked.sessionKind === 'run' ? [run, strength] : [strength, run]).filter(
    ({ usualWeek }) => usualWeek > 0,
  );
  if (trends.length === 0)
    return {
      text: 'You have no training load in the last 28 days, so there is nothing to compare yet.',
    };

  const row = (
    label: string,
    { ratio, lastSevenDays, usualWeek }: LoadTrend,
    format: (load: number) => string,
  ) =>
    ratio === null
      ? []
      : {
          label: `${label} ${ratio.toFixed(2)}×`,
          value: `${format(lastSevenDays)} · usually ${format(usualWeek)}`,
        };
  const changes = trends.flatMap(({ changePercent }) => changePercent ?? []);
  const isBigRise = changes.some((percent) => percent > BIG_RISE_PERCENT);
  return {
    text: paragraphs(
      sentences(...trends.map(({ sentence }) => sentence)),
      sentences(
        changes.length > 0 &&
          (isBigRise
            ? 'That is a big rise, so keep the next few days easy'
            : 'That is no sudden rise'),
        'How you feel counts too: ease off if sleep, mood and performance all slide for a week',
      ),
    ),
    facts: [
      row('Lifting', strength, (kg) => formatVolume(kg, trainee.settings.weightUnit)),
      row('Running', run, (effort) => formatNumber(effort)),
    ].flat(),
    actions: isBigRise ? offerEasier(asked) : [],
  };
}
