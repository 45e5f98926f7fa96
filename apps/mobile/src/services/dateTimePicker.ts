import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** The instant that it opens at. */
  value: number;
  /** Later days cannot be picked. */
  latest?: number;
  /** Only the local day, or the local time, of the instant is the trainee's choice. */
  onPick(instant: number): void;
  onClose(): void;
}

/** The phone's own picker. Mount it to show it, and unmount it once it has called back. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
