import { NeedsConnectionError } from '../../api/errors';
import { useOnline } from '../../context/useOnline';
import { Notice, useLargeText } from '../../ui';

const LOOK = { kind: 'warning', icon: 'cloud-offline-outline' } as const;

/** Over what was loaded earlier, while it cannot be brought up to date. */
export function StaleNotice({ error }: { error: Error | null }) {
  const problem = useOnline() ? error : new NeedsConnectionError();
  const largeText = useLargeText();
  if (!problem) return null;
  // It is pinned above the list, which the longer words would crowd out.
  if (largeText) return <Notice {...LOOK} message={problem.message} />;
  return (
    <Notice
      {...LOOK}
      title={problem.message}
      message="What you see may be out of date, and changes cannot be sent."
    />
  );
}
