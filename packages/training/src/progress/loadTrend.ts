import { runRpe, type Day, type History, type Session } from '../model';
import { daysBetween, formatCount, shiftDay, sum } from '../units';
import { firstDayOf, sessionsBetween } from './history';
import { sessionVolumeKg } from './volume';

const BAR_DAYS = 7;
const BARS = 4;
const BASELINE_DAYS = BARS * BAR_DAYS;

const WORDS = {
  strength: { session: 'workout', activity: 'lifting' },
  run: { session: 'run', activity: 'running' },
};

export interface LoadBar {
  from: Day;
  to: Day;
  load: number;
}

/** Loads are kilograms for strength and minutes × RPE for running, so the two never add. */
export interface LoadTrend {
  /** Oldest first. The last ends today. */
  bars: LoadBar[];
  lastSevenDays: number;
  /** The 28-day load ÷ 4. */
  usualWeek: number;
  /** There are not yet 28 days to compare with. */
  baselineBuilding: boolean;
  /** Null while the baseline is building, and where the 28 days have no load. */
  ratio: number | null;
  /** The ratio as a whole percentage from the usual week: 0.89 is −11. */
  changePercent: number | null;
  sentence: string;
}

function loadOf(session: Session): number {
  if (session.type === 'strength') return sessionVolumeKg(session);
  return (session.durationSec / 60) * runRpe(session.run);
}

function barsOf(history: History, type: Session['type'], today: Day): LoadBar[] {
  const start = shiftDay(today, 1 - BASELINE_DAYS);
  const sessions = sessionsBetween(history, start, today).filter(
    (session) => session.type === type,
  );
  return Array.from({ length: BARS }, (_, index) => {
    const from = shiftDay(start, index * BAR_DAYS);
    const to = shiftDay(from, BAR_DAYS - 1);
    return {
      from,
      to,
      load: sum(sessions.filter(({ day }) => day >= from && day <= to).map(loadOf)),
    };
  });
}

/** From the first session of a type up to today, with both counted. */
function daysOnRecord(history: History, type: Session['type'], today: Day): number {
  const first = firstDayOf(history, type);
  return first ? Math.max(0, daysBetween(first, today) + 1) : 0;
}

function sentenceFor(type: Session['type'], days: number, changePercent: number | null): string {
  const { session, activity } = WORDS[type];
  if (days === 0) return `Your baseline starts building with your first ${session}.`;
  if (days < BASELINE_DAYS)
    return `Your baseline is building: ${formatCount(BASELINE_DAYS - days, 'day')} to go.`;
  if (changePercent === null) return `No ${activity} load in the last ${BASELINE_DAYS} days.`;
  const comparison =
    changePercent === 0
      ? 'level with'
      : `${Math.abs(changePercent)}% ${changePercent > 0 ? 'heavier' : 'lighter'} than`;
  return `Your last ${BAR_DAYS} days of ${activity} were ${comparison} your usual week.`;
}

function trendOf(history: History, type: Session['type'], today: Day): LoadTrend {
  const bars = barsOf(history, type, today);
  const lastSevenDays = bars.at(-1)?.load ?? 0;
  const usualWeek = sum(bars.map(({ load }) => load)) / BARS;
  const days = daysOnRecord(history, type, today);
  const baselineBuilding = days < BASELINE_DAYS;
  const ratio = baselineBuilding || usualWeek === 0 ? null : lastSevenDays / usualWeek;
  const changePercent = ratio === null ? null : Math.round(100 * ratio) - 100;
  const sentence = sentenceFor(type, days, changePercent);
  return { bars, lastSevenDays, usualWeek, baselineBuilding, ratio, changePercent, sentence };
}

export function loadTrend(history: History, today: Day): Record<Session['type'], LoadTrend> {
  return { strength: trendOf(history, 'strength', today), run: trendOf(history, 'run', today) };
}
