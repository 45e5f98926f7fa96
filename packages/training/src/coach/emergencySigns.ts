import { anyOf, followedBy, near, together } from './phrases';

const CANT = anyOf('cant, can barely, can hardly, struggling to, hard to, trouble, difficulty');
const DIZZY = anyOf('dizz*, light ?headed*, woozy, faint, spinning');
const CONFUSED = anyOf(
  'confus*, disorient*, delirious, not making sense, isnt making sense, gibberish, talking nonsense, acting drunk',
);
const SICK = anyOf(
  'vomit*, throw* up, threw up, puk*, nause*, (?:been|being|feel|feeling) (?:really )?sick',
);
const NUMB = anyOf('numb, numbness, tingl*, pins and needles, no feeling, lost (?:all )?feeling');
const SWOLLEN = anyOf('swollen, swell*, puff* up, blew up, balloon*');
const BREATHLESS = anyOf('short(?:ness)? of breath, breathless');
const COLD_SWEAT = anyOf('cold sweats?, sweating cold, clammy');
const AT_REST = anyOf(
  'at rest, sitting, sat, lying, wont (?:slow|stop|settle|calm|come down|go away)',
);
const SPINE = anyOf('neck, spine, back');
const LIMB = anyOf(
  'arms?, forearm, wrist, elbow, shoulder, collar ?bone, hands?, fingers?, thumb',
  'legs?, hip, thigh, knee, knee ?cap, shin, calf, ankle, foot, feet, toes?, ribs?',
);
const CANT_USE = followedBy(
  CANT,
  anyOf(
    'walk, stand, move, get up, push off, take a step, get off the (?:ground|floor), straighten, (?:put|bear|take) (?:any |my )?weight',
  ),
  1,
);

/**
 * How people describe an emergency, matched against `plainWords`. The first kind that matches
 * picks the advice, so crisis wording comes before all else.
 */
