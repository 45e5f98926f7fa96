import { nextSession } from '../calendar';
import { checkInOn, prescribe } from '../decision';
import { DECISION_LABELS, STRESS_LABELS, type Day, type Trainee } from '../model';

function aboutTheDay(trainee: Trainee, today: Day): string[] {
  const next = nextSession(trainee, today);
  if (!next) return ['What happens after week 8?'];
  if (next.day !== today) return ['What’s my next session?', 'What should I do on rest days?'];

  const { type, decision } = prescribe(trainee, next.planned, today);
  return [
    ...(next.plannedDay < today ? ['I missed a session. What now?'] : []),
    checkInOn(trainee, today)
      ? `Why is today ${DECISION_LABELS[decision.kind]}?`
      : 'What’s on today?',
    type === 'run' ? 'What pace should I run?' : 'When do I add weight?',
    'I’m short on time',
  ];
}

/** Questions worth asking on this day, the most pressing first. */
export function suggestedQuestions(trainee: Trainee, today: Day): string[] {
  const checkIn = checkInOn(trainee, today);
  const hurting = checkIn?.pain ? checkIn.painAreas.slice(0, 1) : [];
  return [
    ...hurting.map((area) => `My ${STRESS_LABELS[area].toLowerCase()} hurts`),
    ...aboutTheDay(trainee, today),
    ...(trainee.sessions.length > 0
      ? ['How did last week go?', 'Am I doing too much?']
      : ['Explain my plan', 'What is RPE?']),
  ];
}
