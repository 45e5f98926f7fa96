import { ListGroup, ListRow } from '../../ui';
import { SessionTile } from '../plan/SessionTile';

export function Sources() {
  return (
    <ListGroup title="Where to get your file">
      <ListRow
        leading={<SessionTile type="strength" />}
        title="Strong"
        subtitle="Open Profile, then Settings, and export your workouts as CSV."
      />
      <ListRow
        leading={<SessionTile type="strength" />}
        title="Hevy"
        subtitle="Open Profile, then Settings, then Export & Import Data."
      />
      <ListRow
        leading={<SessionTile type="run" />}
        title="A watch or running app"
        subtitle="Export each run as GPX. You can pick many at once."
      />
    </ListGroup>
  );
}
