import { fireEvent, screen } from '@testing-library/react-native';

import { DateTimePicker } from '../../dev/fakes/DateTimePicker';
import { aTrainee, entriesOf } from '../../dev/sample';
import { aSignedInPhone } from './phones';
import { launch, settle } from './screens';

/** Opens Progress for a trainee built from `overrides`, or for the `entries` among the options. */
export async function openProgress(overrides = {}, options = {}) {
  const phone = await aSignedInPhone({ entries: entriesOf(aTrainee(overrides)), ...options });
  const account = await (await launch({ ...phone, DateTimePicker })).account();
  const tab = await screen.findByLabelText('Progress tab');
  await settle(() => void fireEvent.press(tab));
  return { phone, account, saved: () => account.records.state.getState().history.flat() };
}
