import { formatDay, formatList } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Row, surfaces, Text, Touchable } from '../../ui';
import type { Plan } from '../plan/usePlan';
import { thisWeek, type WeekDay } from '../plan/week';
import { DayMark } from './DayMark';

export function WeekStrip({ plan }: { plan: Plan }) {
  return (
    <Row gap="xxs">
      {thisWeek(plan).map((weekDay) => (
        <DayCell key={weekDay.day} weekDay={weekDay} isToday={weekDay.day === plan.today} />
      ))}
    </Row>
  );
}

function describe({ done, due, skipped, paused }: WeekDay): string {
  if (done.length > 0) return `${formatList(done.map(({ title }) => title))} done`;
  if (due) return due.planned.title;
  if (skipped) return `${skipped.planned.title} skipped`;
  return paused ? 'paused' : 'rest';
}

/** A tap opens what was done that day, or else what is planned. A rest day takes no tap. */
function DayCell({ weekDay, isToday }: { weekDay: WeekDay; isToday: boolean }) {
  const navigation = useNavigation();
  const [session] = weekDay.done;
  const planned = (weekDay.due ?? weekDay.skipped)?.planned;
  const open = () => {
    if (session) navigation.navigate('SessionDetail', { sessionId: session.id });
    else if (planned) navigation.navigate('PlanDay', { sessionId: planned.id });
  };

  const training = session ?? planned;
  const label = `${formatDay(weekDay.day, 'EEEE')}${isToday ? ', today' : ''}: ${describe(weekDay)}`;
  const style = [
    styles.cell,
    isToday ? surfaces.selected(training?.type ?? 'accent') : surfaces.clear,
  ];
  const content = (
    <>
      <Text variant="tiny" weight="semibold" tone={isToday ? 'text' : 'muted'} numberOfLines={1}>
        {formatDay(weekDay.day, 'EEE')}
      </Text>
      <DayMark {...weekDay} />
    </>
  );

  return training ? (
    <Touchable aria-label={label} onPress={open} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    // A phone adds a button's least width to its share of the row, which would squeeze rest days.
    minWidth: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.md,
  },
});
