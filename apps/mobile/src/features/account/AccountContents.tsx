import { ListGroup, ListRow } from '../../ui';

const ON_PHONE = [
  { icon: 'barbell-outline', title: 'Workouts and runs', subtitle: 'Every set, route and record' },
  { icon: 'calendar-outline', title: 'Profile and programs', subtitle: 'Past programs too' },
  { icon: 'pulse-outline', title: 'Check-ins and recovery', subtitle: 'Readiness, pain and sleep' },
] as const;

const EVERYTHING = [
  ...ON_PHONE,
  { icon: 'chatbubbles-outline', title: 'Coach and partners', subtitle: 'Messages and cheers' },
] as const;

export function AccountContents({ title, phoneOnly }: { title: string; phoneOnly?: boolean }) {
  return (
    <ListGroup title={title}>
      {(phoneOnly ? ON_PHONE : EVERYTHING).map((row) => (
        <ListRow key={row.title} accessible {...row} />
      ))}
    </ListGroup>
  );
}
