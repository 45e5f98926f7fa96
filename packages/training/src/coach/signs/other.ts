import { anyOf, either, followedBy, near, together, twoOf, without } from '../phrases';
import {
  BAD_SIGHT,
  BREATHLESS,
  CANT_USE,
  COLD_SWEAT,
  CONFUSED,
  DIZZY,
  DROWSY,
  FELL,
  HEADACHE,
  MILD,
  NUMB,
  ON_THE_GROUND,
  PALE,
  SEVERE,
  SHAKING,
  SICK,
  SUDDEN,
  SWOLLEN,
  UNSTEADY,
  WRONG,
} from './words';

const WARNINGS = [DIZZY, CONFUSED, BAD_SIGHT, UNSTEADY, PALE, COLD_SWEAT, BREATHLESS, NUMB];
const WARNING = either(...WARNINGS);
/** A hard session or a bad night can cause these, so they count only beside something else. */
const EVERYDAY = either(SICK, HEADACHE, SHAKING, DROWSY);
const ACCIDENT = either(
  FELL,
  anyOf('accident, injury, collided, came off (?:my|the), dropped (?:\\w+ ){1,3}on my'),
);
const FRIGHT = anyOf('scared, scaring, frightened, terrified, panicking, getting worse');
const VITAL = anyOf('throats?, tongue, lips, lungs, eyes?, urine, pee');

/** The first few name no illness. They catch the wordings that the rules for each kind don't know. */
export const OTHER = [
  without(WARNING, MILD),
  twoOf(...WARNINGS, EVERYDAY),
  together(WARNING, either(SUDDEN, SEVERE, FRIGHT, ON_THE_GROUND)),
  together(ACCIDENT, either(WARNING, SICK, CANT_USE, anyOf('bleeding, blood, screaming'))),
  followedBy(VITAL, WRONG),
  near(
    anyOf('bleed*, blood(?! pressure| sugar| test| flow), gash, wound'),
    anyOf(
      '(?:wont|cant|doesnt) stop, everywhere, gush*, pouring, pumping out, squirt*, spurt*, soak*, lots of, loads of, so much, heavily, a lot, badly, deep',
    ),
  ),
  followedBy(either(anyOf('cough*, spit*'), SICK), anyOf('blood, coffee grounds'), 4),
  followedBy(anyOf('(?:cant|wont) stop'), SICK, 0),
  together(anyOf('calf'), SWOLLEN, either(anyOf('hot, warm, red, flight'), BREATHLESS)),
  anyOf(
    '(?:is|its|this) an emergency, medical emergency, badly hurt, ambulance, call (?:911|999|112)',
  ),
  near(
    anyOf('unbearable, excruciating, agoni[sz]ing, tearing, ripping, worst, horrendous, horrific'),
    anyOf('pain*'),
    3,
  ),
];
