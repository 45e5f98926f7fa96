import { emergencyIn, suggestedQuestions, traineeFrom } from '@plimsoll/training';

import {
  A_MONDAY,
  aCheckIn,
  aLift,
  aRun,
  aTrainee,
  aWorkout,
  sampleEntries,
} from '../../../../../dev/sample';
import { ANSWERS } from '../answers';
import { EXAMPLES } from '../understanding/examples';
import { understand } from '../understanding/understand';
import { chatWith } from './chatWith';
import heldOut from './heldOut.json';

const lifter = aTrainee({
  sessions: [
    aWorkout({ day: '2026-12-21', lifts: [aLift('back-squat', { loadKg: 100 })] }),
    aRun({ day: '2026-12-29' }),
    aWorkout({
      day: '2027-01-01',
      lifts: [aLift('bench-press'), aLift('romanian-deadlift', { loadKg: 80 })],
    }),
    aRun({ day: '2027-01-02', run: { distanceKm: 6 } }),
  ],
});
const runner = aTrainee({ answers: { goal: 'running', weeklyRunKm: 20, recent5kSec: 1500 } });

describe('understanding', () => {
  test.each([
    ['chets pain when i jog', 'emergency'],
    ['can I take ibuprofin first', 'medical'],
    ['wahts my workotu 2day', 'today'],
    ['my chest is really sore after chest day', 'recovery'],
    ['I painted all day and my wrist hurts', 'pain'],
  ])('"%s" is about %s', (text, topic) => {
    expect(understand(text).topic).toBe(topic);
  });

  describe('on messages that are not among its examples', () => {
    const read = Object.entries(heldOut).flatMap(([topic, texts]) =>
      texts.map((text) => ({ text, topic, readAs: understand(text).topic })),
    );
    const ordinary = read.filter(({ topic }) => topic !== 'emergency');

    test('every emergency is flagged', () => {
      expect(read.filter(({ topic, readAs }) => topic === 'emergency' && readAs !== topic)).toEqual(
        [],
      );
    });

    test('the phone’s rules alone flag at least 90% of emergencies', () => {
      const flagged = heldOut.emergency.filter(emergencyIn);
      expect(flagged.length / heldOut.emergency.length).toBeGreaterThanOrEqual(0.9);
    });

    test('at most 4% are false alarms', () => {
      const alarms = ordinary.filter(({ readAs }) => readAs === 'emergency');
      expect(alarms.length / ordinary.length).toBeLessThanOrEqual(0.04);
    });

    test('at least 92% get the right topic', () => {
      const right = read.filter(({ topic, readAs }) => readAs === topic);
      expect(right.length / read.length).toBeGreaterThanOrEqual(0.92);
    });
  });

  test('every intent has examples and an answer', () => {
    const answered = Object.entries(ANSWERS).flatMap(([topic, answers]) =>
      Object.keys(answers).map((intent) => `${topic}.${intent}`),
    );
    expect(new Set(EXAMPLES.map(({ topic, intent }) => `${topic}.${intent}`))).toEqual(
      new Set(answered),
    );
  });

  test('the suggested questions are understood', () => {
    const inPain = {
      ...lifter,
      checkIns: [aCheckIn({ date: '2027-01-06', pain: 4, painAreas: ['knee'] })],
    };
    const topics = suggestedQuestions(inPain, '2027-01-06').map((text) => understand(text).topic);
    expect(topics).toEqual(['pain', 'schedule', 'why', 'why', 'schedule', 'history', 'recovery']);
  });
});

