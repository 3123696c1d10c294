import {
  buildDocument,
  buildFrame,
  buildNote,
  buildShape,
  buildStroke,
  buildUnknownItem,
} from '../support/factories';
import { openTestEditor } from './openTestEditor';

const note = buildNote({ x: 100, y: 100 });
const otherNote = buildNote({ x: 100, y: 400 });
const lockedNote = buildNote({ x: 100, y: 100, style: { locked: true } });
const unknownItem = buildUnknownItem({ x: 100, y: 100 });
const frame = buildFrame({ x: 50, y: 50, w: 250, h: 250 });

describe('tap', () => {
  test('selects the topmost item', async () => {
    const topNote = buildNote({ x: 120, y: 120, z: 1 });
    const board = await openTestEditor([note, topNote]);

    board.tapAt([150, 150]);

    expect(board.getSelectedIds()).toEqual([topNote.id]);
  });

  test('edits the text of the selected item', async () => {
    const board = await openTestEditor([note]);
    board.selectItems(note);

    board.tapAt([150, 150]);

    expect(board.getDraft().item.id).toBe(note.id);
  });

  test('says that the selected item is locked', async () => {
    const board = await openTestEditor([lockedNote]);
    board.selectItems(lockedNote);

    board.tapAt([150, 150]);

    expect(board.notices).toEqual(['itemLocked']);
  });

  test('clears the selection on empty canvas', async () => {
    const board = await openTestEditor([note]);
    board.selectItems(note);

    board.tapAt([300, 600]);

    expect(board.getSelectedIds()).toEqual([]);
  });

  test('does not select an unsupported item', async () => {
    const board = await openTestEditor([unknownItem]);

    board.tapAt([150, 150]);

    expect(board.getSelectedIds()).toEqual([]);
  });

  test('fits the content when repeated on empty canvas', async () => {
    const board = await openTestEditor([note]);

    board.tapAt([300, 600]);
    board.tapAt([300, 600]);
    await board.waitForCameraRest();

    expect(board.canvas.getCamera().x).toBeCloseTo(150);
  });
});

