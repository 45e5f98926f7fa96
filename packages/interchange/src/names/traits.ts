import { soundsAssisted, type Pattern, type Resistance } from '@plimsoll/training';

import { oncePerText, plainWords } from '../words';
import { sameLiftAs } from './matchCatalog';

/** What a row without reps is. A bare `treadmill` may be a run or a walk. */
export type Activity = 'lift' | 'run' | 'treadmillRun' | 'treadmill' | 'other';

/** What an exercise's name says about it. */
export interface Traits {
  /** The same for names that differ only in case, accents or punctuation. */
  key: string;
  catalogId?: string;
  activity: Activity;
  pattern: Pattern;
  resistance?: Resistance;
  assisted: boolean;
}

/** The first clue that fits wins, so `leg curl` stands above `curl`. */
type Clues<T> = readonly (readonly [T, RegExp])[];

const RESISTANCE_CLUES: Clues<Resistance> = [
  ['stack', /machine|maquina|maschine|smith|cable|cabo|kabel|polea|polia|poulie|leg press|sled/],
  ['dumbbell', /dumbb?ell?|\bdb\b|mancuerna|halter|kurzhantel|manubri/],
  ['kettlebell', /kettlebell|\bkb\b/],
  ['barbell', /barbel|\b(ez|trap|hex) bar|barra$|barre$|langhantel|bilanciere/],
  ['band', /\bbanda?\b/],
  ['bodyweight', /bodyweight|(pull|chin|push|sit|muscle) ?ups?\b|\bdips?\b|plank|burpee|hanging/],
];

const PATTERN_CLUES: Clues<Pattern> = [
  ['carry', /carry|farmer|yoke|sled (push|pull|drag)/],
  ['core', /crunch|plank|\babs?\b|abdomin|sit ?up|(leg|knee) raise|twist|oblique|pallof|rodillas/],
  ['hinge', /deadlift|rdl|leg curl|hamstring|nordic|glute|thrust\b|good ?morning|back extension/],
  ['hinge', /clean|snatch|swing|rack pull|pull through|muerto|\bterr[ae]\b|kreuzheben|flexora/],
  ['hinge', /curls? de pierna|beinbeug/],
  ['squat', /squat|lunge|leg (press|ext)|calf|step ?up|a[bd]?duc|box jump|thruster/],
  ['squat', /sentadilla|pierna|gemelos|agachamento|panturrilha|kniebeuge|beinpress|waden|mollet/],
  ['pull', /\brow|pull|\bchin|curl|shrug|rear delt|reverse fly|\blat\b|bi[cz]ep|muscle up/],
  ['pull', /\bremo|jalon|dominada|remada|puxada|rosca|rudern|latzug|klimmz|tirage|traction/],
  ['push', /press|push|bench|\bdip|fly|raise|tri[cz]ep|skull|jerk|chest|shoulder|\bpec/],
  ['push', /supino|desenvolvimento|eleva|crucifixo|drucken|seitheben|schulter|developpe|panca/],
];

const RUNNING = /\b(run|running|jog|jogging|sprints?|correr|carrera|corrida|laufen|course|corsa)\b/;
const TREADMILL = /treadmill|\bcinta\b|caminadora|esteira|laufband|tapis/;
const OTHER_SPORTS = [
  /walk\b|walking$|hik(e|ing)|cycl|bik(e|ing)|spinning|swim|rowing|rower|\berg\b|skierg/,
  /ellipti|elipti|cross ?trainer|stair|climbing|aerobic|cardio|hiit|jump rope|skipping/,
  /yoga|pilates|stretch|mobility|foam roll|warm ?up|cool ?down|sauna|boxing|skiing|skating|snowboard/,
  /bicicleta|caminar|caminhada|natac|escada|escalera|alongamento|estiramiento|aquecimento/,
  /calentamiento|radfahren|fahrrad|gehen|schwimmen|dehnen|aufwarmen|\bvelo\b|\bmarche\b|natation/,
];

function firstFit<T>(clues: Clues<T>, words: string): T | undefined {
  return clues.find(([, clue]) => clue.test(words))?.[0];
}

function activityOf(words: string, pattern: Pattern): Activity {
  if (pattern === 'carry') return 'lift';
  if (OTHER_SPORTS.some((sport) => sport.test(words))) return 'other';
  if (TREADMILL.test(words)) return RUNNING.test(words) ? 'treadmillRun' : 'treadmill';
  return RUNNING.test(words) ? 'run' : 'lift';
}

/** Outside the catalog, pattern and resistance are a first guess for an exercise the trainee can edit. */
export const traitsOf = oncePerText((name): Traits => {
  const words = plainWords(name);
  const listed = sameLiftAs(name);
  const pattern = listed?.pattern ?? firstFit(PATTERN_CLUES, words) ?? 'core';
  return {
    key: words || name,
    catalogId: listed?.id,
    activity: activityOf(words, pattern),
    pattern,
    resistance: listed?.resistance ?? firstFit(RESISTANCE_CLUES, words),
    assisted: soundsAssisted(words),
  };
});
