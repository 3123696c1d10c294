import { getItemFields } from '@inkhall/core/protocol/items';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { duplicateSelection } from '../../src/features/editor/commands/duplicateSelection';
import {
  deleteSelection,
  reorderSelection,
  setSelectionColor,
  setSelectionLocked,
} from '../../src/features/editor/commands/selectionCommands';
import { MAX_UNDO_STEPS } from '../../src/features/editor/history/UndoHistory';
import { arrangeNotes } from '../../src/features/editor/notes/arrangeNotes';
import { TOOL_NAMES } from '../../src/features/editor/types';
import {
  buildCreateEdit,
  buildFrame,
  buildNote,
  buildStroke,
  buildUnknownItem,
} from '../support/factories';
import { buildArrow, openTestEditor } from './openTestEditor';

const note = buildNote({ x: 100, y: 100 });

function updateNote({ editor }, payload) {
  editor.applyEdits([{ kind: 'update', itemId: note.id, payload }]);
}

/** Changes the note outside the undo history, as another user's later op does. */
function editAsOtherUser({ session }, kind, payload = {}) {
  session.submitEdits([{ kind, itemId: note.id, payload }]);
}

test('restores a deleted item under its id', async () => {
  const board = await openTestEditor([note]);
  board.selectItems(note);
  deleteSelection(board.editor);

  board.editor.history.undoStep();

  expect(board.getItem(note)).toMatchObject(getItemFields(note));
});

test('reverts a move and keeps the text that someone else has edited since', async () => {
  const board = await openTestEditor([note]);
  board.dragAlong([150, 150], [250, 350]);
  board.receiveItems([{ ...note, content: { text: 'Edited by B' } }]);

  board.editor.history.undoStep();

  expect(board.getItem(note)).toMatchObject({ x: 100, y: 100, content: { text: 'Edited by B' } });
});

test('skips a field that someone else has changed since', async () => {
  const board = await openTestEditor([note]);
  updateNote(board, { x: 1, y: 2 });
  editAsOtherUser(board, 'update', { x: 777 });

  board.editor.history.undoStep();

  expect(board.getItem(note)).toMatchObject({ x: 777, y: 100 });
});

test.each([
  ['deleted', 'delete', {}],
  ['locked', 'update', { style: { locked: true } }],
  ['made unsupported', 'update', { content: { text: 42 } }],
])('skips an item that someone else has %s, and says so', async (_name, kind, payload) => {
  const board = await openTestEditor([note]);
  updateNote(board, { x: 1 });
  editAsOtherUser(board, kind, payload);
  const opCount = board.getOpCount();

  board.editor.history.undoStep();

  expect([board.getOpCount(), board.notices]).toEqual([opCount, ['stepSkipped']]);
});

test('does not delete a new note in which someone else has typed since', async () => {
  const board = await openTestEditor();
  board.editor.applyEdits([buildCreateEdit(note)]);
  editAsOtherUser(board, 'update', { content: { text: 'Typed by B' } });

  board.editor.history.undoStep();

  expect(board.getItem(note)).toMatchObject({ content: { text: 'Typed by B' } });
});

test('leaves the camera at a visible connector whose stored points are off screen', async () => {
  const target = buildNote({ x: 100, y: 400 });
  const attachments = { startItemId: note.id, endItemId: target.id };
  const connector = buildArrow([5000, 5000], [5000, 5200], attachments);
  const board = await openTestEditor([note, target, connector]);
  const camera = board.canvas.getCamera();
  board.selectItems(connector);
  deleteSelection(board.editor);

  board.editor.history.undoStep();
  await board.waitForCameraRest();

  expect(board.canvas.getCamera()).toEqual(camera);
});

test('moves the camera to an undone change that is off screen', async () => {
  const board = await openTestEditor([note], { camera: { x: 5000, y: 5000, zoom: 1 } });
  updateNote(board, { x: 1 });

  board.editor.history.undoStep();
  await board.waitForCameraRest();

  expect(board.canvas.getCamera()).toMatchObject({ x: expect.closeTo(150), zoom: 1 });
});

