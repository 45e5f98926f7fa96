import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../DateTimePicker';

jest.mock('@expo/ui/community/datetime-picker', () => 'SystemPicker');

function pickOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const onPick = jest.fn();
  render(
    <DateTimePicker title="Date" mode="date" value={1000} onPick={onPick} onClose={jest.fn()} />,
  );
  fireEvent(screen.UNSAFE_getByType('SystemPicker'), 'valueChange', {}, new Date(2000));
  return onPick;
}

test("Android's dialog answers as it is confirmed", () => {
  expect(pickOn('android').mock.calls).toEqual([[2000]]);
});

test('the picker of iOS answers once, on Done', async () => {
  const onPick = pickOn('ios');
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
  expect(onPick.mock.calls).toEqual([[2000]]);
});
