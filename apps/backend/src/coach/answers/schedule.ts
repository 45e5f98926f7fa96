import { daysBetween, formatCount, formatList, formatMinutes, pauseOn } from '@plimsoll/training';

import { says } from '../understanding/details';
import type { Answer, Answers, Asked } from './answer';
import { aboutSessionNamed, bestDayFor, move, moveAction, skipAction } from './moves';
import { nothingDue } from './today';
import {
  calendarFacts,
  liftFacts,
  nextUp,
  openSession,
  outline,
  PROGRAM_FINISHED,
  secondsFor,
  supposing,
  waiting,
  whileUnfinished,
  withNumbers,
  type Upcoming,
} from './upcoming';
import { during, onDay, paragraphs, sentences } from './wording';

const SHORT_SESSION_MINUTES = 20;
const FEWEST_MINUTES = 10;
const SESSIONS_SHOWN = 3;

function withNext(answer: (asked: Asked, next: Upcoming) => Answer) {
  return (asked: Asked): Answer => {
    const next = nextUp(asked);
    return next ? answer(asked, next) : PROGRAM_FINISHED;
  };
}

function nextText({ today }: Asked, { prescription, day }: Upcoming): string {
  return `Next is ${prescription.title}, ${onDay(day, today)}`;
}

const missed = withNext((asked, next) => {
  if (says(asked.words, 'going to miss, will miss, ill miss')) return move(asked);
  const overdue = waiting(asked).filter(({ plannedDay }) => plannedDay < asked.today);
  const [first] = overdue;
  return {
    text: sentences(
      first
        ? `You have ${formatCount(overdue.length, 'session')} waiting: ${formatList([...new Set(overdue.map(({ planned }) => planned.title))])}`
        : 'Your log shows nothing overdue',
      'A missed session waits its turn and never doubles up, so just carry on in order, or skip it',
      nextText(asked, next),
    ),
    actions: [openSession(asked, next), ...(first ? [skipAction(first)] : [])],
  };
});

const shortTime = withNext((asked, next) => {
  const minutes = Math.max(asked.minutes ?? SHORT_SESSION_MINUTES, FEWEST_MINUTES);
  const { title, type } = next.prescription;
  const notDue = nothingDue(asked, next);
  if (notDue)
    return {
      text: sentences(notDue, nextText(asked, next), 'Ask me on the day and I’ll trim it to fit'),
    };

  const seconds = secondsFor(asked, next);
  if (seconds <= minutes * 60) {
    return {
      text: `Today’s ${title} takes about ${formatMinutes(seconds)}, so it already fits in ${minutes} min.`,
      actions: [openSession(asked, next)],
    };
  }
  const shorter = withNumbers(supposing(asked, { minutes }), next);
  return {
    text: paragraphs(
      `With ${minutes} min, today’s ${title} becomes ${outline(asked, shorter)}.`,
      sentences(
        type === 'strength' && 'The main lifts come first and keep their rest',
        'A short session still counts',
      ),
    ),
    facts: liftFacts(asked, shorter),
    actions: [{ type: 'shorten', minutes, label: `Shorten to ${minutes} min` }],
  };
});

function travel(asked: Asked): Answer {
  const { trainee, today, periods = [] } = asked;
  if (pauseOn(trainee.schedule, today)) {
    return {
      text: 'Your program is already paused. Resume it on Today when you are ready, and your first session back will be gentle.',
    };
  }
  const cause = says(asked.words, 'sick, illness, unwell, flu, covid, am ill')
    ? 'illness'
    : 'travel';
  const [first] = periods;
  const until = periods.at(-1)?.to ?? today;
  const affected = first
    ? waiting(asked).filter(({ day }) => day >= first.from && day <= until)
    : [];
  return {
    text: paragraphs(
      sentences(
        'Pause the program from your first day off and it waits for you: nothing counts as missed, and you come back gently',
        first &&
          affected.length > 0 &&
          `This is what is planned ${periods.length > 1 ? 'on those days' : during(first, today)}:`,
      ),
      cause === 'travel' &&
        'To keep training while away, tell me on the day what equipment you have, even none, and I’ll rebuild the session around it.',
    ),
    facts: calendarFacts(asked, affected),
    actions:
      first && first.from > today ? [] : [{ type: 'pause', cause, label: 'Pause from today' }],
  };
}

const skip = aboutSessionNamed((asked, entry) => ({
  text: `One skipped session won’t set you back: your targets stay where they are. You can skip ${entry.planned.title} ${onDay(entry.day, asked.today)}, or keep it by moving it to a free day.`,
  actions: [moveAction(asked, entry, bestDayFor(asked, entry)), skipAction(entry)],
}));

const comeback = withNext((asked, next) => {
  const { trainee, today } = asked;
  const last = trainee.sessions.findLast(({ state, day }) => state === 'finished' && day < today);
  return {
    text: paragraphs(
      'Pick up where you left off, and I adjust for the break. After a week off nothing goes up, after two your first week back is Conservative, and after four I offer a new program.',
      sentences(
        last &&
          `Your last logged session was ${formatCount(daysBetween(last.day, today), 'day')} ago`,
        nextText(asked, next),
      ),
    ),
    actions: [openSession(asked, next)],
  };
});

const double = withNext((asked) => ({
  text: paragraphs(
    'The plan keeps to one session a day, with the hard ones apart, so moving a session usually beats doubling up. Coming up:',
    'If you do add one, keep it easy, do the one that matters more first, and leave about six hours between. An extra workout or run from Today counts toward your history and load.',
  ),
  facts: calendarFacts(asked, waiting(asked).slice(0, SESSIONS_SHOWN)),
}));

const fewerDays = withNext((asked, next) => ({
  text: paragraphs(
    'Take the sessions in order, on whichever days you have. Any that you don’t reach wait their turn, so nothing is lost. Coming up:',
    'If it will be like this for a while, pick fewer days in Profile and regenerate the program.',
  ),
  facts: calendarFacts(asked, waiting(asked).slice(0, SESSIONS_SHOWN)),
  actions: [openSession(asked, next)],
}));

export const SCHEDULE: Answers = {
  missed,
  fewerDays,
  shortTime,
  travel: whileUnfinished(travel),
  move,
  skip,
  comeback,
  double,
};
