import { mayLinkTo, resolveLink } from '../../src/domain/links/linkTarget';
import { findLinks, linkKeysOf, rewriteLinks } from '../../src/domain/links/wikiLinks';

test.each([
  ['[[Pond]] and [[ pond |the water]]', ['pond']],
  ['[[Menu\u0301]] [[MENÚ]]', ['menú']],
  ['`[[Code]]` [[Prose]]', ['prose']],
  ['```\n[[Fenced]]\n```\n<!--\n[[Hidden]]\n-->\n[[After]]', ['after']],
  ['---\nrelated: "[[Front]]"\n---\n[[Body]]', ['body']],
  ['[[Plan [draft]]] [[[old] plan]]', ['plan [draft]', '[old] plan']],
  ['[see [[Pond]]] [[open [[Lake]]', ['pond', 'lake']],
  ['| [[Pond\\|water]] |', ['pond']],
  ['[[]] [[ ]] [[|alias]] [[two\nlines]] \\[[escaped]]', []],
])('the links of %j', (body, keys) => {
  expect(linkKeysOf(body)).toEqual(keys);
});

test('a link knows where it is, whatever the line ends', () => {
  const body = 'one\r\ntwo [[ Pond#Fish|carp ]]';
  const [link] = findLinks(body);
  expect(body.slice(link.start, link.end)).toBe('[[ Pond#Fish|carp ]]');
  expect(link).toMatchObject({ target: 'Pond#Fish', alias: 'carp' });
});

test.each([
  ['[[Pond]] [[Pond|Pond]] [[Pond life]]', 'Pond', 'Lake', '[[Lake]] [[Lake|Pond]] [[Pond life]]'],
  ['[[Menú: día 2]]', 'Menú: día 2', 'Cena $& (2)', '[[Cena $& (2)]]'],
  ['[[pond#Fish|carp]]\r\n`[[Pond]]`', 'Pond', 'Lake', '[[Lake#Fish|carp]]\r\n`[[Pond]]`'],
  ['[[C# notes]] [[C#]] [[C#Types]]', 'C', 'D', '[[C# notes]] [[C#]] [[D#Types]]'],
  ['[[Bug #12]] [[Bug #12#Cause]]', 'Bug #12', 'Leak', '[[Leak]] [[Leak#Cause]]'],
])('renaming in %j', (body, from, to, expected) => {
  expect(rewriteLinks(body, from, to)).toBe(expected);
});

test('a title that holds # wins over a heading of a shorter title', () => {
  const ids = new Map([
    ['bug', 1],
    ['bug #12', 2],
  ]);
  expect(resolveLink('Bug #12#Cause', (key) => ids.get(key))).toBe(2);
  expect(resolveLink('Bug#Cause', (key) => ids.get(key))).toBe(1);
  expect(rewriteLinks('[[Bug #12]] [[Bug#Cause]]', 'Bug', 'Fault', (key) => ids.has(key))).toBe(
    '[[Bug #12]] [[Fault#Cause]]',
  );
  expect(mayLinkTo(linkKeysOf('[[Bug#Cause]]'), 'bug')).toBe(true);
  expect(mayLinkTo(linkKeysOf('[[Bugs]]'), 'bug')).toBe(false);
});

test.each(['Smile :]', '[open', 'Plan [draft]', '[old] plan', 'C:\\'])(
  'links still lead to a note renamed %j',
  (title) => {
    const body = rewriteLinks('[[Pond]] [[Pond|water]] [[Pond#Fish]]', 'Pond', title);
    const leadsThere = (key) => key === title.toLowerCase() || undefined;
    expect(findLinks(body).map((link) => resolveLink(link.target, leadsThere))).toEqual([
      true,
      true,
      true,
    ]);
  },
);

test('a long run of brackets holds only the link at its end', () => {
  expect(linkKeysOf(`${'['.repeat(500_000)}Pond]]`)).toEqual(['pond']);
});
