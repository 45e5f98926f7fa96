import type { SetLog } from '@plimsoll/training';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../../context/useRecords';
import { Row, surfaces, Touchable } from '../../../ui';
import { describeSet } from '../../exercises/exerciseWords';
import type { ShownLift } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';
import { setFieldsOf } from '../setFields';
import { EditSetSheet } from '../sheets/EditSetSheet';
import { Cell, placeCells, rowStyles, SetColumns, type SetPlace } from './SetColumns';
import { Tick } from './Tick';

interface LoggedSetProps extends ShownLift {
  place: SetPlace;
  set: SetLog;
}

/** A tap on its numbers edits it, and one on its tick takes it back. */
export function LoggedSet({ liftIndex, exercise, place, set }: LoggedSetProps) {
  const { send, attempt } = usePlayer();
  const { weightUnit } = useSettings();
  const [editing, setEditing] = useState(false);
  const { load, amount } = setFieldsOf(set, weightUnit);
  const at = { liftIndex, setIndex: place.number - 1 };
  const effort = set.rpe ? ` at RPE ${set.rpe}` : '';
  return (
    <Row style={[rowStyles.row, surfaces.tinted('progress')]}>
      <Touchable
        aria-label={`Edit set ${place.number}, ${describeSet(set, weightUnit)}${effort}`}
        onPress={() => setEditing(true)}
        style={styles.numbers}
      >
        <SetColumns
          {...placeCells(place, 'progress')}
          load={<Cell text={load} />}
          amount={<Cell text={amount} />}
          rpe={<Cell text={set.rpe ?? '–'} />}
        />
      </Touchable>
      <Tick
        done
        label={`Undo set ${place.number}`}
        onPress={() => send({ type: 'undoSet', ...at })}
      />
      {editing && (
        <EditSetSheet
          title={`Set ${place.number}`}
          exercise={exercise}
          set={set}
          onSave={(edited) => attempt({ type: 'editSet', ...at, set: edited })}
          onClose={() => setEditing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  numbers: { flex: 1, flexDirection: 'row' },
});
