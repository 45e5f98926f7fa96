import { ListGroup, ListRow } from '../../ui';

const CONTENTS = [
  { icon: 'barbell-outline', title: 'Workouts and runs', subtitle: 'Every set, route and record' },
  { icon: 'calendar-outline', title: 'Profile and programs', subtitle: 'Past programs too' },
  { icon: 'pulse-outline', title: 'Check-ins and recovery', subtitle: 'Readiness, pain and sleep' },
  { icon: 'chatbubbles-outline', title: 'Coach and partners', subtitle: 'Messages and cheers' },
] as const;

/** What an account holds: all of it is exported, and all of it is deleted. */
export function AccountContents({ title }: { title: string }) {
  return (
    <ListGroup title={title}>
      {CONTENTS.map((row) => (
        <ListRow key={row.title} accessible {...row} />
      ))}
    </ListGroup>
  );
}
