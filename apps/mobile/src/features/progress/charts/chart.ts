import type { Day } from '@plimsoll/training';

import type { Tone } from '../../../theme/tokens';

/** One bar or point. */
interface ChartMark {
  day: Day;
  /** In the trainee's units. */
  value: number;
  /** What a screen reader says of it. */
  spoken: string;
}

export interface ChartProps {
  /** Oldest first. */
  marks: readonly ChartMark[];
  /** What a screen reader says of the whole chart. */
  summary: string;
  tone: Tone;
  selected: number;
  onSelect: (index: number) => void;
}
