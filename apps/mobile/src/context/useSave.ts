import { useAccount } from './AppContext';
import { useAction } from './useAction';

/** Saves records on the phone. Sync follows by itself. */
export function useSave(onSaved?: () => void) {
  return useAction(useAccount().records.save, () => onSaved?.());
}
