import { formatInviteCode, type Invite, type Partner } from '@plimsoll/training';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, IconTile, ListGroup, ListRow } from '../../ui';
import { Avatar } from './Avatar';
import { inviteTerms } from './inviteWords';
import { listStyles } from './listStyles';
import { NameSheet } from './NameSheet';
import { PartnerRow } from './PartnerRow';
import { usePullToRefresh } from './usePullToRefresh';
import { WhatIsShared } from './WhatIsShared';

interface PeopleProps {
  ownName: string;
  partners: readonly Partner[];
  invites: readonly Invite[];
  onOpenInvite: (invite: Invite) => void;
}

export function People({ ownName, partners, invites, onOpenInvite }: PeopleProps) {
  const [renaming, setRenaming] = useState(false);
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
      refreshControl={refreshControl}
    >
      <ListGroup>
        <ListRow
          title={ownName}
          subtitle="The name that partners see"
          leading={<Avatar name={ownName} own />}
          onPress={() => setRenaming(true)}
        />
      </ListGroup>
      {invites.length > 0 && (
        <ListGroup title="Waiting for an answer">
          {invites.map((invite) => (
            <ListRow
              key={invite.partnershipId}
              title={formatInviteCode(invite.inviteCode)}
              subtitle={inviteTerms(invite)}
              leading={<IconTile icon="ticket-outline" tone="hold" />}
              onPress={() => onOpenInvite(invite)}
            />
          ))}
        </ListGroup>
      )}
      {partners.length > 0 ? (
        <>
          <ListGroup title="Training with">
            {partners.map((partner) => (
              <PartnerRow key={partner.partnershipId} partner={partner} />
            ))}
          </ListGroup>
          <WhatIsShared />
        </>
      ) : (
        <EmptyState
          icon="people"
          title="No partners yet"
          message="Invite a friend, or enter their code."
        />
      )}
      {renaming && <NameSheet name={ownName} onClose={() => setRenaming(false)} />}
    </ScrollView>
  );
}
