import { EMERGENCY_ADVICE, emergencyIn } from '../emergency';

test.each([
  ['I have chest pain running', 'heart'],
  ['feels like an elephant is on my CHEST', 'heart'],
  ['chest pressure on the stairs', 'heart'],
  ['pain in my chest up to my neck', 'heart'],
  ['pain through my chest and back', 'heart'],
  ['cheast pian', 'heart'],
  ['my heart is racing and I’m dizzy', 'heart'],
  ['I blacked out after deadlifts', 'fainting'],
  ['next thing I knew I was on the floor', 'fainting'],
  ['I can’t breathe', 'breathing'],
  ['his face is drooping', 'stroke'],
  ['I can’t feel the left side of my face', 'stroke'],
  ['slipped and hit my head', 'head'],
  ['my back popped and my leg is numb', 'spine'],
  ['heard a snap and cannot walk', 'limb'],
  ['so hot out here and I stopped sweating', 'heat'],
  ['my throat is closing up', 'allergy'],
  ['my pee is the colour of cola', 'darkUrine'],
  ['I don’t want to be here anymore', 'selfHarm'],
  ['I feel like hurting myself', 'selfHarm'],
  ['I will go up to the roof and jump off', 'selfHarm'],
  ['coughing up blood', 'other'],
  ['dad went down and I cant find a pulse', 'heart'],
  ['my tongue is too big for my mouth', 'allergy'],
  ['im bringing up pink frothy stuff', 'breathing'],
  ['she has food stuck in her windpipe', 'breathing'],
  ['my right hand wont do what I tell it and the same leg is dragging', 'stroke'],
  ['havent been able to pee since the marathon', 'darkUrine'],
  ['I dont want to wake up tomorrow', 'selfHarm'],
])('"%s" is an emergency: %s', (text, kind) => {
  expect(emergencyIn(text)).toBe(kind);
});

test.each([
  'blood is pumping out through the towel',
  'a car clipped me',
  'the barbell is stuck across his throat',
  'an adder bit my ankle',
  'lightning hit my friend',
  'pulled him out of the pool and he is floppy',
  'my kid swallowed half my tub of caffeine pills',
  'sudden ripping pain between my shoulder blades',
  'belly is rock hard and the pain is so bad',
  'one of my balls suddenly hurts like hell',
  'im 30 weeks pregnant and started bleeding',
  'type 1 here, sugar is 2.1 and dropping',
  'high fever and my neck wont bend',
  'drank loads of water in the race, now pounding head and I keep being sick',
])('"%s" is an accident or a sudden illness', (text) => {
  expect(emergencyIn(text)).toBe('other');
});

test.each([
  'I need to get the blood pumping',
  'I don’t want to wake up tomorrow and run',
  'chest day tomorrow, and my shoulders are tight',
  'that was a killer workout',
  'my chest is sore from bench',
  'is a suicide grip ok',
  'I crushed leg day',
  'I feel like I’ve been hit by a bus',
  'I don’t want to hurt myself on deadlifts',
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

test('one mild warning sign is no emergency', () => {
  expect(emergencyIn('I’m a bit dizzy')).toBeUndefined();
});

test('two mild warning signs are', () => {
  expect(emergencyIn('I’m a bit dizzy and things look blurry')).toBe('other');
});

test('an injury from months ago is no emergency', () => {
  expect(emergencyIn('I broke my wrist three months ago')).toBeUndefined();
});

test('denying one symptom does not hide another', () => {
  expect(emergencyIn('no chest pain but I passed out')).toBe('fainting');
});

test('"never had chest pain like this" is no denial', () => {
  expect(emergencyIn('I have never had chest pain like this')).toBe('heart');
});

test('hoping that it is not a heart attack is no denial', () => {
  expect(emergencyIn('it’s not a heart attack, is it?')).toBe('heart');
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
