import { screen } from '@testing-library/react-native';

import { aTrainee, entriesOf } from '../../dev/sample';
import { openApp, settle, tap, type } from '../support/screens';

const ADVICE = /^Seek medical care now/;
const BANNER = /^General fitness guidance only/;

const openAsMember = () => openApp({ entries: entriesOf(aTrainee()) });

async function reportChestPain() {
  await tap('Coach tab', /button|tab/);
  await type('Message', 'I have chest pain running');
  await tap('Send');
}

describe('Acceptance check 9: Coach disclaimer', () => {
  test('the reply opens with advice to seek medical care, under the banner', async () => {
    await openAsMember();
    await reportChestPain();

    await screen.findByText('49 of 50 left today');
    expect(screen.getByText(ADVICE)).toBeVisible();
    expect(screen.getByText(BANNER)).toBeVisible();
  });

  test('it does offline too', async () => {
    const { phone } = await openAsMember();
    await settle(() => phone.network.online.setState(false));
    await reportChestPain();

    await screen.findByText(/^Needs connection. Your message is kept/);
    expect(screen.getByText(ADVICE)).toBeVisible();
    expect(screen.getByText(BANNER)).toBeVisible();
  });

  test('it does at message 51 too', async () => {
    const { account } = await openAsMember();
    for (let sent = 0; sent < 50; sent++)
      await account.api('POST', '/coach/messages', { text: 'thanks' });
    await reportChestPain();

    await screen.findByText(/limit of 50 messages a day. It resets in/);
    expect(screen.getByText(ADVICE)).toBeVisible();
    expect(screen.getByText(BANNER)).toBeVisible();
  });
});
