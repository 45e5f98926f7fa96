import { groupBy, type Session } from '@plimsoll/training';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { FoundSession } from '../found';

type Likeness = (found: FoundSession, held: Session) => boolean;

/** Time zones differ by whole quarters of an hour. */
const ZONE_STEP_MINUTES = 15;

const minuteOf = ({ startedAt }: FoundSession | Session) =>
  Math.floor(startedAt / millisecondsInMinute);

const sameInstant: Likeness = (found, held) => found.startedAt === held.startedAt;

/** Hevy and spreadsheets drop the seconds. */
const sameMinute: Likeness = (found, held) => minuteOf(found) === minuteOf(held);

/** Strong and Hevy state no zone, so their times move when the trainee does. */
const sameInAnotherZone: Likeness = (found, held) =>
  held.importId !== undefined &&
  found.day === held.day &&
  found.title === held.title &&
  found.durationSec === held.durationSec &&
  (minuteOf(found) - minuteOf(held)) % ZONE_STEP_MINUTES === 0;

/** A watch and a phone that record one run never start together. */
const sameRunRecordedTwice: Likeness = (found, held) => {
  const middle = (found.startedAt + found.endedAt) / 2;
  return (
    found.type === 'run' && found.run.hasRoute && held.startedAt <= middle && middle <= held.endedAt
  );
};

/** Closest first, since a held session stands for only one found session. */
const LIKENESSES = [sameInstant, sameMinute, sameInAnotherZone, sameRunRecordedTwice];

/** The found sessions that the trainee does not have yet. */
export function withoutRepeats(
  found: readonly FoundSession[],
  held: readonly Session[],
): FoundSession[] {
  const slotOf = ({ type, startedAt }: FoundSession | Session, daysLater = 0) =>
    `${type} ${Math.floor(startedAt / millisecondsInDay) + daysLater}`;
  const unclaimed = groupBy(held, (session) => slotOf(session));

  function claimTwin(session: FoundSession, isAlike: Likeness): boolean {
    return [0, -1, 1].some((daysLater) => {
      const near = unclaimed.get(slotOf(session, daysLater)) ?? [];
      const index = near.findIndex((candidate) => isAlike(session, candidate));
      if (index >= 0) near.splice(index, 1);
      return index >= 0;
    });
  }

  let fresh = [...found];
  for (const isAlike of LIKENESSES) fresh = fresh.filter((session) => !claimTwin(session, isAlike));
  return fresh;
}
