import { anyOf, either, followedBy } from './phrases';

const HARD_WORK = anyOf(
  'gym, treadmill, cardio, intervals?, hills, sprints, workouts?, sessions?, runs?, sets?, reps?',
  'burpees, bulgarians, lunges, squats, deadlifts, planks, (?:leg|arm|chest) day',
);

/** Gym talk that borrows the words of an emergency. */
const GYM_TALK = [
  // These come first, since they take in phrases that the rest would blank alone.
  followedBy(anyOf('kill(?:ing)? my ?self'), HARD_WORK, 3),
  followedBy(HARD_WORK, anyOf('ma[kd]es? me (?:want to|wanna) die'), 1),
  followedBy(
    anyOf('cant (?:move|feel) my (?:legs|arms)'),
    anyOf('(?:leg|arm) day, lol, haha*, lmao'),
    3,
  ),
  anyOf(
    'chest (?:day|press(?:es|ing)?|fl(?:y|ye)s?|flies|workouts?|sessions?|exercises?|supported|strap|up(?! to| into)|to bar|volume|fat)',
    '(?:squeeze|crush|crushed|hit|train|keep|burn out) (?:my |the |your )?chest, chest and (?:tris?|triceps), chest and (?:back|arms) (?:day|today)',
  ),
  anyOf('suicide (?:sprints?|runs?|grip|drills?|pace), (?:run|running|do|doing|did|ran) suicides'),
  anyOf('skull ?crushers?, face pulls?, heart rate (?:monitor|strap|zones?), staggered stance'),
  anyOf(
    '(?:crushed|broke|shattered|smashed) (?:my |the |a |that )?(?:\\w+ )?(?:day|workout|session|press|pr|pb|record|best)',
  ),
  anyOf('(?:legs?|arms?|shoulder) (?:day|press|workout|session), crushed (?:my )?(?:legs|arms)'),
  anyOf('(?:legs|arms) (?:are|feel) (?:\\w+ )?(?:shattered|crushed|broken)'),
  anyOf('(?:pass* out|collaps*) (?:on(?:to)? the (?:couch|sofa)|in(?:to)? bed|early|asleep)'),
  anyOf('breathe? (?:in )?through (?:my|the) nose'),
];

const FIGURES_OF_SPEECH = anyOf(
  '(?:g[ia]ve me|giving me|(?:nearly|almost) had) a heart attack, like (?:\\w+ ){1,3}hit by an? (?:bus|truck|train)',
  'head against (?:a|the) (?:brick )?wall, hit (?:a|the) (?:wall|plateau), fell (?:asleep|behind|off the wagon), fall(?:ing)? asleep',
  'head (?:a?round|out|home|to the), do* my head in, (?:youre|you are|this is|thats) (?:not making|making no) sense, break* my heart, rather die than, allergic to (?:cardio|running|exercise|mornings)',
);

/** What has healed is a question for a doctor, and no emergency. */
const LONG_AGO = followedBy(
  anyOf('broke, fractured, dislocated, ruptured, concussion, heart attack, rhabdo'),
  anyOf('(?:weeks|months?|years?) ago, last year, in 20\\d\\d, as a (?:kid|child|teen*)'),
  4,
);

const SYMPTOM = anyOf(
  'chest (?:pains?|tightness|pressure), (?:pain|tightness|pressure) in (?:my|the) chest',
  'dizz*, light ?headed*, faint*, (?:pass|black)* out, short(?:ness)? of breath, trouble breathing',
  'numb*, tingling, swelling, swollen, pop, snap, broken, dislocated, nause*, palpitations',
  'hit my head, concuss*, suicidal, pain, painful, hurt',
);
const NOT = anyOf('no, not, without, never, dont, doesnt, didnt, havent, isnt, wasnt, nothing');
const FILLER = anyOf('a, any, is, have, had, having, got, get, feel, feeling, felt, really');
/** "I've never had chest pain like this" denies nothing. */
const UNTIL_NOW = anyOf('like (?:this|that), this \\w+, so bad, before, until, till');

const DENIAL = `${NOT}(?: ${FILLER}){0,3} ${SYMPTOM}(?: n?or ${SYMPTOM}){0,4}(?! ${UNTIL_NOW})`;

const HARMLESS = new RegExp(either(...GYM_TALK, FIGURES_OF_SPEECH, LONG_AGO, DENIAL), 'g');

/** Blanks gym talk ("chest day"), old injuries and denials ("no chest pain") from `plainWords`. */
export function withoutHarmlessPhrases(words: string): string {
  return words.replace(HARMLESS, '_');
}
