import { randomUUID } from 'node:crypto';

import { aCheckIn, aLift, aTrainee, aWorkout, entriesOf } from '../../../../../dev/sample';
import { asRecord, atOnce, setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();
const TODAY = '2027-01-07';

const benchOn = (day, loadKg) => ({
  kind: 'session',
  body: aWorkout({ day, lifts: [aLift('bench-press', { loadKg })] }),
});

async function aMember(...entries) {
  const phone = await backend.signInMember();
  const trainee = aTrainee({ startDate: TODAY, answers: { weekdays: [2, 4, 6] } });
  await phone.save(...entriesOf(trainee), ...entries);
  return phone;
}

const ask = (phone, text, extra = {}) => phone.post('/coach/messages').send({ text, ...extra });

async function aMemberAtTheLimit(extra = {}) {
  const phone = await backend.signInMember();
  await ask(phone, 'hi', extra);
  await backend.pool.query('UPDATE coach_exchanges SET number_in_day = 50 WHERE user_id = $1', [
    phone.user.id,
  ]);
  return phone;
}

describe('what a reply is based on', () => {
  test('text alone is answered from synced training', async () => {
    const phone = await aMember(benchOn('2027-01-05', 60));
    const { body } = await ask(phone, 'what did I bench last time');
    expect(body.reply.text).toBe('Your last bench press was on Tuesday: 60 kg × 5, 5, 5 at RPE 7.');
  });

  test('a check-in that has not synced yet counts', async () => {
    const phone = await aMember();
    const checkIn = aCheckIn({ date: TODAY, pain: 4, painAreas: ['knee'] });
    const records = [asRecord({ kind: 'checkIn', body: checkIn })];
    const { body } = await ask(phone, 'why is today lighter', { records });
    expect(body.reply.text).toMatch(/is Conservative.*knee/i);
  });

  test('a deletion that has not synced yet counts', async () => {
    const mistake = benchOn('2027-01-06', 600);
    const phone = await aMember(benchOn('2027-01-05', 60), mistake);
    const { body } = await ask(phone, 'best bench ever', {
      records: [asRecord(mistake, { version: 2, body: null })],
    });
    expect(body.reply.text).toContain('Your best bench press is 60 kg × 5');
  });

  test('a record from years before the recent months is found', async () => {
    const recent = ['2026-10-05', '2026-11-05', '2026-12-05', '2027-01-05'];
    const phone = await aMember(
      benchOn('2019-03-04', 100),
      ...recent.map((day) => benchOn(day, 60)),
    );
    const { body } = await ask(phone, 'best bench ever');
    expect(body.reply.text).toContain('100 kg × 5 on 4 Mar 2019');
  });

  test('today is the trainee’s own day', async () => {
    const { body } = await ask(await aMember(), 'what’s on today', { utcOffsetMinutes: 13 * 60 });
    expect(body.reply.day).toBe('2027-01-08');
  });

  test('a follow-up builds on the message before it', async () => {
    const phone = await aMember(benchOn('2027-01-05', 60));
    await ask(phone, 'what’s my squat pr');
    const { body } = await ask(phone, 'and bench?');
    expect(body.reply.text).toContain('Your best bench press is 60 kg × 5');
  });
});

describe('the conversation', () => {
  test('comes back on a new phone, newest first', async () => {
    const phone = await aMember();
    await ask(phone, 'thanks');
    const { body } = await (await backend.signIn(phone.user.email)).get('/coach/messages');
    expect(body.messages.map(({ role, text }) => [role, text])).toEqual([
      ['coach', 'I’m here whenever you need me.'],
      ['user', 'thanks'],
    ]);
  });

  test('is paged back to its start', async () => {
    const phone = await backend.signInMember();
    await ask(phone, 'the first');
    await atOnce(20, () => ask(phone, 'hi'));
    const { older } = (await phone.get('/coach/messages')).body;
    const { body } = await phone.get(`/coach/messages?before=${older}`);
    expect(body).toMatchObject({
      messages: [{ role: 'coach' }, { text: 'the first' }],
      older: null,
    });
  });

  test('is seen by nobody else', async () => {
    await ask(await aMember(), 'hi');
    expect((await (await aMember()).get('/coach/messages')).body.messages).toEqual([]);
  });

  test('a retry gets the first reply and uses up no message', async () => {
    const phone = await aMember();
    const id = randomUUID();
    const [first, again] = await atOnce(2, () => ask(phone, 'hi', { id }));
    expect(again.body).toEqual({
      ...first.body,
      allowance: { left: 49, resetsAt: '2027-01-08T00:00:00.000Z' },
    });
  });

  test.each([
    [' ', 'text: Type a message'],
    ['a'.repeat(2001), 'text: Use at most 2000 characters'],
  ])('an empty or overlong message is refused (%#)', async (text, message) => {
    expect(await ask(await aMember(), text)).toMatchObject({ status: 400, body: { message } });
  });

  test('a NUL or half an emoji does not lose the message', async () => {
    const { body } = await ask(await aMember(), 'hi\0 \ud83d');
    expect(body.message.text).toBe('hi');
  });
});

describe('the daily limit', () => {
  test('of 55 messages at once, exactly 50 are answered', async () => {
    const phone = await backend.signInMember();
    const statuses = (await atOnce(55, () => ask(phone, 'hi'))).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(50).fill(200), ...Array(5).fill(429)]);
  });

  test('message 51 is told the limit and when it resets', async () => {
    const { body } = await ask(await aMemberAtTheLimit({ utcOffsetMinutes: 330 }), 'hi');
    expect(body.message).toContain('the limit of 50 messages a day. It resets in 6 h 30 min.');
  });

  test('emergency advice comes first at message 51', async () => {
    const { body } = await ask(await aMemberAtTheLimit(), 'I have chest pain running');
    expect(body.message).toMatch(/^Seek medical care/);
  });

  test('it resets at the trainee’s midnight', async () => {
    const phone = await aMemberAtTheLimit({ utcOffsetMinutes: 330 });
    backend.now = new Date('2027-01-07T18:30:00Z');
    expect((await ask(phone, 'hi')).body.allowance.left).toBe(49);
  });

  test('claiming another day resets nothing', async () => {
    const claim = { today: '2027-01-08', utcOffsetMinutes: 14 * 60 };
    expect((await ask(await aMemberAtTheLimit(), 'hi', claim)).status).toBe(429);
  });

  test('claiming that midnight is near does not cut the next day short', async () => {
    const phone = await aMemberAtTheLimit();
    backend.now = new Date('2027-01-08T09:59:00Z');
    const { body } = await ask(phone, 'hi', { utcOffsetMinutes: 14 * 60 });
    expect(body.allowance.resetsAt).toBe('2027-01-08T23:00:00.000Z');
  });
});

describe('without a membership', () => {
  test('a message is refused', async () => {
    expect((await ask(await backend.signIn(), 'hi')).status).toBe(402);
  });

  test('emergency advice still comes first', async () => {
    const { body } = await ask(await backend.signIn(), 'I fainted');
    expect(body.message).toMatch(/^Seek medical care/);
  });
});
