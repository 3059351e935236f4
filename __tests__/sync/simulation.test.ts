import { simulate } from './simulation/simulate';

test.each([1, 51, 101, 151])(
  'three devices agree and lose nothing, for fifty seeds from %i',
  async (first) => {
    const tally = {};
    for (let seed = first; seed < first + 50; seed++) await simulate(seed, tally);
    expect(Object.keys(tally)).toEqual(
      expect.arrayContaining([
        'crashes',
        'conflict copies',
        'empty listings',
        'full disks',
        'half-arrived files',
        'hidden losers',
        'outside edits',
        'refusals',
        'stripped headers',
      ]),
    );
  },
  180_000,
);

test.each([455, 580, 636, 778, 923, 1293, 1474, 2878, 2974, 2983, 3840, 4443])(
  'seed %i, which once failed, holds',
  (seed) => simulate(seed),
);
