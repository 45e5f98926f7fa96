import { useServices } from '../../context/AppContext';
import type { Recovery } from '../../services';
import { useRecoveryFeed } from './useRecoveryFeed';

function Feed({ recovery }: { recovery: Recovery }) {
  useRecoveryFeed(recovery);
  return null;
}

/** Keeps today's samples fresh, whichever screen is showing. */
export function RecoveryFeeds() {
  const { recoverySources } = useServices();
  return recoverySources.map((recovery) => <Feed key={recovery.source} recovery={recovery} />);
}
