import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';

/** Checked again whenever the app comes to the front, as it does on the way back from Settings. */
export function useLocationAccess() {
  const { location } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => location.checkAccess(),
    gcTime: 0,
  });
  const request = useAction(async () => {
    await location.requestAccess();
    await refetch();
  });
  // A phone that cannot tell has no location to give, and must not hold up a run.
  return { access: isError ? ('off' as const) : data, request };
}
