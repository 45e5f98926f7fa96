import { bodiesOf, formatDay, groupBy, identityOf, type RecordKind } from '@plimsoll/training';

import { type StoredRecord } from '../../../store/pages';

const KIND_NAMES: Record<RecordKind, string> = {
  session: 'Workouts and runs',
  route: 'Routes',
  checkIn: 'Check-ins',
  recovery: 'Recovery readings',
  profile: 'Training profile',
  program: 'Programs',
  schedule: 'Plan changes',
  dayChoice: 'Plan changes',
  ownExercise: 'Exercises',
  liftPreference: 'Exercises',
  settings: 'Settings',
  weights: 'Settings',
};

function titleOf(record: StoredRecord): string {
  const name = bodiesOf('session', [record])[0]?.title ?? KIND_NAMES[record.kind];
  return record.day ? `${name}, ${formatDay(record.day)}` : name;
}

/** What waits is counted by kind. What the server refused is named, with its reason. */
export function describeUnsent(records: readonly StoredRecord[]) {
  const waiting = records.filter(({ rejected }) => rejected === undefined);
  const byName = groupBy(waiting, ({ kind }) => KIND_NAMES[kind]);
  return {
    waiting: [...byName].map(([name, group]) => ({ name, count: group.length })),
    refused: records.flatMap((record) =>
      record.rejected === undefined
        ? []
        : { id: identityOf(record), title: titleOf(record), reason: record.rejected },
    ),
  };
}
