import type { FeedPage, Partner, PartnersOverview } from '@plimsoll/training';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Api } from '../../api/client';
import { useAccount } from '../../context/AppContext';

const PARTNERS = 'partners';
/** An invite is often accepted by someone who stands next to the trainee. */
const WATCH_INVITES_MS = 5000;

export function useOverview() {
  const { api } = useAccount();
  return useQuery({
    queryKey: [PARTNERS, 'overview'],
    queryFn: () => api<PartnersOverview>('GET', '/partners'),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) => (state.data?.invites.length ? WATCH_INVITES_MS : false),
  });
}

export function useFeed(partners: readonly Partner[]) {
  const { api } = useAccount();
  return useInfiniteQuery({
    // Other partners make another feed, and none is kept: what has left it never shows again.
    queryKey: [PARTNERS, 'feed', partners.map(({ partnershipId }) => partnershipId)],
    gcTime: 0,
    queryFn: ({ pageParam: before }) =>
      api<FeedPage>('GET', `/partners/feed?${new URLSearchParams(before ? { before } : {})}`),
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    enabled: useIsFocused(),
  });
}

export function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [PARTNERS] });
}

/** The API for calls that change something. The screen is up to date when one resolves. */
export function useChange(): Api {
  const { api } = useAccount();
  const refresh = useRefresh();
  return async <Reply>(...call: Parameters<Api>) => {
    try {
      const reply = await api<Reply>(...call);
      await refresh();
      return reply;
    } catch (error) {
      // A refusal often means that the other side has changed something.
      void refresh();
      throw error;
    }
  };
}
