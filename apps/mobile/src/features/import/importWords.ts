import type { Contents, PickedFile } from '@plimsoll/interchange';
import { formatCount, formatDay, formatList } from '@plimsoll/training';

/** `212 workouts and 14 runs` */
export function describeContents({ workouts, runs }: Contents): string {
  return formatList([
    ...(workouts > 0 ? [formatCount(workouts, 'workout')] : []),
    ...(runs > 0 ? [formatCount(runs, 'run')] : []),
  ]);
}

/** `3 Feb 2021 – 15 Mar 2024` */
export function describeDays({ days }: Contents): string {
  const ends = new Set(days ? [days.first, days.last] : []);
  return [...ends].map((day) => formatDay(day, 'd MMM yyyy')).join(' – ');
}

export function describeFiles(files: readonly PickedFile[]): string {
  const [first] = files;
  return first && files.length === 1 ? first.name : formatCount(files.length, 'file');
}
