const NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const WEEKDAYS = NAMES.map((_, index) => index + 1);

export const weekdayName = (weekday: number) => NAMES[weekday - 1] ?? '';

export const shortWeekdayName = (weekday: number) => weekdayName(weekday).slice(0, 3);
