import { isPaused } from '@plimsoll/training';
import { QueryObserver } from '@tanstack/react-query';

import type { Account } from '../../context/account';
import type { App } from '../../context/createApp';
import type { Unsubscribe } from '../../services';
import type { ActiveSession } from '../session/activeSession';
import { permissionQuery } from './alerts/permissionQuery';
import type { Mirror } from './mirror';

/** A fix comes each second, and the system draws the whole activity anew for each update. */
const RUN_REFRESH_MS = 5000;

function onlyRunFiguresChanged(before: ActiveSession | null, after: ActiveSession | null): boolean {
  return (
    before?.type === 'run' &&
    after?.type === 'run' &&
    before.turn === after.turn &&
    before.usesGps === after.usesGps &&
    before.steps === after.steps &&
    before.stepProgress.index === after.stepProgress.index &&
    isPaused(before) === isPaused(after)
  );
}

/** Refreshes the mirror when the session, the plan, the settings or the permission change. */
export function followAccount(
  { active, records }: Account,
  { services: { clock, device, push }, queryClient }: App,
  mirror: Mirror,
): Unsubscribe {
  let refreshedAt = 0;

  const stops = [
    active.state.subscribe(({ session }, before) => {
      const isFresh = Math.abs(clock.now() - refreshedAt) < RUN_REFRESH_MS;
      if (isFresh && onlyRunFiguresChanged(before.session, session)) return;
      refreshedAt = clock.now();
      if (session?.id === before.session?.id) mirror.refreshSession();
      else mirror.refreshAll();
    }),
    records.state.subscribe(({ trainee }, before) => {
      if (trainee !== before.trainee) mirror.refreshAll();
    }),
    // iOS starts an activity only from the front, and the day or the time zone may have changed.
    device.watchForeground(mirror.refreshAll),
    new QueryObserver(queryClient, {
      ...permissionQuery(push),
      notifyOnChangeProps: ['data'],
    }).subscribe(mirror.refreshAll),
  ];
  return () => stops.forEach((stop) => stop());
}
