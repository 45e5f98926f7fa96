import { createApi } from '@plimsoll/mobile/src/api/client';
import { screen } from '@testing-library/react-native';

import { signInThroughInbox } from '../../dev/fakes/testLogin';
import { aLift, aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aNewEmail, aPhone, aSignedInPhone } from '../support/phones';
import { launch, settle, tap } from '../support/screens';
import { finishEarly, logSet, openPlayer } from '../support/workouts';

test('a launch that cannot read a month offers to fetch it again', async () => {
  const phone = await aSignedInPhone({ entries: entriesOf(aTrainee({ sessions: [aWorkout()] })) });
  phone.storage.values.set(`${phone.userId}/month/2027-01`, '[{"kind":"sess');
  await launch(phone);

  await tap('Repair this phone’s copy');
  await tap('Drop it and fetch again');
  expect(await screen.findByLabelText('Today tab')).toBeVisible();
});

test('training left from an earlier account can be kept in the new one', async () => {
  const phone = aPhone();
  const email = aNewEmail();
  const server = aPhone().network;
  const { auth, account } = await launch(phone);
  const signIn = () => signInThroughInbox(createApi(server), email);

  await settle(() => phone.network.online.setState(false));
  await settle(async () => auth.signIn(await signIn()));
  const earlier = await account();
  await settle(() => earlier.records.save([{ kind: 'session', body: aWorkout({ id: 'kept' }) }]));
  await settle(() => auth.signOut(earlier));
  await createApi(server, (await signIn()).token)('DELETE', '/account');

  await settle(async () => auth.signIn(await signIn()));
  await tap('Keep my training');
  expect(await (await account()).records.readAll()).toMatchObject([{ id: 'kept' }]);
});

test('a sign-in that expires during a workout lasts until its summary is closed', async () => {
  const { exerciseId, target } = aLift('back-squat');
  const { phone, account } = await openPlayer([{ exerciseId, target }]);
  await logSet(phone, 1);
  await phone.server('POST', '/auth/sign-out');
  await finishEarly();
  await settle(() => account.api('GET', '/me').catch(() => undefined));
  expect(await screen.findByText('Full body done')).toBeVisible();

  await tap('Save workout');
  expect(await screen.findByText(/Your sign-in has expired/)).toBeVisible();
});
