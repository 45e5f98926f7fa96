import {
  exerciseById,
  groupBy,
  personalRecords,
  searchExercises,
  type History,
  type LiftRecord,
  type OwnExercise,
} from '@plimsoll/training';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { spacing } from '../../../theme/tokens';
import { EmptyState, Input, SectionHeader, SegmentedControl, Stack } from '../../../ui';
import { NothingYet } from '../NothingYet';
import { TabPage, tabStyles } from '../TabPage';
import { useActivities } from '../useActivities';
import { LiftRecordRow } from './LiftRecordRow';
import { RunRecords } from './RunRecords';

const VIEWS = [
  { value: 'strength', label: 'Lifts' },
  { value: 'run', label: 'Runs' },
];

function search(query: string, records: readonly LiftRecord[], own: readonly OwnExercise[]) {
  const byLift = groupBy(records, ({ exerciseId }) => exerciseId);
  const exercises = [...byLift.keys()].map((id) => exerciseById(id, own));
  return searchExercises(query, exercises).flatMap(({ id }) => byLift.get(id) ?? []);
}

export function RecordsTab({ history }: { history: History }) {
  const { ownExercises } = useTrainee();
  const today = useToday();
  const { lifts, runs } = personalRecords(history);
  const activities = useActivities(history);
  const [chosen, choose] = useState(lifts.length === 0 && runs.length > 0 ? 'run' : 'strength');
  const [query, setQuery] = useState('');

  const doesBoth = activities.length > 1;
  const switcher = doesBoth && (
    <SegmentedControl
      label="Records of"
      hideLabel
      options={VIEWS}
      value={chosen}
      onChange={choose}
      tone={chosen === 'run' ? 'run' : 'strength'}
    />
  );
  if ((doesBoth ? chosen : activities[0]) === 'run') {
    return (
      <TabPage>
        {switcher}
        <RunRecords records={runs} />
      </TabPage>
    );
  }
  if (lifts.length === 0) {
    return (
      <TabPage>
        {switcher}
        <NothingYet
          icon="trophy"
          tone="gold"
          title="No records yet"
          message="Every lift that you log shows here, with its best set and a chart over time."
        />
      </TabPage>
    );
  }

  const found = search(query, lifts, ownExercises);
  return (
    <FlatList
      data={found}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[tabStyles.content, styles.close]}
      ListHeaderComponent={
        <Stack>
          {switcher}
          <Input
            label="Search records"
            hideLabel
            icon="search"
            placeholder="Search your lifts"
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
            value={query}
            onChangeText={setQuery}
          />
          {found.length > 0 && <SectionHeader title="Latest first" trailing="Best estimated 1RM" />}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No record found"
          message="Try fewer words. Only lifts that you have logged are here."
        />
      }
      renderItem={({ item }) => <LiftRecordRow record={item} history={history} today={today} />}
    />
  );
}

const styles = StyleSheet.create({
  close: { gap: spacing.sm },
});
