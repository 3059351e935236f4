import fc from 'fast-check';

/** Fixed by default. `FUZZ_RUNS=1000000` explores fresh inputs instead. */
export const runs = process.env.FUZZ_RUNS
  ? { numRuns: Number(process.env.FUZZ_RUNS) }
  : { numRuns: 500, seed: 20270106 };

const join = (parts: string[]) => parts.join('');
const pick = (choices: string) => fc.constantFrom(...choices.split('|'));

const margin = fc.array(pick(' |  |  |    |\t|> |>|\u00a0'), { maxLength: 3 }).map(join);
const words = fc
  .array(
    pick('fern| gate| | @2027-01-07| @2027-02-30|@2027-03-01|`|``|\\|.|é|😀|[[Pond]]|[x]|-->'),
    {
      maxLength: 5,
    },
  )
  .map(join);
const box = pick('- [ ] |- [ ] |- [x] |* [X] |+\t[ ]\t|1. [ ] |12)  [x]  |- [-] |- [ ]');
const block = pick('```|````|~~~|```js|- ```|<!--|-->|---|key: value|- item|# Head|');

const line = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(margin, box, words).map(join) },
  { weight: 1, arbitrary: fc.tuple(margin, block).map(join) },
  { weight: 1, arbitrary: fc.tuple(margin, words).map(join) },
);

export const messyLines = fc.array(line, { maxLength: 12 });

/** Notes of every spelling that the parser knows, and near misses, with mixed line ends. */
export const messyNote = fc
  .tuple(fc.array(fc.tuple(line, pick('\n|\n|\r\n')).map(join), { maxLength: 12 }), line)
  .map(([lines, last]) => join(lines) + last);
