import { MAX_ITEM_TEXT_LENGTH } from '@inkhall/core/protocol/limits';
import { getItemText, layoutItemText } from '@inkhall/core/text/itemText';
import { createEditor } from '../../src/features/editor/createEditor';
import { createTestCanvas } from '../canvas/createTestCanvas';
import { buildFrame, buildNote, buildShape, buildText } from '../support/factories';
import { openTestEditor } from './openTestEditor';

const note = buildNote({ x: 100, y: 100 });
const OVERLONG_TEXT = 'a '.repeat(MAX_ITEM_TEXT_LENGTH / 2) + 'b';

async function openDraft(item, text, options = {}) {
  const board = await openTestEditor([item], options);
  board.editor.startTextEditing(item.id);
  board.typeText(text);
  return board;
}

/** Opens a second editor on the stored state of a session whose editor never closed. */
function getDraftAfterRestart({ session, account, preferences }) {
  const { canvas } = createTestCanvas(session);
  return createEditor({ session, canvas, account, preferences }).state.getState().textDraft;
}

function getLostTexts({ session }) {
  return session.state.getState().lostTexts.map(({ reason, text }) => [reason, text]);
}

test.each([note, buildText(), buildShape(), buildFrame()])(
  'commits the draft of a $type as one op',
  async item => {
    const board = await openDraft(item, 'مرحبا');
    board.typeText('مرحبا 你好 👩‍👩‍👧');

    board.editor.textEditing.commitDraft();

    expect(getItemText(board.getItem(item))).toBe('مرحبا 你好 👩‍👩‍👧');
    expect(board.getOpCount()).toBe(1);
  },
);

test('a tap outside the item commits the draft', async () => {
  const board = await openDraft(note, 'Typed');

  board.tapAt([300, 700]);

  expect(board.getItem(note).content.text).toBe('Typed');
});

test('editing the item of the open draft again continues with the typed text', async () => {
  const board = await openDraft(note, 'Typed');

  board.editor.startTextEditing(note.id);

  expect(board.getDraft().text).toBe('Typed');
});

test('leaving the project commits the draft', async () => {
  const board = await openDraft(note, 'Typed');

  board.editor.dispose();

  expect(board.getItem(note).content.text).toBe('Typed');
});

test('committing during composition stores the composed text exactly once', async () => {
  const board = await openDraft(note, '你好');

  board.editor.textEditing.commitDraft();
  board.editor.textEditing.setDraftText(note.id, '你好你好');
  board.editor.textEditing.commitDraft();

  expect([board.getItem(note).content.text, board.getOpCount()]).toEqual(['你好', 1]);
});

test('a draft survives termination of the app', async () => {
  const board = await openDraft(note, 'Half a thought');

  expect(getDraftAfterRestart(board)).toMatchObject({ item: note, text: 'Half a thought' });
});

test('a stored draft is shown in a notice when the project opens without write access', async () => {
  const board = await openDraft(note, OVERLONG_TEXT);
  board.editor.dispose();
  board.setRole('viewer');

  getDraftAfterRestart(board);

  expect(getLostTexts(board)).toEqual([['readOnly', OVERLONG_TEXT]]);
});

test('a committed draft is not restored', async () => {
  const board = await openDraft(note, 'Finished');
  board.editor.textEditing.commitDraft();

  expect(getDraftAfterRestart(board)).toBeNull();
});

test('keeps a note at the bottom of a 360 × 640 screen above a 320 px keyboard and its bar', async () => {
  const bottomNote = buildNote({ x: 130, y: 470 });
  const board = await openDraft(bottomNote, 'Caret', { size: { width: 360, height: 580 } });

  board.editor.state.setState({ controlsHeight: 51 });
  board.resizeCanvas({ width: 360, height: 260 });
  await board.waitForCameraRest();

  expect(board.canvas.toScreenPoint({ x: 130, y: 470 }).y).toBeGreaterThanOrEqual(0);
  expect(board.canvas.toScreenPoint({ x: 130, y: 570 }).y).toBeLessThanOrEqual(260 - 51);
});

