import { queryOptions } from '@tanstack/react-query';

import type { Push } from '../../../services';

/** Checked again whenever the app comes to the front, as it does on the way back from Settings. */
export const permissionQuery = (push: Push) =>
  queryOptions({ queryKey: ['pushPermission'], queryFn: () => push.checkPermission() });
