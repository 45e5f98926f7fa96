import type { InvitePreview } from '@plimsoll/training';

import { BottomSheet, Button, Row, Text, useSnackbar } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { Avatar } from './Avatar';
import { useChange } from './usePartners';
import { WhatIsShared } from './WhatIsShared';

export interface InviteRequest extends InvitePreview {
  inviteCode: string;
}

interface RequestSheetProps {
  request: InviteRequest;
  onClose: () => void;
}

export function RequestSheet({ request: { name, inviteCode }, onClose }: RequestSheetProps) {
  const change = useChange();
  const snackbar = useSnackbar();

  async function answer(path: string, message: string) {
    await change('POST', path, { inviteCode });
    snackbar.show({ message });
  }
  const accept = useSheetAction(
    () => answer('/partners/accept', `You and ${name} are now partners`),
    onClose,
  );
  const decline = useSheetAction(() => answer('/partners/decline', 'Invite declined'), onClose);

  return (
    <BottomSheet
      visible
      title="Train together?"
      onClose={onClose}
      footer={
        <>
          {accept.failure ?? decline.failure}
          <Row>
            <Button
              label="Decline"
              variant="secondary"
              grow
              disabled={accept.isPending}
              loading={decline.isPending}
              onPress={() => decline.run()}
            />
            <Button
              label="Accept"
              grow
              disabled={decline.isPending}
              loading={accept.isPending}
              onPress={() => accept.run()}
            />
          </Row>
        </>
      }
    >
      <Row gap="md">
        <Avatar name={name} />
        <Text variant="h3" grow>{`${name} invited you`}</Text>
      </Row>
      <WhatIsShared />
    </BottomSheet>
  );
}
