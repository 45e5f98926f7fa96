export type { LiftRecord, PersonalRecord, RunRecord } from './bests';
export { formatRecord, formatRecordBasis, formatRecordGain } from './formatRecord';
export { firstDayOf, historyOf, sessionsBetween } from './history';
export { loadTrend, type LoadTrend } from './loadTrend';
export {
  liftProgression,
  personalRecords,
  recordSteps,
  recordsSetBy,
  runProgression,
  type NewRecord,
} from './records';
export { totalsOf, weeklyTotals, type WeekTotals } from './totals';
export { liftVolumeKg, sessionVolumeKg } from './volume';
export { latestWeeks, type HistoryFilter } from './weeks';
