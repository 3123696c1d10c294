import { getItemFields } from '@inkhall/core/protocol/items';
import { randomUUID } from 'node:crypto';
import { rebaseOps } from '../../src/features/sync/queue/rebaseOps';
import { buildCreateEdit, buildFrame, buildNote } from '../support/factories';
import { buildDeleteEdit, buildTextEdit, buildUpdateEdit } from './editFactories';

const note = buildNote({ x: 0, content: { text: 'Original' } });

function buildOp(edit, overrides = {}) {
  return {
    ...edit,
    id: randomUUID(),
    baseRevision: 1,
    attempts: 1,
    replacedValues: {},
    isUndo: false,
    ...overrides,
  };
}

function buildMoveOp(fromX, toX, overrides = {}) {
  return buildOp(buildUpdateEdit(note, { x: toX }), { replacedValues: { x: fromX }, ...overrides });
}

function buildTextOp(text) {
  return buildOp(buildTextEdit(note, text), { replacedValues: { content: note.content } });
}

describe('on a live item', () => {
  const serverItem = { ...note, x: 5, revision: 7 };
  const retypedItem = { ...serverItem, content: { text: 'Theirs' } };

  test('bases the ops on its revision with their ids and payloads unchanged', () => {
    const op = buildMoveOp(0, 40);

    expect(rebaseOps([op], serverItem).ops).toEqual([
      { ...op, baseRevision: 7, attempts: 0, replacedValues: { x: 5 } },
    ]);
  });

  test('drops a leading create', () => {
    const ops = [buildOp(buildCreateEdit(note)), buildMoveOp(0, 40)];

    expect(rebaseOps(ops, serverItem).ops).toMatchObject([{ kind: 'update' }]);
  });

  test('gives a restoring create the fields of the server item with the earlier ops applied', () => {
    const ops = [
      buildMoveOp(0, 40),
      buildOp(buildDeleteEdit(note)),
      buildOp(buildCreateEdit(note)),
    ];

    const restoringOp = rebaseOps(ops, retypedItem).ops.at(-1);

    expect(restoringOp.payload).toEqual(getItemFields({ ...retypedItem, x: 40 }));
  });

  test('omits from an undo the field that another user changed', () => {
    const undoOp = buildOp(buildUpdateEdit(note, { x: 1, y: 1 }), {
      isUndo: true,
      replacedValues: { x: 0, y: 0 },
    });

    expect(rebaseOps([undoOp], serverItem).ops[0].payload).toEqual({ y: 1 });
  });

  test('drops an undo that has no field left', () => {
    expect(rebaseOps([buildMoveOp(0, 1, { isUndo: true })], serverItem).ops).toEqual([]);
  });

  test('makes the undo of a queued op restore the value of the other user', () => {
    const ops = [buildMoveOp(0, 40), buildMoveOp(40, 0, { isUndo: true })];

    expect(rebaseOps(ops, serverItem).ops.map(op => op.payload)).toEqual([{ x: 40 }, { x: 5 }]);
  });

  test('preserves the removal of a style key by an undo', () => {
    const style = { locked: true };
    const undoOp = buildOp(buildUpdateEdit(note, { style: { locked: null } }), {
      isUndo: true,
      replacedValues: { style },
    });

    expect(rebaseOps([undoOp], { ...serverItem, style }).ops[0].payload).toEqual(undoOp.payload);
  });

  test('reports the text of another user that the ops replace', () => {
    const { lostTexts } = rebaseOps([buildTextOp('Mine')], retypedItem);

    expect(lostTexts).toMatchObject([{ reason: 'replaced', text: 'Theirs' }]);
  });

  test.each([
    ['the other user changed another field', buildTextOp('Mine'), serverItem],
    ['the ops change another field', buildMoveOp(0, 40), retypedItem],
    ['both users wrote the same text', buildTextOp('Theirs'), retypedItem],
  ])('reports no text when %s', (_description, op, item) => {
    expect(rebaseOps([op], item).lostTexts).toEqual([]);
  });
});

describe('on a tombstone', () => {
  const tombstone = { ...note, deleted: true, revision: 7 };

  test('drops all ops, a restoring create included', () => {
    const ops = [
      buildMoveOp(0, 40),
      buildOp(buildDeleteEdit(note)),
      buildOp(buildCreateEdit(note)),
    ];

    expect(rebaseOps(ops, tombstone)).toEqual({ ops: [], lostTexts: [] });
  });

  test('reports the last typed text', () => {
    const { lostTexts } = rebaseOps([buildTextOp('First'), buildTextOp('Last')], tombstone);

    expect(lostTexts).toMatchObject([{ reason: 'deleted', text: 'Last' }]);
  });

  test('reports a typed frame title', () => {
    const frame = buildFrame({ deleted: true });
    const op = buildOp(buildUpdateEdit(frame, { content: { title: 'Actions' } }));

    expect(rebaseOps([op], frame).lostTexts).toMatchObject([{ text: 'Actions' }]);
  });

  test('reports no text when this user deleted the item too', () => {
    const ops = [buildTextOp('Mine'), buildOp(buildDeleteEdit(note))];

    expect(rebaseOps(ops, tombstone).lostTexts).toEqual([]);
  });
});

describe('on a missing item', () => {
  test('drops ops that do not start with a create', () => {
    expect(rebaseOps([buildMoveOp(0, 40)], null).ops).toEqual([]);
  });

  test('bases ops that start with a create on revision 0', () => {
    const ops = [buildOp(buildCreateEdit(note)), buildMoveOp(0, 40)];

    expect(rebaseOps(ops, null).ops).toMatchObject([
      { kind: 'create', baseRevision: 0 },
      { kind: 'update' },
    ]);
  });
});
