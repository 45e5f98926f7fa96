import { useMutation } from '@tanstack/react-query';

import { useApp } from '../../context/AppContext';

export function useSendCode() {
  const { publicApi } = useApp();
  return useMutation({
    mutationFn: (email: string) => publicApi('POST', '/auth/email', { email }),
  });
}
