import { anyOf, either, followedBy, near, together, without } from '../phrases';
import {
  BAD_SIGHT,
  CANT,
  CANT_USE,
  CONFUSED,
  DIZZY,
  DROWSY,
  FELL,
  LIMP,
  NO_MEMORY,
  NUMB,
  SEVERE,
  SICK,
  SNAPPED,
  SWOLLEN,
} from './words';

const SKULL = anyOf('heads?, skull, forehead, temple');
const STRUCK = anyOf(
  'hit, hitt*, struck, blow, (?:bang|smack|crack|whack|bash|slam|smash|knock|bump|clash|kick|punch)(?:ed|ing)?',
);

export const HEAD = [
  anyOf(
    'concus*, knocked (?:\\w+ )?(?:out cold|unconscious), (?:got|was) knocked out, head injury',
  ),
  anyOf('knocked (?:my|him|her) ?self out, head (?:is )?bleeding, (?:clash|bang)* heads'),
  followedBy(SKULL, anyOf('hit, bounced, smacked, slammed, cracked, split open'), 1),
  followedBy(either(STRUCK, anyOf('split')), `(?:the \\w+ of )?(?:my|his|her|their) ${SKULL}`, 0),
  followedBy(
    either(FELL, STRUCK, anyOf('dropped, came down, took an?')),
    anyOf('(?:on|onto|in|into|to) (?:my|his|her|the) (?:head|face|skull|forehead|temple|throat)'),
  ),
  together(
    either(STRUCK, FELL),
    either(SKULL, anyOf('face')),
    either(DIZZY, SICK, DROWSY, CONFUSED, NO_MEMORY, BAD_SIGHT, anyOf('foggy, ringing')),
  ),
  near(anyOf('pupils?'), anyOf('bigger, larger, different, uneven, blown')),
  followedBy(anyOf('fluid, blood, bleeding'), anyOf('(?:from|out of) (?:my|his|her) ears?')),
];

const BACKBONE = anyOf('neck, spine, (?:my|his|her|lower|upper) back, back (?:pain|went|popped)');
const BOTH_SIDES = anyOf(
  '(?:both|two) (?:my |of my )?(?:legs|arms|feet|hands), (?:waist|hips|neck) down',
);

export const SPINE = [
  anyOf(
    'paraly*, cauda equina, incontinent, cant feel anything below, (?:broke|broken) (?:my |his |her )?(?:neck|back|spine)',
  ),
  anyOf(
    'cant (?:feel|move) (?:my|his|her|either|both) (?:\\w+ )?(?:legs?|feet|foot|arms?|hands?|toes)',
    '(?:no|lost|lost all) (?:feeling|sensation) in (?:\\w+ ){1,2}(?:legs?|feet|arms?), no feeling in them',
  ),
  near(anyOf('bladder, bowels?, pee, wee, urine'), anyOf('control*, leak*, cant hold'), 3),
  near(
    NUMB,
    either(
      BOTH_SIDES,
      anyOf(
        'groin, saddle, crotch, genitals, privates, between my legs, down there, a?round my bum',
      ),
    ),
  ),
  together(BACKBONE, NUMB, anyOf('weak*')),
  together(BACKBONE, followedBy(anyOf('legs?, feet, foot, hands'), LIMP, 2)),
  together(
    either(BACKBONE, NUMB, LIMP),
    anyOf(
      '(?:wet|peed|soiled) my ?self, trouble (?:peeing|urinating), cant (?:pee|wee|urinate|go to the toilet|tell when i need)',
    ),
  ),
  together(
    BACKBONE,
    either(SNAPPED, FELL, SEVERE, anyOf('dropped, exploded')),
    either(NUMB, CANT_USE, anyOf('(?:arms|legs) (?:are|feel) weak')),
  ),
  followedBy(
    either(FELL, anyOf('dropped, came down')),
    anyOf('on(?:to)? (?:my|his|her) (?:neck|spine)'),
  ),
];

const BONE_OR_JOINT = anyOf(
  'arms?, forearm, wrist, elbow, shoulder, collar ?bone, hands?, fingers?, thumb',
  'legs?, hip, thigh, knee, knee ?cap, shin, calf, ankle, foots?, feet, toes?, ribs?',
);
const MISSHAPEN = anyOf(
  'wrong (?:way|angle|direction|shape|place), (?:weird|odd|funny|strange|horrible) (?:angle|shape), crooked, dangling, mangled',
  '(?:pointing|facing|bent) (?:sideways|backwards), where (?:it|there) shouldnt, twisted (?:right )?a?round, hanging (?:off|lower|at)',
);

export const LIMB = [
  anyOf(
    'dislocated, deformed, ruptured, out of (?:its |the )?(?:socket|place|joint), popped out, (?:get it|put it|pop it|wont go) back in(?= \\.|$| place)',
  ),
  near(
    anyOf('bone'),
    anyOf('stick*, pok*, bulg*, lump, through (?:the |my )?skin, see, showing'),
    3,
  ),
  near(
    anyOf('broke(?! \\d), broken, (?:ive|just) fractured, snapped, shattered, crushed'),
    BONE_OR_JOINT,
    2,
  ),
  without(followedBy(BONE_OR_JOINT, MISSHAPEN, 5), anyOf('should my, stance, form, technique')),
  followedBy(anyOf('knee ?cap'), anyOf('(?:to|a?round) the side, came (?:off|out), slid')),
  near(
    anyOf('achilles, biceps?, pec, tendon'),
    anyOf(
      'snap*, gunshot, ripped, (?:just|i|^) ?tore, (?:tore|torn|rip|came) off, (?:rolled|bunched|balled) up',
    ),
  ),
  followedBy(anyOf('heard'), anyOf('snap, break')),
  followedBy(CANT, anyOf('put (?:any |my )?weight on (?:it|my|that), bear (?:any )?weight'), 1),
  together(
    either(SNAPPED, FELL, SEVERE, anyOf('tear, tore, twisted, rolled, dropped an?')),
    CANT_USE,
  ),
  together(
    either(SNAPPED, anyOf('tore, ripped')),
    either(SWOLLEN, anyOf('gave way, buckled, huge bruise')),
  ),
];
