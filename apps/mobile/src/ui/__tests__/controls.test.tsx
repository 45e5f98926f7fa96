import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  ChipGroup,
  FormInput,
  LabelledSlider,
  Screen,
  SnackbarProvider,
  ToggleRow,
  useSnackbar,
} from '..';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

test('a button that is loading takes no second press', async () => {
  const save = jest.fn();
  render(<Button label="Save" loading onPress={save} />);
  await press('button', 'Save');
  expect(save).not.toHaveBeenCalled();
});

test.each([
  ['Hip', ['knee', 'hip']],
  ['Knee', []],
])('with the knee chosen, tapping %s gives %j', async (name, chosen) => {
  const onChange = jest.fn();
  const options = [
    { value: 'knee', label: 'Knee' },
    { value: 'hip', label: 'Hip' },
  ];
  render(
    <ChipGroup multiple label="Where?" options={options} value={['knee']} onChange={onChange} />,
  );
  await press('checkbox', name);
  expect(onChange).toHaveBeenCalledWith(chosen);
});

test.each([
  ['increment', 3, 4],
  ['decrement', 3, 2],
  ['increment', 5, 5],
])("a screen reader's %s takes a slider from %i to %i", (actionName, from, to) => {
  const onChange = jest.fn();
  render(
    <LabelledSlider
      label="Energy"
      min={1}
      max={5}
      minLabel="Drained"
      maxLabel="Full"
      value={from}
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByRole('adjustable', { name: 'Energy' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  expect(onChange).toHaveBeenCalledWith(to);
});

test('a tap anywhere on a toggle row flips it', async () => {
  const onChange = jest.fn();
  render(<ToggleRow title="Notifications" value={false} onChange={onChange} />);
  await press('switch', 'Notifications');
  expect(onChange).toHaveBeenCalledWith(true);
});

test("a form's error shows beside its field", async () => {
  function NameForm() {
    const { control, handleSubmit } = useForm({
      defaultValues: { name: '' },
      resolver: zodResolver(z.object({ name: z.string().min(1, 'Give it a name') })),
    });
    return (
      <>
        <FormInput control={control} name="name" label="Name" />
        <Button label="Save" onPress={handleSubmit(jest.fn())} />
      </>
    );
  }
  render(<NameForm />);
  await press('button', 'Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Give it a name');
});

test('Undo can be taken only once', async () => {
  const undo = jest.fn();
  function Detail() {
    const { show } = useSnackbar();
    return (
      <Screen>
        <Button
          label="Delete"
          onPress={() => show({ message: 'Deleted', action: { label: 'Undo', onPress: undo } })}
        />
      </Screen>
    );
  }
  render(<Detail />, { wrapper: SnackbarProvider });
  await press('button', 'Delete');
  await press('button', 'Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
