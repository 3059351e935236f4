import { pathOf, readDrawing, writeDrawing } from '../../src/domain/attachments/drawing';

const line = [
  { x: 100, y: 100 },
  { x: 200.04, y: 150 },
  { x: 400, y: 100 },
];
const dot = [{ x: -20, y: 300 }];
const svg = writeDrawing([line, dot]);

it('reads back what it wrote, cropped to the strokes, whatever the line ends', () => {
  const drawing = {
    viewBox: '-36 84 452 232',
    width: 452,
    height: 232,
    paths: ['M100 100Q200 150 300 125L400.1 100', 'M-20 300L-19.9 300'],
  };
  expect(readDrawing(svg)).toEqual(drawing);
  expect(readDrawing(svg.replaceAll('\n', '\r\n'))).toEqual(drawing);
});

it('takes a stroke of any length', () => {
  const long = Array.from({ length: 200_000 }, (_, index) => ({ x: index % 900, y: index % 700 }));
  expect(readDrawing(writeDrawing([long])).paths).toEqual([pathOf(long)]);
});

it('takes nothing but strokes from a file', () => {
  const extras = '<script>alert(1)</script><image href="picture.png" onload="alert(1)"/></svg>';
  expect(readDrawing(svg.replace('</svg>', extras))).toEqual(readDrawing(svg));
});

it.each([
  ['is empty', ''],
  ['has half arrived', svg.slice(0, -10)],
  ['has a broken path', svg.replace('Q200 150', 'Q200')],
  ['has no size', svg.replace('452 232"', '0 0"')],
])('gives null for a file that %s', (_, text) => {
  expect(readDrawing(text)).toBeNull();
});
