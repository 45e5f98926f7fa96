import { formatInviteCode, type Invite } from '@plimsoll/training';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/AppContext';
import { spacing } from '../../theme/tokens';
import { BottomSheet, Button, Card, Text } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { inviteMessage, inviteTerms } from './inviteWords';
import { useChange } from './usePartners';

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { device } = useServices();
  const change = useChange();
  const withdraw = useSheetAction(
    () => change('DELETE', `/partners/${invite.partnershipId}`),
    onClose,
  );
  return (
    <BottomSheet
      visible
      title="Your invite"
      subtitle="Read the code out or send it. Your partner enters it under Train Together."
      onClose={onClose}
      footer={
        <>
          {withdraw.failure}
          <Button
            label="Share code"
            icon="share-outline"
            onPress={() => device.shareText(inviteMessage(invite))}
          />
          <Button
            label="Withdraw invite"
            variant="ghost"
            tone="danger"
            loading={withdraw.isPending}
            onPress={() => withdraw.run()}
          />
        </>
      }
    >
      <Card tone="accent" padding="xl" gap="xs">
        <Text
          aria-label={`Invite code ${[...invite.inviteCode].join(' ')}`}
          variant="title"
          align="center"
          selectable
          style={styles.code}
        >
          {formatInviteCode(invite.inviteCode)}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {inviteTerms(invite)}
        </Text>
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: spacing.xs } });
