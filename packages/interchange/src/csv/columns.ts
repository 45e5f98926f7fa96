import { plainWords } from '../words';

/** Each column's headings as plain words: in Strong, Hevy and our own export, then French and German. */
const HEADINGS = {
  start: 'date|start time|datum',
  end: 'end time',
  workoutNumber: 'workout',
  title: 'workout name|title|nom de l entrainement',
  duration: 'duration|duration sec|workout duration|session seconds|duree|dauer',
  state: 'session state',
  workoutNotes: 'workout notes|description|session notes|notes d entrainement|workout notizen',
  exercise: 'exercise name|exercise title|nom de l exercice|name der ubung',
  catalogId: 'catalog id',
  exerciseNotes: 'notes|exercise notes|notizen',
  mark: 'set order|set type|ordre de la serie|reihenfolge festlegen',
  weight: 'weight|poids|gewicht',
  weightUnit: 'weight unit',
  reps: 'reps|wiederh',
  rpe: 'rpe',
  distance: 'distance|entfernung',
  distanceUnit: 'distance unit',
  seconds: 'seconds|duration seconds|secondes|sekunden',
  runKind: 'run kind',
};
export type Column = keyof typeof HEADINGS;

/** Without the mark a warm-up would pass for work, and without the weight a squat for 0 kg. */
const REQUIRED: Column[] = ['start', 'exercise', 'mark', 'weight', 'reps'];

/** Strong translates its headings, all but RPE, and keeps them in one of these orders. */
const STRONG_FIRST: Column[] = [
  'start',
  'title',
  'duration',
  'exercise',
  'mark',
  'weight',
  'reps',
  'distance',
  'seconds',
];
const STRONG_ORDERS: Column[][] = [
  [...STRONG_FIRST, 'exerciseNotes', 'workoutNotes', 'rpe'],
  [...STRONG_FIRST, 'rpe'],
];

const COLUMN_BY_HEADING = new Map(
  (Object.keys(HEADINGS) as Column[]).flatMap((column) =>
    HEADINGS[column].split('|').map((heading) => [heading, column] as const),
  ),
);

/** A heading may end in its unit, `Weight (kg)`, or be nothing else, `kg`. */
const UNIT_ENDINGS: [Column, RegExp][] = [
  ['weight', /(?:^| )(kgs?|lbs?)$/],
  ['distance', /(?:^| )(km|mi|miles|m|meters|metres|meter|metros)$/],
];

export type Columns = Partial<Record<Column, { index: number; unit?: string }>>;

function readHeading(heading: string): { column?: Column; unit?: string } {
  const words = plainWords(heading);
  for (const [measure, ending] of UNIT_ENDINGS) {
    const unit = ending.exec(words)?.[1];
    if (unit === words) return { column: measure, unit };
    if (unit) return { column: COLUMN_BY_HEADING.get(words.replace(ending, '')), unit };
  }
  return { column: COLUMN_BY_HEADING.get(words) };
}

export function columnsOf(headings: readonly string[]): Columns {
  const read = headings.map(readHeading);
  const strongOrder = STRONG_ORDERS.find(
    (order) =>
      read[order.length - 1]?.column === 'rpe' &&
      read.every(({ column }, index) => !column || column === order[index]),
  );

  const columns: Columns = {};
  read.forEach(({ column: named, unit }, index) => {
    const column = named ?? strongOrder?.[index];
    if (column) columns[column] ??= { index, unit };
  });
  return columns;
}

/** The English headings of the needed columns that are absent. */
export function missingHeadings(columns: Columns): string[] {
  return REQUIRED.filter((column) => !columns[column]).map((column) =>
    HEADINGS[column].replace(/\|.*/, ''),
  );
}
