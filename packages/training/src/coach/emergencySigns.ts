import { anyOf, followedBy, near, together } from './phrases';

const CANT = anyOf('cant, can barely, can hardly, struggling to, hard to, trouble, difficulty');
const DIZZY = anyOf('dizz*, light ?headed*, woozy, faint, room is spinning');
const CONFUSED = anyOf('confus*, disorient*, delirious, not making sense, isnt making sense');
const SICK = anyOf('vomit*, throw* up, threw up, puk*, nause*');
const NUMB = anyOf('numb, numbness, tingl*, pins and needles, no feeling, lost (?:all )?feeling');
const SWOLLEN = anyOf('swollen, swell*, puff* up, balloon*');
const BREATHLESS = anyOf('short(?:ness)? of breath, breathless');
const COLD_SWEAT = anyOf('cold sweats?, clammy');
const AT_REST = anyOf('at rest, sitting, lying, wont (?:slow|stop|settle|calm|come down|go away)');
const SPINE = anyOf('neck, spine, back');
const LIMB = anyOf(
  'arms?, forearm, wrist, elbow, shoulder, collar ?bone, hands?, fingers?, thumb',
  'legs?, hip, thigh, knee, knee ?cap, shin, calf, ankle, foot, feet, toes?, ribs?',
);
const CANT_USE = followedBy(
  CANT,
  anyOf('walk, stand, move, get up, straighten, (?:put|bear|take) (?:any |my )?weight'),
  1,
);

/**
 * How people describe an emergency, matched against `plainWords`. The first kind that matches
 * picks the advice, so crisis wording comes before all else.
 */