test('records no step for a remote change', async () => {
  const board = await openTestEditor([note]);

  board.receiveItems([{ ...note, x: 5 }]);

  expect(board.getUndoStepCount()).toBe(0);
});

test('records no step for a refused edit', async () => {
  const board = await openTestEditor([note]);

  updateNote(board, { x: 2e7 });

  expect(board.getUndoStepCount()).toBe(0);
});

test('keeps the last 100 steps', async () => {
  const board = await openTestEditor([note]);
  const positions = range(1, MAX_UNDO_STEPS + 6);
  positions.forEach(x => updateNote(board, { x }));

  positions.forEach(() => board.editor.history.undoStep());

  expect(board.getItem(note).x).toBe(5);
});

test('a new step clears the redo steps', async () => {
  const board = await openTestEditor([note]);
  updateNote(board, { x: 1 });
  board.editor.history.undoStep();
  updateNote(board, { y: 2 });

  board.editor.history.redoStep();

  expect(board.getItem(note)).toMatchObject({ x: 100, y: 2 });
});

describe('after any sequence of gestures and commands', () => {
  const otherNote = buildNote({ x: 220, y: 300, style: { vendorKey: [1] } });
  const unknownItem = buildUnknownItem({ x: 60, y: 220 });
  const items = [
    buildFrame({ x: 50, y: 60, w: 200, h: 300 }),
    note,
    otherNote,
    unknownItem,
    buildStroke({ x: 200, y: 120 }),
    buildArrow([0, 0], [1, 1], { startItemId: note.id, endItemId: otherNote.id }),
  ];
  const points = fc.tuple(fc.integer({ min: 40, max: 350 }), fc.integer({ min: 40, max: 420 }));
  const gestures = fc.record({
    toolName: fc.constantFrom(...TOOL_NAMES),
    start: points,
    end: points,
  });
  const commands = fc.record({
    start: points,
    end: points,
    runCommand: fc.constantFrom(
      deleteSelection,
      duplicateSelection,
      editor => arrangeNotes(editor, 'grid'),
      editor => reorderSelection(editor, 'back'),
      editor => setSelectionColor(editor, 'note', '#B7DEFF'),
      editor => setSelectionLocked(editor, true),
    ),
  });
  const actionLists = fc.array(fc.oneof(gestures, commands), { minLength: 8, maxLength: 20 });

  /** A null key and a missing key mean the same. */
  function getSnapshot(board) {
    const fields = board.getItems().map(item => ({ id: item.id, ...getItemFields(item) }));
    return JSON.parse(JSON.stringify(fields, (_key, value) => value ?? undefined));
  }

  function runAction(board, { toolName, start, end, runCommand }) {
    board.editor.setTool(toolName ?? 'select');
    if (runCommand) {
      board.longPressAt(start, end);
      runCommand(board.editor);
    } else {
      board.dragAlong(start, end);
    }
  }

  function assertProperty(checkBoard) {
    const property = fc.asyncProperty(actionLists, async actions => {
      const board = await openTestEditor(items);
      const initialSnapshot = getSnapshot(board);
      actions.forEach(action => runAction(board, action));
      checkBoard(board, range(board.getUndoStepCount()), initialSnapshot);
    });
    return fc.assert(property, { seed: 11, numRuns: 25 });
  }

  test('undoing every step restores the initial board', () =>
    assertProperty((board, steps, initialSnapshot) => {
      steps.forEach(() => board.editor.history.undoStep());

      expect(getSnapshot(board)).toEqual(initialSnapshot);
    }));

  test('redoing every undone step restores the edited board', () =>
    assertProperty((board, steps) => {
      const editedSnapshot = getSnapshot(board);

      steps.forEach(() => board.editor.history.undoStep());
      steps.forEach(() => board.editor.history.redoStep());

      expect(getSnapshot(board)).toEqual(editedSnapshot);
    }));

  test('an unsupported item is unchanged', () =>
    assertProperty(board => {
      expect(board.getItem(unknownItem)).toEqual(unknownItem);
    }));
});
