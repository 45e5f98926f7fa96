import { formatDay, PROGRAM_WEEKS, programWeekOn } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon, ScreenHeader, Text, Touchable } from '../../ui';
import type { Plan } from '../plan/usePlan';

/** The date and the program's week, which lead to the whole plan. */
export function TodayHeader({ plan: { trainee, today } }: { plan: Plan }) {
  const navigation = useNavigation();
  const place = `${formatDay(today)} · Week ${programWeekOn(trainee, today)} of ${PROGRAM_WEEKS}`;
  return (
    <ScreenHeader
      title="Today"
      trailing={
        <Touchable
          aria-label={`Your plan, ${place}`}
          onPress={() => navigation.navigate('Plan')}
          style={styles.link}
        >
          <Text variant="caption" tone="muted" align="right">
            {place}
          </Text>
          <Icon name="calendar-outline" tone="accent" />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '65%' },
});
