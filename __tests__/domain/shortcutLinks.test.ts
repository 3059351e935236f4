import fc from 'fast-check';
import { isDay } from '../../src/domain/dates/day';
import { errorCallback } from '../../src/domain/shortcuts/callbacks';
import { parseLink } from '../../src/domain/shortcuts/parseLink';
import { anyLink, awkwardText, runs } from '../support/linkArbitraries';

const parse = (rest) => parseLink(`noteshabits://${rest}`, '2027-12-31');
const addTask = (fields) => ({ action: 'add-task', due: null, note: null, ...fields });

it.each([
  ['today', { action: 'today' }],
  ['', { action: 'today' }],
  ['/Board/?', { action: 'board' }],
  ['search', { action: 'search', query: '' }],
  ['search?query=quartz+top', { action: 'search', query: 'quartz top' }],
  ['new-note?title=%20Ideas&text=%20a%0Ab', { action: 'new-note', title: 'Ideas', text: ' a\nb' }],
  ['add-task?text=R%26D%20%231%2B1%3D2?', addTask({ text: 'R&D #1+1=2?' })],
  ['add-task?text=día 😀&due=&note=', addTask({ text: 'día 😀' })],
  [
    'x-callback-url/add-task?text=a&due=Tomorrow&note=Home',
    addTask({ text: 'a', due: '2028-01-01', note: 'Home' }),
  ],
  [
    'check-habit?name=Read&x-source=Shortcuts&x-cancel=shortcuts://',
    { action: 'check-habit', name: 'Read' },
  ],
])('reads %s', (rest, shortcut) => {
  expect(parse(rest).shortcut).toEqual(shortcut);
});

it.each([
  ['delete-note?id=1', 'no action called “delete-note”'],
  ['constructor', 'no action called'],
  ['add-task', 'needs a value for “text”'],
  ['add-task?text=%20', 'needs a value for “text”'],
  ['add-task?text=a&due=2027-02-30', '“2027-02-30” is not a due date'],
  ['add-task?text=salt & pepper', '%26'],
  ['add-task?text=Room #4', '%23'],
  ['add-task?text=100%', '%25'],
  ['add-task?text=caf%E9', 'UTF-8'],
  ['add-task?text=\ud83d', 'UTF-8'],
  ['add-task?text=a%00b', 'control character'],
  ['add-task?text=a&text=b', '“text” twice'],
  ['new-note?title=a%7Cb', 'can’t contain |'],
  [`add-task?text=${'a'.repeat(20_000)}`, '20,000 characters'],
  ['today?x-success=https://example.com', 'x-success must lead back'],
  ['today?x-error=noteshabits://today', 'x-error must lead back'],
])('refuses link %#', (rest, reason) => {
  expect(parse(rest)).toEqual({ problem: expect.stringContaining(reason), callbacks: {} });
});

it('takes a link of exactly the longest length', () => {
  const text = 'a'.repeat(20_000 - 'noteshabits://add-task?text='.length);
  expect(parse(`add-task?text=${text}`).shortcut).toEqual(addTask({ text }));
});

it('keeps the way back when the action is refused', () => {
  const back = 'shortcuts-production://x-callback-url/ic-error/1?a=b';
  const { callbacks, problem } = parse(`add-task?x-error=${encodeURIComponent(back)}`);
  expect(callbacks.error).toBe(back);
  expect(new URL(errorCallback(back, problem)).searchParams.get('errorMessage')).toBe(problem);
});

describe('any link', () => {
  it('gives a sound action or a short reason, and no way out to the web', () => {
    fc.assert(
      fc.property(anyLink, (rest) => {
        const { shortcut, problem, callbacks } = parse(rest);
        for (const url of Object.values(callbacks).filter(Boolean)) {
          expect(url).toMatch(/^(shortcuts|tasker):\/\/\S*$/);
        }
        if (!shortcut) {
          expect(problem.length).toBeLessThan(200);
          expect(decodeURIComponent(errorCallback('tasker://', problem))).toContain(problem);
          return;
        }
        const texts = Object.values(shortcut).join();
        expect(texts.isWellFormed() && !texts.includes('\0')).toBe(true);
        if (texts.includes('\ufffd')) expect(rest).toMatch(/\ufffd|%EF%BF%BD/);
        if (shortcut.due) expect(isDay(shortcut.due)).toBe(true);
        if (shortcut.action === 'add-task') expect(shortcut.text).toMatch(/\S/);
      }),
      runs(2000),
    );
  });

  it('carries encoded text unchanged, or says why not', () => {
    fc.assert(
      fc.property(
        awkwardText.filter((text) => text.isWellFormed() && text.trim() !== ''),
        (text) => {
          const { shortcut, problem } = parse(`new-note?text=${encodeURIComponent(text)}`);
          if (shortcut) expect(shortcut.text).toBe(text);
          else
            expect([problem, text]).toEqual([
              expect.stringContaining('control'),
              expect.stringMatching(/\p{Cc}/u),
            ]);
        },
      ),
      runs(2000),
    );
  });
});
