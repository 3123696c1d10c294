import { buildStrokePath } from '@inkhall/core/drawing/drawStroke';
import { getBoundsSize, getPointsBounds } from '@inkhall/core/geometry/bounds';
import { convertBoundsToBox } from '@inkhall/core/geometry/boxes';
import { getDistance } from '@inkhall/core/geometry/points';
import { getContentPointsBounds } from '@inkhall/core/scene/contentPoints';
import { range } from 'es-toolkit';
import { buildStroke } from '../../support/factories';
import { drawTestItems, parsePathPoints } from './drawTestItems';

function buildStrokeThrough(points, width = 4) {
  const box = convertBoundsToBox(getContentPointsBounds(points));
  return buildStroke({ ...box, content: { points, color: '#1B2028', width } });
}

test.each([0.02, 32])(
  'a stroke at (9,000,000, 9,000,000) and zoom %d renders within 0.5 px of its input',
  zoom => {
    const origin = { x: 9_000_000, y: 9_000_000 };
    const inputPoints = range(30).map(index => ({
      x: 20 + index * 7.3,
      y: 200 + 80 * Math.sin(index / 3),
    }));
    const worldPoints = inputPoints.map(({ x, y }) => [
      origin.x + x / zoom,
      origin.y + y / zoom,
      0.5,
    ]);
    const reloadedStroke = JSON.parse(JSON.stringify(buildStrokeThrough(worldPoints, 4 / zoom)));

    const [{ data }] = drawTestItems([reloadedStroke], { origin, zoom });

    const float32Points = parsePathPoints(data).map(({ x, y }) => ({
      x: Math.fround(x),
      y: Math.fround(y),
    }));
    const errors = inputPoints.map(input =>
      Math.min(...float32Points.map(point => getDistance(point, input))),
    );
    expect(Math.max(...errors)).toBeLessThan(0.5 / 3);
  },
);

test('a stroke of one point is a dot of its width', () => {
  expect(drawTestItems([buildStrokeThrough([[50, 60, 0.5]], 8)])).toMatchObject([
    { data: 'M49.95 60L50 60', paint: { strokeWidth: 8 } },
  ]);
});

test('a resized stroke fills its new box at the same line width', () => {
  const [{ data, paint }] = drawTestItems([buildStroke({ w: 300, h: 40 })]);

  expect(parsePathPoints(data).at(-1)).toEqual({ x: 300, y: 40 });
  expect(paint.strokeWidth).toBe(4);
});

describe('a stroke with rising pressure', () => {
  const stroke = buildStrokeThrough(
    range(41).map(index => [50 + index * 10, 100, 0.1 + index / 50]),
    10,
  );

  test('is an outline that widens', () => {
    const points = parsePathPoints(drawTestItems([stroke])[0].data);
    const getThickness = (minX: number) =>
      getBoundsSize(getPointsBounds(points.filter(({ x }) => x > minX && x < minX + 30))).height;

    expect(getThickness(400)).toBeGreaterThan(2 * getThickness(60));
  });

  test('is a plain line below 3 pt on screen', () => {
    expect(drawTestItems([stroke], { zoom: 0.25 })).toMatchObject([
      { paint: { strokeWidth: 2.5 } },
    ]);
  });
});

test('a stroke that is small on screen is drawn with few points', () => {
  const stroke = buildStrokeThrough(
    range(2000).map(index => [index / 4, Math.sin(index / 50), 0.5]),
  );

  const [{ data }] = drawTestItems([stroke], { zoom: 0.02 });

  expect(parsePathPoints(data).length).toBeLessThan(15);
});

test('the part of a stroke far outside the surface is left out', () => {
  const stroke = buildStrokeThrough(range(2000).map(index => [index * 10, 100, 0.5]));

  const [{ data }] = drawTestItems([stroke]);

  expect(getPointsBounds(parsePathPoints(data)).maxX).toBeLessThan(550);
});

test('an outline that exceeds float32 is not drawable', () => {
  const points = [
    [0, 0, 0.2],
    [100, 0, 0.9],
  ];

  const { path } = buildStrokePath(buildStrokeThrough(points, 1e40), {
    origin: { x: 0, y: 0 },
    zoom: 1,
    width: 256,
    height: 256,
  });

  expect(path.isDrawable()).toBe(false);
});
