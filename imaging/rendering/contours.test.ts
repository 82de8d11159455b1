import { getSignedArea, simplifyContour, traceContours } from './contours';

function traceRows(rows) {
  const alpha = Uint8Array.from([...rows.join('')], (cell) => (cell === '#' ? 255 : 0));
  return traceContours(alpha, rows[0].length, 127.5);
}

test('separate shapes get separate contours', () => {
  expect(traceRows(['.#.#.', '.#...'])).toHaveLength(2);
});

test('a hole has a negative area', () => {
  const contours = traceRows(['.###.', '.#.#.', '.###.']);

  expect(contours.map(getSignedArea)).toEqual([8.5, -0.5]);
});

test('a contour passes between pixel centers in proportion to their alpha', () => {
  const [contour] = traceContours(Uint8Array.of(0, 200, 0), 3, 50);

  expect(contour[0]).toEqual({ x: 0.75, y: 0.5 });
});

test('simplifying keeps the corners and drops the points between them', () => {
  const points = [
    [0, 0],
    [5, 0.01],
    [10, 0],
    [10, 10],
    [5, 10],
    [0, 10],
  ].map(([x, y]) => ({ x, y }));

  expect(simplifyContour(points, 0.1)).toEqual([points[0], points[2], points[3], points[5]]);
});