describe('drag', () => {
  test('moves an item with one op', async () => {
    const board = await openTestEditor([note]);

    board.dragAlong([150, 150], [170, 200], [190, 250]);

    expect(board.getItem(note)).toMatchObject({ x: 140, y: 200 });
    expect(board.getOpCount()).toBe(1);
  });

  test('moves every selected item', async () => {
    const board = await openTestEditor([note, otherNote]);
    board.selectItems(note, otherNote);

    board.dragAlong([150, 150], [190, 170]);

    expect(board.getItem(otherNote)).toMatchObject({ x: 140, y: 420 });
  });

  test.each([
    ['note', buildNote],
    ['stroke', buildStroke],
  ])(
    'moves a selected 30 × 30 %s from its centre without resizing it',
    async (_type, buildItem) => {
      const item = buildItem({ x: 100, y: 100, w: 30, h: 30, rotation: 0.4 });
      const board = await openTestEditor([item]);
      board.selectItems(item);

      board.dragAlong([115, 115], [165, 215]);

      expect(board.getItem(item)).toMatchObject({ x: 150, y: 200, w: 30, h: 30, rotation: 0.4 });
    },
  );

  test.each([
    ['empty canvas', otherNote],
    ['the interior of a frame', frame],
    ['a locked item', lockedNote],
    ['an unsupported item', unknownItem],
  ])('pans on %s', async (_name, item) => {
    const board = await openTestEditor([item]);
    const startPointerPan = jest.spyOn(board.canvas, 'startPointerPan');
    board.selectItems(item);

    board.dragAlong([150, 150], [190, 250]);

    expect([startPointerPan.mock.calls.length, board.getOpCount()]).toEqual([1, 0]);
  });

  test('moves nothing when a second finger cancels it', async () => {
    const board = await openTestEditor([note]);

    board.pressAlong([150, 150], [190, 250]);
    board.addSecondFinger();

    expect(board.getOpCount()).toBe(0);
  });

  test('does not move an item that someone locks during the drag', async () => {
    const board = await openTestEditor([note]);

    board.pressAlong([150, 150], [190, 250]);
    board.receiveItems([{ ...note, style: { locked: true } }]);
    board.releaseAt([190, 250]);

    expect(board.getOpCount()).toBe(0);
  });

  test('carries only the unlocked, supported items that lie in a frame', async () => {
    const items = [frame, note, otherNote, lockedNote, unknownItem];
    const board = await openTestEditor(items);

    board.dragAlong([100, 40], [135, 75]);

    expect(items.map(item => board.getItem(item).x - item.x)).toEqual([35, 35, 0, 0, 0]);
  });

  test('of a frame leaves the shape around that frame where it is', async () => {
    const container = buildShape({ x: -200, y: -200, w: 750, h: 750 });
    const board = await openTestEditor([frame, container]);

    board.dragAlong([100, 40], [135, 75]);

    expect([frame, container].map(item => board.getItem(item).x - item.x)).toEqual([35, 0]);
  });

  test('keeps the points of a free arrow', async () => {
    const content = { kind: 'arrow', start: [0, 0], end: [1, 1] };
    const arrow = buildShape({ x: 100, y: 100, content });
    const board = await openTestEditor([arrow]);

    board.dragAlong([150, 150], [190, 250]);

    expect(board.getItem(arrow)).toMatchObject({ x: 140, y: 200, content });
  });

  test('scrolls at the edge of the screen and keeps the item under the finger', async () => {
    const board = await openTestEditor([note]);

    board.pressAlong([150, 150], [385, 150]);
    jest.advanceTimersByTime(500);
    board.releaseAt([385, 150]);

    expect(board.getItem(note).x).toBeGreaterThan(500);
    expect(board.canvas.toScreenPoint(board.getItem(note)).x).toBeCloseTo(335);
  });

  test('does not scroll when it starts at the edge and moves along it', async () => {
    const board = await openTestEditor([buildNote({ x: 330, y: 100 })]);
    const camera = board.canvas.getCamera();

    board.pressAlong([380, 150], [380, 250]);
    jest.advanceTimersByTime(500);

    expect(board.canvas.getCamera()).toEqual(camera);
  });
});

describe('long press', () => {
  test('then a drag selects the unlocked, supported items in the area', async () => {
    const board = await openTestEditor([note, otherNote, lockedNote, unknownItem]);

    board.longPressAt([60, 60], [300, 300]);

    expect(board.getSelectedIds()).toEqual([note.id]);
  });

  test('then a drag inside a frame selects its contents and not the frame', async () => {
    const board = await openTestEditor([frame, note]);

    board.longPressAt([80, 80], [250, 250]);

    expect(board.getSelectedIds()).toEqual([note.id]);
  });

  test('adds an item to the selection', async () => {
    const board = await openTestEditor([note, otherNote]);
    board.selectItems(note);

    board.longPressAt([150, 450]);

    expect(board.getSelectedIds()).toEqual([note.id, otherNote.id]);
  });

  test('removes a selected item from the selection', async () => {
    const board = await openTestEditor([note, otherNote]);
    board.selectItems(note, otherNote);

    board.longPressAt([150, 450]);

    expect(board.getSelectedIds()).toEqual([note.id]);
  });

  test('selects a document, which a tap would open', async () => {
    const document = buildDocument();
    const board = await openTestEditor([document]);

    board.longPressAt([50, 50]);

    expect(board.getSelectedIds()).toEqual([document.id]);
  });
});

test('a remote change to another item leaves the selection unchanged', async () => {
  const board = await openTestEditor([note, otherNote]);
  board.selectItems(note);
  const { selectedItems } = board.editor.state.getState();

  board.receiveItems([{ ...otherNote, x: 0 }]);

  expect(board.editor.state.getState().selectedItems).toBe(selectedItems);
});

test('a remote delete removes the item from the selection', async () => {
  const board = await openTestEditor([note, otherNote]);
  board.selectItems(note, otherNote);

  board.receiveItems([{ ...otherNote, deleted: true }]);

  expect(board.getSelectedIds()).toEqual([note.id]);
});