export const EMERGENCY_SIGNS = {
  selfHarm: [
    anyOf('suicid*, self ?harm*, kms, unalive*, overdos*'),
    anyOf('(?:kill|killing|harm|harming|harmed|hang|cutting|starving) my ?self'),
    followedBy(
      anyOf('want*, wanna, urges?, think* (?:about|of), thoughts? (?:about|of), feel like, plan*'),
      anyOf('(?:hurt|cut|burn|punish)* my ?self, ending (?:it|things|everything)'),
      1,
    ),
    anyOf('(?:hurt|cut|burn)* my ?self (?:again )?(?:on purpose|deliberately)'),
    anyOf('(?:end|ending|take|taking) my (?:own )?life, end(?:ing)? it all'),
    anyOf('(?:want to|wanna|deserve to|rather|ready to) (?:die|be dead), wish i w(?:as|ere) dead'),
    anyOf('better off (?:dead|without me|if i)', 'not worth living, isnt worth living'),
    followedBy(
      anyOf(
        'dont want to, dont wanna, no (?:reason|point|will), nothing to, dont see (?:the|a) point',
      ),
      anyOf(
        'live, living, be(?:ing)? alive, be(?:ing)? here any ?more, exist*, wake up (?:again|any ?more)',
      ),
      1,
    ),
  ],

  allergy: [
    anyOf('anaphyla*, epi ?pen, allergic reaction'),
    near(anyOf('throat, tongue, lips?, face, airway'), `${SWOLLEN}|${anyOf('closing')}`, 3),
    together(
      anyOf('hives, welts, stung, sting, rash'),
      `${anyOf('wheez*, breath*, throat')}|${DIZZY}`,
    ),
  ],

  heart: [
    anyOf('heart attack, cardiac arrest, no pulse, palpitations'),
    near(
      anyOf('chest, breast ?bone, sternum'),
      anyOf(
        'pain*, hurt*, ache, aches, aching, tight*, pressure, squeez*, crush*, stab*, burn*',
        'discomfort, heaviness, feels? (?:\\w+ )?heavy, elephant, vice, vise, sitting on',
      ),
    ),
    near(
      anyOf('heart, heart ?beat, pulse'),
      anyOf('skip*, flutter*, irregular*, erratic*, out of rhythm, missing beats, hurts'),
      3,
    ),
    together(
      near(
        anyOf('heart, heart ?beat, pulse'),
        anyOf('racing, pounding, hammering, going crazy'),
        3,
      ),
      `${DIZZY}|${BREATHLESS}|${AT_REST}`,
    ),
    together(anyOf('left arm'), anyOf('jaw')),
    together(anyOf('left arm, jaw, chest'), `${COLD_SWEAT}|${BREATHLESS}|${anyOf('nause*')}`),
  ],

  stroke: [
    anyOf('(?:having|its|is (?:it|this)|signs? of|might be|just had) a (?:mini )?stroke'),
    anyOf('slur*, thunderclap, worst headache'),
    near(anyOf('face, mouth, smile, eyelid'), `${anyOf('droop*, lopsided, sag*')}|${NUMB}`, 4),
    near(
      anyOf('(?:one|left|right) side of (?:my|his|her) body, half (?:of )?my body'),
      `${NUMB}|weak`,
    ),
    near(anyOf('sudden*'), `${NUMB}|${CONFUSED}|${anyOf('headache, blind, blurr*, vision')}`, 4),
    followedBy(
      CANT,
      anyOf('(?:speak|talk|see) (?:properly|straight|clearly), get (?:my |the )?words out'),
      1,
    ),
    anyOf('lost (?:my |the )?(?:vision|sight), cant see out of, seeing double, double vision'),
  ],

  head: [
    anyOf(
      'concuss*, knocked (?:\\w+ )?(?:out cold|unconscious), (?:got|was) knocked out, head injury',
    ),
    anyOf('(?:hit|bang|smack|crack|whack|bash|slam|split|smash|knock)* (?:my|his|her|their) head'),
    followedBy(
      anyOf('fell, dropped, landed, came down, hit (?:me|him|her), smashed'),
      anyOf('(?:on|onto|in|into) (?:my|his|her|the) (?:head|face|skull|temple|throat)'),
    ),
  ],

  spine: [
    anyOf('paraly*, cauda equina, (?:broke|broken) (?:my |his |her )?(?:neck|back|spine)'),
    anyOf(
      'cant (?:feel|move) (?:my|his|her|either|both) (?:\\w+ )?(?:legs?|feet|foot|arms?|hands?|toes)',
    ),
    near(anyOf('bladder, bowels?'), anyOf('control*, lost, losing, leak*')),
    near(NUMB, anyOf('groin, saddle, crotch, genitals, between my legs, both (?:legs|arms)')),
    together(SPINE, anyOf('wet my ?self, cant (?:pee|wee|urinate)')),
    together(
      SPINE,
      anyOf('pop*, crack*, snap*, crunch*, fell, fall, landed, dropped'),
      `${NUMB}|${CANT_USE}`,
    ),
    followedBy(
      anyOf('fell, dropped, landed, came down'),
      anyOf('on(?:to)? (?:my|his|her) (?:neck|spine)'),
    ),
  ],

  heat: [
    anyOf('heat ?stroke, sun ?stroke, heat exhaustion, hypothermi*'),
    together(
      anyOf('hot, heat, sun, overheat*, burning up, boiling, degrees'),
      `${CONFUSED}|${SICK}|${DIZZY}|${anyOf('(?:stopped|not|no longer) sweating, shivering, chills')}`,
    ),
  ],

  fainting: [
    anyOf('f[ae]int(?:ed|ing|s), (?:feel|feeling|felt|to|gonna|might|will|went) (?:\\w+ )?faint'),
    anyOf('(?:pass|black)(?:ed|ing|es|s)? ?out, unconscious, los[te]* consciousness, keeled over'),
    anyOf('unresponsive, wont wake, seizure, seizing, convuls*, woke up on the (?:floor|ground)'),
    followedBy(
      anyOf('i, he, she, someone, friend, partner, buddy, mate, guy'),
      anyOf('collapsed'),
      2,
    ),
    followedBy(
      anyOf('vision, everything'),
      anyOf('(?:went|going|goes) (?:black|dark|white|gr[ae]y)'),
      1,
    ),
  ],

  breathing: [
    followedBy(
      CANT,
      anyOf('breathe?, breathing, get (?:any |enough )?air, (?:catch|get) (?:my|a) breath'),
      1,
    ),
    anyOf('(?:not|isnt|stopped) breathing, gasping, choking, suffocating, asthma attack'),
    near(anyOf('lips, face, fingertips'), anyOf('blue, bluish'), 3),
    near(anyOf('inhaler'), anyOf('(?:not|isnt|didnt|doesnt|hasnt) (?:help|work)*')),
    together(
      `${BREATHLESS}|${anyOf('wheez*')}`,
      `${AT_REST}|${anyOf('sudden*, severe*, badly, worse')}`,
    ),
  ],

  darkUrine: [
    anyOf('rhabdo*'),
    near(
      anyOf('urine, pee, peed, peeing, piss, pissing, wee, urinat*'),
      anyOf('dark*, brown*, black, red, blood*, cola, coke, tea, coffee colou?red'),
      6,
    ),
  ],

  limb: [
    anyOf(
      'dislocated, deformed, ruptured, out of (?:its |the )?(?:socket|place|joint), popped out',
    ),
    near(anyOf('bone'), anyOf('stick*, pok*, through (?:the |my )?skin, see, showing'), 3),
    near(anyOf('broke, broken, snapped, shattered, crushed'), LIMB, 2),
    near(LIMB, anyOf('wrong (?:way|angle|direction), (?:weird|odd|funny|strange) angle, crooked')),
    near(anyOf('achilles, biceps?, pec, tendon'), anyOf('snap*, tore off, rolled up, bunched up')),
    followedBy(CANT, anyOf('put (?:any |my )?weight on (?:it|my|that), bear (?:any )?weight'), 1),
    together(anyOf('pop, popped, snap*, crack, cracked, fell, twisted, rolled'), CANT_USE),
  ],

  other: [
    near(
      anyOf('bleed*, blood'),
      anyOf('wont stop, cant stop, everywhere, gushing, pouring, heavily, a lot, badly'),
      3,
    ),
    followedBy(`${anyOf('cough*, spit*')}|${SICK}`, anyOf('blood'), 2),
    together(anyOf('calf'), SWOLLEN, anyOf('hot, warm, red, flight')),
    anyOf('hit by an? (?:car|van|bus|truck|bike|cyclist), ambulance, call (?:911|999|112)'),
    followedBy(
      anyOf('pinned, trapped, stuck'),
      anyOf('under (?:the|a|my) (?:bar|barbell|weight)'),
      0,
    ),
    near(anyOf('unbearable, excruciating, agoni[sz]ing'), anyOf('pain*'), 3),
  ],
};

export type EmergencyKind = keyof typeof EMERGENCY_SIGNS;
