import type { Invite, Partner } from '@plimsoll/training';
import { useState } from 'react';

import { useAction } from '../../context/useAction';
import { Button, Row, Screen, SegmentedControl } from '../../ui';
import { EnterCodeButton } from './EnterCodeButton';
import { Feed } from './Feed';
import { InviteSheet } from './InviteSheet';
import { PartnersHeader } from './PartnersHeader';
import { People } from './People';
import { StaleNotice } from './StaleNotice';
import { useChange } from './usePartners';

const VIEWS = [
  { value: 'feed', label: 'Feed' },
  { value: 'people', label: 'Partners' },
] as const;

interface PartnersHomeProps {
  ownName: string;
  partners: readonly Partner[];
  invites: readonly Invite[];
  /** Why the last refresh failed. */
  error: Error | null;
}

export function PartnersHome({ ownName, partners, invites, error }: PartnersHomeProps) {
  const change = useChange();
  const [view, setView] = useState<'feed' | 'people'>('feed');
  const [openCode, setOpenCode] = useState<string | null>(null);
  const show = ({ inviteCode }: Invite) => setOpenCode(inviteCode);
  const invite = useAction(() => change<Invite>('POST', '/partners/invite'), show);
  // The sheet closes by itself once its invite has been answered.
  const openInvite = invites.find(({ inviteCode }) => inviteCode === openCode);
  const hasPartners = partners.length > 0;

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <PartnersHeader>
          {hasPartners && (
            <SegmentedControl
              label="Show"
              hideLabel
              options={VIEWS}
              value={view}
              onChange={setView}
            />
          )}
          <StaleNotice error={error} />
        </PartnersHeader>
      }
      footer={
        <Row>
          <EnterCodeButton />
          <Button
            label="Invite"
            icon="person-add"
            grow
            loading={invite.isPending}
            onPress={() => invite.mutate()}
          />
        </Row>
      }
    >
      {hasPartners && view === 'feed' ? (
        <Feed partners={partners} ownName={ownName} />
      ) : (
        <People ownName={ownName} partners={partners} invites={invites} onOpenInvite={show} />
      )}
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenCode(null)} />}
    </Screen>
  );
}
