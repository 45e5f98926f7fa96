import {
  exerciseById,
  formatRecord,
  liftProgression,
  type Day,
  type History,
  type LiftRecord,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { Card, Row, Stack, Text, useLargeText } from '../../../ui';
import { Sparkline } from '../charts/Sparkline';
import { shortDate } from '../dayWords';
import { shortBasis } from './recordWords';

const OUTINGS_SKETCHED = 12;

interface LiftRecordRowProps {
  record: LiftRecord;
  history: History;
  today: Day;
}

export function LiftRecordRow({ record, history, today }: LiftRecordRowProps) {
  const navigation = useNavigation();
  const { ownExercises, settings } = useTrainee();
  const largeText = useLargeText();
  const { exerciseId, kind, day } = record;
  const latest = liftProgression(history, exerciseId, kind).slice(-OUTINGS_SKETCHED);
  const { name } = exerciseById(exerciseId, ownExercises);
  const best = formatRecord(record, settings.weightUnit);
  const basis = `${shortBasis(record, settings.weightUnit)} · ${shortDate(day, today)}`;
  return (
    <Card
      aria-label={`${name}, ${best}, ${basis}`}
      padding="md"
      onPress={() => navigation.navigate('LiftRecord', { exerciseId, kind })}
    >
      <Row>
        <Stack gap="none" grow>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" tone="muted">
            {basis}
          </Text>
        </Stack>
        {!largeText && <Sparkline values={latest.map(({ value }) => value)} />}
        <Text variant="h3" align="right" tabular style={styles.value}>
          {best}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Lines the sparklines up.
  value: { minWidth: 72 },
});
