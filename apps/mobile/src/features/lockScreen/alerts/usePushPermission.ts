import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { permissionQuery } from './permissionQuery';

export function usePushPermission() {
  const { push } = useServices();
  const { data, refetch } = useQuery(permissionQuery(push));
  const { mutate: request, isSuccess: wasJustAsked } = useAction(async () => {
    await push.requestPermission();
    await refetch();
  });
  return { permission: data, request, wasJustAsked };
}
