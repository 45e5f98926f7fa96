import type { Exercise, WeightUnit } from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../../theme/tokens';
import { Row, surfaces } from '../../../ui';
import type { SetAim } from '../activeWorkout';
import { setFieldsOf } from '../setFields';
import { setHeadings } from '../setLabels';
import { Cell, placeCells, rowStyles, SetColumns, type SetPlace } from './SetColumns';

export function HeadingRow({ exercise, unit }: { exercise: Exercise; unit: WeightUnit }) {
  const { load, amount } = setHeadings(exercise, unit);
  const heading = (text: string) => <Cell text={text} variant="tiny" tone="muted" />;
  return (
    <Row aria-hidden style={[rowStyles.row, surfaces.clear, styles.heading]}>
      <SetColumns
        number={heading('Set')}
        last={heading('Last time')}
        load={heading(load)}
        amount={heading(amount)}
        rpe={heading('RPE')}
      />
      <View style={rowStyles.tickRoom} />
    </Row>
  );
}

interface LaterSetProps {
  place: SetPlace;
  aim: SetAim;
  unit: WeightUnit;
}

export function LaterSet({ place, aim, unit }: LaterSetProps) {
  const { load, amount } = setFieldsOf(aim, unit);
  return (
    <Row
      accessible
      aria-label={`Set ${place.number}, still to do`}
      style={[rowStyles.row, surfaces.outlined(), styles.later]}
    >
      <SetColumns
        {...placeCells(place, 'muted')}
        load={<Cell text={load || '–'} tone="muted" />}
        amount={<Cell text={amount} tone="muted" />}
        rpe={null}
      />
      <View style={rowStyles.tickRoom} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 0 },
  later: { minHeight: sizes.target },
});
