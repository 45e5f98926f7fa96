import { EMERGENCY_ADVICE, emergencyIn } from '../emergency';

test.each([
  ['I have chest pain running', 'heart'],
  ['feels like an elephant is on my CHEST', 'heart'],
  ['my heart is racing and I’m dizzy', 'heart'],
  ['I blacked out after deadlifts', 'fainting'],
  ['I can’t breathe', 'breathing'],
  ['his face is drooping', 'stroke'],
  ['slipped and hit my head', 'head'],
  ['my back popped and my leg is numb', 'spine'],
  ['heard a snap and cannot walk', 'limb'],
  ['so hot out here and I stopped sweating', 'heat'],
  ['my throat is closing up', 'allergy'],
  ['my pee is the colour of cola', 'darkUrine'],
  ['I don’t want to be here anymore', 'selfHarm'],
  ['coughing up blood', 'other'],
])('"%s" is an emergency: %s', (text, kind) => {
  expect(emergencyIn(text)).toBe(kind);
});

test.each([
  'chest day tomorrow, and my shoulders are tight',
  'that was a killer workout',
  'my chest is sore from bench',
  'is a suicide grip ok',
  'I crushed leg day',
  'I killed myself in the gym yesterday',
  'my shoulder hurts on the chest press',
])('"%s" is gym talk', (text) => {
  expect(emergencyIn(text)).toBeUndefined();
});

test.each([
  'no chest pain, just heavy legs',
  'I didn’t faint or hit my head',
  'I don’t have any dizziness or chest pain',
])('"%s" denies the symptom', (text) => {
  expect(emergencyIn(text)).toBeUndefined();
});

test('denying one symptom does not hide another', () => {
  expect(emergencyIn('no chest pain but I passed out')).toBe('fainting');
});

test('"never had chest pain like this" is no denial', () => {
  expect(emergencyIn('I have never had chest pain like this')).toBe('heart');
});

test.each(Object.entries(EMERGENCY_ADVICE))(
  'the %s advice opens with medical care',
  (_, advice) => {
    expect(advice).toMatch(/^(Please s|S)eek medical care/);
  },
);

test('the self-harm advice names a crisis line', () => {
  expect(EMERGENCY_ADVICE.selfHarm).toContain('988');
});
