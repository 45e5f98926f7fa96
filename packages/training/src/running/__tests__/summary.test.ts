import { block, fixesOf, parkLoop, withDrift } from '../../../../../dev/routes';
import { drawRoute, measureStretches } from '..';
import { routeSchema } from '../../model';

/** Parts are [metres, seconds a kilometre]. */
function runOf(...parts: [number, number][]) {
  let [fromM, startAt] = [0, 0];
  const fixes = parts.flatMap(([metres, secPerKm]) => {
    const part = fixesOf({ metres, secPerKm, fromM, startAt });
    [fromM, startAt] = [fromM + metres, part.at(-1).t];
    return part;
  });
  return measureStretches([fixes]).measured;
}

describe('splits and best efforts', () => {
  test('each whole kilometre has its own time', () => {
    expect(runOf([1500, 300], [1000, 200]).splits.km).toEqual([300, 250]);
  });

  test('each whole mile has its own time', () => {
    expect(runOf([3500, 300]).splits.mi).toEqual([482.8, 482.8]);
  });

  test('the fastest kilometre need not start at a split', () => {
    const { bestEfforts } = runOf([450, 360], [1100, 240], [700, 360]);
    expect(bestEfforts).toEqual([{ distanceKm: 1, seconds: 240 }]);
  });

  test('a run shown as 5.00 km has a 5 km time', () => {
    expect(runOf([4997, 300]).bestEfforts).toContainEqual({ distanceKm: 5, seconds: 1500 });
  });

  test('no best effort spans a pause', () => {
    const halves = [
      fixesOf({ metres: 600 }),
      fixesOf({ metres: 600, fromM: 600, startAt: 200_000 }),
    ];
    expect(measureStretches(halves).measured.bestEfforts).toEqual([]);
  });

  test('driving home with the run still going sets no record', () => {
    expect(runOf([2000, 300], [4000, 72]).bestEfforts).toEqual([{ distanceKm: 1, seconds: 300 }]);
  });
});

describe('the stored route', () => {
  test('a run with one corner is three points', () => {
    const [route] = measureStretches([fixesOf({ metres: 700, course: block(300, 400) })]).stretches;
    expect(route.map(({ t }) => t)).toEqual([0, 90_000, 210_000]);
  });

  test('a marathon is a few hundred points', () => {
    const fixes = withDrift(fixesOf({ metres: 42_195, course: parkLoop(1), everySec: 3 }), 1);
    const [route] = measureStretches([fixes]).stretches;
    expect(route.length).toBeGreaterThan(200);
    expect(route.length).toBeLessThanOrEqual(502);
  });

  test('a file with 2,000 pauses still gives a route that can be stored', () => {
    const { stretches } = measureStretches(
      Array.from({ length: 2000 }, (_, i) =>
        fixesOf({ metres: 30, everySec: 9, startAt: i * 20_000 }),
      ),
    );
    expect(routeSchema.safeParse({ sessionId: 'a', day: '2027-01-07', stretches }).success).toBe(
      true,
    );
  });
});

describe('the drawn route', () => {
  const canvas = { width: 420, height: 220, padding: 10 };
  const run = measureStretches([fixesOf({ metres: 3500, course: block(2000, 1500) })]);
  const near = (x: number, y: number) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

  test('it keeps its shape, centred and with north up', () => {
    expect(drawRoute(run, canvas, 'km').pieces).toEqual([
      [near(135, 210), near(135, 10), near(285, 10)],
    ]);
  });

  test('each kilometre is marked where it was reached', () => {
    expect(drawRoute(run, canvas, 'km').markers).toEqual([
      { ...near(135, 110), distance: 1 },
      { ...near(135, 10), distance: 2 },
      { ...near(235, 10), distance: 3 },
    ]);
  });

  test('a marathon is marked every five miles', () => {
    const { markers } = drawRoute({ ...run, distanceKm: 42.2 }, canvas, 'mi');
    expect(markers.map(({ distance }) => distance)).toEqual([5, 10, 15, 20, 25]);
  });

  test('a run without a route has no drawing', () => {
    expect(drawRoute({ stretches: [], distanceKm: 5 }, canvas, 'km')).toBeNull();
  });
});
