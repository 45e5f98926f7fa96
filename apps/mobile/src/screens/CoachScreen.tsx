import { CoachHeader } from '../features/coach/CoachHeader';
import { Composer } from '../features/coach/Composer';
import { Thread } from '../features/coach/Thread';
import { useConversation } from '../features/coach/useConversation';
import { Screen } from '../ui';

export function CoachScreen() {
  const conversation = useConversation();
  return (
    <Screen
      aboveTabBar
      scroll={false}
      padded={false}
      header={<CoachHeader allowance={conversation.allowance} />}
      pinned={<Composer conversation={conversation} />}
    >
      <Thread conversation={conversation} />
    </Screen>
  );
}
