import type { Fakes } from '../fakes';

export function RunControls(_props: { fakes: Fakes }) {
  return null;
}
