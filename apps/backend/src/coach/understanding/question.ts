import { anyOf, type Day, type Trainee } from '@plimsoll/training';

import { DETAIL_WORDS, detailsIn, exerciseMentions, says, type Details } from './details';
import { stemsOf } from './exerciseNames';
import { MONTH_WORDS, WEEKDAY_NAMES, type Tense } from './periods';
import type { Meaning, Reading } from './understand';

/** What was asked, and about what. It is kept with the reply, for the next message to build on. */
export interface Question extends Meaning {
  details: Details;
}

const ASKS_NOTHING = new RegExp(
  `${DETAIL_WORDS}|${anyOf(
    '(?:what|how) about, what if, and, also, ok, okay, so, but, then, same, now, no, sorry, i meant?, please',
    'for, on, in, of, with, the, my, a, an, this, last, next, past, ago, \\d+, two, three, hour, minutes?',
    'today, tomorrow, yesterday, days?, weeks?, weekend, months?, year, all time, easy',
    ...WEEKDAY_NAMES,
    ...MONTH_WORDS,
  )}`,
  'g',
);

/** "And squats?" names something, and leaves the question to the message before it. */
function onlyNamesSomething(words: string, trainee: Trainee): boolean {
  const rest = words.split(' ');
  for (const { start, length } of exerciseMentions(stemsOf(words), trainee).reverse()) {
    rest.splice(start, length);
  }
  return !/\w/.test(rest.join(' ').replace(ASKS_NOTHING, ''));
}

function tenseOf({ topic, intent }: Meaning): Tense {
  const looksBack =
    ['history', 'records', 'recovery', 'why'].includes(topic) ||
    ['missed', 'recent'].includes(intent);
  return looksBack ? 'past' : 'future';
}

/** After a question about one day's training, another day may belong to the plan or to history. */
function carriedOver(
  { topic, intent }: Meaning,
  { periods: [period] = [] }: Details,
  today: Day,
): Meaning {
  if (period && period.from > today && ['today', 'history'].includes(topic))
    return { topic: 'plan', intent: 'day' };
  if (period && period.to < today && ['today', 'plan'].includes(topic))
    return { topic: 'history', intent: 'list' };
  return { topic, intent };
}

/** Undefined when the coach cannot tell what is asked. */
export function questionFrom(
  reading: Reading,
  trainee: Trainee,
  today: Day,
  previous?: Question,
): Question | undefined {
  const { topic, intent, words } = reading;

  if (previous && onlyNamesSomething(words, trainee)) {
    const details = detailsIn(words, trainee, today, tenseOf(previous));
    if (Object.keys(details).length > 0) {
      return {
        ...carriedOver(previous, details, today),
        details: { ...previous.details, ...details },
      };
    }
  }
  if (!reading.sure) return undefined;

  const details = detailsIn(words, trainee, today, tenseOf(reading));
  const refersBack =
    !details.exerciseIds &&
    !details.sessionKind &&
    says(words, '(?<!is )it, that, them, those, ^why(?= \\.$|$)');
  const { exerciseIds, sessionKind } = (refersBack && previous?.details) || details;
  return { topic, intent, details: { ...details, exerciseIds, sessionKind } };
}
