import { formatCount, type BodyArea } from '@plimsoll/training';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useTrainee } from '../../../context/useRecords';
import { BottomSheet, Button, Row, useLargeText } from '../../../ui';
import { useSheetAction } from '../../forms/useSheetAction';
import { PainAdvice, PainAreaChips } from '../../session/painParts';
import { setsLeft, type ShownLift } from '../currentSet';
import { easierOn } from '../pain';
import { usePlayer } from '../player/PlayerContext';
import { PainChoices } from './PainChoices';

interface HurtsSheetProps extends ShownLift {
  onFinish: () => void;
  onClose: () => void;
}

export function HurtsSheet({ onFinish, onClose, ...shown }: HurtsSheetProps) {
  const { liftIndex, lift, exercise } = shown;
  const trainee = useTrainee();
  const isFocused = useIsFocused();
  const largeText = useLargeText();
  const { workout, attempt } = usePlayer();
  const [area, setArea] = useState<BodyArea>();
  const [choice, setChoice] = useState(0);

  const offers = area && setsLeft(lift) > 0 ? easierOn(area, lift, workout, trainee) : [];
  const to = offers[choice] ?? null;
  const stop = useSheetAction(attempt, onClose);
  const noteAndEnd = useSheetAction(attempt, endWorkout);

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
          {stop.failure ?? noteAndEnd.failure}
          {!largeText && <PainAdvice />}
          <Row>
            <Button
              label="End workout"
              variant="secondary"
              onPress={() =>
                area ? noteAndEnd.run({ type: 'notePain', liftIndex, area }) : endWorkout()
              }
            />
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
      <PainAreaChips value={area} onChange={pickArea} />
      {largeText && <PainAdvice />}
      {area && (
        <PainChoices {...shown} area={area} offers={offers} choice={choice} onChoose={setChoice} />
      )}
    </BottomSheet>
  );
}
