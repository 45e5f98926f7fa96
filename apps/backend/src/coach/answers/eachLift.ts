import { liftName } from '@plimsoll/training';

import { exerciseOf, type Answerer } from './answer';
import { paragraphs } from './wording';

/** The answers for any more might not fit in a reply. */
const MOST_LIFTS = 3;

/**
 * Answers "squat and bench" for one lift after the other. A table or a button would not show which
 * lift it is for, so the reply is text alone.
 */
export function forEachLift(answerer: Answerer): Answerer {
  return async (asked) => {
    const { exerciseIds = [] } = asked;
    if (exerciseIds.length < 2) return answerer(asked);

    const told = new Set<string>();
    for (const id of exerciseIds.slice(0, MOST_LIFTS)) {
      const { text, facts = [] } = await answerer({ ...asked, exerciseIds: [id] });
      const [opening, ...rest] = text.split('\n\n');
      const rows = facts.map(({ label, value }) => `${label}: ${value}`);
      // Closing advice that the lifts share is said once, at the end.
      for (const paragraph of rest) told.delete(paragraph);
      for (const paragraph of [[opening, ...rows].join('\n'), ...rest]) told.add(paragraph);
    }
    const untold = exerciseIds.slice(MOST_LIFTS).map((id) => liftName(exerciseOf(asked, id)));
    return { text: paragraphs(...told), suggestions: untold.map((name) => `And ${name}?`) };
  };
}
