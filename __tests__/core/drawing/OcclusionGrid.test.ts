import { OcclusionGrid } from '@inkhall/core/drawing/OcclusionGrid';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import { Scene } from '@inkhall/core/scene/Scene';
import { range } from 'es-toolkit';
import { buildNote, buildText } from '../../support/factories';

function filterVisibleItems(topDownItems) {
  const grid = new OcclusionGrid({ origin: { x: -50, y: -50 }, zoom: 1, width: 256, height: 256 });
  return topDownItems.filter(item => grid.addEntry({ ...getItemBounds(item, new Scene()), item }));
}

test('an item entirely under a note is hidden', () => {
  const note = buildNote();

  expect(filterVisibleItems([note, buildText({ x: 30, y: 30, w: 40, h: 40 })])).toEqual([note]);
});

test.each([
  ['extends beyond a note', buildNote(), { x: 62, y: 30, w: 40, h: 40 }],
  [
    'is beside the corner of a rotated note',
    buildNote({ rotation: Math.PI / 4 }),
    { x: 0, y: 0, w: 8, h: 8 },
  ],
  [
    'is under a translucent note',
    buildNote({ style: { fillColor: '#FFE58880' } }),
    { x: 30, y: 30, w: 40, h: 40 },
  ],
])('an item that %s is visible', (_description, note, box) => {
  const text = buildText(box);

  expect(filterVisibleItems([note, text])).toContain(text);
});

test('only the top of a pile of coincident notes is visible', () => {
  expect(filterVisibleItems(range(1000).map(() => buildNote()))).toHaveLength(32);
});
