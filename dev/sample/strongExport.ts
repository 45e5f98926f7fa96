import { format } from 'date-fns/format';
import { subHours } from 'date-fns/subHours';

const LIFTS = [
  'Squat (Barbell)',
  'Bench Press (Barbell)',
  'Pull Up',
  'Hack Squat',
  'Shrug (Dumbbell)',
];
const SET_MARKS = ['W', '1', '2', '3', 'F'];
const HOURS_APART = 23;

/** A Strong CSV with 25 sets a workout, whose last workout starts at `until`. It states no unit. */
export function strongExport(sets: number, until: number): string {
  const workouts = Array.from({ length: sets / LIFTS.length / SET_MARKS.length }, (_, n) => {
    const date = format(subHours(until, n * HOURS_APART), 'yyyy-MM-dd HH:mm:ss');
    const rows = LIFTS.flatMap((lift) =>
      SET_MARKS.map((mark, set) => {
        const note = set === 0 ? 'Moved well' : '';
        return `${date},"Full body",1h 5m,"${lift}",${mark},${20 + (n % 40) * 2.5},${5 + set},0,0,${note},,8`;
      }),
    );
    return rows.join('\n');
  });
  const headings =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
  return [headings, ...workouts.reverse()].join('\n');
}