describe('the trainee’s own numbers', () => {
  test('"rdl" is the Romanian deadlift', async () => {
    const { text } = await chatWith(lifter, 'what did I rdl last time');
    expect(text).toBe('Your last Romanian deadlift was last Friday: 80 kg × 5, 5, 5 at RPE 7.');
  });

  test('"squat and bench" is answered for both lifts', async () => {
    const { text } = await chatWith(lifter, 'what did I squat and bench last time');
    expect(text).toMatch(/^Your last back squat .* 100 kg .*\n\nYour last bench press .* 60 kg/);
  });

  test.each([
    ['1h15', 75],
    ['1 hr 15 mins', 75],
    ['1.5 hours', 90],
    ['an hour and a quarter', 75],
  ])('"%s" is %i minutes', async (length, minutes) => {
    const { text } = await chatWith(lifter, `I only have ${length} today`);
    expect(text).toContain(`fits in ${minutes} min`);
  });

  test.each(['how was my last workout', 'what did I do last week'])(
    '"%s" gives no time for a workout that has none',
    async (question) => {
      const sessions = [aWorkout({ day: '2026-12-29', durationSec: 0 })];
      const { text } = await chatWith(aTrainee({ sessions }), question);
      expect(text).toMatch(/3 sets and [\d,]+ kg( lifted)?\.$/);
    },
  );

  test('"last week" runs from Monday to Sunday', async () => {
    const { text } = await chatWith(lifter, 'how far did I run last week');
    expect(text).toContain('Last week you logged 2 runs: 11 km');
  });

  test('"in total last month" is last month, not all time', async () => {
    const { text } = await chatWith(lifter, 'how far did I run in total last month');
    expect(text).toContain('In December you logged 1 run: 5 km');
  });

  test('"21 dec" is a date, and no typo', async () => {
    const { text } = await chatWith(lifter, 'what did I squat on 21 dec');
    expect(text).toBe('Your back squat was on Mon 21 Dec: 100 kg × 5, 5, 5 at RPE 7.');
  });

  test('"from" one date "to" another takes in the days between', async () => {
    const { text } = await chatWith(lifter, 'how far did I run from 27 dec to 1 jan');
    expect(text).toContain('From Sun 27 Dec to Fri 1 Jan you logged 1 run: 5 km');
  });

  test('the longest run in December leaves out a longer one in January', async () => {
    const { text } = await chatWith(lifter, 'what was my longest run in december');
    expect(text).toContain('Your longest run was last Tuesday: 5 km');
  });

  test('two months that are named are the two compared', async () => {
    const { text } = await chatWith(lifter, 'compare my running in november and december');
    expect(text).toBe('In December you logged 1 run: 5 km. In November you logged no runs.');
  });

  test('a run logged without a distance does not slow the average pace', async () => {
    const sessions = [
      aRun({ day: '2026-12-28', durationSec: 1500 }),
      aRun({ day: '2026-12-30', run: { distanceKm: 0 } }),
      aRun({ day: '2027-01-01', durationSec: 1800 }),
    ];
    const { text } = await chatWith(aTrainee({ sessions }), 'what is my average pace lately');
    expect(text).toContain('You averaged 5:30 /km over 2 runs');
  });

  test('a record comes with its estimated max', async () => {
    const { text } = await chatWith(lifter, 'what’s my squat pr');
    expect(text).toBe(
      'Your best back squat is 100 kg × 5 on Mon 21 Dec, an estimated one-rep max of 116.7 kg.',
    );
  });

  test('a trainee in miles is answered in miles', async () => {
    const inMiles = { ...lifter, settings: { ...lifter.settings, distanceUnit: 'mi' } };
    expect((await chatWith(inMiles, 'how far did I run last week')).text).toContain('6.8 mi');
  });

  test('their own exercise is known by name', async () => {
    const own = {
      id: 'own',
      name: 'Zercher lift',
      pattern: 'squat',
      resistance: 'barbell',
      measure: 'reps',
      perSide: false,
    };
    const trainee = aTrainee({
      ownExercises: [own],
      sessions: [aWorkout({ lifts: [aLift('own')] })],
    });
    expect((await chatWith(trainee, 'what’s my best zercher lift')).text).toContain(
      'is 60 kg × 5 today',
    );
  });

  test('a goal time is set against the race estimate', async () => {
    const { text } = await chatWith(runner, 'could I break 24 minutes for 5k');
    expect(text).toContain('Finishing in 24:00 takes 4:48 /km, so you have 1:00 to find.');
  });

  test('on a rest day it sees the swap that Today shows', async () => {
    const checkIns = [aCheckIn({ date: '2027-01-05', pain: 3, painAreas: ['knee'] })];
    const { text } = await chatWith(
      { ...lifter, checkIns },
      'why were my squats swapped',
      '2027-01-05',
    );
    expect(text).toContain('Replaces back squat because of knee pain 3/5');
  });

  test('a lighter day shows each load before and after', async () => {
    const { facts } = await chatWith(
      { ...lifter, dayChoices: [{ date: A_MONDAY, easier: true }] },
      'why is today lighter',
    );
    expect(facts[0]).toEqual({ label: 'Back squat', value: '97.5 → 87.5 kg' });
  });

  test('a muscle’s volume counts only the lifts that work it', async () => {
    const { text } = await chatWith(lifter, 'how much chest volume did I do last week');
    expect(text).toBe('Last week you logged 1 chest session: 3 sets and 900 kg lifted.');
  });

  test('a trend outlasts a month off', async () => {
    const sessions = [
      aWorkout({ day: '2026-10-01', lifts: [aLift('back-squat', { loadKg: 100 })] }),
      aWorkout({ day: '2026-11-01', lifts: [aLift('back-squat', { loadKg: 110 })] }),
    ];
    const { text } = await chatWith(aTrainee({ sessions }), 'am I getting stronger');
    expect(text).toContain('Your back squat is up 10%');
  });

  test('a wrong premise is put right', async () => {
    expect((await chatWith(lifter, 'why is today conservative')).text).toContain(
      'is Hold, not Conservative',
    );
  });
});

