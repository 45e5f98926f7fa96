import {
  exerciseById,
  formatCount,
  formatList,
  liftName,
  STRESS_LABELS,
  type BodyArea,
  type PrescribedLift,
} from '@plimsoll/training';

import { ChoiceCard, IconTile, Notice, SectionHeader, Stack } from '../../../ui';
import {
  ALTERNATIVE_DEMO_SIZE,
  AlternativeCard,
  alternativeStyles,
} from '../../exercises/AlternativeCard';
import type { ShownLift } from '../currentSet';
import { alsoStressing } from '../pain';
import { usePlayer } from '../player/PlayerContext';

interface PainChoicesProps extends ShownLift {
  area: BodyArea;
  offers: readonly PrescribedLift[];
  /** An offer's index. The one after the last is to skip. */
  choice: number;
  onChoose: (choice: number) => void;
}

export function PainChoices({ liftIndex, lift, area, offers, choice, onChoose }: PainChoicesProps) {
  const { workout } = usePlayer();
  const areaName = STRESS_LABELS[area].toLowerCase();
  const others = alsoStressing(area, liftIndex, workout).map(({ exerciseId }) =>
    liftName(exerciseById(exerciseId)),
  );
  const logged = lift.sets.length;
  return (
    <Stack gap="sm" role="radiogroup" aria-label="What to do instead">
      <SectionHeader title={`Easier on your ${areaName}`} />
      {offers.map((offer, index) => (
        <AlternativeCard
          key={offer.exerciseId}
          lift={offer}
          closest={index === 0}
          selected={index === choice}
          onPress={() => onChoose(index)}
        />
      ))}
      <ChoiceCard
        title="Skip this exercise"
        subtitle={
          logged > 0 ? `You keep ${formatCount(logged, 'logged set')}` : 'Go on to the next'
        }
        leading={<IconTile icon="play-skip-forward" tone="hold" size={ALTERNATIVE_DEMO_SIZE} />}
        selected={choice === offers.length}
        onPress={() => onChoose(offers.length)}
        style={alternativeStyles.card}
      />
      {others.length > 0 && (
        <Notice
          message={`To spare your ${areaName}, ${formatList(others)} will be swapped or skipped too.`}
        />
      )}
    </Stack>
  );
}
