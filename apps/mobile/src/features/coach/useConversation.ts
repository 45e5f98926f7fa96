import {
  dayOf,
  type CoachExchange,
  type CoachPage,
  type CoachRequest,
  type TraineeMessage,
} from '@plimsoll/training';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useServices } from '../../context/AppContext';
import { coachContext } from './coachContext';

const QUERY_KEY = ['coach'];

export type Conversation = ReturnType<typeof useConversation>;

function withExchange(
  { pages, pageParams }: InfiniteData<CoachPage>,
  { message, reply, allowance }: CoachExchange,
) {
  // A retry's answer may have come with a reload already.
  const others = ({ messages }: CoachPage) =>
    messages.filter(({ id }) => id !== message.id && id !== reply.id);
  return {
    pageParams,
    pages: pages.map((page, index) =>
      index === 0 ? { ...page, allowance, messages: [reply, message, ...others(page)] } : page,
    ),
  };
}

export function useConversation() {
  const { api, records, sync } = useAccount();
  const { clock, newId } = useServices();
  const queryClient = useQueryClient();

  const history = useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) =>
      api<CoachPage>('GET', `/coach/messages${pageParam ? `?before=${pageParam}` : ''}`),
    initialPageParam: 0,
    getNextPageParam: ({ older }) => older,
  });

  const sending = useMutation({
    async mutationFn({ id, text }: TraineeMessage) {
      const now = new Date(clock.now());
      const today = dayOf(now);
      const context = await coachContext(records.replica, today);
      // The reply counts what other phones have synced, so Today must have that too.
      sync.request();
      const request: CoachRequest = {
        id,
        text,
        today,
        utcOffsetMinutes: -now.getTimezoneOffset(),
        records: context,
      };
      return api<CoachExchange>('POST', '/coach/messages', request);
    },
    async onSuccess(exchange) {
      // A load that began before the message was stored would arrive without it.
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      const shown = queryClient.setQueryData<InfiniteData<CoachPage>>(
        QUERY_KEY,
        (data) => data && withExchange(data, exchange),
      );
      if (!shown) await history.refetch({ throwOnError: true });
    },
  });

  const outgoing = sending.isSuccess ? undefined : sending.variables;
  const messages = useMemo(
    () => history.data?.pages.flatMap((page) => page.messages) ?? [],
    [history.data],
  );

  return {
    history,
    /** Newest first. */
    messages,
    allowance: history.data?.pages[0]?.allowance,
    /** The message that is on its way, or that met `failure`. */
    outgoing,
    failure: sending.error,
    isSending: sending.isPending,

    send(text: string, onError: () => void) {
      // The same text again is a retry, and its first try may have got through.
      const id = outgoing?.text === text ? outgoing.id : newId();
      sending.mutate(
        { id, role: 'user', text, createdAt: new Date(clock.now()).toISOString() },
        { onError },
      );
    },
  };
}
