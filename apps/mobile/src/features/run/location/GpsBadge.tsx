import type { GpsQuality } from '@plimsoll/training';

import { Badge } from '../../../ui';

const LOOKS = {
  searching: { label: 'Finding GPS', tone: 'hold', icon: undefined },
  good: { label: 'GPS good', tone: 'progress', icon: 'cellular' },
  weak: { label: 'GPS weak', tone: 'conservative', icon: 'cellular-outline' },
  lost: { label: 'GPS lost', tone: 'danger', icon: 'warning' },
} as const;

export function GpsBadge({ quality }: { quality: GpsQuality }) {
  return <Badge {...LOOKS[quality]} />;
}
