import { exerciseById, prescribeLift, type Trainee } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { SwapSheet } from '../../exercises/SwapSheet';
import { swapContext, targetLeft } from '../liftChanges';
import { usePlayer } from '../player/PlayerContext';
import { HurtsSheet } from './HurtsSheet';
import { LiftMenu } from './LiftMenu';
import { NoteSheet } from './NoteSheet';
import { RecentBestSheet } from './RecentBestSheet';

export type LiftSheetName = 'menu' | 'hurts' | 'swap' | 'note' | 'recentBest';

interface LiftSheetProps {
  liftIndex: number;
  name: LiftSheetName;
  onOpen: (name: LiftSheetName | null) => void;
  onFinish: () => void;
}

/** Whichever sheet is open for a lift. It stays with that lift when the player moves on. */
export function LiftSheet({ liftIndex, name, onOpen, onFinish }: LiftSheetProps) {
  const { workout, attempt } = usePlayer();
  const { ownExercises } = useTrainee();
  const lift = workout.lifts[liftIndex];
  if (!lift) return null;

  const exercise = exerciseById(lift.exerciseId, ownExercises);
  const shown = { liftIndex, lift, exercise };
  const close = () => onOpen(null);

  const retarget = (trainee: Trainee) => {
    const to = prescribeLift(trainee, exercise.id, workout.day, lift.target);
    return attempt({ type: 'retarget', liftIndex, to });
  };

  switch (name) {
    case 'menu':
      return <LiftMenu {...shown} onOpen={onOpen} onClose={close} />;
    case 'hurts':
      return <HurtsSheet {...shown} onFinish={onFinish} onClose={close} />;
    case 'note':
      return <NoteSheet {...shown} onClose={close} />;
    case 'recentBest':
      return <RecentBestSheet exercise={exercise} onSaved={retarget} onClose={close} />;
    case 'swap':
      return (
        <SwapSheet
          {...swapContext(workout)}
          lift={{ ...lift, target: targetLeft(lift) }}
          onSwap={(to) => attempt({ type: 'swapLift', liftIndex, to })}
          onClose={close}
        />
      );
  }
}
