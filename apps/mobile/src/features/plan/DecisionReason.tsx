import type { Decision } from '@plimsoll/training';

import { Badge, Row, Stack, Text } from '../../ui';

/** Why a session was decided as it was, and what that changed. It goes on a card. */
export function DecisionReason({ decision: { reason, changes } }: { decision: Decision }) {
  return (
    <Stack gap="sm">
      <Text weight="medium">{reason}</Text>
      {changes.length > 0 && (
        <Row wrap gap="xs">
          {changes.map((change) => (
            <Badge key={change} label={change} sunken />
          ))}
        </Row>
      )}
    </Stack>
  );
}
