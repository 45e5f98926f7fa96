import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

import { Field, Row, surfaces } from '../../../ui';
import type { CurrentSet } from '../currentSet';
import type { CurrentSetInView } from '../player/useCurrentSetInView';
import { setLabels } from '../setLabels';
import { HoldTimer } from './HoldTimer';
import { Cell, placeCells, rowStyles, SetColumns, type SetPlace } from './SetColumns';
import { SetInput } from './SetInput';
import { Tick } from './Tick';
import { TypoDialog } from './TypoDialog';
import { useSetEntry } from './useSetEntry';

export interface SetEntryHandle {
  log: (rpe?: number) => void;
}

/** How the rest of the player reaches the current set: to log it, and to scroll to it. */
export interface EntrySlot {
  ref: Ref<SetEntryHandle>;
  frame: CurrentSetInView['row'];
}

interface SetEntryProps extends EntrySlot {
  current: CurrentSet;
  place: SetPlace;
}

/** The current set. It keeps its own form, so that a keystroke renders nothing outside it. */
export function SetEntry({ ref, frame, current, place }: SetEntryProps) {
  const { form, log, doubted, ...entry } = useSetEntry(current);
  useImperativeHandle(ref, () => ({ log }));

  const { exercise, number } = current;
  const labels = setLabels(exercise);
  const { errors } = form.formState;
  const input = { control: form.control, onBlur: entry.keepTyped };
  return (
    <View {...frame}>
      <Field error={errors.load?.message ?? errors.amount?.message}>
        <Row style={[rowStyles.row, surfaces.selected('accent')]}>
          <SetColumns
            {...placeCells(place, 'accent')}
            load={<SetInput {...input} name="load" label={labels.load} />}
            amount={<SetInput {...input} name="amount" label={labels.amount} />}
            rpe={<Cell text="–" tone="muted" />}
          />
          <Tick label={`Log set ${number} without an RPE`} onPress={log} />
        </Row>
      </Field>
      {exercise.measure === 'seconds' && <HoldTimer {...entry.timer} perSide={exercise.perSide} />}
      {doubted && (
        <TypoDialog
          set={doubted}
          onConfirm={() => entry.logAsTyped(doubted)}
          onCancel={entry.dropDoubted}
        />
      )}
    </View>
  );
}
