import { MAX_NOTES, type Session } from '@plimsoll/training';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme/tokens';
import { Input } from '../../ui';
import { useOnLeaving } from '../forms/useOnLeaving';
import { useSessionEdit } from './savedSession';

/** A saved session's notes. They save themselves on leaving the field, the screen or the app. */
export function NotesField({ session }: { session: Session }) {
  const { mutate: edit } = useSessionEdit(session.id);
  const [typed, setTyped] = useState<string>();
  // Read as the screen closes, when no render is left to carry the state.
  const lastTyped = useRef(typed);

  function save() {
    if (lastTyped.current === undefined) return;
    edit((saved) => {
      const notes = lastTyped.current?.trim() || undefined;
      return notes === saved.notes ? saved : { ...saved, notes };
    });
  }
  useOnLeaving(save);

  return (
    <Input
      label="Notes"
      hideLabel
      placeholder="Add a note"
      multiline
      maxLength={MAX_NOTES}
      value={typed ?? session.notes ?? ''}
      onChangeText={(text) => {
        lastTyped.current = text;
        setTyped(text);
      }}
      onBlur={save}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.target, maxHeight: 3 * sizes.target },
});
