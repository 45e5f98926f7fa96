import {
  codeSignInSchema,
  instantOn,
  inviteCodeSchema,
  ownExerciseSchema,
  partnerNameSchema,
} from '@plimsoll/training';

import { aRun, aTrainee, aWorkout } from '../../../../../../dev/sample';
import { sessionFieldsOf, sessionFieldsSchema } from '../../history/editor/sessionFields';
import { blankFields, fieldsOf, profileFieldsSchema } from '../../onboarding/profileFields';
import { oneWeightSchema, rangeSchema } from '../../profile/weights/weightFields';
import { setFieldsSchema } from '../../workout/setFields';

const SLIPS = ['', ' ', 'x', '0', '-1', '2.25', '99999', '9'.repeat(30), '💪'.repeat(300)];
const NO_MESSAGE_OF_OURS = 'left to zod';

/** Zod asks this `error` for a message only where the schema has none. */
function fieldsLeftToZod(schema, fields) {
  const { error } = schema.safeParse(fields, { error: () => NO_MESSAGE_OF_OURS });
  return (error?.issues ?? [])
    .filter(({ message }) => message === NO_MESSAGE_OF_OURS)
    .map(({ path, code }) => `${path.join('.')}: ${code}`);
}

const trainee = aTrainee({ answers: { goal: 'hybrid', weeklyRunKm: 20 } });
const clock = { now: () => instantOn('2027-01-07', '09:00') };
const editorOf = (session) => ({
  schema: sessionFieldsSchema(session, trainee, clock),
  fields: sessionFieldsOf(session, trainee),
});

describe.each([
  { form: 'sign-in', schema: codeSignInSchema, fields: { email: 'a@b.org', code: '123456' } },
  { form: 'partner name', schema: partnerNameSchema, fields: { name: 'Ana' } },
  { form: 'invite', schema: inviteCodeSchema, fields: { inviteCode: 'CDFG-HJKM' } },
  { form: 'exercise', schema: ownExerciseSchema.pick({ name: true }), fields: { name: 'Sled' } },
  { form: 'weight', schema: oneWeightSchema, fields: { weight: '20' } },
  { form: 'range', schema: rangeSchema, fields: { lightest: '2', heaviest: '20', step: '2' } },
  {
    form: 'set',
    schema: setFieldsSchema({ measure: 'reps', resistance: 'barbell' }, 'lb'),
    fields: { load: '135', amount: '5' },
  },
  {
    form: 'profile',
    schema: profileFieldsSchema,
    fields: fieldsOf(trainee),
    typed: ['weeklyDistance', 'recent5k', 'limitationNote'],
  },
  { form: 'workout', ...editorOf(aWorkout()), typed: ['title', 'minutes'] },
  { form: 'run', ...editorOf(aRun()), typed: ['distance', 'time'] },
])('the $form form', ({ schema, fields, typed = Object.keys(fields) }) => {
  test.each(typed)('answers any slip in its %s in our own words', (name) => {
    expect(SLIPS.flatMap((slip) => fieldsLeftToZod(schema, { ...fields, [name]: slip }))).toEqual(
      [],
    );
  });
});

test('onboarding asks for every missing answer in our own words', () => {
  const blank = blankFields({ weightUnit: 'kg', distanceUnit: 'km' });
  expect(fieldsLeftToZod(profileFieldsSchema, blank)).toEqual([]);
});
