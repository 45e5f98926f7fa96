import { NeedsConnectionError } from '../../api/errors';
import { EmptyState, Loading } from '../../ui';
import { useRefresh } from './usePartners';

/** In place of what the server has not sent, whether it is on its way or failed. */
export function NotLoaded({ error }: { error: Error | null }) {
  const refresh = useRefresh();
  if (!error) return <Loading />;

  const action = { label: 'Try again', onPress: () => void refresh() };
  return error instanceof NeedsConnectionError ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="hold"
      title={error.message}
      message="Go online to see your partners. Your own training works without it."
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="That did not load"
      message={error.message}
      action={action}
    />
  );
}
