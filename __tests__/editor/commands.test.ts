import { duplicateSelection } from '../../src/features/editor/commands/duplicateSelection';
import {
  deleteSelection,
  reorderSelection,
  setSelectionColor,
  setSelectionLocked,
} from '../../src/features/editor/commands/selectionCommands';
import { NO_FILL } from '../../src/features/editor/items/itemColors';
import {
  buildDocument,
  buildFrame,
  buildNote,
  buildShape,
  buildStroke,
  buildText,
} from '../support/factories';
import { openWithSelection } from './openTestEditor';

const RED = '#DE3238';

test('an ink colour applies to the selected strokes, texts and shapes, and not to notes', async () => {
  const items = [buildStroke(), buildText(), buildShape(), buildNote()];
  const board = await openWithSelection(...items);

  setSelectionColor(board.editor, 'ink', RED);

  expect(items.map(board.getItem)).toMatchObject([
    { content: { color: RED } },
    { style: { color: RED } },
    { style: { strokeColor: RED } },
    items[3],
  ]);
});

test('"No fill" removes the fill of a shape', async () => {
  const shape = buildShape({ style: { fillColor: '#B7DEFF' } });
  const board = await openWithSelection(shape);

  setSelectionColor(board.editor, 'fill', NO_FILL);

  expect(board.getItem(shape).style).toEqual({});
});

test('choosing the current colour writes no op', async () => {
  const board = await openWithSelection(buildText({ style: { color: RED } }));

  setSelectionColor(board.editor, 'ink', RED);

  expect(board.getOpCount()).toBe(0);
});

test('unknown keys survive editing and duplication', async () => {
  const unknownKeys = { style: { glow: { radius: 3 } }, content: { text: 'A', votes: [1, 2] } };
  const board = await openWithSelection(buildNote(unknownKeys));

  setSelectionColor(board.editor, 'note', '#B7DEFF');
  board.dragAlong([50, 50], [150, 150]);
  duplicateSelection(board.editor);

  expect(board.getItems()).toMatchObject([unknownKeys, unknownKeys]);
});

test.each([
  ['front', [0, 3, 1, 2]],
  ['back', [1, 2, 0, 3]],
])('moving to the %s keeps the order within the selection', async (position, expectedIndexes) => {
  const notes = [0, 1, 2, 3].map(z => buildNote({ z }));
  const board = await openWithSelection(...notes);
  board.selectItems(notes[2], notes[1]);

  reorderSelection(board.editor, position);

  expect(board.getItems().map(note => note.id)).toEqual(
    expectedIndexes.map(index => notes[index].id),
  );
});

test('a locked item is not deleted', async () => {
  const board = await openWithSelection(buildNote());
  setSelectionLocked(board.editor, true);

  deleteSelection(board.editor);

  expect(board.getItems()).toHaveLength(1);
});

test('an unlocked item can be deleted again', async () => {
  const board = await openWithSelection(buildNote({ style: { locked: true } }));
  setSelectionLocked(board.editor, false);

  deleteSelection(board.editor);

  expect(board.getItems()).toEqual([]);
});

test('a duplicate is offset from the original and selected', async () => {
  const board = await openWithSelection(buildNote());

  duplicateSelection(board.editor);

  expect(board.editor.state.getState().selectedItems).toMatchObject([{ x: 20, y: 20 }]);
});

test('a duplicated frame holds copies of the contents, and none of the originals', async () => {
  const frame = buildFrame();
  const note = buildNote({ x: 250, y: 250 });
  const board = await openWithSelection(frame, note);
  board.selectItems(frame);

  duplicateSelection(board.editor);

  const { scene } = board.canvas;
  expect(scene.findItemsInFrame(scene.getFrames()[1])).toMatchObject([{ x: 690, y: 250 }]);
});

test('a document that is still uploading is not duplicated, with a message', async () => {
  const { content } = buildDocument();
  const board = await openWithSelection(
    buildDocument({ content: { ...content, uploadState: 'uploading' } }),
  );

  duplicateSelection(board.editor);

  expect([board.getOpCount(), board.notices]).toEqual([0, ['uploadIncomplete']]);
});
