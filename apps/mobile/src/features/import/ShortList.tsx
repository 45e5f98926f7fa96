import { formatNumber } from '@plimsoll/training';
import { Fragment, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { BottomSheet, Divider, ListGroup, ListRow, SectionHeader, Stack, Text } from '../../ui';

const SHOWN = 3;

interface ShortListProps<Item> {
  title: string;
  /** Says what the items are. */
  note?: string;
  items: readonly Item[];
  rowFor: (item: Item) => ReactElement;
}

/** The first few items, with the rest in a sheet that can hold thousands. Nothing if it is empty. */
export function ShortList<Item>({ title, note, items, rowFor }: ShortListProps<Item>) {
  const [showingAll, setShowingAll] = useState(false);
  if (items.length === 0) return null;

  // One more item takes no more room than the row that would hide it.
  const isCut = items.length > SHOWN + 1;
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      {note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
      <ListGroup>
        {(isCut ? items.slice(0, SHOWN) : items).map((item, index) => (
          <Fragment key={index}>{rowFor(item)}</Fragment>
        ))}
        {isCut && (
          <ListRow
            title={`Show all ${formatNumber(items.length)}`}
            tone="accent"
            onPress={() => setShowingAll(true)}
          />
        )}
      </ListGroup>
      {showingAll && (
        <BottomSheet
          visible
          title={title}
          subtitle={note}
          scroll={false}
          onClose={() => setShowingAll(false)}
        >
          <FlatList
            data={items}
            renderItem={({ item }) => rowFor(item)}
            ItemSeparatorComponent={Divider}
          />
        </BottomSheet>
      )}
    </Stack>
  );
}
