import { setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

const submit = (path, fields) => backend.api.post(path).type('form').send(fields);

test.each([
  ['/privacy', 'show no ads'],
  ['/terms', 'not medical care'],
  ['/delete-account', 'Store billing goes on until you cancel it'],
])('%s says "%s"', async (path, words) => {
  const reply = await backend.api.get(path).expect('Content-Type', /html/);
  expect(reply.text).toContain(words);
});

test('what is typed into the form stays text', async () => {
  const reply = await submit('/delete-account', { email: '"><b>' });
  expect(reply.text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

describe('deleting an account on the web', () => {
  async function confirmWith(fields) {
    const phone = await backend.signIn();
    const { email } = phone.user;
    await submit('/delete-account', { email }).expect(200);
    const form = { email, code: backend.mail.latestCode(email), confirmation: 'DELETE', ...fields };
    const { text } = await submit('/delete-account/confirm', form);
    return { text, deleted: (await phone.get('/me')).body.code === 'account_deleted' };
  }

  test('the mailed code and the word DELETE do it', async () => {
    expect(await confirmWith({})).toEqual({
      text: expect.stringContaining('Account deleted'),
      deleted: true,
    });
  });

  test('an address with no account is told that nothing was deleted', async () => {
    const email = 'nobody@example.com';
    await submit('/delete-account', { email });
    const form = { email, code: backend.mail.latestCode(email), confirmation: 'DELETE' };

    expect((await submit('/delete-account/confirm', form)).text).toContain('Nothing was deleted');
  });

  test.each([
    [{ code: '000000' }, 'That is not the code'],
    [{ confirmation: 'yes' }, 'Type DELETE, in capitals'],
  ])('%j keeps the account, and says why', async (fields, words) => {
    expect(await confirmWith(fields)).toEqual({
      text: expect.stringContaining(words),
      deleted: false,
    });
  });
});
