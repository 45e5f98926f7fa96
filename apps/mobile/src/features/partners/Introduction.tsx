import { useState } from 'react';

import { Button, EmptyState, Screen } from '../../ui';
import { NameSheet } from './NameSheet';
import { PartnersHeader } from './PartnersHeader';
import { StaleNotice } from './StaleNotice';
import { WhatIsShared } from './WhatIsShared';

/** For a trainee who has not picked a name yet, which an invite needs to say who is asking. */
export function Introduction({ error }: { error: Error | null }) {
  const [naming, setNaming] = useState(false);
  return (
    <Screen
      header={<PartnersHeader />}
      footer={<Button label="Pick your name" onPress={() => setNaming(true)} />}
    >
      <StaleNotice error={error} />
      <EmptyState
        icon="people"
        title="Keep each other going"
        message="Link up with a friend by a code, see each other’s sessions and send a cheer."
      />
      <WhatIsShared />
      {naming && <NameSheet name="" onClose={() => setNaming(false)} />}
    </Screen>
  );
}
