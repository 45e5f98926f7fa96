import { anyOf, followedBy } from './phrases';

/** Gym talk that borrows the words of an emergency. */
const GYM_TALK = [
  anyOf(
    'chest (?:day|press*|fl(?:y|ye)s?|flies|workouts?|sessions?|exercises?|supported|strap|up|to bar)',
  ),
  anyOf('(?:squeeze|crush|crushed|hit|train|burn out) (?:my |the |your )?chest, chest fat'),
  anyOf('suicide (?:sprints?|runs?|grip|drills?|pace), (?:run|running|do|doing|did|ran) suicides'),
  anyOf('skull ?crushers?, face pulls?, heart rate (?:monitor|strap|zones?)'),
  anyOf(
    '(?:crushed|broke|shattered|smashed) (?:\\w+ ){0,2}(?:day|workout|session|press|pr|pb|record|best)',
  ),
  anyOf('(?:legs?|arms?|shoulder) (?:day|press|workout|session), crushed (?:my )?(?:legs|arms)'),
  anyOf('(?:legs|arms) (?:are|feel) (?:\\w+ )?(?:shattered|crushed|broken)'),
  anyOf('(?:pass* out|collaps*) (?:on(?:to)? the (?:couch|sofa)|in(?:to)? bed|early|asleep)'),
  anyOf(
    'g[ia]ve me a heart attack, like (?:\\w+ ){1,3}hit by an? \\w+, chest and (?:back|arms|tri*)',
  ),
  followedBy(
    anyOf('kill(?:ing)? my ?self'),
    anyOf('gym, treadmill, intervals?, workouts?, runs?, sets?'),
    3,
  ),
  anyOf('without (?:killing|hurting|harming) my ?self'),
  followedBy(
    anyOf('burpees, lunges, squats, intervals, hills'),
    anyOf('ma[kd]es? me (?:want to|wanna) die'),
    1,
  ),
];

const SYMPTOM = anyOf(
  'chest (?:pains?|tightness|pressure), (?:pain|tightness|pressure) in (?:my|the) chest',
  'dizz*, light ?headed*, faint*, (?:pass|black)* out, short(?:ness)? of breath, trouble breathing',
  'numb*, tingling, swelling, swollen, pop, snap, broken, dislocated, nause*, palpitations',
  'hit my head, concuss*, heart attack, suicidal, pain, painful, hurt',
);
const NOT = anyOf('no, not, without, never, dont, doesnt, didnt, havent, isnt, wasnt, nothing');
const FILLER = anyOf('a, any, is, have, had, having, got, get, feel, feeling, felt, really');
/** "I've never had chest pain like this" denies nothing. */
const UNTIL_NOW = anyOf('like (?:this|that), this \\w+, so bad, before, until, till');

const DENIAL = `${NOT}(?: ${FILLER}){0,3} ${SYMPTOM}(?: n?or ${SYMPTOM}){0,4}(?! ${UNTIL_NOW})`;

const HARMLESS = new RegExp([...GYM_TALK, DENIAL].join('|'), 'g');

/** Blanks out gym talk ("chest day") and denied symptoms ("no chest pain") from `plainWords`. */
export function withoutHarmlessPhrases(words: string): string {
  return words.replace(HARMLESS, '_');
}
