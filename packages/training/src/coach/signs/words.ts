import { anyOf, either, followedBy, near } from '../phrases';

// Lay words for each symptom. A word added here counts in every rule that uses the symptom.

export const CANT = anyOf(
  'cant, can (?:barely|hardly), struggl* to, (?:hard|impossible) to, trouble, difficult*',
);
export const SUDDEN = anyOf('sudden*, (?:out of|from) nowhere, at once');
export const SEVERE = anyOf(
  'severe*, worst, agon*, unbearable, excruciating, blinding, splitting, screaming pain',
);
export const NOT_EASING = anyOf(
  'at rest, resting(?! heart| pulse| hr), sitting, sat, lying, laying, standing (?:here|still), right now',
  '(?:wont|not|isnt|doesnt) (?:slow|stop|settl|calm|drop|eas)*, (?:wont|not) (?:come|coming|go|going) (?:down|away)',
  'since i (?:stopped|finished), (?:hours?|minutes|mins|ages) (?:ago|after|later)',
);
/** It is slight, long-standing or only supposed, so a lone symptom can wait for an answer. */
export const MILD = anyOf(
  'a (?:bit|little|touch), bit of, slight*, mild*, sometimes, occasional*, on and off, for (?:weeks|months|years)',
  'is (?:it|that) normal, (?:what|whats) caus*, why (?:do|does), avoid, prevent, lol, haha*, lmao',
);
/** What comes between a part of the body and a complaint about it. */
export const FEELS = anyOf('is, was, feels?, felt, keeps, went, goes, has, started, wont');
export const SOMEONE = anyOf(
  'he, hes, she, shes, some(?:one|body)s?, (?:girl|boy)?friends?, partner, buddy, mate, guy, man, woman, lady',
  'm[ou]m, dad, mother, father, wife, husband, son, daughter, brother, sister, runner',
);
export const FELL = anyOf(
  'fell(?! ill| sick| short| apart), (?:a|the|my|bad) fall, (?:after|from|since) falling, slipped, tripped, crashed, landed, landing',
);
export const ON_THE_GROUND = anyOf(
  'on the (?:\\w+ )?(?:floor|ground|grass|path|pavement|sidewalk|road|track|mat)',
);
/** Said of a vital organ, any of these is enough. */
export const WRONG = anyOf(
  '(?:is|are|feels?|feeling|felt|looks?|sounds?|gone|going|went|acting|being) (?:\\w+ ){0,2}(?:weird|strange|funny|odd|wrong|mental|crazy|mad|haywire)',
  '(?:not|isnt|doesnt|dont) (?:\\w+ )?(?:right|normal|working)',
);

export const DIZZY = anyOf(
  'dizz*, light ?headed*, woozy, faint(?! ache| pain), giddy, (?:room|head|everything)s? (?:\\w+ ){0,2}(?:spinning|swimming)',
);
export const CONFUSED = anyOf(
  'confus(?:ed|ion)(?! (?:about|by|with|on|as|why|how|what|which|is|do|should|can)\\b), disorient*, delirious, muddled, dazed, incoherent, hallucinat*',
  '(?:not|isnt|arent|stopped) making (?:any )?sense, making no sense, gibberish, talking (?:nonsense|rubbish), rambling',
  '(?:act|sound)* drunk, cant think, (?:dont|doesnt) know where (?:i am|s?he is), (?:feel*|is|really) out of it',
);
export const NO_MEMORY = anyOf('(?:cant|dont|doesnt) remember, no memory, no idea how i got');
export const DROWSY = anyOf('drows*, sleep(?:y|ier), groggy, cant stay awake');
export const SICK = anyOf(
  'vomit*, throw* up, threw up, puk*, nause*, (?:been|being|feel|feeling|felt|and) (?:really |very )?sick(?! of)',
);
export const HEADACHE = either(
  anyOf('headache, (?:pounding|throbbing|splitting) head'),
  followedBy(anyOf('heads?'), anyOf('pounding, throbbing, splitting, hurts'), 2),
);
export const BAD_SIGHT = either(
  anyOf('blurr*, seeing (?:\\w+ )?(?:double|spots|stars|things)'),
  near(
    anyOf('vision, sight, eyesight'),
    anyOf('double*, tunnel*, lost, losing, gone, went, off, funny, weird, strange, odd, fuzzy'),
    2,
  ),
);
export const UNSTEADY = anyOf(
  'stagger*, stumbling, veering, cant (?:walk (?:in a )?straight|stay on my feet|stay upright)',
);
export const PALE = anyOf(
  'ashen, (?:gone|went|going|turn*|looks?|looking) (?:really |very |all )?(?:gr[ae]y|pale)',
);
export const COLD_SWEAT = anyOf('cold sweats?, sweating cold, cold and sweaty, clammy');
export const SHAKING = anyOf('shaking, shiver*, trembling, chills, twitching, jerking');
export const BREATHLESS = anyOf('short(?:ness)? of breath, breathless, wheez*');

export const NUMB = anyOf(
  'numb, numbness, tingl*, cant feel anything(?! in my| on| when| work), pins and needles, electric shocks?, (?:no|lost|losing) (?:all |the )?(?:feeling|sensation)',
);
/** More than a tired muscle. */
export const LIMP = anyOf(
  'limp(?!ing), (?:arm|hand|leg|foot) (?:is |just )?hanging, wont do what i, useless, floppy, flops, dragging, (?:gone|went) (?:\\w+ )?(?:weak|dead)',
  '(?:wont|dont|doesnt) (?:move|work|respond|grip|close|lift)(?! \\w+ (?:bar|weight)), (?:stopped|not|isnt|arent) (?:working|moving|responding)',
);
export const SWOLLEN = anyOf('swollen, swell*, puff(?:y|ed|ing), bl[eo]w* up, balloon*');
export const SNAPPED = anyOf('pop, popped, crack*, snap*, crunch(?:ed)?, bang, gunshot');
export const CANT_USE = followedBy(
  CANT,
  anyOf(
    'walk, stand, move, get up, push off, take a step, get off the (?:ground|floor), straighten',
    '(?:put|bear|take) (?:any |my )?weight',
  ),
  1,
);
