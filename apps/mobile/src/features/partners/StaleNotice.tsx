import { NeedsConnectionError } from '../../api/errors';
import { useOnline } from '../../context/useOnline';
import { Notice } from '../../ui';

/** Over what was loaded earlier, while it cannot be brought up to date. */
export function StaleNotice({ error }: { error: Error | null }) {
  const problem = useOnline() ? error : new NeedsConnectionError();
  if (!problem) return null;
  return (
    <Notice
      kind="warning"
      icon="cloud-offline-outline"
      title={problem.message}
      message="What you see may be out of date, and changes cannot be sent."
    />
  );
}
