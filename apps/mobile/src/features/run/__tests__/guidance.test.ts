import { upcomingCues } from '../guidance/runCues';
import { withoutGps, withPain, withStepSkipped } from '../guidance/stepChanges';
import { launch, startRun } from './runningPhone';

/** 400 m to warm up, 2 × 400 m fast with 200 m between, and 600 m to cool down. */
const INTERVALS = {
  kind: 'interval',
  distanceKm: 2,
  intervals: { count: 2, fastM: 400, recoveryM: 200 },
};
/** Four minutes to warm up, twelve easy and four to cool down. */
const TWENTY_MINUTES = { kind: 'easy', minutes: 20 };

const firstSentences = ({ speech }) => speech.said.map((text) => text.split('.')[0]);

describe('cues', () => {
  test('every step and split of an interval run is said once, in order', async () => {
    const { phone, runFor } = await startRun({ target: INTERVALS });
    await runFor(620);
    expect(firstSentences(phone)).toEqual([
      'Warm up',
      'Run fast, 1 of 2',
      'Recover',
      'Run fast, 2 of 2',
      '1 kilometre in 5 minutes',
      'Cool down',
      'All steps done',
      '2 kilometres in 10 minutes',
    ]);
  });

  test('with the voice off, a cue only vibrates', async () => {
    const { phone } = await startRun({ target: INTERVALS, settings: { voiceCues: false } });
    expect([phone.speech.said, phone.device.seen.vibrations]).toEqual([[], ['alert']]);
  });

  test('with vibration off, a cue is only said', async () => {
    const { phone } = await startRun({ target: INTERVALS, settings: { hapticCues: false } });
    expect([firstSentences(phone), phone.device.seen.vibrations]).toEqual([['Warm up'], []]);
  });

  test.each([
    { permission: 'granted', vibrations: [] },
    { permission: 'denied', vibrations: ['alert'] },
  ])(
    'a locked phone buzzes once a step, with alerts $permission',
    async ({ permission, vibrations }) => {
      const { phone, runFor } = await startRun({ target: INTERVALS });
      phone.push.permission.setState(permission);
      phone.device.foreground.setState(false);
      await runFor(130);
      expect(phone.device.seen.vibrations.slice(1)).toEqual(vibrations);
    },
  );

  test('a pause and a resume are said', async () => {
    const { phone, send } = await startRun();
    await send('pause');
    await send('resume');
    expect(phone.speech.said).toEqual(['Run paused.', 'Run resumed.']);
  });

  test('a relaunch does not repeat the current step', async () => {
    const { phone, runFor } = await startRun({ target: INTERVALS });
    await runFor(30);
    await (await launch(phone)).runFor(30);
    expect(firstSentences(phone)).toEqual(['Warm up']);
  });

  test('steps that passed while the app slept are not read out late', async () => {
    const { phone, wait } = await startRun({ target: TWENTY_MINUTES, usesGps: false });
    await wait(17 * 60);
    expect(firstSentences(phone)).toEqual(['Warm up', 'Cool down']);
  });

  test('a timed run knows when its next steps begin', async () => {
    const { phone, run, wait } = await startRun({ target: TWENTY_MINUTES, usesGps: false });
    await wait(60);
    const now = phone.clock.now();
    expect(upcomingCues(run(), now).map(({ at, cue }) => [(at - now) / 60_000, cue.title])).toEqual(
      [
        [3, 'Run easy'],
        [15, 'Cool down'],
        [19, 'All steps done'],
      ],
    );
  });
});

describe('pace', () => {
  test.each([
    [260, 'tooFast'],
    [295, 'onPace'],
    [330, 'tooSlow'],
  ])('for a 25-minute 5 km runner, a repeat at %i s a km is %s', async (pace, verdict) => {
    const { change, runFor, view } = await startRun({ target: INTERVALS });
    await change(withStepSkipped);
    await runFor(60, pace);
    expect(view().verdict).toBe(verdict);
  });

  test('a slow warm-up is not hurried', async () => {
    const { runFor, view } = await startRun({ target: INTERVALS });
    await runFor(60, 540);
    expect(view().verdict).toBeNull();
  });
});

describe('changes on the way', () => {
  const walkForKnee = (run, now) => withPain(run, 'knee', 'walk', now);

  test('skipping the warm-up starts a whole first repeat', async () => {
    const { change, runFor, view } = await startRun({ target: INTERVALS });
    await runFor(30);
    await change(withStepSkipped);
    expect(view().current).toMatchObject({ step: { role: 'fast' }, left: 400 });
  });

  test('going on without GPS turns the 200 m left of a step into time', async () => {
    const { change, runFor, view } = await startRun({ target: INTERVALS });
    await runFor(60);
    await change(withoutGps);
    expect(view().current).toMatchObject({ step: { measure: 'seconds' }, left: 80 });
  });

  test('going on without GPS keeps the distance so far', async () => {
    const { change, runFor, wait, finish } = await startRun();
    await runFor(300);
    await change(withoutGps);
    await wait(2400);
    expect(await finish()).toMatchObject({
      durationSec: 2700,
      run: { distanceKm: 1, gapSec: 2400 },
    });
  });

  test('walking for pain leaves no repeat to run', async () => {
    const { change, view } = await startRun({ target: INTERVALS });
    await change(walkForKnee);
    expect(view().current).toMatchObject({ step: { effort: 'walk' }, next: null });
  });

  test('a run that hurt says so in its notes, and later targets pass over it', async () => {
    const { change, runFor, finish } = await startRun({ target: INTERVALS });
    await runFor(90);
    await change(walkForKnee);
    expect(await finish()).toMatchObject({ notes: 'Knee hurt at 1:30.', planned: { cut: true } });
  });
});
