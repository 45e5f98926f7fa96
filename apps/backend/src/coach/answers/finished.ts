import {
  formatCount,
  formatClock,
  formatDistance,
  formatLoad,
  formatMinutes,
  formatNumber,
  formatVolume,
  groupBy,
  lastOuting,
  sessionsBetween,
  sum,
  totalsOf,
  workingSets,
  type CoachAction,
  type CoachFact,
  type LiftLog,
  type Session,
} from '@plimsoll/training';

import type { Period } from '../understanding/periods';
import { exerciseOf, type Asked } from './answer';
import { onDay, paceText } from './wording';

/** Oldest first. The whole history is read only if the period begins before the recent months. */
export async function sessionsDuring(asked: Asked, { from, to }: Period): Promise<Session[]> {
  const { sessions } = asked.trainee;
  const isRecent = sessions[0] && sessions[0].day <= from;
  return isRecent
    ? sessions.filter(({ day }) => day >= from && day <= to)
    : sessionsBetween(await asked.wholeHistory(), from, to);
}

export async function latestSession(asked: Asked, matches: (session: Session) => boolean) {
  return (
    asked.trainee.sessions.findLast(matches) ??
    (await asked.wholeHistory()).flat().findLast(matches)
  );
}

/** The lifts that have working sets: all of them, or those of one exercise. */
export function liftsDone(session: Session, exerciseId?: string): LiftLog[] {
  if (session.type === 'run') return [];
  return session.lifts.filter(
    (lift) => workingSets(lift).length > 0 && (exerciseId ?? lift.exerciseId) === lift.exerciseId,
  );
}

/** `80 kg × 5, 5, 4` or `12, 10 reps` */
export function setsText({ trainee }: Asked, lift: LiftLog): string {
  return [...groupBy(workingSets(lift), ({ loadKg }) => loadKg)]
    .map(([loadKg, sets]) => {
      const amounts = sets.map(({ reps, seconds }) => seconds ?? reps).join(', ');
      const timed = sets.some(({ seconds }) => seconds);
      if (loadKg === 0) return `${amounts} ${timed ? 's' : 'reps'}`;
      return `${formatLoad(loadKg, trainee.settings.weightUnit)} × ${amounts}${timed ? ' s' : ''}`;
    })
    .join('; ');
}

/** `80 kg × 5, 5, 4 at RPE 8.5` */
export function outingText(asked: Asked, lift: LiftLog): string {
  const efforts = workingSets(lift).flatMap(({ rpe }) => rpe ?? []);
  const sets = setsText(asked, lift);
  return efforts.length > 0
    ? `${sets} at RPE ${formatNumber(sum(efforts) / efforts.length, 1)}`
    : sets;
}

/** A lift's last outing. One that was meant to be easy says so, or it would look like a slump. */
export function lastTime(asked: Asked, exerciseId: string): string | undefined {
  const outing = lastOuting(asked.trainee.sessions, exerciseId);
  if (!outing) return undefined;
  const { day, planned, decision } = outing.session;
  const wasEasy = planned?.light || decision?.kind === 'conservative';
  return `You last did it ${onDay(day, asked.today)}${wasEasy ? ', a lighter day' : ''}: ${outingText(asked, outing.lift)}`;
}

/** Seconds a kilometre. A run that was logged by time alone would slow it, so it is left out. */
export function averagePace(sessions: readonly Session[]): number | undefined {
  const { durationSec, distanceKm } = totalsOf(sessions.filter(hasPace));
  return distanceKm > 0 ? durationSec / distanceKm : undefined;
}

export function hasPace(session: Session): boolean {
  return session.type === 'run' && session.run.distanceKm > 0;
}

/** `12 sets and 3,780 kg in 42 min` or `5.4 km in 30:14, at 5:36 /km` */
export function recap(asked: Asked, session: Session): string {
  const { weightUnit, distanceUnit } = asked.trainee.settings;
  const { sets, volumeKg, distanceKm, durationSec } = totalsOf([session]);
  if (session.type === 'run') {
    if (!hasPace(session)) return `${formatMinutes(durationSec)}, with no distance logged`;
    return `${formatDistance(distanceKm, distanceUnit)} in ${formatClock(durationSec)}, at ${paceText(asked, durationSec / distanceKm)}`;
  }
  const lifted = volumeKg > 0 ? ` and ${formatVolume(volumeKg, weightUnit)}` : '';
  const time = durationSec > 0 ? ` in ${formatMinutes(durationSec)}` : '';
  return `${formatCount(sets, 'set')}${lifted}${time}`;
}

export function setFacts(asked: Asked, session: Session): CoachFact[] {
  return liftsDone(session).map((lift) => ({
    label: exerciseOf(asked, lift.exerciseId).name,
    value: setsText(asked, lift),
  }));
}

export function openFinished(sessionId: string): CoachAction {
  return { type: 'openFinished', sessionId, label: 'Open that session' };
}
