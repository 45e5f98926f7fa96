import { groupBy, sum } from '@plimsoll/training';

const PASSES = 12;
const FIRST_STEP = 2;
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

/** A message's known features, each with its learned vote for every label. */
type Vector = { weight: number; votes: Float64Array }[];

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
  const labelsWith = new Map<string, Set<Label>>();
  for (const { features, label } of lessons) {
    for (const feature of features.keys()) {
      labelsWith.set(feature, (labelsWith.get(feature) ?? new Set<Label>()).add(label));
    }
  }
  const known = new Map(
    [...labelsWith].map(([feature, { size }]) => [
      feature,
      { rarity: Math.log(1 + labels.length / size), votes: new Float64Array(labels.length) },
    ]),
  );

  function vectorOf(features: Features): Vector {
    const vector = [...features].flatMap(([feature, weight]) => {
      const learned = known.get(feature);
      return learned ? { weight: weight * learned.rarity, votes: learned.votes } : [];
    });
    const length = Math.hypot(...vector.map(({ weight }) => weight));
    return vector.map(({ weight, votes }) => ({ weight: weight / length, votes }));
  }

  function chancesOf(vector: Vector): number[] {
    const scores = labels.map(() => 0);
    for (const { weight, votes } of vector) {
      for (let index = 0; index < scores.length; index++) {
        scores[index] = (scores[index] ?? 0) + weight * (votes[index] ?? 0);
      }
    }
    const odds = scores.map(Math.exp);
    const total = sum(odds);
    return odds.map((value) => value / total);
  }

  function learn(vector: Vector, label: Label, step: number): void {
    chancesOf(vector).forEach((chance, index) => {
      const error = (labels[index] === label ? 1 : 0) - chance;
      if (Math.abs(error) < NEGLIGIBLE_ERROR) return;
      for (const { weight, votes } of vector)
        votes[index] = (votes[index] ?? 0) + step * error * weight;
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
