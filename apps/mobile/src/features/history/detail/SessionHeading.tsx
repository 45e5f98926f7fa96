import { formatDay, type Session } from '@plimsoll/training';

import { Badge, Row, Stack, Text } from '../../../ui';
import { clockTime } from '../../progress/dayWords';
import { RUN_MODE_LABELS } from '../sessionWords';

function tagsOf(session: Session): string[] {
  const run = session.type === 'run' ? session.run : undefined;
  const tags = [
    session.planned && `Week ${session.planned.week}`,
    session.state === 'abandoned' && 'Stopped early',
    run && RUN_MODE_LABELS[run.mode],
    run?.rpe && `Effort ${run.rpe}`,
    session.importId && 'Imported',
  ];
  return tags.filter((tag) => typeof tag === 'string');
}

/** What a session was and when, and what the trainee wrote about it. */
export function SessionHeading({ session }: { session: Session }) {
  const tags = tagsOf(session);
  return (
    <Stack gap="sm">
      <Stack gap="xxs">
        <Text role="heading" variant="title">
          {session.title}
        </Text>
        <Text tone="muted">{`${formatDay(session.day, 'EEEE d MMMM yyyy')} · ${clockTime(session.startedAt)}`}</Text>
      </Stack>
      {tags.length > 0 && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Badge key={tag} label={tag} tone={session.type} />
          ))}
        </Row>
      )}
      {session.notes ? <Text selectable>{session.notes}</Text> : null}
    </Stack>
  );
}
