import { applyOp, applyPatch, isOpInConflict } from '@inkhall/core/protocol/applyOp';
import { PROJECT_ID, buildCreateEdit, buildNote } from '../../support/factories';

const CONTEXT = {
  projectId: PROJECT_ID,
  userId: 'user-2',
  displayName: 'Leo Santos',
  updatedAt: '2027-02-01T00:00:00.000Z',
  revision: 9,
};

describe('applyOp', () => {
  test('stamps a created item with the author and the revision', () => {
    const item = applyOp(null, buildCreateEdit(buildNote()), CONTEXT);

    expect(item).toMatchObject({ createdBy: 'user-2', createdByName: 'Leo Santos', revision: 9 });
  });

  test('keeps the author of a restored item', () => {
    const tombstone = buildNote({ deleted: true, createdBy: 'user-1' });

    expect(applyOp(tombstone, buildCreateEdit(tombstone), CONTEXT)).toMatchObject({
      deleted: false,
      createdBy: 'user-1',
    });
  });

  test('keeps the content of a deleted item', () => {
    const note = buildNote();

    expect(applyOp(note, { kind: 'delete', itemId: note.id, payload: {} }, CONTEXT)).toMatchObject({
      deleted: true,
      content: note.content,
    });
  });

  test('leaves a tombstone unchanged by an update', () => {
    const tombstone = buildNote({ deleted: true });

    expect(
      applyOp(tombstone, { kind: 'update', itemId: tombstone.id, payload: { x: 5 } }, CONTEXT),
    ).toBe(tombstone);
  });
});

describe('applyPatch', () => {
  test('preserves the content keys that the patch omits', () => {
    const note = buildNote({ content: { text: 'Old', voteCount: 3 } });

    expect(applyPatch(note, { content: { text: 'New' } }).content).toEqual({
      text: 'New',
      voteCount: 3,
    });
  });

  test('removes a style key that the patch sets to null', () => {
    const note = buildNote({ style: { locked: true } });

    expect(applyPatch(note, { style: { locked: null } }).style).toEqual({});
  });

  test('stores a "__proto__" key as data', () => {
    const { style } = applyPatch(buildNote(), {
      style: JSON.parse('{"__proto__":{"locked":true}}'),
    });

    expect(style.locked).toBeUndefined();
  });
});

describe('isOpInConflict', () => {
  const ITEMS = {
    live: buildNote({ revision: 4 }),
    deleted: buildNote({ revision: 4, deleted: true }),
    missing: null,
  };

  test.each([
    ['create', 0, 'missing', false],
    ['create', 4, 'missing', true],
    ['create', 4, 'deleted', false],
    ['create', 0, 'deleted', true],
    ['create', 4, 'live', true],
    ['update', 4, 'live', false],
    ['update', 3, 'live', true],
    ['update', 4, 'deleted', true],
    ['update', 0, 'missing', true],
    ['delete', 4, 'live', false],
    ['delete', 4, 'deleted', true],
  ])('%s based on %i of a %s item: %s', (kind, baseRevision, itemState, expected) => {
    expect(isOpInConflict(ITEMS[itemState], { kind, baseRevision })).toBe(expected);
  });
});
