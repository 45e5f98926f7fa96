import type { RunPrescription } from '@plimsoll/training';

import { RootStack } from '../RootStack';

export type RunRoutes = {
  /** With no prescription it is a free run. */
  RunSetup: { prescription?: RunPrescription };
  Run: undefined;
  RunSummary: { sessionId: string };
};

export const runRoutes = <RootStack.Group>{null}</RootStack.Group>;
