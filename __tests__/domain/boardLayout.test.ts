import fc from 'fast-check';
import { edgePull } from '../../src/domain/board/autoScroll';
import { laneLayoutOf } from '../../src/domain/board/laneLayout';
import * as rows from '../../src/domain/board/rowLayout';

const heights = fc.array(fc.integer({ min: 60, max: 200 }), { minLength: 1, maxLength: 12 });

test('under a still pointer the gap comes to rest at once, whatever the heights of the rows', () => {
  const property = fc.property(
    heights,
    fc.nat(),
    fc.nat(),
    fc.nat(2400),
    fc.boolean(),
    (list, a, b, y, own) => {
      const offsets = rows.offsetsOf(list, (height) => height);
      const from = own ? a % list.length : null;
      const opening = { from, gap: b % (list.length + 1), height: own ? list[from] : 90 };
      const gap = rows.gapAt(offsets, y, opening);
      expect(rows.gapAt(offsets, y, { ...opening, gap })).toBe(gap);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 2000 });
});

test('the shifted rows and the gap tile the column', () => {
  const property = fc.property(heights, fc.nat(), fc.nat(), (list, a, b) => {
    const offsets = rows.offsetsOf(list, (height) => height);
    const from = a % list.length;
    const opening = { from, gap: b % (list.length + 1), height: list[from] };
    const pieces = list.map((height, index) => ({
      height,
      top:
        index === from
          ? rows.gapTop(offsets, opening)
          : offsets[index] + rows.shiftOf(index, opening),
    }));
    let end = 0;
    for (const { top, height } of pieces.sort((p, q) => p.top - q.top)) {
      expect(top).toBe(end);
      end += height;
    }
  });
  fc.assert(property, { seed: 5 });
});

test('offsets worked out from an earlier list equal those from scratch', () => {
  const list = fc.array(fc.integer({ min: 1, max: 3 }), { maxLength: 6 });
  const heightOf = (height) => height;
  const property = fc.property(list, list, (before, after) => {
    const earlier = { rows: before, offsets: rows.offsetsOf(before, heightOf) };
    expect(rows.offsetsAfter(earlier, after, heightOf)).toEqual(rows.offsetsOf(after, heightOf));
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});

test('resizing a row moves only those below it', () => {
  const offsets = rows.offsetsOf([10, 20, 30], (height) => height);
  expect(rows.resizeRow(offsets, 1, 25)).toBe(5);
  expect([...offsets]).toEqual([0, 10, 35, 65]);
  expect(rows.rowsBetween(offsets, 10, 34)).toEqual({ start: 1, end: 2 });
});

test('a drag scrolls only near an edge, and harder the nearer it is', () => {
  expect([0, 28, 300, 572, 700].map((y) => edgePull(y, 0, 600))).toEqual([-1, -0.5, 0, 0.5, 1]);
});

test('columns fill a wide window, and one nearly fills a phone', () => {
  expect(laneLayoutOf([false, true, false], 900, false).contentWidth).toBe(900);
  expect(laneLayoutOf([false, false], 390, true).offsets[1]).toBe(344);
});

test('on a phone, a collapsed column leaves room for all of the next', () => {
  expect(laneLayoutOf([true, false], 390, true).contentWidth).toBe(390);
});
