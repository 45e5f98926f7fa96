import {
  checkInOn,
  NORMAL_CHECK_IN,
  readinessScore,
  type CheckIn,
  type CheckInAnswers,
  type Day,
  type Trainee,
} from '@plimsoll/training';

import { painToAskAbout } from './recentPain';

/** Today's answers, or "I feel normal" before there are any, with what hurt in training ticked. */
export function openingAnswers(trainee: Trainee, today: Day): CheckInAnswers {
  const { energy, soreness, stress, restrictions, ...given } =
    checkInOn(trainee, today) ?? NORMAL_CHECK_IN;
  const hurt = painToAskAbout(trainee, today);
  const pain = hurt.length > 0 ? Math.max(given.pain, 1) : given.pain;
  const painAreas = [...new Set([...given.painAreas, ...hurt])];
  return { energy, soreness, stress, pain, painAreas, restrictions };
}

export function checkInOf(answers: CheckInAnswers, date: Day): CheckIn {
  return { ...answers, date, readiness: readinessScore(answers) };
}

/** The trainee as they would be, had they given these answers on that day. */
export function asIfCheckedIn(trainee: Trainee, answers: CheckInAnswers, day: Day): Trainee {
  const otherDays = trainee.checkIns.filter(({ date }) => date !== day);
  return { ...trainee, checkIns: [...otherDays, checkInOf(answers, day)] };
}
