import {
  anyOf,
  exerciseById,
  type BodyArea,
  type Day,
  type Equipment,
  type Muscle,
  type RunKind,
  type Trainee,
} from '@plimsoll/training';

import { CATALOG_NAMES, mentionsIn, namesFor, stemsOf, type Mention } from './exerciseNames';
import { periodsIn, type Period, type Tense } from './periods';
import { mend } from './vocabulary';

export type SessionKind = RunKind | 'run' | 'legs' | 'upper' | 'strength';

/** What a message is about, apart from what it asks. Whatever it does not name is left out. */
export interface Details {
  exerciseIds?: string[];
  periods?: Period[];
  area?: BodyArea;
  muscle?: Muscle;
  sessionKind?: SessionKind;
  equipment?: Equipment[];
  minutes?: number;
  week?: number;
  raceKm?: number;
}

/** A part that the check-in has no chip for counts with the area that training loads it through. */
const AREA_WORDS: Record<BodyArea, string> = {
  knee: 'knees?, knee ?caps?, patella*, it band, itb',
  shoulder: 'shoulders?(?! press), rotator cuff, delts?',
  elbow: 'elbows?, forearms?',
  wrist: 'wrists?, hands?, thumbs?',
  hip: 'hips?(?! thrust| hinge), groin',
  ankle: 'ankles?, achilles, shins?, foot, feet, heels?, toes?',
  neck: 'neck, traps?, upper back',
  lowerBack:
    '(?<!(?:is|are|go|get|come|came) )back(?! squat| ext| off| to), lumbar, spine, tailbone',
};

const MUSCLE_WORDS = {
  hamstrings: 'hamstrings?(?! curl| walk), hamm(?:y|ies)',
  quads: 'quads?, thighs?',
  calves: '(?:calf|calves)(?! raise)',
  glutes: 'glutes?(?! bridge)',
  chest: 'pecs?, chest(?! press| day| supported)',
  biceps: 'biceps?(?! curl), arms?(?! day| dumbbell| pull)',
  triceps: 'triceps?(?! push| ext)',
  lats: 'lats',
  abs: 'abs, core',
} satisfies Partial<Record<Muscle, string>>;

const SESSION_WORDS: Record<SessionKind, string> = {
  long: 'long runs?, long one',
  interval: 'intervals?, repeats, repeat pace, speed ?work, [48]00[ms]?',
  easy: 'easy (?:runs?|pace|days?|ones?), recovery runs?, zone 2, for easy',
  legs: 'legs, leg (?:day|session|workout)s?, lower body',
  upper: 'upper(?! back), (?:chest|arm|push|pull) days?',
  run: 'runs?, running, ran, jog*, kms?, kilomet*, miles?, mileage, far(?<!so far), distance',
  strength: 'lift*, gym, strength, volume, tonnage, weights',
};

const EQUIPMENT_WORDS: Record<Equipment, string> = {
  barbell: 'barbells?, platform',
  rack: 'racks?',
  bench: '(?:a|no|the) bench(?! press), benches, bench is',
  dumbbells: 'dumbbells?',
  kettlebell: 'kettlebells?',
  pullUpBar: '(?:pull|chin) ?up bar',
  bands: 'bands?',
  cables: 'cables?',
  machines: '(?<!cable |smith |rowing )machines?',
  treadmill: 'treadmill',
};

const RACE_WORDS = {
  21.0975: 'half(?! an? ), 21 ?km?',
  42.195: '(?<!half )marathon',
  10: '10 ?km?, ten k',
  5: '5 ?km?, five k, parkrun',
  1: '1 ?km?, (?:fastest|quickest|best) (?:km|kilomet*|mile)',
};

const MINUTE_WORDS = {
  10: 'ten minutes',
  15: 'fifteen, quarter of an hour',
  20: 'twenty(?! five)',
  25: 'twenty five',
  30: 'thirty(?! five), half (?:an )?hour',
  35: 'thirty five',
  40: 'forty(?! five)',
  45: 'forty five, three quarters of an hour',
  60: '(?:only|just) (?:have |got )?(?:an|one|1) hour',
};

