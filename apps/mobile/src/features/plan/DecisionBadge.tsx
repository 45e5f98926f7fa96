import { DECISION_LABELS, type DecisionKind } from '@plimsoll/training';

import { Badge, type IconName } from '../../ui';

export const DECISION_ICONS: Record<DecisionKind, IconName> = {
  progress: 'trending-up',
  hold: 'reorder-two',
  conservative: 'shield-half',
};

export function DecisionBadge({ kind, small }: { kind: DecisionKind; small?: boolean }) {
  return (
    <Badge label={DECISION_LABELS[kind]} tone={kind} icon={DECISION_ICONS[kind]} small={small} />
  );
}
