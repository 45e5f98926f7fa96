import type { Fakes } from '../fakes';

export function AccountControls(_props: { fakes: Fakes }) {
  return null;
}
