import type { Fakes } from '../fakes';

export function LockScreenControls(_props: { fakes: Fakes }) {
  return null;
}
