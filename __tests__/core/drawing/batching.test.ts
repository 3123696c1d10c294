import { Drawing } from '@inkhall/core/drawing/Drawing';
import { Path } from '@inkhall/core/drawing/Path';
import { hasBoundsOverlap } from '@inkhall/core/geometry/bounds';
import { Scene } from '@inkhall/core/scene/Scene';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { buildStroke } from '../../support/factories';
import { buildDrawOptions, drawTestItems, getPathColors } from './drawTestItems';

function buildColoredStroke(color: string, overrides = {}) {
  const stroke = buildStroke({ w: 10, h: 10, ...overrides });
  return { ...stroke, content: { ...stroke.content, color } };
}

test('separate paths merge into one command for each paint', () => {
  const strokes = range(10).map(z => buildColoredStroke(z % 2 ? 'blue' : 'red', { x: z * 45, z }));

  expect(getPathColors(drawTestItems(strokes))).toEqual(['#ff0000', '#0000ff']);
});

test('translucent strokes never merge', () => {
  const strokes = range(3).map(z => buildColoredStroke('red', { z, style: { opacity: 0.35 } }));

  expect(drawTestItems(strokes)).toHaveLength(3);
});

test('merging never moves a path below an earlier one that it overlaps', () => {
  const line = fc.record({
    x: fc.nat(200),
    y: fc.nat(200),
    color: fc.constantFrom('red', 'green', 'blue'),
  });
  const lineLists = fc.uniqueArray(line, { selector: ({ x }) => x, minLength: 30 });

  fc.assert(
    fc.property(lineLists, lines => {
      const surface = { origin: { x: 0, y: 0 }, zoom: 1, width: 256, height: 256 };
      const drawing = new Drawing(surface, buildDrawOptions(new Scene()));
      const paths = lines.map(({ x, y }) =>
        new Path().moveTo({ x, y }).lineTo({ x: x + 40, y: y + 40 }),
      );

      paths.forEach((path, index) =>
        drawing.addPath(path, { color: lines[index].color, strokeWidth: 1 }),
      );

      const getCommandIndex = path =>
        drawing.commands.findIndex(({ data }) => data.includes(path.data));
      const reorderedPaths = paths.filter((path, index) =>
        paths
          .slice(0, index)
          .some(
            earlierPath =>
              hasBoundsOverlap(earlierPath, path) &&
              getCommandIndex(earlierPath) > getCommandIndex(path),
          ),
      );
      expect(reorderedPaths).toEqual([]);
    }),
    { seed: 1 },
  );
});
