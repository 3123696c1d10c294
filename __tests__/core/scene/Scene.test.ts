import { hasBoundsOverlap } from '@inkhall/core/geometry/bounds';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import { comparePaintOrder } from '@inkhall/core/scene/paintOrder';
import { Scene } from '@inkhall/core/scene/Scene';
import fc from 'fast-check';
import { buildFrame, buildNote, buildText, buildUnknownItem } from '../../support/factories';
import { buildArrow } from './buildArrow';

const ORIGIN = { x: 0, y: 0 };

test('a search equals a scan of all items after any sequence of changes', () => {
  const itemId = fc.nat(30).map(String);
  const note = fc.record({ id: itemId, x: fc.nat(1000), y: fc.nat(1000) }).map(buildNote);
  const changes = fc.array(fc.tuple(fc.array(note), fc.array(itemId)));
  const area = { minX: 200, minY: 200, maxX: 700, maxY: 700 };

  fc.assert(
    fc.property(changes, sampledChanges => {
      const scene = new Scene();
      sampledChanges.forEach(([items, removedIds]) => scene.applyChanges(items, removedIds));

      const expectedItems = scene
        .getItems()
        .filter(item => hasBoundsOverlap(getItemBounds(item, scene), area));
      expect(scene.findItemsInBounds(area).sort(comparePaintOrder)).toEqual(
        expectedItems.sort(comparePaintOrder),
      );
    }),
    { seed: 1 },
  );
});

test.each([
  ['an unknown type', buildUnknownItem()],
  ['malformed content', buildUnknownItem({ type: 'stroke', content: { points: 'none' } })],
])('holds an item of %s as unsupported', (_description, item) => {
  expect(new Scene([item]).getItem(item.id)?.type).toBe('unsupported');
});

test('an empty scene has no content bounds', () => {
  expect(new Scene().getContentBounds()).toBeNull();
});

test('the content bounds shrink when the outermost item is removed', () => {
  const distantText = buildText({ x: 5000 });
  const scene = new Scene([buildText(), distantText]);

  scene.applyChanges([], [distantText.id]);

  expect(scene.getContentBounds()).toEqual({ minX: 0, minY: 0, maxX: 100, maxY: 100 });
});

test('moving an item reindexes the arrow attached to it', () => {
  const note = buildNote({ x: 200, y: -50 });
  const arrow = buildArrow(ORIGIN, { x: 200, y: 0 }, { endItemId: note.id });
  const scene = new Scene([note, arrow]);

  scene.applyChanges([{ ...note, x: 2000 }], []);

  expect(scene.findItemsInBounds({ minX: 1000, minY: -5, maxX: 1010, maxY: 5 })).toEqual([arrow]);
});

test('an arrow attaches to an item that loads after it', () => {
  const note = buildNote({ x: 2000, y: -50 });
  const arrow = buildArrow(ORIGIN, { x: 200, y: 0 }, { endItemId: note.id });
  const scene = new Scene([arrow]);

  scene.applyChanges([note], []);

  expect(scene.findItemsInBounds({ minX: 1000, minY: -5, maxX: 1010, maxY: 5 })).toEqual([arrow]);
});

test('a removed arrow is no longer attached', () => {
  const note = buildNote();
  const arrow = buildArrow(ORIGIN, ORIGIN, { endItemId: note.id });
  const scene = new Scene([note, arrow]);

  scene.applyChanges([], [arrow.id]);

  expect(scene.getAttachedArrows(note.id)).toEqual([]);
});

test('orders frames by presentationIndex, and those without one last', () => {
  const unorderedFrame = buildFrame();
  const secondFrame = buildFrame({ content: { title: 'B', presentationIndex: 1 } });
  const firstFrame = buildFrame({ content: { title: 'A', presentationIndex: 0 } });

  const frames = new Scene([unorderedFrame, secondFrame, firstFrame]).getFrames();

  expect(frames).toEqual([firstFrame, secondFrame, unorderedFrame]);
});

test('a frame contains the items that are centred in it', () => {
  const frame = buildFrame();
  const innerNote = buildNote({ x: 340 });
  const scene = new Scene([frame, innerNote, buildNote({ x: 360 })]);

  expect(scene.findItemsInFrame(frame)).toEqual([innerNote]);
});

test('a frame does not contain a larger frame around it', () => {
  const innerFrame = buildFrame({ x: 100, y: 100, w: 200, h: 200 });

  expect(new Scene([buildFrame(), innerFrame]).findItemsInFrame(innerFrame)).toEqual([]);
});

test('the z range leaves out a value that has no safe integer beyond it', () => {
  const notes = [Number.MIN_SAFE_INTEGER, -2, 7, Number.MAX_SAFE_INTEGER].map(z =>
    buildNote({ z }),
  );

  expect(new Scene(notes).getZRange()).toEqual({ minZ: -2, maxZ: 7 });
});

test('frames are painted first whatever their z', () => {
  expect(comparePaintOrder(buildFrame({ z: 9 }), buildNote({ z: 1 }))).toBeLessThan(0);
});

test('items of equal z have the same paint order in whichever order they arrive', () => {
  const notes = ['a', 'b', 'c', 'd'].map(id => buildNote({ id, z: 3 }));

  fc.assert(
    fc.property(fc.shuffledSubarray(notes, { minLength: notes.length }), shuffledNotes => {
      expect(new Scene(shuffledNotes).getItems().sort(comparePaintOrder)).toEqual(notes);
    }),
    { seed: 1 },
  );
});
