import { groupBy, sum } from '@plimsoll/training';

const PASSES = 6;
const FIRST_STEP = 4;
/** Each pass hides one feature in this many, so that no label comes to hang on a single word. */
const HIDE_ONE_IN = 3;
const NEGLIGIBLE_ERROR = 0.01;

/** Each feature of a message, with how much it counts. */
export type Features = ReadonlyMap<string, number>;

interface Lesson<Label> {
  features: Features;
  label: Label;
}

/** Every label with its chance, likeliest first. */
type Classifier<Label> = (features: Features) => { label: Label; chance: number }[];

/** A message's known features, each with the start of its row of votes. */
type Vector = { weight: number; row: number }[];

/** Spreads each label's lessons evenly, in the same order every time. */
function interleaved<Label>(lessons: readonly Lesson<Label>[]): Lesson<Label>[] {
  return [...groupBy(lessons, ({ label }) => label).values()]
    .flatMap((group) =>
      group.map((lesson, index) => ({ lesson, at: (index + 0.5) / group.length })),
    )
    .sort((a, b) => a.at - b.at)
    .map(({ lesson }) => lesson);
}

/** Logistic regression by gradient descent. A feature counts for more the fewer labels use it. */
export function trainClassifier<Label>(lessons: readonly Lesson<Label>[]): Classifier<Label> {
  const labels = [...new Set(lessons.map(({ label }) => label))];
  const known = new Map<string, { usedBy: Label[]; row: number }>();
  for (const { features, label } of lessons) {
    for (const feature of features.keys()) {
      const usedBy = known.get(feature)?.usedBy;
      if (!usedBy) known.set(feature, { usedBy: [label], row: known.size * labels.length });
      else if (!usedBy.includes(label)) usedBy.push(label);
    }
  }

  /** A row for each feature, with its learned vote for every label. */
  const votes = new Float64Array(known.size * labels.length);

  function vectorOf(features: Features): Vector {
    const vector: Vector = [];
    features.forEach((weight, feature) => {
      const learned = known.get(feature);
      if (!learned) return;
      const rarity = Math.sqrt(Math.log(1 + labels.length / learned.usedBy.length));
      vector.push({ weight: weight * rarity, row: learned.row });
    });
    const length = Math.hypot(...vector.map(({ weight }) => weight));
    return vector.map(({ weight, row }) => ({ weight: weight / length, row }));
  }

  function chancesOf(vector: Vector): number[] {
    const odds = labels.map((_, index) =>
      Math.exp(
        vector.reduce((score, { weight, row }) => score + weight * (votes[row + index] ?? 0), 0),
      ),
    );
    const total = sum(odds);
    return odds.map((value) => value / total);
  }

  function learn(vector: Vector, label: Label, step: number): void {
    chancesOf(vector).forEach((chance, index) => {
      const error = (labels[index] === label ? 1 : 0) - chance;
      if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
      for (const { weight, row } of vector)
        votes[row + index] = (votes[row + index] ?? 0) + step * error * weight;
    });
  }

  const course = interleaved(lessons).map(({ features, label }) => ({
    vector: vectorOf(features),
    label,
  }));
  for (let pass = 0; pass < PASSES; pass++) {
    for (const { vector, label } of course) {
      const shown = vector.filter((_, index) => (index + pass) % HIDE_ONE_IN !== 0);
      learn(shown, label, FIRST_STEP * (1 - pass / PASSES));
    }
  }

  return (features) => {
    const chances = chancesOf(vectorOf(features));
    return labels
      .map((label, index) => ({ label, chance: chances[index] ?? 0 }))
      .sort((a, b) => b.chance - a.chance);
  };
}
