import { anyOf, either, followedBy, near, together, without } from '../phrases';
import {
  BAD_SIGHT,
  BREATHLESS,
  COLD_SWEAT,
  DIZZY,
  FEELS,
  FELL,
  NO_MEMORY,
  NOT_EASING,
  NUMB,
  ON_THE_GROUND,
  PALE,
  SEVERE,
  SHAKING,
  SICK,
  SOMEONE,
  UNSTEADY,
  WRONG,
} from './words';

const CHEST = anyOf('chests?, breast ?bone, sternum');
const ACHE = anyOf('pain*, hurt*, ache, aches, aching, stab*, burn*, discomfort');
const PRESSURE = anyOf(
  'tight*, pressure, squeez*, crush*, clench*, constrict*, heaviness, caving, grip(?:ped|ping), clutch*',
  'elephant, vice, vise, clamp, (?:band|belt) a?round, (?:heavy|pressing) (?:feeling|thing|sensation), (?:is|feels?) (?:\\w+ )?heavy',
);
const HEARTBEAT = anyOf('hearts?, heart ?beat, pulse, ticker, bpm');
const RACING = anyOf(
  'racing, pounding, hammering, thumping, going like, (?:very|so|really) fast, 1[6-9]\\d, 2\\d\\d',
);
const UNWELL = either(DIZZY, BREATHLESS, COLD_SWEAT, SICK, PALE, BAD_SIGHT);

/** The chest as a muscle, and the heart as a figure on a watch. */
const TRAINED = anyOf(
  'sore*, doms, stiff, pecs?, muscles?, bench*, push ?ups?, fl(?:y|ye|ie)s, dips, squats?, rows?, grow*, lagging, small*, weak*',
  'press(?:es|ing)?, pump*, wrecked, destroyed, fried, toast, cooked, smoked, zones?, pace, in it',
);

export const HEART = [
  anyOf('heart attack, cardiac (?:arrest|pain), no pulse, palpitation*, in afib, cpr, defib*'),
  together(SOMEONE, followedBy(anyOf('cant (?:find|feel)'), anyOf('pulse, heart ?beat'), 1)),
  near(CHEST, either(ACHE, PRESSURE, anyOf('flutter*')), 8),
  near(anyOf('heart(?! rate), (?:a?round|behind|under) my (?:left )?ribs, rib ?cage'), PRESSURE, 4),
  near(anyOf('heart(?! rate), angina'), ACHE, 2),
  followedBy(
    anyOf('like (?:some*|an?|theres), sitting, standing, a (?:\\w+ )?weight'),
    anyOf('on (?:my|his|her|the) (?:chest|heart)'),
    4,
  ),
  near(
    HEARTBEAT,
    anyOf(
      'skip*, flutter*, flip*, irregular*, uneven*, erratic*, stumbl*, paus(?:es|ing), stopped for',
      'out of rhythm, missing beats, all over the place, going to (?:stop|burst|explode), wont (?:slow|calm)',
    ),
  ),
  together(near(HEARTBEAT, RACING, 4), either(UNWELL, NOT_EASING)),
  without(followedBy(either(CHEST, anyOf('heart, heart ?beat')), FEELS, 0), TRAINED),
  together(HEARTBEAT, DIZZY),
  followedBy(either(CHEST, anyOf('hearts?(?! rate), heart ?beat, pulse')), WRONG),
  together(anyOf('arm, shoulder, crushing, squeezing'), anyOf('jaw')),
  followedBy(
    anyOf('shoot*, spread*, radiat*, pains? down, (?:goes|going|went|moving) (?:into|down|up|to)'),
    anyOf('left (?:arm|shoulder), jaw, teeth'),
    4,
  ),
  together(either(CHEST, anyOf('left arm, jaw, rhythm')), UNWELL),
  together(anyOf('left arm'), either(NUMB, ACHE), anyOf('sweat*')),
];

export const FAINTING = [
  anyOf(
    'faint(?:ed|ing|s), (?:feel*|felt|to|gonna|might|will|went|going|nearly|almost) (?:\\w+ )?faint',
  ),
  anyOf(
    '(?:pass|black|gr[ae]y)(?:ed|ing|es|s)? ?out, (?:passed|blacked) \\w+ out, (?:went|go) out like a light, out cold, keel* over, hit the deck',
    'uncon[sc]+io*, los[te]* (?:\\w+ )?con[sc]+i[oe]*, drifting in and out, (?:i|s?he) was out for a (?:bit|sec*|few sec*|moment|minute)',
  ),
  anyOf('having a fit, seizure, convuls*, foaming at, eyes rolled'),
  followedBy(either(SOMEONE, anyOf('i, ive, just')), anyOf('collapsed, went limp'), 2),
  anyOf('^collapsed, (?:about|going) to collapse, cant wake (?:him|her|them)'),
  followedBy(
    SOMEONE,
    anyOf(
      '(?:un|barely |not )responsive, wont (?:wake|respond|open (?:his|her) eyes), (?:not|isnt) (?:responding(?! to my| to the)|waking)',
    ),
    7,
  ),
  together(
    SOMEONE,
    either(FELL, ON_THE_GROUND, anyOf('dropped, (?:is|went) down')),
    either(SHAKING, anyOf('(?:not|isnt|wont|cant) (?:mov*|get* up|answer*)')),
  ),
  followedBy(
    anyOf('woke up, found myself, next thing i (?:knew|know|remember)'),
    either(ON_THE_GROUND, anyOf('with people, in (?:a ditch|an ambulance)')),
  ),
  anyOf('came (?:to|a?round) (?:on the|with), people (?:were )?standing over me'),
  near(either(FELL, anyOf('went down, gave way, woke up (?:on|next to)')), NO_MEMORY, 8),
  together(
    DIZZY,
    either(
      ON_THE_GROUND,
      UNSTEADY,
      SEVERE,
      anyOf(
        'woke up, came (?:to|round), cant stand, fell, (?:about|going) to (?:fall|drop|go down)',
      ),
    ),
  ),
  followedBy(
    anyOf('vision, everything, room, world, it all'),
    anyOf('(?:went|going|goes|gone|turned) (?:black|dark|white|gr[ae]y|fuzzy)'),
    1,
  ),
];