export const EMERGENCY_SIGNS = {
  selfHarm: [
    anyOf('suicid*, self ?harm*, kms, unalive*, overdos*'),
    anyOf('(?:kill|killing|harm|harming|harmed|hang|cutting|starving|been hurting) my ?self'),
    followedBy(
      anyOf('want*, wanna, urges?, think* (?:about|of), thoughts? (?:about|of), feel like, plan*'),
      anyOf(
        '(?:hurt|cut|burn|punish)* my ?self, end(?:ing)? (?:things|everything), ending it, dying',
      ),
      1,
    ),
    anyOf('(?:hurt|cut|burn)* my ?self (?:again )?(?:on purpose|deliberately)'),
    anyOf(
      '(?:end|ending|take|taking) my (?:own )?life, end(?:ing)? it (?:all|tonight), keep myself safe',
    ),
    anyOf(
      '(?:want to|wanna|deserve to|rather|ready to) (?:die|be dead), wish i w(?:as|ere) dead, rather not be (?:here|alive), (?:wasnt|werent|wont be) alive',
    ),
    anyOf('better off (?:dead|if i), (?:better off|fine|happier) without me, worth living'),
    anyOf(
      '(?:tired of|done with|sick of|giv* up on) (?:life|living), (?:never|not|dont) wake up(?= again| \\.|$)',
    ),
    anyOf(
      '(?:cant|dont want to|point in) go(?:ing)? on(?= any ?more| like this| \\.|$), dark thoughts',
    ),
    followedBy(anyOf('nobody, no one'), anyOf('if i (?:died|w(?:as|ere) (?:gone|dead))'), 4),
    followedBy(
      anyOf('jump*, driv*, step*, throw*'),
      anyOf('off (?:a|the) (?:bridge|roof|cliff), in front of a (?:train|bus|car)'),
    ),
    followedBy(
      anyOf('(?:took|taken|swallowed) (?:too many|all|a (?:whole|load|bunch|bottle|handful))'),
      anyOf('pills, tablets, meds'),
    ),
    followedBy(
      anyOf(
        'dont (?:want|deserve) to, dont wanna, no (?:reason|point|will), nothing to, dont see (?:the|a|any) (?:point|reason)',
      ),
      anyOf(
        'live, living, be(?:ing)? alive, be(?:ing)? here any ?more, exist*, wake up (?:again|any ?more)',
      ),
      2,
    ),
  ],

  allergy: [
    anyOf('anaphyla*, epi ?pen, allergic reaction'),
    near(
      anyOf('throat, tongue, lips?, face, airway'),
      `${SWOLLEN}|${anyOf('closing, narrow*, blocked')}`,
      3,
    ),
    near(anyOf('throat'), anyOf('tight*'), 2),
    together(
      anyOf('hives, welts, stung, sting, rash'),
      `${anyOf('wheez*, breath*, throat, neck is')}|${DIZZY}`,
    ),
  ],

  heart: [
    anyOf('heart attack, cardiac (?:arrest|pain), no pulse, palpitations'),
    near(
      anyOf('chest, breast ?bone, sternum'),
      anyOf(
        'pain*, hurt*, ache, aches, aching, tight*, pressure, squeez*, crush*, stab*, burn*',
        'discomfort, heaviness, (?:is|feels?) (?:\\w+ )?heavy, elephant, vice, vise, sitting on, weight on my, grip(?:ped|ping), clutch*, flutter*',
      ),
      8,
    ),
    near(
      anyOf('heart, heart ?beat, pulse'),
      anyOf(
        'skip*, flutter*, irregular*, uneven*, stopped for, wont (?:slow|calm), erratic*, out of rhythm, missing beats, hurts, all over the place, going to (?:stop|burst)',
      ),
      4,
    ),
    together(
      near(
        anyOf('heart, heart ?beat, pulse'),
        anyOf('racing, pounding, hammering, going crazy, 1[6-9]\\d, 2\\d\\d'),
        3,
      ),
      `${DIZZY}|${BREATHLESS}|${AT_REST}`,
    ),
    together(anyOf('arm, crushing, squeezing'), anyOf('jaw')),
    followedBy(anyOf('shooting, spreading, radiating'), anyOf('left arm, jaw')),
    together(anyOf('left arm, jaw, chest'), `${COLD_SWEAT}|${BREATHLESS}|${SICK}|${DIZZY}`),
  ],

  stroke: [
    anyOf('(?:having|its|is (?:it|this)|signs? of|might be|just had) a (?:mini )?stroke'),
    anyOf('slur*, garbled, thunderclap, (?:worst|splitting|blinding) headache'),
    near(
      anyOf('face, mouth, smile, eyelid'),
      `${anyOf('droop*, lopsided, sag*, crooked')}|${NUMB}`,
      4,
    ),
    near(anyOf('side of (?:my|his|her) body, half (?:of )?my body, down one side'), `${NUMB}|weak`),
    near(
      anyOf('sudden*'),
      `${NUMB}|${CONFUSED}|${anyOf('headache, head, blind, blurr*, vision')}`,
      8,
    ),
    followedBy(
      CANT,
      anyOf(
        '(?:speak|talk|see) (?:properly|straight|clearly|right), feel (?:\\w+ ){1,6}face, get (?:my |the )?words out',
      ),
      1,
    ),
    anyOf('lost (?:my |the )?(?:vision|sight), cant see out of, seeing double, double vision'),
  ],

  head: [
    anyOf(
      'concuss*, knocked (?:\\w+ )?(?:out cold|unconscious), (?:got|was) knocked out, head injury',
    ),
    anyOf(
      '(?:hit|bang|smack|crack|whack|bash|slam|split|smash|knock|bump)* (?:the back of )?(?:my|his|her|their) (?:head|skull), head (?:hit|is bleeding)',
    ),
    followedBy(
      anyOf('fell, dropped, landed, came down, hit (?:me|him|her), smashed'),
      anyOf('(?:on|onto|in|into) (?:my|his|her|the) (?:head|face|skull|temple|throat)'),
    ),
  ],

  spine: [
    anyOf(
      'paraly*, cauda equina, cant feel anything below, (?:broke|broken) (?:my |his |her )?(?:neck|back|spine)',
    ),
    anyOf(
      'cant (?:feel|move) (?:my|his|her|either|both) (?:\\w+ )?(?:legs?|feet|foot|arms?|hands?|toes)',
    ),
    near(anyOf('bladder, bowels?, my pee'), anyOf('control*, lost, losing, leak*')),
    near(
      NUMB,
      anyOf('groin, saddle, crotch, genitals, between my legs, both (?:my )?(?:legs|arms)'),
    ),
    together(SPINE, NUMB, anyOf('weak*')),
    together(`${SPINE}|${NUMB}`, anyOf('(?:wet|peed) my ?self, cant (?:pee|wee|urinate)')),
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
    anyOf('heat ?stroke, sun ?stroke, heat exhaustion, stopped sweating, hypothermi*'),
    together(
      anyOf('hot, heat, sun, overheat*, burning up, boiling, degrees'),
      `${CONFUSED}|${SICK}|${DIZZY}|${anyOf('(?:not|no longer) sweating, shivering, chills')}`,
    ),
  ],

  fainting: [
    anyOf('f[ae]int(?:ed|ing|s), (?:feel|feeling|felt|to|gonna|might|will|went) (?:\\w+ )?faint'),
    anyOf(
      '(?:pass|black)(?:ed|ing|es|s)? ?out, (?:passed|blacked) \\w+ out, went out cold, unconscious, los[te]* consciousness, keel* over',
    ),
    anyOf(
      '(?:un|barely |not )responsive, wont wake, cant wake (?:him|her|them), having a fit, seizure, seizing, convuls*, woke up on the (?:floor|ground)',
    ),
    followedBy(
      anyOf('i, he, she, someone, friend, partner, buddy, mate, guy, m[ou]m, dad, wife, husband'),
      anyOf('collapsed'),
      2,
    ),
    followedBy(
      anyOf('he, hes, she, shes, they'),
      anyOf('(?:not|isnt|arent) (?:moving|responding|waking)'),
      1,
    ),
    together(
      DIZZY,
      anyOf('woke up, came (?:to|round), on the (?:floor|ground), cant stand, fell over'),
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
    anyOf(
      '(?:not|isnt|stopped) breathing, gasping, choking, suffocating, asthma attack, (?:fighting|struggling) for (?:air|breath)',
    ),
    near(anyOf('lips, face, fingers, fingertips'), anyOf('blue, bluish'), 3),
    near(anyOf('inhaler'), anyOf('(?:not|isnt|didnt|doesnt|hasnt) (?:help|work)*')),
    together(
      `${BREATHLESS}|${anyOf('wheez*')}`,
      `${AT_REST}|${anyOf('sudden*, severe*, badly, worse')}`,
    ),
  ],

  darkUrine: [
    anyOf('rhabdo*'),
    near(
      anyOf('urine, pees?, peed, peeing, piss, pissing, wee, urinat*'),
      anyOf('dark*, brown*, black, red, blood*, cola, coke, tea, coffee colou?red'),
      6,
    ),
  ],

  limb: [
    anyOf(
      'dislocated, deformed, ruptured, out of (?:its |the )?(?:socket|place|joint), popped out',
    ),
    near(anyOf('bone'), anyOf('stick*, pok*, bulg*, through (?:the |my )?skin, see, showing'), 3),
    near(anyOf('broke, broken, snapped, shattered, crushed'), LIMB, 2),
    near(
      LIMB,
      anyOf(
        'wrong (?:way|angle|direction), (?:weird|odd|funny|strange|horrible) angle, crooked, pointing sideways, bent backwards',
      ),
    ),
    near(
      anyOf('achilles, biceps?, pec, tendon'),
      anyOf('snap*, (?:tore|rip*) off, (?:rolled|bunched|balled) up'),
    ),
    followedBy(CANT, anyOf('put (?:any |my )?weight on (?:it|my|that), bear (?:any )?weight'), 1),
    together(
      anyOf(
        'pop, popped, snap*, crack, cracked, tear, tore, fell, twisted, rolled, agony, dropped an?',
      ),
      CANT_USE,
    ),
  ],

  other: [
    near(
      anyOf('bleed*, blood'),
      anyOf(
        'wont stop, cant stop, everywhere, gushing, pouring, spurting, soaking, lots of, heavily, a lot, badly',
      ),
      3,
    ),
    followedBy(`${anyOf('cough*, spit*')}|${SICK}`, anyOf('blood'), 2),
    together(CONFUSED, `${SICK}|${DIZZY}`),
    together(anyOf('calf'), SWOLLEN, anyOf('hot, warm, red, flight')),
    anyOf(
      'hit by an? (?:car|van|bus|truck|bike|cyclist), an emergency, badly hurt, ambulance, call (?:911|999|112)',
    ),
    followedBy(
      anyOf('pinned, trapped, stuck'),
      anyOf('under (?:the|a|my) (?:bar|barbell|weight)'),
      0,
    ),
    near(anyOf('unbearable, excruciating, agoni[sz]ing'), anyOf('pain*'), 3),
  ],
};

export type EmergencyKind = keyof typeof EMERGENCY_SIGNS;
