import {
  MAX_COORDINATE,
  MAX_ITEM_TEXT_LENGTH,
  MAX_LIVE_ITEMS,
} from '@inkhall/core/protocol/limits';
import { buildCreateEdit, buildNote } from '../support/factories';
import { buildDeleteEdit, buildTextEdit, buildUpdateEdit } from './editFactories';
import { openTestSession } from './openTestSession';

const note = buildNote();

test('emits the edits of one call synchronously, as one local change', async () => {
  const { session } = await openTestSession({ items: [note] });
  const newNote = buildNote();
  const listener = jest.fn();
  session.itemChanges.subscribe(listener);

  session.submitEdits([buildCreateEdit(newNote), buildDeleteEdit(note)]);

  expect(listener.mock.calls).toMatchObject([
    [{ changedItems: [{ id: newNote.id }], removedItemIds: [note.id], origin: 'local' }],
  ]);
});

test('shows queued edits on top of a remote change', async () => {
  const { session, receiveItems } = await openTestSession({ items: [note] });
  session.submitEdits([buildUpdateEdit(note, { x: 40 })]);

  receiveItems([{ ...note, x: 7, y: 9 }]);

  expect(session.getItem(note.id)).toMatchObject({ x: 40, y: 9 });
});

test('emits nothing for the echo of an own edit', async () => {
  const { session, receiveItems } = await openTestSession({ items: [note] });
  session.submitEdits([buildUpdateEdit(note, { x: 40 })]);
  const listener = jest.fn();
  session.itemChanges.subscribe(listener);

  receiveItems([{ ...note, x: 40 }]);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['MAX_COORDINATE', buildUpdateEdit(note, { x: MAX_COORDINATE + 1 })],
  ['MAX_ITEM_TEXT_LENGTH', buildTextEdit(note, 'a'.repeat(MAX_ITEM_TEXT_LENGTH + 1))],
])('refuses all edits when one exceeds %s', async (limitName, invalidEdit) => {
  const { session } = await openTestSession({ items: [note] });

  const refusal = session.submitEdits([buildCreateEdit(buildNote()), invalidEdit]);

  expect(refusal).toBe(limitName);
  expect([...session.getItems()]).toEqual([note]);
});

test('refuses creates that would exceed MAX_LIVE_ITEMS', async () => {
  const { session } = await openTestSession({ items: [note] });
  const edits = Array(MAX_LIVE_ITEMS).fill(buildCreateEdit(buildNote()));

  expect(session.submitEdits(edits)).toBe('MAX_LIVE_ITEMS');
});

test('queues no op for a viewer', async () => {
  const { session } = await openTestSession({ items: [note], role: 'viewer' });

  expect(session.submitEdits([buildDeleteEdit(note)])).toBe('readOnly');
  expect(session.state.getState().pendingOpCount).toBe(0);
});

test('reports the text of a draft that is committed after write access ended', async () => {
  const { session, setRole } = await openTestSession({ items: [note] });
  setRole('viewer');

  session.submitEdits([buildTextEdit(note, 'Draft')]);

  expect(session.state.getState().lostTexts).toMatchObject([{ reason: 'readOnly', text: 'Draft' }]);
});

test('emits no refusal for text that its own notice explains', async () => {
  const { session } = await openTestSession({ items: [note], role: 'viewer' });
  const handleRefusal = jest.fn();
  session.editRefusals.subscribe(handleRefusal);

  session.submitEdits([buildTextEdit(note, 'Draft')]);

  expect(handleRefusal).not.toHaveBeenCalled();
});

test('reports the text of an update to a deleted item instead of queueing it', async () => {
  const { session, receiveItems } = await openTestSession({ items: [note] });
  receiveItems([{ ...note, deleted: true }]);

  session.submitEdits([buildTextEdit(note, 'Draft')]);

  expect(session.state.getState()).toMatchObject({
    pendingOpCount: 0,
    lostTexts: [{ reason: 'deleted', text: 'Draft' }],
  });
});

describe('keepLostText', () => {
  async function openWithLostText() {
    const testSession = await openTestSession({ items: [note] });
    testSession.session.reportLostText({ reason: 'replaced', text: 'Theirs', item: note });
    return { ...testSession, lostText: testSession.session.state.getState().lostTexts[0] };
  }

  test('replaces the notice by a note beside and above the item', async () => {
    const { session, lostText } = await openWithLostText();

    session.keepLostText(lostText);

    const [, newNote] = session.getItems();
    expect(newNote).toMatchObject({
      type: 'note',
      x: 116,
      z: note.z + 1,
      content: { text: 'Theirs' },
    });
    expect(session.state.getState().lostTexts).toEqual([]);
  });

  test('does not hide a neighbouring note', async () => {
    const { session, lostText, receiveItems } = await openWithLostText();
    receiveItems([buildNote({ x: 120 })]);

    session.keepLostText(lostText);

    expect([...session.getItems()].at(-1)).toMatchObject({ x: 236, content: { text: 'Theirs' } });
  });

  test('leaves the notice when the note is refused', async () => {
    const { session, lostText, setRole } = await openWithLostText();
    setRole('viewer');

    session.keepLostText(lostText);

    expect(session.state.getState().lostTexts).toEqual([lostText]);
  });
});
