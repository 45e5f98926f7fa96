import type { CheerRequest, FeedItem } from '@plimsoll/training';

import { useAction } from '../../context/useAction';
import { Badge, Button } from '../../ui';
import { useChange } from './usePartners';

export function CheerButton({ item }: { item: FeedItem & { own: false } }) {
  const { partner, session } = item;
  const change = useChange();
  const request: CheerRequest = { partnershipId: partner.partnershipId, sessionId: session.id };
  const cheer = useAction(() => change('POST', '/partners/cheers', request));

  if (item.cheered || cheer.isPending || cheer.isSuccess) {
    return <Badge label="Cheered" icon="heart" tone="accent" />;
  }
  return (
    <Button
      label="Cheer"
      aria-label={`Cheer ${partner.name} for ${session.title}`}
      icon="heart-outline"
      variant="outline"
      tone="accent"
      compact
      onPress={() => cheer.mutate()}
    />
  );
}
