import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { BottomSheet, Button, ConfirmDialog, Input } from '..';

function Note() {
  const [text, setText] = useState('');
  return <Input label="Note" value={text} onChangeText={setText} />;
}

function SheetWithQuestion() {
  const [editing, setEditing] = useState(true);
  const [asking, setAsking] = useState(false);
  const closeAndAsk = () => {
    setEditing(false);
    setAsking(true);
  };
  const discard = () => {
    setEditing(false);
    setAsking(false);
  };
  return (
    <>
      <BottomSheet visible={editing} title="Edit" onClose={() => setAsking(true)}>
        <Note />
        <Button label="Delete" onPress={closeAndAsk} />
      </BottomSheet>
      <ConfirmDialog
        visible={asking}
        title="Discard it?"
        message="The note will be lost."
        confirmLabel="Discard"
        onConfirm={discard}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const shownModals = () => screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible);

test('a question over a sheet shares its modal, as iOS shows only one', async () => {
  render(<SheetWithQuestion />);
  await press('Close');
  expect(screen.getByRole('heading')).toHaveTextContent('Discard it?');
  expect(shownModals()).toHaveLength(1);
});

test('a question asked as a sheet closes still appears', async () => {
  render(<SheetWithQuestion />);
  await press('Delete');
  expect(screen.getByRole('heading')).toHaveTextContent('Discard it?');
});

test('text typed in a sheet survives a cancelled question', async () => {
  render(<SheetWithQuestion />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Felt strong');
  await press('Close');
  await press('Cancel');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Felt strong');
});

test("Android's back button closes the question and leaves the sheet", async () => {
  render(<SheetWithQuestion />);
  await press('Close');
  fireEvent(shownModals()[0], 'requestClose');
  expect(screen.getByRole('heading')).toHaveTextContent('Edit');
});

test('closing a sheet and its question together leaves nothing over the screen', async () => {
  render(<SheetWithQuestion />);
  await press('Close');
  await press('Discard');
  expect(shownModals()).toHaveLength(0);
});
