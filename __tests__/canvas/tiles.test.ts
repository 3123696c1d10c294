import { DARK_INK_COLORS } from '@inkhall/core/design/palettes';
import { difference, range, uniq } from 'es-toolkit';
import { buildDrawOptions, getPathColors, getTexts } from '../core/drawing/drawTestItems';
import { buildNote, buildStroke, buildText } from '../support/factories';
import { advanceUntilIdle, openTestCanvas } from './openTestCanvas';

async function openTiledCanvas(items = [], drawOptions = {}) {
  const testCanvas = await openTestCanvas(items);
  const { renderer } = testCanvas.canvas.internals;
  const { store } = renderer.tiles;
  renderer.setDrawOptions(buildDrawOptions(testCanvas.canvas.scene, drawOptions));
  advanceUntilIdle();
  const getLevels = () => store.getState().levels;
  const getTileCommands = () =>
    getLevels().flatMap(level => level.tiles.map(tile => tile.commands));
  const getTileTexts = () => uniq(getTexts(getTileCommands().flat()));
  return { ...testCanvas, store, getLevels, getTileCommands, getTileTexts };
}

function buildLabel(text: string, overrides = {}) {
  return buildText({ x: 160, y: 300, w: 60, h: 30, content: { text }, ...overrides });
}

test('items off screen are not drawn', async () => {
  const { getTileTexts } = await openTiledCanvas([
    buildLabel('near'),
    buildLabel('far', { x: 2000 }),
  ]);

  expect(getTileTexts()).toEqual(['near']);
});

test('a phone screen has at most 20 tiles at rest, wherever the camera is', async () => {
  const { getTileCommands, moveCameraManually } = await openTiledCanvas();

  const tileCounts = range(40).map(step => {
    moveCameraManually({ x: step * 127, y: step * 61, zoom: step < 30 ? 1 : 32 });
    advanceUntilIdle();
    return getTileCommands().length;
  });

  expect(Math.max(...tileCounts)).toBeLessThanOrEqual(20);
});

test('a pan that needs no new tile publishes nothing', async () => {
  const { canvas, store, moveCameraManually } = await openTiledCanvas([buildNote()]);
  const stateBeforePan = store.getState();

  moveCameraManually({ ...canvas.getCamera(), x: canvas.getCamera().x + 50 });
  advanceUntilIdle();

  expect(store.getState()).toBe(stateBeforePan);
});

test('a pan draws the items that it reaches', async () => {
  const { getTileTexts, moveCameraManually } = await openTiledCanvas([
    buildLabel('far', { x: 2000 }),
  ]);

  moveCameraManually({ x: 2000, y: 300, zoom: 1 });
  advanceUntilIdle();

  expect(getTileTexts()).toEqual(['far']);
});

test('a small zoom scales the tiles until the camera rests', async () => {
  const { canvas, getLevels, moveCameraManually } = await openTiledCanvas();

  moveCameraManually({ ...canvas.getCamera(), zoom: 1.5 });
  jest.advanceTimersByTime(50);
  const movingZooms = getLevels().map(level => level.zoom);
  advanceUntilIdle();

  expect(movingZooms).toEqual([1]);
  expect(getLevels().map(level => level.zoom)).toEqual([1.5]);
});

test('a large zoom adds two tiles a frame above the previous level', async () => {
  const { canvas, getLevels, moveCameraManually } = await openTiledCanvas();

  moveCameraManually({ ...canvas.getCamera(), zoom: 3 });
  jest.advanceTimersToNextTimer();

  expect(getLevels().map(level => [level.zoom, level.tiles.length])).toEqual([
    [1, 12],
    [3, 2],
  ]);
});

test('a distant camera gets a level whose origin is near it', async () => {
  const { getLevels, moveCameraManually } = await openTiledCanvas();

  moveCameraManually({ x: 9_000_000, y: 0, zoom: 1 });
  advanceUntilIdle();

  expect(Math.abs(getLevels()[0].origin.x - 9_000_000)).toBeLessThan(1000);
});

test('an edit rebuilds only the tiles under it', async () => {
  const label = buildLabel('old');
  const { getTileCommands, receiveItems } = await openTiledCanvas([label]);
  const commandsBeforeEdit = getTileCommands();

  receiveItems([{ ...label, content: { text: 'new' } }]);
  advanceUntilIdle();

  expect(difference(getTileCommands(), commandsBeforeEdit).map(getTexts)).toEqual([['new']]);
});

test('a move publishes its old and new tiles together', async () => {
  const note = buildNote();
  const { store, receiveItems } = await openTiledCanvas([note]);
  const listener = jest.fn();
  store.subscribe(listener);

  receiveItems([{ ...note, x: 280, y: 640 }]);
  advanceUntilIdle();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a deleted item leaves the tiles', async () => {
  const label = buildLabel('text');
  const { getTileTexts, receiveItems } = await openTiledCanvas([label]);

  receiveItems([{ ...label, deleted: true }]);
  advanceUntilIdle();

  expect(getTileTexts()).toEqual([]);
});

test('a hidden item is left out until it is shown again', async () => {
  const label = buildLabel('text');
  const { canvas, getTileTexts } = await openTiledCanvas([label]);

  canvas.setHiddenItemIds(new Set([label.id]));
  advanceUntilIdle();
  const textsWhileHidden = getTileTexts();
  canvas.setHiddenItemIds(new Set());
  advanceUntilIdle();

  expect([textsWhileHidden, getTileTexts()]).toEqual([[], ['text']]);
});

test('runAfterTileUpdate calls back once the tiles show the edit', async () => {
  const { canvas, getTileTexts, receiveItems } = await openTiledCanvas();
  const callback = jest.fn(getTileTexts);

  receiveItems([buildLabel('new')]);
  canvas.runAfterTileUpdate(callback);
  advanceUntilIdle();

  expect(callback.mock.results).toEqual([{ type: 'return', value: ['new'] }]);
});

test('removing a note in the dark scheme recolours all of the stroke centred on it', async () => {
  const note = buildNote({ x: 145, y: 250 });
  const stroke = buildStroke({ x: -5, y: 300, w: 400, h: 0, z: 1 });
  const { getTileCommands, receiveItems } = await openTiledCanvas([note, stroke], {
    colorScheme: 'dark',
  });

  receiveItems([{ ...note, deleted: true }]);
  advanceUntilIdle();

  const colors = getPathColors(getTileCommands().flat());
  expect(colors.filter(color => color === DARK_INK_COLORS.black)).toHaveLength(3);
});

test('hiding a note reveals the item that it covered', async () => {
  const note = buildNote({ x: 100, y: 220, w: 200, h: 200, z: 1 });
  const { canvas, getTileTexts } = await openTiledCanvas([buildLabel('text'), note]);

  canvas.setHiddenItemIds(new Set([note.id]));
  advanceUntilIdle();

  expect(getTileTexts()).toEqual(['text']);
});

test('a tile of thousands of items draws them in paint order', async () => {
  const { canvas, getTileTexts } = await openTiledCanvas();
  const labels = range(2500)
    .map(index => (index * 7919) % 2500)
    .map(z => buildLabel(String(z), { z }));

  canvas.internals.renderer.redrawEntries(canvas.scene.applyChanges(labels, []));
  advanceUntilIdle();

  expect(getTileTexts()).toEqual(range(2500).map(String));
});