/** "1h15", "1 hour and 15 minutes" or "an hour and a half". Three hours is no short session. */
const HOURS_AND_MINUTES =
  /\b(?<!\.)(?:([012]) ?(?:h|hrs?|hours?) ?(?:and )?|(?:an|one) hour and )(?:a )?([0-5]?\d|half|quarter)(?:m|mins?|minutes?)?\b/;
/** "1h" or "1.5 hours" */
const HOURS_ALONE = /\b(?<!\.)([012](?:\.\d+)?) ?(?:h|hrs?|hours?)\b/;
const PARTS_OF_AN_HOUR: Record<string, number> = { quarter: 15, half: 30 };

/** Matches any word that names a detail. */
export const DETAIL_WORDS = anyOf(
  ...[AREA_WORDS, MUSCLE_WORDS, SESSION_WORDS, EQUIPMENT_WORDS, RACE_WORDS].flatMap(Object.values),
);

export function says(words: string, phrases: string): boolean {
  return new RegExp(anyOf(phrases)).test(words);
}

function named<Key extends string>(words: string, table: Record<Key, string>): Key[] {
  return (Object.keys(table) as Key[]).filter((key) => says(words, table[key]));
}

function minutesIn(words: string): number | undefined {
  const [, hours = 1, minutes] = HOURS_AND_MINUTES.exec(words) ?? [];
  if (minutes) return Number(hours) * 60 + (PARTS_OF_AN_HOUR[minutes] ?? Number(minutes));

  const [inWords] = named(words, MINUTE_WORDS);
  if (inWords) return Number(inWords);
  const match =
    /\b(\d{1,3}) ?(?:m|mins?|minutes?)\b/.exec(words) ??
    /\b(?:in|about|got|have) (\d{2})\b/.exec(words);
  return Number(match?.[1]) || Math.round(Number(HOURS_ALONE.exec(words)?.[1]) * 60) || undefined;
}

export function exerciseMentions(stems: string[], { ownExercises }: Trainee): Mention[] {
  const own = namesFor(
    ownExercises.map(({ id, name }) => ({ ...exerciseById(id, ownExercises), name: mend(name) })),
  );
  return mentionsIn(stems, new Map([...own, ...CATALOG_NAMES]));
}

/** "Rows" means the row that this trainee does. */
function exerciseIdsIn(words: string, trainee: Trainee): string[] {
  const trained = new Set(
    [
      ...trainee.program.sessions.flatMap((session) =>
        session.type === 'strength' ? session.items : [],
      ),
      ...trainee.sessions.flatMap((session) => (session.type === 'strength' ? session.lifts : [])),
    ].map(({ exerciseId }) => exerciseId),
  );
  const ids = exerciseMentions(stemsOf(words), trainee).flatMap(
    ({ meanings }) => (meanings.find(({ id }) => trained.has(id)) ?? meanings[0])?.id ?? [],
  );
  return [...new Set(ids)];
}

export function detailsIn(words: string, trainee: Trainee, today: Day, tense: Tense): Details {
  const details: Details = {
    exerciseIds: exerciseIdsIn(words, trainee),
    periods: periodsIn(words, today, tense),
    area: named(words, AREA_WORDS)[0],
    muscle: named(words, MUSCLE_WORDS)[0],
    sessionKind: named(words, SESSION_WORDS)[0],
    equipment: named(words, EQUIPMENT_WORDS),
    minutes: minutesIn(words),
    week: Number(/\bweek ([1-8])\b/.exec(words)?.[1]) || undefined,
    raceKm: Math.max(0, ...named(words, RACE_WORDS).map(Number)) || undefined,
  };
  return Object.fromEntries(
    Object.entries(details).filter(([, value]) => [value ?? []].flat().length > 0),
  );
}
