import { anyOf, either, followedBy, near, together } from '../phrases';
import { BREATHLESS, CANT, DIZZY, NOT_EASING, SEVERE, SUDDEN, SWOLLEN, WRONG } from './words';

const AIRWAY = anyOf('throats?, tongues?, lips?, mouth, face, airways?, eyes');
const REACTION = anyOf(
  'hives, welts, rash, stung, (?:bee|wasp|hornet) sting, allerg*, (?:pea)?nuts, shellfish',
);

export const ALLERGY = [
  anyOf('ana(?:ph|f)[yia]la*, epi ?pen, allergic reaction, going into shock'),
  followedBy(
    AIRWAY,
    either(SWOLLEN, anyOf('narrow(?:ing|ed), blocked, huge, thick, too big, (?:becom|get)* big*')),
  ),
  followedBy(anyOf('swollen, swelling, puffy'), AIRWAY),
  near(anyOf('throats?, airways?, windpipe'), anyOf('tight*, clos(?:ing|ed), shut*'), 4),
  together(
    REACTION,
    either(anyOf('breath*, throat, voice, swallow*, lips, tongue, by accident'), BREATHLESS, DIZZY),
  ),
  together(anyOf('allergic'), anyOf('stung, bitten, ate, eaten')),
  anyOf('cant swallow(?! pills| tablets| gels), (?:hives|welts) (?:all over|everywhere)'),
];

const GET_AIR = anyOf(
  'breathe?, breathing, inhale, get (?:any |enough |the )?(?:air|oxygen), (?:catch|get|take|draw) (?:my|his|her|a) (?:\\w+ )?breath',
);

export const BREATHING = [
  followedBy(CANT, GET_AIR, 1),
  anyOf(
    '(?:not|isnt|stopped|barely) breathing, gasping, choking, suffocating, asthma attack, no air(?! con)',
    '(?:fighting|struggling) for (?:\\w+ )?(?:air|breath), (?:turning|going|gone) blue, collapsed lung',
  ),
  followedBy(
    anyOf('breathing, breaths, asthma'),
    either(
      WRONG,
      anyOf(
        'is (?:so|very|really) hard, difficult, labou?red, shallow, worse, really bad, rattl*, whistling, straw',
      ),
    ),
    3,
  ),
  followedBy(anyOf('air'), anyOf('(?:wont|not|isnt|doesnt) (?:go|get|com|enter)*'), 1),
  near(anyOf('lips, face, fingers, fingertips'), anyOf('blue, bluish, purple'), 3),
  near(
    anyOf('inhaler, puffer'),
    anyOf(
      '(?:not|isnt|didnt|doesnt|hasnt) (?:help|work|do)*, empty, r[au]n out, forgot, lost, left, no, dont have',
    ),
  ),
  together(BREATHLESS, either(NOT_EASING, SUDDEN, SEVERE, CANT, anyOf('badly, worse, scar*'))),
  near(anyOf('out of breath'), anyOf('at rest, resting, sitting, lying')),
  anyOf('(?:hurts|painful) (?:to|when i) breathe?'),
  near(anyOf('sharp, stabbing'), anyOf('when i (?:breathe?|inhale), every breath')),
  near(anyOf('cough*, bringing up'), anyOf('pink, froth*, foam(?! roll)*'), 2),
  anyOf('(?:stuck|lodged) in (?:(?:his|her) throat|\\w+ (?:windpipe|airway)), heimlich'),
];
