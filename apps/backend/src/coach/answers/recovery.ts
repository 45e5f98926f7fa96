import {
  checkInOn,
  DECISION_LABELS,
  formatCount,
  formatNumber,
  GOOD_READINESS,
  LOW_READINESS,
  readinessOn,
  sum,
  type CoachFact,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { lastDays } from '../understanding/periods';
import type { Answer, Answers, Asked } from './answer';
import { changeFacts } from './changes';
import { trainingLoad } from './trainingLoad';
import { nextUp, offerCheckIn, offerEasier, supposing } from './upcoming';
import { during, onDay, paragraphs, sentences } from './wording';

const USUAL_DAYS = 14;

const MEASURES = {
  sleepHours: { label: 'Sleep', unit: ' h', decimals: 1 },
  restingHr: { label: 'Resting heart rate', unit: ' bpm', decimals: 0 },
  hrv: { label: 'HRV', unit: ' ms', decimals: 0 },
  readinessScore: { label: 'Ring score', unit: '', decimals: 0 },
};
type Measure = keyof typeof MEASURES;

const mean = (values: number[]) => sum(values) / values.length;

/** Today's readings, each beside its recent average. */
function readings({ trainee, today }: Asked, measures: Measure[]): CoachFact[] {
  const recent = trainee.recovery.filter(({ date }) => date >= lastDays(today, USUAL_DAYS).from);
  return measures.flatMap((measure) => {
    const { label, unit, decimals } = MEASURES[measure];
    const [now] = recent.flatMap((sample) =>
      sample.date === today ? (sample[measure] ?? []) : [],
    );
    const usual = mean(recent.flatMap((sample) => sample[measure] ?? []));
    return now === undefined
      ? []
      : {
          label,
          value: `${formatNumber(now, decimals)}${unit} · usually ${formatNumber(usual, decimals)}`,
        };
  });
}

function whereTodayStands(asked: Asked): string {
  const { trainee, today } = asked;
  const readiness = readinessOn(trainee, today);
  const next = nextUp(asked);
  if (next?.day !== today) {
    return sentences(
      readiness && `Your readiness is ${readiness.score}`,
      'Nothing more is due today, so rest up',
      next && `${next.prescription.title} is ${onDay(next.day, today)}`,
    );
  }
  const { title, decision } = next.prescription;
  return readiness
    ? `Your readiness is ${readiness.score}, and today’s ${title} is ${DECISION_LABELS[decision.kind]}.`
    : `Today is ${title}. Check in, and I’ll fit it to how you feel.`;
}

/** General advice, then what it means for today. */
function advice(text: string, measures: Measure[] = []) {
  return (asked: Asked): Answer => {
    const facts = readings(asked, measures);
    const noData =
      measures.length > 0 &&
      facts.length === 0 &&
      says(asked.words, 'how, what, ring, oura, watch, score, hrv, heart') &&
      'I have no readings from a ring or health store today';
    return {
      text: paragraphs(text, sentences(noData, whereTodayStands(asked))),
      facts,
      actions: [...offerCheckIn(asked), ...offerEasier(asked)],
    };
  };
}

function readiness(asked: Asked): Answer {
  const { trainee, today, periods = [] } = asked;
  const day = periods.find(({ name }) => !name)?.from ?? today;
  const span = periods.find(({ name }) => name) ?? lastDays(today, USUAL_DAYS);
  const score = readinessOn(trainee, day);
  const checkIn = checkInOn(trainee, day);
  const scores = trainee.checkIns
    .filter(({ date }) => date >= span.from && date <= span.to)
    .flatMap(({ date }) => readinessOn(trainee, date)?.score ?? []);
  const answers = checkIn && {
    Energy: checkIn.energy,
    Soreness: checkIn.soreness,
    Stress: checkIn.stress,
    Pain: checkIn.pain,
  };

  return {
    text: paragraphs(
      sentences(
        score
          ? `Your readiness ${onDay(day, today)} is ${score.score} of 100, which is ${score.level.toLowerCase()}`
          : `There is no check-in ${onDay(day, today)}, so no readiness score`,
        score?.ringScore !== undefined && `That counts your ring’s ${score.ringScore}`,
        scores.length > 1 &&
          `It averaged ${formatNumber(mean(scores))} over ${formatCount(scores.length, 'check-in')} ${during(span, today)}`,
      ),
      `Energy raises it; soreness, stress and pain lower it. From ${GOOD_READINESS} a session can be Progress, and under ${LOW_READINESS} it is Conservative.`,
    ),
    facts: Object.entries(answers ?? {}).map(([label, value]) => ({ label, value: `${value}/5` })),
    actions: offerCheckIn(asked),
  };
}

function easier(asked: Asked): Answer {
  const actions = offerEasier(asked);
  const eased = supposing(asked, { easier: true });
  const session = nextUp(eased);
  if (session?.day !== asked.today) return { text: whereTodayStands(asked) };

  const { title, decision } = session.prescription;
  const already = nextUp(asked)?.prescription.decision.changes ?? [];
  const changes = decision.changes.filter((change) => !already.includes(change));
  return {
    text:
      actions.length > 0
        ? sentences('Of course. The button below makes today Conservative', changes.join(', '))
        : `Today’s ${title} is already Conservative. If that is still too much, rest, and it will wait for you.`,
    facts: changeFacts(eased, session),
    actions,
  };
}

export const RECOVERY: Answers = {
  readiness,
  load: trainingLoad,
  easier,
  tired: advice(
    'When you are simply tired, an easier session usually beats none: warm up, then decide. If you feel unwell, or have been drained for days, take the day off and put sleep and food first.',
  ),
  sleep: advice(
    'Most people recover best on 7 to 9 hours. After one bad night you can still train, though it will feel harder, so leave a little in reserve. After several, go easier or rest.',
    ['sleepHours'],
  ),
  soreness: advice(
    'Soreness is normal after new or hard work: it peaks in a day or two and fades within about five. Easy movement, sleep and protein help. Train if it eases as you warm up, and go easier if it changes how you move. Severe pain with swelling needs a doctor.',
  ),
  wearables: advice(
    'One reading says little. Several days of lower HRV or a higher resting heart rate than your usual are a reason to go easier. A ring connected in Profile has its score averaged with your check-in.',
    ['readinessScore', 'hrv', 'restingHr', 'sleepHours'],
  ),
  stress: advice(
    'A rough day draws on the same recovery as training. A moderate session often helps, but it is no day to chase records.',
  ),
};
