import {
  alternativesFor,
  exerciseById,
  liftName,
  prescribeLift,
  situationOn,
  type Day,
  type PrescribedLift,
  type Stress,
} from '@plimsoll/training';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAccount } from '../../context/AppContext';
import { useTrainee } from '../../context/useRecords';
import { BottomSheet, Button, Stack, Text } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { AlternativeCard } from './AlternativeCard';
import { ExercisePickerSheet } from './ExercisePickerSheet';
import { changedPreference } from './liftPreferences';
import { SwapSpan, type Span } from './SwapSpan';

const MOST_OFFERED = 4;

interface SwapSheetProps {
  lift: PrescribedLift;
  day: Day;
  /** The ids of the workout's exercises. */
  inSession: readonly string[];
  /** What has hurt since the check-in. */
  avoid?: readonly Stress[];
  /** Makes the day's swap. The sheet saves "for good" itself, and closes once both are done. */
  onSwap: (to: PrescribedLift) => unknown;
  onClose: () => void;
}

/** Mount it to show it. */
export function SwapSheet({ lift, day, inSession, avoid = [], onSwap, onClose }: SwapSheetProps) {
  const trainee = useTrainee();
  const isFocused = useIsFocused();
  const { records } = useAccount();
  const closest = alternativesFor(trainee, lift.exerciseId, { day, avoid, inSession })
    .slice(0, MOST_OFFERED)
    .map(({ id }) => id);
  const [chosenId, setChosenId] = useState(closest[0]);
  const [span, setSpan] = useState<Span>('today');
  const [searching, setSearching] = useState(false);

  const searchedFor = chosenId && !closest.includes(chosenId) ? [chosenId] : [];
  const offers = [...searchedFor, ...closest].map((id) =>
    prescribeLift(trainee, id, day, lift.target),
  );
  const chosen = offers.find(({ exerciseId }) => exerciseId === chosenId);

  const swap = useSheetAction(async (to: PrescribedLift) => {
    if (span === 'forGood') {
      const plannedId = lift.swappedFrom ?? lift.exerciseId;
      const replacedBy = to.exerciseId === plannedId ? undefined : to.exerciseId;
      await records.save([changedPreference(trainee, plannedId, { replacedBy })]);
    }
    await onSwap(to);
  }, onClose);

  return (
    <>
      <BottomSheet
        visible={isFocused}
        title="Swap exercise"
        subtitle={`In place of ${liftName(exerciseById(lift.exerciseId, trainee.ownExercises))}`}
        onClose={onClose}
        footer={
          <>
            {swap.failure}
            <SwapSpan value={span} onChange={setSpan} exerciseId={chosenId} />
            <Button
              label={span === 'today' ? 'Swap for today' : 'Swap for good'}
              disabled={!chosen}
              loading={swap.isPending}
              onPress={() => chosen && swap.run(chosen)}
            />
          </>
        }
      >
        {offers.length === 0 && (
          <Text tone="muted">Nothing close suits your equipment and limits today.</Text>
        )}
        <Stack gap="sm" role="radiogroup" aria-label="Alternatives">
          {offers.map((offer) => (
            <AlternativeCard
              key={offer.exerciseId}
              lift={offer}
              closest={offer.exerciseId === closest[0]}
              selected={offer === chosen}
              onPress={() => setChosenId(offer.exerciseId)}
            />
          ))}
        </Stack>
        <Button
          label="Search all exercises"
          icon="search"
          variant="outline"
          compact
          onPress={() => setSearching(true)}
        />
      </BottomSheet>
      {searching && (
        <ExercisePickerSheet
          title="Swap for"
          except={inSession}
          avoid={[...situationOn(trainee, day).avoid, ...avoid]}
          safeOnly
          onPick={setChosenId}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
