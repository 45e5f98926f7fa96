import type { Session } from '@plimsoll/training';

import { Icon, Row, Text } from '../../ui';
import { SESSION_ICONS } from '../plan/planWords';

const TITLES = { strength: 'Strength', run: 'Running' };

/** Heads a card of lifting or running figures, and says what they measure. */
export function ActivityHeading({ type, measure }: { type: Session['type']; measure: string }) {
  return (
    <Row wrap justify="space-between">
      <Row>
        <Icon name={SESSION_ICONS[type]} tone={type} />
        <Text role="heading" variant="h3">
          {TITLES[type]}
        </Text>
      </Row>
      <Text variant="caption" tone="muted">
        {measure}
      </Text>
    </Row>
  );
}
