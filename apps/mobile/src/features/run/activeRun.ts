import type { RunLog } from '@plimsoll/training';

import type { OpenSession } from '../session/openSession';

export interface ActiveRun extends OpenSession {
  type: 'run';
  run: RunLog;
  pieces: number;
}
