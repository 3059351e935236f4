import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { BUILT_PROGRAM } from '../../e2e/support/program';

const noticesIn = (bundle) =>
  readFileSync(join(dirname(BUILT_PROGRAM), bundle, 'THIRD-PARTY-NOTICES.txt'), 'utf8');

test.each([
  ['web', 'react', 'Meta Platforms'],
  ['web', '@expo-google-fonts/lora', 'SIL Open Font License'],
  ['program', 'commander', 'TJ Holowaychuk'],
])('the built %s carries the licence of %s', (bundle, name, words) => {
  const notices = noticesIn(bundle).split(/^==== /m);
  expect(notices.find((notice) => notice.startsWith(`${name} `))).toContain(words);
});
