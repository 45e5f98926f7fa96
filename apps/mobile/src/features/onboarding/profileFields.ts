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

function checkRunning(fields: ProfileFields, context: z.RefinementCtx): void {
  const refuse = (field: keyof ProfileFields, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (includesRunning(fields.goal) && !fields.runsNow) refuse('runsNow', 'Say whether you run now');
  if (!isRunner(fields)) return;

  const km = weeklyKmOf(fields);
  if (km === 0) {
    refuse('weeklyDistance', 'Enter a distance, like 15');
  } else if (!weeklyRunKm.safeParse(km).success) {
    const most = formatDistance(weeklyRunKm.maxValue ?? km, fields.distanceUnit, 0);
    refuse('weeklyDistance', `Enter at most ${most}`);
  }
  if (fields.recent5k.trim() && !recent5kSec.safeParse(parseClock(fields.recent5k)).success) {
    refuse('recent5k', 'Enter a 5 km time, like 27:30');
  }
}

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

// Without `when`, zod would hold this check back until the later steps had their answers too.
export const profileFieldsSchema = fieldsSchema.superRefine(checkRunning, { when: () => true });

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
