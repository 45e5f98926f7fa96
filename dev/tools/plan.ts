import {
  exerciseById,
  generateProgram,
  profileAnswersSchema,
  SECONDS_PER_REP,
  type PlannedItem,
} from '@plimsoll/training';
import { z } from 'zod';

import { answerLines } from './jsonLines';

const A_MONDAY = '2027-01-04';

const { shape } = profileAnswersSchema;

const inputSchema = z
  .object({
    ...shape,
    limitations: shape.limitations.default([]),
    limitationNote: shape.limitationNote.default(''),
    weeklyRunKm: shape.weeklyRunKm.default(0),
    daysPerWeek: z.int().optional(),
  })
  .refine(
    ({ daysPerWeek, weekdays }) => daysPerWeek === undefined || daysPerWeek === weekdays.length,
    {
      path: ['daysPerWeek'],
      error: 'Must equal the number of weekdays',
    },
  );

/** Timed work also gets the reps that would take as long, so that one sum times any session. */
function withReps(item: PlannedItem): PlannedItem {
  return item.seconds ? { ...item, reps: Math.round(item.seconds / SECONDS_PER_REP) } : item;
}

void answerLines((input) => {
  const program = generateProgram(inputSchema.parse(input), { id: 'program', startDate: A_MONDAY });
  const sessions = program.sessions.map((session) => ({
    ...session,
    programId: program.id,
    items: session.type === 'strength' ? session.items.map(withReps) : [],
  }));
  const used = new Set(sessions.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)));
  const exercises = [...used].map((id) => ({
    ...exerciseById(id),
    demoUrl: `assets/demos/${id}.webp`,
  }));
  return { sessions, exercises, lightWeek: program.lightWeek, notes: program.notes };
});
