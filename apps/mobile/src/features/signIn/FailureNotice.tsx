import { NeedsConnectionError } from '../../api/errors';
import { Notice, type Action } from '../../ui';

interface FailureNoticeProps {
  error: Error | null;
  /** What to do when the cause is the connection. */
  offlineAdvice?: string;
  action?: Action;
}

/** Why a call to the server or the store failed. */
export function FailureNotice({
  error,
  offlineAdvice = 'Check that you are online, then try again.',
  action,
}: FailureNoticeProps) {
  if (!error) return null;
  return error instanceof NeedsConnectionError ? (
    <Notice
      kind="error"
      icon="cloud-offline"
      title={error.message}
      message={offlineAdvice}
      action={action}
    />
  ) : (
    <Notice kind="error" message={error.message} action={action} />
  );
}
