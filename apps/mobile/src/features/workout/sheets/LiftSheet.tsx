import { prescribeLift, type Trainee } from '@plimsoll/training';

import { SwapSheet } from '../../exercises/SwapSheet';
import type { ShownLift } from '../currentSet';
import { swapContext, targetLeft } from '../liftChanges';
import { usePlayer } from '../player/PlayerContext';
import { HurtsSheet } from './HurtsSheet';
import { LiftMenu } from './LiftMenu';
import { NoteSheet } from './NoteSheet';
import { RecentBestSheet } from './RecentBestSheet';

export type LiftSheetName = 'menu' | 'hurts' | 'swap' | 'note' | 'recentBest';

interface LiftSheetProps extends ShownLift {
  name: LiftSheetName;
  onOpen: (name: LiftSheetName | null) => void;
  onFinish: () => void;
}

/** Whichever sheet is open for the lift on show. */
export function LiftSheet({ name, onOpen, onFinish, ...shown }: LiftSheetProps) {
  const { workout, attempt } = usePlayer();
  const { liftIndex, lift, exercise } = shown;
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
