import { useStore } from 'zustand';

import { useAccount, useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import type { ActiveSession } from './activeSession';
import { handleCommand, type SessionCommand } from './commands';

/** Select little: a run changes with every GPS fix. */
export function useActiveSession<T>(select: (session: ActiveSession | null) => T): T {
  return useStore(useAccount().active.state, ({ session }) => select(session));
}

export function useCommand() {
  const account = useAccount();
  const { clock } = useServices();
  return useAction((command: SessionCommand) => handleCommand(account, command, clock.now()));
}
