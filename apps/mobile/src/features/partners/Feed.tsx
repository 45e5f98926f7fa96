import type { Partner } from '@plimsoll/training';
import { FlatList } from 'react-native';

import { useToday } from '../../context/useClock';
import { Button, EmptyState } from '../../ui';
import { FeedCard } from './FeedCard';
import { listStyles } from './listStyles';
import { NotLoaded } from './NotLoaded';
import { useFeed } from './usePartners';
import { usePullToRefresh } from './usePullToRefresh';

export function Feed({ partners, ownName }: { partners: readonly Partner[]; ownName: string }) {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useFeed(partners);
  const today = useToday();
  const refreshControl = usePullToRefresh();
  const showOlder = () => void fetchNextPage({ cancelRefetch: false });

  if (!data) return <NotLoaded error={error} />;
  return (
    <FlatList
      aria-label="Feed"
      data={data.pages.flatMap((page) => page.items)}
      renderItem={({ item }) => <FeedCard item={item} ownName={ownName} today={today} />}
      contentContainerStyle={listStyles.content}
      refreshControl={refreshControl}
      onEndReached={hasNextPage && !isFetching && !error ? showOlder : undefined}
      ListEmptyComponent={NoSessions}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label="Show older"
            variant="ghost"
            tone="accent"
            loading={isFetchingNextPage}
            onPress={showOlder}
          />
        ) : null
      }
    />
  );
}

function NoSessions() {
  return (
    <EmptyState
      icon="heart-outline"
      title="Nothing to cheer yet"
      message="A partner’s workouts and runs show here once they are finished. So do the cheers on yours."
    />
  );
}
