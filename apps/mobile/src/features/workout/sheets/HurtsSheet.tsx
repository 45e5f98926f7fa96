import { BODY_AREAS, formatCount, STRESS_LABELS, type BodyArea } from '@plimsoll/training';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { BottomSheet, Button, ChipGroup, Icon, Row, Text } from '../../../ui';
import { useSheetAction } from '../../exercises/useSheetAction';
import { setsLeft, type ShownLift } from '../currentSet';
import { easierOn } from '../pain';
import { usePlayer } from '../player/PlayerContext';
import { PainChoices } from './PainChoices';

const AREAS = BODY_AREAS.map((value) => ({ value, label: STRESS_LABELS[value] }));

interface HurtsSheetProps extends ShownLift {
  onFinish: () => void;
  onClose: () => void;
}

export function HurtsSheet({ onFinish, onClose, ...shown }: HurtsSheetProps) {
  const { liftIndex, lift, exercise } = shown;
  const trainee = useTrainee();
  const isFocused = useIsFocused();
  const { workout, attempt } = usePlayer();
  const [area, setArea] = useState<BodyArea>();
  const [choice, setChoice] = useState(0);

  const offers = area && setsLeft(lift) > 0 ? easierOn(area, lift, workout, trainee) : [];
  const to = offers[choice] ?? null;
  const stop = useSheetAction(attempt, onClose);

  function pickArea(picked: BodyArea) {
    setArea(picked);
    setChoice(0);
  }

  function endWorkout() {
    onClose();
    onFinish();
  }

  return (
    <BottomSheet
      visible={isFocused}
      title="Where does it hurt?"
      subtitle={`${exercise.name} · ${formatCount(setsLeft(lift), 'set')} left`}
      onClose={onClose}
      footer={
        <>
          {stop.failure}
          <Row align="flex-start">
            <Icon name="warning-outline" size={18} tone="danger" />
            <Text variant="caption" tone="muted" grow>
              If the pain is sharp or getting worse, stop and seek medical care. This is not a
              diagnosis.
            </Text>
          </Row>
          <Row>
            <Button label="End workout" variant="secondary" onPress={endWorkout} />
            <Button
              label={area && !to ? 'Skip exercise' : 'Swap exercise'}
              grow
              disabled={!area}
              loading={stop.isPending}
              onPress={() => area && stop.run({ type: 'stopForPain', liftIndex, area, to })}
            />
          </Row>
        </>
      }
    >
      <ChipGroup
        label="Where it hurts"
        hideLabel
        options={AREAS}
        value={area}
        onChange={pickArea}
      />
      {area && (
        <PainChoices {...shown} area={area} offers={offers} choice={choice} onChoose={setChoice} />
      )}
    </BottomSheet>
  );
}
