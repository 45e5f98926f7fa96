import { shiftDay } from '@plimsoll/training';

import { A_MONDAY, aTrainee } from '../builders';
import { simulate } from '../simulate';

const inWeeks = (weeks: number) => shiftDay(A_MONDAY, weeks * 7);
const until = inWeeks(24);

export const ILLNESS = { from: inWeeks(10), until: inWeeks(12) };

export const lightBeginner = simulate({
  trainee: aTrainee({
    answers: {
      experience: 'beginner',
      location: 'home',
      equipment: ['dumbbells'],
      sessionMinutes: 30,
    },
  }),
  body: { squatKg: 28, potential: 0.9, easySecPerKm: 480 },
  until,
  seed: 0.1,
});

export const advancedLifter = simulate({
  trainee: aTrainee({
    answers: { experience: 'advanced', weekdays: [1, 2, 4, 5], sessionMinutes: 60 },
  }),
  body: { squatKg: 190, potential: 0.1, easySecPerKm: 400 },
  until,
  seed: 0.2,
});

export const nonRunner = simulate({
  trainee: aTrainee({
    answers: { goal: 'running', experience: 'beginner', location: 'outdoor', sessionMinutes: 30 },
  }),
  body: { squatKg: 40, potential: 0.5, easySecPerKm: 470 },
  until,
  seed: 0.3,
});

export const fortyKmRunner = simulate({
  trainee: aTrainee({
    answers: {
      goal: 'hybrid',
      weekdays: [1, 2, 3, 4, 6, 7],
      sessionMinutes: 60,
      weeklyRunKm: 40,
      longRunMinutes: 120,
    },
  }),
  body: { squatKg: 75, potential: 0.4, easySecPerKm: 355 },
  until,
  seed: 0.4,
});

export const illInPounds = simulate({
  trainee: aTrainee({
    answers: { goal: 'hybrid', weekdays: [1, 2, 4, 6], weeklyRunKm: 12.9, longRunMinutes: 75 },
    settings: { weightUnit: 'lb', distanceUnit: 'mi' },
  }),
  body: { squatKg: 110, potential: 0.3, easySecPerKm: 380 },
  until,
  seed: 0.5,
  ill: ILLNESS,
});
