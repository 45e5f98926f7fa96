/** A file cannot be imported. The message is for the trainee. */
export class Refusal extends Error {}

/** A file has a weight or distance with no unit, and the trainee has not been asked yet. */
export class UnitsNeeded extends Error {}

/** Why one row or track is set aside, in words for the trainee. */
export interface Problem {
  problem: string;
}

const MAX_QUOTED = 60;

/** A piece of the file, short enough to stand in a message. */
export function quoted(text: string): string {
  return `“${text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}…` : text}”`;
}
