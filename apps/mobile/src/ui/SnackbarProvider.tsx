import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Action } from './types';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

interface Snack {
  message: string;
  action?: Action;
}

interface SnackbarControls {
  /** Replaces the message that is showing, if any. */
  show: (snack: Snack) => void;
  hide: () => void;
}

export const SnackContext = createContext<Snack | null>(null);
const ControlsContext = createContext<SnackbarControls | null>(null);

/** Holds the message, so that it outlives the screen that raised it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snack, setSnack] = useState<Snack | null>(null);
  const controls = useMemo(() => ({ show: setSnack, hide: () => setSnack(null) }), []);

  useAnnouncement(snack?.message);
  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(controls.hide, snack.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack, controls]);

  return (
    <ControlsContext value={controls}>
      <SnackContext value={snack}>{children}</SnackContext>
    </ControlsContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error('useSnackbar needs a SnackbarProvider above it');
  return controls;
}
