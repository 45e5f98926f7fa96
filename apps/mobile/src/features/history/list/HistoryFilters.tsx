import { formatDay, type History, type HistoryFilter } from '@plimsoll/training';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../theme/tokens';
import { Icon, Row, surfaces, Text, Touchable } from '../../../ui';
import { MonthSheet } from './MonthSheet';

const TYPES = [
  { type: undefined, label: 'All' },
  { type: 'strength', label: 'Lifts' },
  { type: 'run', label: 'Runs' },
] as const;

interface HistoryFiltersProps {
  history: History;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ history, filter, onChange }: HistoryFiltersProps) {
  const [picking, setPicking] = useState(false);
  const month = filter.until ? formatDay(filter.until, 'MMM yyyy') : 'Latest';
  return (
    <Row justify="space-between" style={styles.bar}>
      <Row role="radiogroup" aria-label="Show" gap="xs">
        {TYPES.map(({ type, label }) => {
          const chosen = type === filter.type;
          const tone = type ?? 'hold';
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange({ ...filter, type })}
              style={styles.target}
            >
              <Row style={[styles.pill, chosen ? surfaces.selected(tone) : surfaces.card]}>
                <Text variant="caption" weight="semibold" tone={chosen ? tone : 'muted'}>
                  {label}
                </Text>
              </Row>
            </Touchable>
          );
        })}
      </Row>
      <Touchable
        aria-label={`Go to a month. Showing: ${month}`}
        onPress={() => setPicking(true)}
        style={styles.target}
      >
        <Row gap="xs">
          <Icon name="calendar-outline" size={16} tone="accent" />
          <Text variant="caption" weight="semibold" tone="accent">
            {month}
          </Text>
          <Icon name="chevron-down" size={14} tone="accent" />
        </Row>
      </Touchable>
      {picking && (
        <MonthSheet
          history={history}
          until={filter.until}
          onPick={(until) => {
            setPicking(false);
            onChange({ ...filter, until });
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  target: { justifyContent: 'center' },
  pill: { minHeight: 32, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
