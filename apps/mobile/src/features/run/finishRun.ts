import type { Entry } from '@plimsoll/training';

import type { Account } from '../../context/account';
import { closeSession } from '../session/openSession';
import type { ActiveRun } from './activeRun';

export function finishRun(session: ActiveRun, _active: Account['active'], now: number): Entry[] {
  const { type, run } = session;
  return [{ kind: 'session', body: { ...closeSession(session, 'finished', now), type, run } }];
}
