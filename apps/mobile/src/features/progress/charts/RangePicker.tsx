import { SegmentedControl } from '../../../ui';

/** In weeks. */
export const RANGES = { month: 4, season: 12, year: 52, all: Infinity };

const OPTIONS = [
  { value: RANGES.month, label: '4 weeks' },
  { value: RANGES.season, label: '12 weeks' },
  { value: RANGES.year, label: 'Year' },
  { value: RANGES.all, label: 'All time' },
];

export function RangePicker(picker: { value: number; onChange: (weeks: number) => void }) {
  return <SegmentedControl label="Range" hideLabel options={OPTIONS} {...picker} />;
}
