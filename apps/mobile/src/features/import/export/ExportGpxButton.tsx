import { runGpx } from '@plimsoll/interchange';
import type { RunSession, Session } from '@plimsoll/training';

import { useAccount, useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { Button } from '../../../ui';

/** Nothing, unless the session is a run with a route. */
export function ExportGpxButton({ session }: { session: Session }) {
  const { records } = useAccount();
  const { files } = useServices();
  const share = useAction(async (run: RunSession) => {
    const route = await records.readRoute(run.id);
    if (!route) throw new Error('This run’s route has not reached this phone yet.');
    await files.share({
      name: `plimsoll-run-${run.day}.gpx`,
      mimeType: 'application/gpx+xml',
      text: runGpx(run, route),
    });
  });

  if (session.type !== 'run' || !session.run.hasRoute) return null;
  return (
    <Button
      label="Export GPX"
      icon="share-outline"
      variant="outline"
      loading={share.isPending}
      onPress={() => share.mutate(session)}
    />
  );
}
