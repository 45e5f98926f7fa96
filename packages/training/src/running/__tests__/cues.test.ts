import { fixesOf } from '../../../../../dev/routes';
import {
  advanceSplits,
  NEW_TRACK,
  NO_SPLITS,
  recordFixes,
  splitCue,
  stepCue,
  type RunStep,
} from '..';

const repeat: RunStep = {
  role: 'fast',
  effort: 'fast',
  measure: 'metres',
  amount: 400,
  repeat: { number: 2, of: 6 },
};
const jog: RunStep = { role: 'jog', effort: 'easy', measure: 'seconds', amount: 90 };

function splitAfter(metres: number, unit) {
  const run = { startedAt: 0, pauses: [], track: NEW_TRACK };
  const { points } = recordFixes(run, fixesOf({ metres, secPerKm: 310 }), Infinity);
  return splitCue(advanceSplits(NO_SPLITS, points, unit), unit);
}

test('a repeat is announced with its number, length and pace', () => {
  expect(stepCue(repeat, 'km', 1500)).toEqual({
    title: 'Run fast, 2 of 6',
    body: '400 m · 4:45–5:03 /km',
    speech: 'Run fast, 2 of 6. 400 metres. Aim for about 4 minutes 54 seconds a kilometre.',
  });
});

test('without a recent best the effort is put in words', () => {
  expect(stepCue(jog, 'km', null).speech).toBe(
    'Jog. 1 minute 30 seconds. Slow enough to talk in sentences.',
  );
});

test('the end of the last step is announced', () => {
  expect(stepCue(undefined, 'km', null).title).toBe('All steps done');
});

test('a split gives the total and the last kilometre', () => {
  expect(splitAfter(2100, 'km')).toEqual({
    title: '2 km in 10:20',
    body: 'Last kilometre 5:10',
    speech: '2 kilometres in 10 minutes 20 seconds. Last kilometre, 5 minutes 10 seconds.',
  });
});

test('the first mile says its time only once', () => {
  expect(splitAfter(1700, 'mi').speech).toBe('1 mile in 8 minutes 19 seconds.');
});
