import {
  DEFAULT_SETTINGS,
  generateProgram,
  nextProgramEntries,
  type Day,
  type Entry,
  type ProfileAnswers,
  type Trainee,
} from '@plimsoll/training';

import { weightsOf } from './dumbbells';
import { answersOf, fieldsOf, type ProfileFields } from './profileFields';

interface NewProgram {
  id: string;
  today: Day;
}

/** What onboarding saves. The program goes first, so that no profile names one that is missing. */
export function firstEntries(fields: ProfileFields, { id, today }: NewProgram): Entry[] {
  const answers = answersOf(fields);
  const { weightUnit, distanceUnit } = fields;
  const weights = weightsOf(fields);
  const ownWeights: Entry[] = weights ? [{ kind: 'weights', body: weights }] : [];
  return [
    { kind: 'program', body: generateProgram(answers, { id, startDate: today }) },
    ...ownWeights,
    { kind: 'settings', body: { ...DEFAULT_SETTINGS, weightUnit, distanceUnit } },
    { kind: 'profile', body: { ...answers, activeProgramId: id } },
  ];
}

/** The form rounds the weekly distance. Left alone, it must not count as a newly stated one. */
function editedAnswers(trainee: Trainee, fields: ProfileFields): ProfileAnswers {
  const answers = answersOf(fields);
  const leftAlone = answers.weeklyRunKm === answersOf(fieldsOf(trainee)).weeklyRunKm;
  return leftAlone ? { ...answers, weeklyRunKm: trainee.profile.weeklyRunKm } : answers;
}

export function regeneratedEntries(
  trainee: Trainee,
  fields: ProfileFields,
  program: NewProgram,
): Entry[] {
  return nextProgramEntries(trainee, editedAnswers(trainee, fields), program);
}

/** Paces follow the 5 km time as it changes, and the note shapes nothing. */
const FIELDS_THAT_KEEP_THE_PROGRAM: readonly string[] = ['recent5k', 'limitationNote'];

export function keepsProgram(changed: readonly string[]): boolean {
  return changed.length > 0 && changed.every((name) => FIELDS_THAT_KEEP_THE_PROGRAM.includes(name));
}

export function sameProgramEntries(trainee: Trainee, fields: ProfileFields): Entry[] {
  const { activeProgramId } = trainee.profile;
  return [{ kind: 'profile', body: { ...editedAnswers(trainee, fields), activeProgramId } }];
}
