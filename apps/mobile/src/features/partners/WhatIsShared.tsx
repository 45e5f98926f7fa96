import { ListGroup, ListRow } from '../../ui';

export function WhatIsShared() {
  return (
    <ListGroup>
      <ListRow
        icon="eye-outline"
        title="Partners see"
        subtitle="The title, day, length and totals of each session that you finish, past ones too."
      />
      <ListRow
        icon="lock-closed-outline"
        title="Only you see"
        subtitle="Your routes, notes, check-ins, the changes to your plan and your e-mail address."
      />
    </ListGroup>
  );
}
