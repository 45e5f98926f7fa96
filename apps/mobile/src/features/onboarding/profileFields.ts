import {
  formatClock,
  formatDistance,
  fromKm,
  parseClock,
  parseDecimal,
  profileAnswersSchema,
  roundTo,
  settingsSchema,
  toKm,
  type Goal,
  type ProfileAnswers,
  type Trainee,
  type Units,
} from '@plimsoll/training';
import { z } from 'zod';

/** As `longRunMinutes`: the long run gets no more time than any other session. */
export const NO_EXTRA_TIME = 0;

const { weeklyRunKm, recent5kSec, longRunMinutes, ...others } = profileAnswersSchema.shape;

/** The answers that the form holds just as they are stored. */
const plainAnswersSchema = z.object(others);

const fieldsSchema = plainAnswersSchema.extend({
  weightUnit: settingsSchema.shape.weightUnit,
  distanceUnit: settingsSchema.shape.distanceUnit,
  dumbbellSet: z.enum(['light', 'medium', 'heavy', 'full']).optional(),
  runsNow: z.enum(['yes', 'no']).optional(),
  weeklyDistance: z.string(),
  recent5k: z.string(),
  longRunMinutes: longRunMinutes.unwrap().or(z.literal(NO_EXTRA_TIME)),
});

/** The profile as it is picked and typed, in the trainee's own units. */
export type ProfileFields = z.input<typeof fieldsSchema>;

export const includesRunning = (goal: Goal) => goal !== 'strength';

export const isRunner = ({ goal, runsNow }: Pick<ProfileFields, 'goal' | 'runsNow'>) =>
  includesRunning(goal) && runsNow === 'yes';

const weeklyKmOf = ({ weeklyDistance, distanceUnit }: ProfileFields) =>
  toKm(parseDecimal(weeklyDistance) ?? 0, distanceUnit);

function distanceProblem(fields: ProfileFields): string | undefined {
  const km = weeklyKmOf(fields);
  if (km === 0) return 'Enter a distance, like 15';
  if (weeklyRunKm.safeParse(km).success) return undefined;
  return `Enter at most ${formatDistance(weeklyRunKm.maxValue ?? km, fields.distanceUnit, 0)}`;
}

const isBlankOr5kTime = (text: string) =>
  text.trim() === '' || recent5kSec.safeParse(parseClock(text)).success;

/** Answers to questions that are no longer asked, such as a lifter's running, are left out. */
export function answersOf(fields: ProfileFields): ProfileAnswers {
  const plain = plainAnswersSchema.parse(fields);
  if (!isRunner(fields)) return { ...plain, weeklyRunKm: 0 };
  const hasExtraTime = fields.longRunMinutes > fields.sessionMinutes;
  return {
    ...plain,
    weeklyRunKm: weeklyKmOf(fields),
    recent5kSec: parseClock(fields.recent5k) ?? undefined,
    longRunMinutes: hasExtraTime ? fields.longRunMinutes : undefined,
  };
}

// Without this, zod would hold a check back until the later steps had their answers too.
const when = () => true;

export const profileFieldsSchema = fieldsSchema
  .refine(({ goal, runsNow }) => !includesRunning(goal) || runsNow, {
    path: ['runsNow'],
    error: 'Say whether you run now',
    when,
  })
  .refine((fields) => !isRunner(fields) || !distanceProblem(fields), {
    path: ['weeklyDistance'],
    error: ({ input }) => distanceProblem(input as ProfileFields),
    when,
  })
  .refine((fields) => !isRunner(fields) || isBlankOr5kTime(fields.recent5k), {
    path: ['recent5k'],
    error: 'Enter a 5 km time, like 27:30',
    when,
  });

export function blankFields(units: Units): Partial<ProfileFields> {
  return {
    ...units,
    equipment: [],
    weekdays: [],
    limitations: [],
    limitationNote: '',
    weeklyDistance: '',
    recent5k: '',
    longRunMinutes: NO_EXTRA_TIME,
  };
}

export function fieldsOf({ profile, settings }: Trainee): ProfileFields {
  const { weightUnit, distanceUnit } = settings;
  const distance = roundTo(fromKm(profile.weeklyRunKm, distanceUnit), 1);
  return {
    ...plainAnswersSchema.parse(profile),
    weightUnit,
    distanceUnit,
    runsNow: distance > 0 ? 'yes' : 'no',
    weeklyDistance: distance > 0 ? String(distance) : '',
    recent5k: profile.recent5kSec ? formatClock(profile.recent5kSec) : '',
    longRunMinutes: profile.longRunMinutes ?? NO_EXTRA_TIME,
  };
}
