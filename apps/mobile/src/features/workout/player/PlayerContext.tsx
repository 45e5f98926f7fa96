import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAccount, useServices } from '../../../context/AppContext';
import { useSnackbar } from '../../../ui';
import { handleCommand, type SessionAction } from '../../session/commands';
import { useCommand } from '../../session/useActiveSession';
import type { ActiveWorkout } from '../activeWorkout';

interface Player {
  workout: ActiveWorkout;
  /** A failure shows in the snackbar, with Try again. */
  send: (action: SessionAction, onSent?: () => void) => void;
  /** For a sheet, which shows a failure itself. */
  attempt: (action: SessionAction) => Promise<void>;
}

const PlayerContext = createContext<Player | null>(null);

export function PlayerProvider({
  workout,
  children,
}: {
  workout: ActiveWorkout;
  children: ReactNode;
}) {
  const account = useAccount();
  const { clock } = useServices();
  const snackbar = useSnackbar();
  const { mutate } = useCommand();

  const player = useMemo((): Player => {
    const { id: sessionId, turn } = workout;
    return {
      workout,
      send(action, onSent) {
        Keyboard.dismiss();
        snackbar.hide();
        mutate({ sessionId, turn, action }, { onSuccess: onSent });
      },
      attempt: (action) => handleCommand(account, { sessionId, turn, action }, clock.now()),
    };
  }, [workout, account, clock, snackbar, mutate]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}

export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (!player) throw new Error('usePlayer needs a PlayerProvider above it');
  return player;
}
