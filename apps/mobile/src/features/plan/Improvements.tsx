import type { Improvement } from '@plimsoll/training';

import { Badge, ListGroup, ListRow } from '../../ui';

export function Improvements({ title, items }: { title: string; items: readonly Improvement[] }) {
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.map(({ name, from, to, percent }) => (
        <ListRow
          key={name}
          accessible
          title={name}
          subtitle={`${from} → ${to}`}
          trailing={<Badge label={`+${percent}%`} tone="progress" />}
        />
      ))}
    </ListGroup>
  );
}
