import type { Day, History, Session } from '../model';
import { groupBy, monthOf, remembered } from '../units';

/** The day leads, since a trainee who has changed time zone can start later on an earlier day. */
function byDayThenStart(a: Session, b: Session): number {
  if (a.day === b.day) return a.startedAt - b.startedAt;
  return a.day < b.day ? -1 : 1;
}

/** Files sessions, given in any order, by month. */
export function historyOf(sessions: readonly Session[]): History {
  const inOrder = [...sessions].sort(byDayThenStart);
  return [...groupBy(inOrder, (session) => monthOf(session.day)).values()];
}

/** Opens a month only when the caller gets to it. */
export function* newestFirst(history: History): Generator<Session> {
  for (const month of [...history].reverse()) yield* [...month].sort(byDayThenStart).reverse();
}

const byType = remembered((month: readonly Session[]) => groupBy(month, ({ type }) => type));

/** When the trainee first lifted, or first ran. */
export function firstDayOf(history: History, type: Session['type']): Day | undefined {
  const firstMonth = history.find((month) => byType(month).has(type));
  return firstMonth?.find((session) => session.type === type)?.day;
}

/** The whole months that a span of days touches. */
export function monthsBetween(history: History, from: Day, to: Day): History {
  const [firstMonth, lastMonth] = [monthOf(from), monthOf(to)];
  return history.filter((sessions) => {
    const month = sessions[0] && monthOf(sessions[0].day);
    return month && month >= firstMonth && month <= lastMonth;
  });
}

/** Oldest first. Both days are included. */
export function sessionsBetween(history: History, from: Day, to: Day): Session[] {
  return monthsBetween(history, from, to)
    .flat()
    .filter(({ day }) => day >= from && day <= to);
}

/** What came before a session, whether or not the history holds it. */
export function placeIn(history: History, session: Session) {
  const monthStart = `${monthOf(session.day)}-01`;
  const monthsBefore = history.findLastIndex(([first]) => first && first.day < monthStart) + 1;
  const earlierThatMonth = (history[monthsBefore] ?? []).filter(
    (other) => other.id !== session.id && byDayThenStart(other, session) < 0,
  );
  return { monthsBefore, earlierThatMonth };
}
