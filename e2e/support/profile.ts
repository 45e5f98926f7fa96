import { waitFor } from '@testing-library/react-native';

import { aTrainee, entriesOf } from '../../dev/sample';
import { openApp, tap, type } from './screens';

/** Opens Profile for a trainee with these overrides. */
export async function openProfile(trainee = {}) {
  const opened = await openApp({ entries: entriesOf(aTrainee(trainee)) });
  await tap('Profile tab', /button|tab/);
  return { ...opened, trainee: () => opened.account.records.state.getState().trainee };
}

/** Exports the account, and reads the file that reached the share sheet. */
export async function exportData(phone) {
  await tap('Export data');
  await tap('Share JSON file');
  await waitFor(() => expect(phone.files.shared).toHaveLength(1));
  return JSON.parse(phone.files.shared[0].text);
}

export async function deleteAccount() {
  await tap('Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete my account');
}
