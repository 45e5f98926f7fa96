import { setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

const buy = (phone, receipt) => phone.post('/membership').send({ receipt });

test('a confirmed purchase makes a member until the store’s date', async () => {
  const reply = await buy(await backend.signIn(), 'dev:2027-02-07T12:00:00Z');

  expect(reply.body).toMatchObject({
    entitlementActive: true,
    entitlementExpiresAt: '2027-02-07T12:00:00.000Z',
  });
});

test('a membership lapses when its date comes', async () => {
  const phone = await backend.signIn();
  await buy(phone, 'dev:2027-02-07T12:00:00Z').expect(200);

  backend.now = new Date('2027-02-07T12:00:00Z');

  expect((await phone.get('/me')).body.entitlementActive).toBe(false);
});

test('a refused receipt leaves a membership as it was', async () => {
  const phone = await backend.signInMember();

  await buy(phone, 'made up').expect(402);

  expect((await phone.get('/me')).body.entitlementActive).toBe(true);
});
