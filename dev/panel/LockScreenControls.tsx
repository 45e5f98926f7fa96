import { Button, Card, Row, Text } from '@plimsoll/mobile/src/ui';
import { format } from 'date-fns/format';
import { useStore } from 'zustand';

import type { Fakes } from '../fakes';
import { PUSH_PERMISSIONS } from '../fakes/push';
import { Choice } from './Choice';

/** What the app has put on the lock screen, with buttons that act as the wrist's do. */
export function LockScreenControls({ fakes: { liveActivity, push } }: { fakes: Fakes }) {
  const glance = useStore(liveActivity.shown);
  const alerts = useStore(push.held);
  return (
    <>
      <Choice label="Notifications" store={push.permission} values={PUSH_PERMISSIONS} />
      {glance && (
        <Card tone={glance.type}>
          <Text weight="semibold">{`Lock screen: ${glance.title} · ${glance.detail}`}</Text>
          <Row wrap>
            {glance.buttons.map(({ label }) => (
              <Button
                key={label}
                label={label}
                variant="outline"
                compact
                onPress={() => void liveActivity.press(glance, label)}
              />
            ))}
          </Row>
        </Card>
      )}
      {alerts.map(({ id, at, title }) => (
        <Text key={id} variant="caption" tone="muted">
          {`Alert ${at === 'now' ? at : format(at, 'EEE HH:mm:ss')}: ${title}`}
        </Text>
      ))}
    </>
  );
}
