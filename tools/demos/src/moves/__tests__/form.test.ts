import { CATALOG } from '@plimsoll/training';
import { Line3 } from 'three';

import { demoOf, MOVES } from '..';
import { outlineOf } from '../../figure/outline';
import { cornersOf } from '../../gear/corners';
import { between, sharesIn, v } from '../../rig/space';

const MOMENTS = new Map(Object.keys(MOVES).map((id) => [id, sharesIn(16).map(demoOf(id).at)]));
const ALL = [...MOMENTS.keys()];
const BARBELL_LIFTS = CATALOG.filter(({ resistance }) => resistance === 'barbell');

/** Names each exercise in which a measure, in centimetres, passes the limit at any moment. */
function beyond(limit, measure, ids = ALL) {
  return ids.flatMap((id) => {
    const moments = MOMENTS.get(id);
    const worst = Math.max(
      ...moments.flatMap((now, step) => measure(now, moments[step - 1] ?? now)),
    );
    return worst <= limit ? [] : [`${id}: ${worst.toFixed(1)} cm`];
  });
}

const distanceToRod = (point, { from, to }) =>
  new Line3(from, to).closestPointToPoint(point, true, v(0, 0)).distanceTo(point);

const handlesIn = (gear) => gear.filter((shape) => shape.isHandle);

test('every catalog exercise has its own poses', () => {
  expect([...ALL].sort()).toEqual(CATALOG.map(({ id }) => id).sort());
});

test('bones keep their length', () => {
  const stretch = ({ root, joint, end }, upper, lower) => [
    Math.abs(root.distanceTo(joint) - upper),
    Math.abs(joint.distanceTo(end) - lower),
  ];
  const stretches = ({ body }) => [
    ...body.legs.flatMap((leg) => stretch(leg, 43, 42)),
    ...body.arms.flatMap((arm) => stretch({ ...arm, end: arm.wrist }, 30, 25)),
  ];
  expect(beyond(0.01, stretches)).toEqual([]);
});

test('feet reach the spot that they stand on', () => {
  const gaps = ({ body }) => body.legs.map(({ end, pose }) => end.distanceTo(pose.ankle));
  expect(beyond(0.3, gaps)).toEqual([]);
});

test('a foot on the floor does not slide', () => {
  const slides = (now, before) =>
    [0, 1]
      .map((side) => [now, before].map(({ body }) => body.legs[side].sole.origin))
      .filter((balls) => balls.every(({ y }) => y < 0.02))
      .map(([ball, earlier]) => ball.distanceTo(earlier));
  expect(beyond(0.3, slides)).toEqual([]);
});

test('hands reach what they hold or lean on', () => {
  const gaps = ({ body }) => body.arms.map(({ end, pose }) => end.distanceTo(pose.hand));
  expect(beyond(0.3, gaps)).toEqual([]);
});

test('a hand flat on the floor does not slide', () => {
  const slides = (now, before) =>
    [0, 1].map((side) => now.body.arms[side].wrist.distanceTo(before.body.arms[side].wrist));
  const onHands = ALL.filter((id) => id.endsWith('push-up') || id === 'plank');
  expect(beyond(0.3, slides, onHands)).toEqual([]);
});

test('hands do not slide along a barbell', () => {
  const width = ({ body: { arms } }) => arms[0].end.distanceTo(arms[1].end);
  const ids = BARBELL_LIFTS.map(({ id }) => id);
  expect(beyond(0.1, (now, before) => Math.abs(width(now) - width(before)), ids)).toEqual([]);
});

test('every fist stays closed on a handle', () => {
  const gaps = ({ body, gear }) =>
    body.arms
      .filter(({ pose }) => !pose.open)
      .map(({ end }) =>
        Math.min(...handlesIn(gear).map((rod) => distanceToRod(end, rod) - rod.radius)),
      );
  expect(beyond(0, gaps)).toEqual([]);
});

test('a dumbbell cupped in open hands moves with them', () => {
  const reach = ({ body, gear }) => distanceToRod(body.arms[0].wrist, handlesIn(gear)[0]);
  const cupped = ['goblet-squat', 'dumbbell-glute-bridge', 'overhead-triceps-extension'];
  expect(beyond(0.05, (now, before) => Math.abs(reach(now) - reach(before)), cupped)).toEqual([]);
});

test('the body never passes through the floor', () => {
  const depth = ({ body }) => -Math.min(...outlineOf(body).map(({ y }) => y));
  expect(beyond(1, depth)).toEqual([]);
});

test('equipment never passes through the floor', () => {
  expect(
    beyond(0.3, ({ gear }) => -Math.min(...gear.flatMap(cornersOf).map(({ y }) => y))),
  ).toEqual([]);
});

test('standing barbell lifts keep the bar over mid-foot', () => {
  const standingLifts = BARBELL_LIFTS.filter(
    ({ compound, equipment }) => compound && !equipment.includes('bench'),
  ).map(({ id }) => id);
  const drift = ({ body, gear }) => {
    const [{ end: ankle, sole }] = body.legs;
    return Math.abs(handlesIn(gear)[0].from.x - between(ankle, sole.origin).x);
  };
  expect(standingLifts).toEqual(
    expect.arrayContaining(['back-squat', 'deadlift', 'overhead-press']),
  );
  expect(beyond(5, drift, standingLifts)).toEqual([]);
});

test('deadlifts start with the weight on the floor', () => {
  const heights = ['deadlift', 'sumo-deadlift', 'kettlebell-deadlift'].map((id) =>
    Math.min(
      ...demoOf(id)
        .at(0)
        .gear.flatMap(cornersOf)
        .map(({ y }) => y),
    ),
  );
  expect(Math.max(...heights)).toBeLessThan(0.5);
});

test('an inverted row finishes with the bar on the chest', () => {
  const { body, gear } = demoOf('inverted-row').at(1);
  const breastbone = body.trunk.at(35, 12);
  expect(distanceToRod(breastbone, handlesIn(gear)[0])).toBeLessThan(4);
});

test('a pike push-up keeps the elbows well off the floor', () => {
  const heights = MOMENTS.get('pike-push-up').map(({ body }) => body.arms[0].joint.y);
  expect(Math.min(...heights)).toBeGreaterThan(20);
});

test('a padded bench or seat is shown only where the exercise needs one', () => {
  const padded = ['bench', 'machines', 'cables'];
  const needNone = CATALOG.filter(
    ({ equipment }) => !equipment.some((item) => padded.includes(item)),
  );
  const showsOne = (id) => MOMENTS.get(id)[0].gear.some(({ finish }) => finish === 'pad');
  expect(needNone.map(({ id }) => id).filter(showsOne)).toEqual([]);
});