test('a stand-in for "barbell row" may use the rest of the gym', async () => {
  const { facts } = await chatWith(lifter, 'alternative to barbell rows?');
  expect(facts).toContainEqual({ label: 'Seated cable row', value: 'Cables' });
});

test('being busy on a rest day moves nothing', async () => {
  const { text } = await chatWith(lifter, 'can’t get to the gym tomorrow');
  expect(text).toContain('Nothing is waiting tomorrow');
});

test('asking for a rest day’s workout does not move today’s', async () => {
  expect((await chatWith(lifter, 'can I do tuesdays workout today')).actions).toEqual([]);
});

test('a lifter who asks why their run is shorter hears that they have none', async () => {
  expect((await chatWith(lifter, 'why is my run shorter')).text).toBe('Your program has no runs.');
});

test('a finished program has no week to show', async () => {
  const skipped = runner.program.sessions.map(({ id }) => id);
  const finished = { ...runner, schedule: { ...runner.schedule, skipped } };
  const { text } = await chatWith(finished, 'what does my week look like');
  expect(text).toContain('You have reached the end of this program');
});

test('a hurt muscle gets no swap, since a stand-in would work it too', async () => {
  const { actions } = await chatWith(lifter, 'I tweaked my hamstring on rdls');
  expect(actions).toEqual([{ type: 'goEasier', label: 'Go easier today' }]);
});

test('when unsure, the coach says so and offers three guesses', async () => {
  const reply = await chatWith(lifter, 'second one on the left maybe');
  expect([reply.text.slice(0, 12), reply.suggestions.length]).toEqual(['I’m not sure', 3]);
});

describe('follow-ups', () => {
  test('"and squats?" asks the same of another lift', async () => {
    const { text } = await chatWith(lifter, ['what did I bench last time', 'and squats?']);
    expect(text).toContain('Your last back squat was on Mon 21 Dec: 100 kg');
  });

  test('"what about december" keeps to running', async () => {
    const { text } = await chatWith(lifter, ['how far did I run last week', 'what about december']);
    expect(text).toContain('In December you logged 1 run: 5 km');
  });

  test('"it" is the lift just spoken of', async () => {
    const { actions } = await chatWith(lifter, ['what’s my squat pr', 'How do I do it?']);
    expect(actions).toMatchObject([{ type: 'openExercise', exerciseId: 'back-squat' }]);
  });
});

describe('buttons', () => {
  test.each([
    ['I only have half an hour', { type: 'shorten', minutes: 30 }],
    ['I only have twenty five minutes', { type: 'shorten', minutes: 25 }],
    ['I’m exhausted', { type: 'goEasier' }],
    ['can I do leg press instead of squats', { type: 'swap', from: 'back-squat', to: 'leg-press' }],
    ['the squat rack is taken', { type: 'swap', from: 'back-squat', to: 'leg-press' }],
    ['can I use dumbbells for bench', { type: 'swap', to: 'dumbbell-bench-press' }],
    ['make today easier', { type: 'goEasier' }],
    ['I only have dumbbells today', { type: 'useEquipment', equipment: ['dumbbells'] }],
    ['can I move today to tomorrow', { type: 'move', to: '2027-01-05' }],
    ['I can’t train on friday', { type: 'move', to: '2027-01-09' }],
    ['I’ve got the flu', { type: 'pause', cause: 'illness' }],
    ['show my last run', { type: 'openFinished', sessionId: 'run-2027-01-02' }],
  ])('"%s" gets one that does it', async (text, action) => {
    expect((await chatWith(lifter, text)).actions).toContainEqual(expect.objectContaining(action));
  });
});

test.each([
  [
    'a new trainee with no equipment',
    aTrainee({ answers: { location: 'outdoor', goal: 'hybrid' } }),
  ],
  [
    'a runner who has skipped it all',
    {
      ...runner,
      schedule: { ...runner.schedule, skipped: runner.program.sessions.map(({ id }) => id) },
    },
  ],
  ['the sample trainee', traineeFrom(sampleEntries(A_MONDAY))],
])('no reply to %s has a hole in it', async (_, trainee) => {
  const personal = EXAMPLES.filter(
    ({ topic, intent }) => typeof ANSWERS[topic][intent] !== 'string',
  );
  const replies = await Promise.all(
    personal.filter((_, index) => index % 8 === 0).map(({ text }) => chatWith(trainee, text)),
  );
  expect(
    replies.filter((reply) =>
      /undefined|NaN|Infinity|false[ .]|null|\.\./.test(JSON.stringify(reply)),
    ),
  ).toEqual([]);
});
