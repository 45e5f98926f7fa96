export { canMoveTo, moveSession, moveWarning, skipSession, unskipSession } from './moves';
export { nextProgramEntries } from './nextProgram';
export { pauseOn, pauseProgram, resumeProgram } from './pauses';
export { isWaiting, nextSession, planCalendar, type CalendarEntry } from './planCalendar';
export { programWeekOn } from './programDays';
export { reviewProgram, type Improvement, type ProgramReview } from './review';
export { isProgramStale, timeOffBefore, type TimeOff } from './timeOff';
