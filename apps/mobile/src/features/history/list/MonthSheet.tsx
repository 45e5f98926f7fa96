import {
  dayOf,
  formatCount,
  formatDay,
  instantOn,
  monthOf,
  type Day,
  type History,
} from '@plimsoll/training';
import { endOfMonth } from 'date-fns/endOfMonth';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, Chip, ChoiceTile, Field, Row, Text } from '../../../ui';
import { yearOf } from '../../progress/dayWords';

const MONTH_ROWS = [
  ['01', '02', '03', '04'],
  ['05', '06', '07', '08'],
  ['09', '10', '11', '12'],
];

interface MonthSheetProps {
  history: History;
  until?: Day;
  /** Given a month's last day, or nothing for the latest. */
  onPick: (until?: Day) => void;
  onClose: () => void;
}

export function MonthSheet({ history, until, onPick, onClose }: MonthSheetProps) {
  const counts = new Map(
    history.map((sessions) => [monthOf(sessions[0]?.day ?? ''), sessions.length]),
  );
  const years = [...new Set([...counts.keys()].map(yearOf))].reverse();
  const [year, setYear] = useState(until ? yearOf(until) : years[0]);

  function tile(month: string) {
    const lastDay = dayOf(endOfMonth(instantOn(`${month}-01`, '12:00')));
    const count = counts.get(month) ?? 0;
    const sessions = formatCount(count, 'session');
    return (
      <ChoiceTile
        key={month}
        label={`${formatDay(lastDay, 'MMMM yyyy')}, ${sessions}`}
        selected={lastDay === until}
        disabled={count === 0}
        onPress={() => onPick(lastDay)}
      >
        <Text weight="semibold">{formatDay(lastDay, 'MMM')}</Text>
        <Text variant="tiny" tone="muted" align="center">
          {sessions}
        </Text>
      </ChoiceTile>
    );
  }

  return (
    <BottomSheet
      visible
      title="Go to a month"
      onClose={onClose}
      footer={
        until ? (
          <Button label="Back to the latest" variant="secondary" onPress={() => onPick()} />
        ) : null
      }
    >
      <Field label="Year">
        <Row wrap role="radiogroup" aria-label="Year">
          {years.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={each}
              selected={each === year}
              onPress={() => setYear(each)}
              style={styles.year}
            />
          ))}
        </Row>
      </Field>
      <Field label="Month">
        {MONTH_ROWS.map((row) => (
          <Row key={row[0]} align="stretch">
            {row.map((number) => tile(`${year}-${number}`))}
          </Row>
        ))}
      </Field>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Five to a row.
  year: { minWidth: '18%' },
});
