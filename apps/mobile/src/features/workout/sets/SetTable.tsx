import { lastOuting, workingSets } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { Notice, Stack } from '../../../ui';
import { describeSet } from '../../exercises/exerciseWords';
import { nextAim, plannedAim, type ShownLift } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';
import { LoggedSet } from './LoggedSet';
import { HeadingRow, LaterSet } from './quietRows';
import { SetEntry, type EntrySlot } from './SetEntry';

export function SetTable({ entry, ...shown }: ShownLift & { entry: EntrySlot }) {
  const trainee = useTrainee();
  const { send } = usePlayer();
  const { liftIndex, lift, exercise } = shown;
  const unit = trainee.settings.weightUnit;

  if (lift.setCount === 0) {
    const onPress = () => send({ type: 'planSets', liftIndex, count: lift.target.sets });
    return (
      <Notice message="You skipped this exercise." action={{ label: 'Do it after all', onPress }} />
    );
  }

  const lastTime = workingSets(lastOuting(trainee.sessions, exercise.id)?.lift ?? { sets: [] });
  const planned = plannedAim(lift, trainee);
  return (
    <Stack gap="xs">
      <HeadingRow exercise={exercise} unit={unit} />
      {Array.from({ length: lift.setCount }, (_, index) => {
        const [set, last, number] = [lift.sets[index], lastTime[index], index + 1];
        const place = { number, last: last ? describeSet(last, unit) : '–' };
        if (set) return <LoggedSet key={number} {...shown} place={place} set={set} />;
        if (index > lift.sets.length)
          return <LaterSet key={number} place={place} aim={planned} unit={unit} />;
        return (
          <SetEntry
            // Its fields start afresh when the unit, an edit or a recent best changes the plan.
            key={`${number}/${unit}/${planned.loadKg}/${planned.reps}`}
            {...entry}
            current={{ ...shown, number, aim: nextAim(lift, trainee) }}
            place={place}
          />
        );
      })}
    </Stack>
  );
}
