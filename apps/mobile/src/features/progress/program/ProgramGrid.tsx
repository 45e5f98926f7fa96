import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../theme/tokens';
import { Card, Row, Stack, Text } from '../../../ui';
import type { Plan } from '../../plan/usePlan';
import { GRID_TEXT, GridCell } from './GridCell';
import { gridLayout } from './gridLayout';

export function ProgramGrid({ plan, currentWeek }: { plan: Plan; currentWeek: number }) {
  const { columns, weeks, narrow } = gridLayout(plan.calendar);
  const { settings } = plan.trainee;
  const units = { strength: settings.weightUnit, run: settings.distanceUnit };
  return (
    <Card padding="sm" gap="xs">
      <Row gap="xs" style={styles.headings}>
        <View style={styles.week}>
          <Text {...GRID_TEXT} variant="tiny" tone="muted">
            WK
          </Text>
        </View>
        {columns.map(({ type, title, weekday }) => (
          <Stack key={weekday} gap="none" grow>
            <Text {...GRID_TEXT} variant="caption" weight="semibold" tone={type}>
              {narrow ? weekday : title}
            </Text>
            <Text {...GRID_TEXT} variant="tiny" tone="muted">
              {narrow ? units[type] : `${weekday} · ${units[type]}`}
            </Text>
          </Stack>
        ))}
      </Row>
      {weeks.map(({ week, entries }) => (
        <Row key={week} gap="xs">
          <View aria-hidden style={[styles.week, week === currentWeek && styles.current]}>
            <Text
              {...GRID_TEXT}
              variant="caption"
              weight="semibold"
              tone={week === currentWeek ? 'onSolid' : 'muted'}
            >
              {week}
            </Text>
          </View>
          {entries.map((entry) => (
            <GridCell key={entry.planned.id} entry={entry} units={settings} narrow={narrow} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { paddingVertical: spacing.xs },
  week: { width: 24, height: 24, justifyContent: 'center', borderRadius: radii.pill },
  current: { backgroundColor: colors.text },
});
