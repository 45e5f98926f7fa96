import { playHistory } from './histories/playHistory';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const HISTORIES = Number(process.env.HISTORIES ?? 40);

const seeds = Array.from({ length: HISTORIES }, (_, index) => FIRST_SEED + index);

test.concurrent.each(seeds)(
  'three phones converge, with no session lost and none back from deletion (seed %i)',
  async (seed) => {
    expect(await playHistory(seed)).toEqual([]);
  },
);