describe('the text limit', () => {
  test('counts code points', async () => {
    const board = await openDraft(note, '😀'.repeat(MAX_ITEM_TEXT_LENGTH));

    expect(board.editor.textEditing.commitDraft()).toBe(true);
  });

  test('keeps a longer draft open and uncut, with a message', async () => {
    const board = await openDraft(note, OVERLONG_TEXT);

    board.tapAt([300, 700]);

    expect([board.getDraft().text, board.notices]).toEqual([OVERLONG_TEXT, ['textTooLong']]);
  });

  test('shows no message for remote changes after the item of a longer draft is deleted', async () => {
    const board = await openDraft(note, OVERLONG_TEXT);

    board.receiveItems([{ ...note, deleted: true }]);
    board.receiveItems([buildNote()]);

    expect(board.notices).toEqual([]);
  });

  test('keeps a longer draft for the next time that the project opens', async () => {
    const board = await openDraft(note, OVERLONG_TEXT);

    board.editor.dispose();

    expect(getDraftAfterRestart(board).text).toBe(OVERLONG_TEXT);
  });
});

describe('a remote change during typing', () => {
  test('leaves the text of the draft unchanged', async () => {
    const board = await openDraft(note, 'Mine');

    board.receiveItems([buildNote(), { ...note, content: { text: 'Theirs' } }]);

    expect(board.getDraft().text).toBe('Mine');
  });

  test('to the text is offered as a new note when the draft replaces it', async () => {
    const board = await openDraft(note, 'Mine');
    board.receiveItems([{ ...note, content: { text: 'Theirs' } }]);

    board.editor.textEditing.commitDraft();

    expect(getLostTexts(board)).toEqual([['replaced', 'Theirs']]);
  });

  test('to the text stays when the user typed nothing', async () => {
    const board = await openDraft(note, note.content.text);
    board.receiveItems([{ ...note, content: { text: 'Theirs' } }]);

    board.editor.textEditing.commitDraft();

    expect(board.getItem(note).content.text).toBe('Theirs');
  });

  test('that deletes the item offers the draft as a new note', async () => {
    const board = await openDraft(note, 'Mine');

    board.receiveItems([{ ...note, deleted: true }]);

    expect(getLostTexts(board)).toEqual([['deleted', 'Mine']]);
  });

  test('that makes the item unsupported leaves it unaltered', async () => {
    const board = await openDraft(note, 'Mine');

    board.receiveItems([{ ...note, content: { text: { richText: 'Theirs' } } }]);

    expect([board.getOpCount(), getLostTexts(board)]).toEqual([0, [['deleted', 'Mine']]]);
  });

  test('that removes write access shows the draft in a notice', async () => {
    const board = await openDraft(note, 'Mine');

    board.setRole('viewer');

    expect(getLostTexts(board)).toEqual([['readOnly', 'Mine']]);
  });
});

describe('the Text tool', () => {
  async function createText(text, ...gesturePoints) {
    const board = await openTestEditor([], { toolName: 'text' });
    board.dragAlong(...gesturePoints);
    board.typeText(text);
    board.editor.textEditing.commitDraft();
    return board;
  }

  test('creates nothing from blank text', async () => {
    const board = await createText(' \n', [100, 100]);

    expect(board.getOpCount()).toBe(0);
  });

  test('sizes the item to its lines at the default font size', async () => {
    const board = await createText('Two\nshort lines', [100, 100]);

    const { lines, fontSize } = layoutItemText(board.getItems()[0]);
    expect([lines.map(line => line.text), fontSize]).toEqual([['Two', 'short lines'], 20]);
  });

  test('wraps at the dragged width', async () => {
    const board = await createText('Wrap this line', [100, 100], [200, 130]);

    expect(board.getItems()).toMatchObject([{ x: 100, y: 100, w: 100, h: 50 }]);
  });

  test('keeps the draft open when the session refuses the item', async () => {
    const board = await createText('Out of range', [2e7, 100]);

    expect(board.getDraft().text).toBe('Out of range');
  });

  test('deletes a text item whose text is removed', async () => {
    const board = await openDraft(buildText(), '');

    board.editor.textEditing.commitDraft();

    expect(board.getItems()).toEqual([]);
  });
});
