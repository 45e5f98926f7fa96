import {
  readinessScore,
  type CheckIn,
  type CheckInAnswers,
  type Day,
  type Trainee,
} from '@plimsoll/training';

export function checkInOf(answers: CheckInAnswers, date: Day): CheckIn {
  return { ...answers, date, readiness: readinessScore(answers) };
}

/** The trainee as they would be, had they given these answers on that day. */
export function asIfCheckedIn(trainee: Trainee, answers: CheckInAnswers, day: Day): Trainee {
  const otherDays = trainee.checkIns.filter(({ date }) => date !== day);
  return { ...trainee, checkIns: [...otherDays, checkInOf(answers, day)] };
}
