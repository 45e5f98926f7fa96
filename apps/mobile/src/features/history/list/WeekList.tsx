import { mondayOf, type HistoryFilter } from '@plimsoll/training';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useToday } from '../../../context/useClock';
import { useHistory, useSettings } from '../../../context/useRecords';
import { spacing } from '../../../theme/tokens';
import { EmptyState, ListGroup, SectionHeader, Stack } from '../../../ui';
import { WholeHistory } from '../../progress/WholeHistory';
import { WeekTotals } from '../../today/WeekTotals';
import { historyPage, SCREENFUL } from './historyPage';
import { SessionRow } from './SessionRow';

export function WeekList({ filter }: { filter: HistoryFilter }) {
  const { history, status } = useHistory();
  const today = useToday();
  const units = useSettings();
  const [sessions, setSessions] = useState(SCREENFUL);
  const { weeks, hasOlder } = useMemo(
    () => historyPage(history, { ...filter, today, units, sessions }),
    [history, filter, today, units, sessions],
  );
  const [firstWeeks] = useState(weeks.length);
  const wholeHistory = status === 'whole' ? history : null;
  const summedWeek = filter.type || filter.until ? null : mondayOf(today);

  return (
    <FlatList
      testID="history"
      data={weeks}
      keyExtractor={({ monday }) => monday}
      initialNumToRender={Math.max(firstWeeks, 1)}
      maxToRenderPerBatch={3}
      windowSize={7}
      onEndReached={() => hasOlder && setSessions(2 * sessions)}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.list}
      ListHeaderComponent={summedWeek ? WeekTotals : null}
      ListEmptyComponent={status === 'whole' ? NothingFound : null}
      ListFooterComponent={hasOlder ? null : <WholeHistory>{() => null}</WholeHistory>}
      renderItem={({ item: { monday, title, totals, rows } }) => (
        <Stack gap="sm" style={styles.week}>
          {monday !== summedWeek && <SectionHeader title={title} trailing={totals} />}
          <ListGroup>
            {rows.map((row) => (
              <SessionRow key={row.session.id} row={row} wholeHistory={wholeHistory} />
            ))}
          </ListGroup>
        </Stack>
      )}
    />
  );
}

function NothingFound() {
  return (
    <EmptyState
      icon="search"
      title="Nothing of that kind"
      message="Choose All to see the rest of your training."
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg, paddingTop: 0 },
  week: { paddingTop: spacing.sm },
});
