import { shiftDay, type BodyArea, type Day, type Trainee } from '@plimsoll/training';

const ASKED_ABOUT_FOR_DAYS = 7;

/** What has hurt in training lately, until a check-in on a later day says how it is. */
export function painToAskAbout({ sessions, checkIns }: Trainee, today: Day): BodyArea[] {
  const since = shiftDay(today, -ASKED_ABOUT_FOR_DAYS);
  const isAnswered = (day: Day) => checkIns.some(({ date }) => date > day);
  const unanswered = sessions.filter(({ day }) => day >= since && !isAnswered(day));
  return [...new Set(unanswered.flatMap(({ hurts = [] }) => hurts))];
}
