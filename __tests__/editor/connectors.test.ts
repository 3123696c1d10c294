import { duplicateSelection } from '../../src/features/editor/commands/duplicateSelection';
import { deleteSelection } from '../../src/features/editor/commands/selectionCommands';
import { SHAPE_OPTIONS_PREFERENCE } from '../../src/features/editor/toolPreferences';
import {
  buildDocument,
  buildFrame,
  buildNote,
  buildShape,
  buildStroke,
  buildUnknownItem,
} from '../support/factories';
import { buildArrow, openTestEditor } from './openTestEditor';

const source = buildNote({ x: 100, y: 100 });
const target = buildNote({ x: 100, y: 400 });
const attachments = { startItemId: source.id, endItemId: target.id };
const connector = buildArrow([150, 204], [150, 396], attachments);

async function drawArrow(items, start, end) {
  const board = await openTestEditor(items, { toolName: 'shape' });
  const { defaultValue } = SHAPE_OPTIONS_PREFERENCE;
  board.preferences.setValue(SHAPE_OPTIONS_PREFERENCE, { ...defaultValue, kind: 'arrow' });
  board.dragAlong(start, end);
  return board.getItems().at(-1);
}

function getTargetIds({ content }) {
  return [content.startItemId, content.endItemId];
}

test('an arrow attaches to the items on which it starts and ends', async () => {
  const arrow = await drawArrow([source, target], [150, 150], [150, 450]);

  expect(getTargetIds(arrow)).toEqual([source.id, target.id]);
});

test('an arrow attaches to a note rather than to the ink on it', async () => {
  const ink = buildStroke({ x: 100, y: 400, z: 1 });

  const arrow = await drawArrow([target, ink], [150, 250], [150, 450]);

  expect(arrow.content.endItemId).toBe(target.id);
});

test.each([
  ['empty canvas', source],
  ['an unsupported item', buildUnknownItem({ x: 100, y: 400 })],
  ['a locked page', buildDocument({ x: 100, y: 400, style: { locked: true } })],
])('an arrow that ends on %s stays free', async (_name, item) => {
  const arrow = await drawArrow([item], [300, 300], [150, 450]);

  expect(getTargetIds(arrow)).toEqual([undefined, undefined]);
});

test('an arrow within one item stays free', async () => {
  const arrow = await drawArrow([source], [120, 150], [180, 150]);

  expect(getTargetIds(arrow)).toEqual([undefined, undefined]);
});

test('an arrow from a note stays free where it ends inside the shape around that note', async () => {
  const container = buildShape({ x: 20, y: 20, w: 350, h: 600, z: -1 });

  const arrow = await drawArrow([container, source], [150, 150], [150, 450]);

  expect(getTargetIds(arrow)).toEqual([source.id, undefined]);
});

test('a connector follows a moved item with no op of its own', async () => {
  const board = await openTestEditor([source, target, connector]);

  board.dragAlong([150, 450], [230, 550]);

  expect(board.getCurve(connector).end).toEqual({ x: 230, y: 496 });
  expect(board.getOpCount()).toBe(1);
});

test('deleting an item leaves its connector where it was last drawn', async () => {
  const board = await openTestEditor([source, target, connector]);
  board.receiveItems([{ ...target, x: 180, y: 500 }]);
  board.selectItems(target);

  deleteSelection(board.editor);

  expect(board.getCurve(connector).end).toEqual({ x: 230, y: 496 });
});

test('undoing the delete attaches the connector again', async () => {
  const board = await openTestEditor([source, target, connector]);
  board.selectItems(target);
  deleteSelection(board.editor);

  board.editor.history.undoStep();

  expect(getTargetIds(board.getItem(connector))).toEqual([source.id, target.id]);
});

test('redoing the delete leaves the connector where it was last drawn', async () => {
  const board = await openTestEditor([source, target, { ...connector, y: 0 }]);
  board.selectItems(target);
  deleteSelection(board.editor);
  board.editor.history.undoStep();
  board.session.submitEdits([{ kind: 'update', itemId: target.id, payload: { y: -300 } }]);

  board.editor.history.redoStep();

  expect(board.getCurve(connector).end).toEqual({ x: 150, y: -196 });
});

test('duplicating both items duplicates the connector between the copies', async () => {
  const board = await openTestEditor([source, { ...target, z: 1 }, { ...connector, z: 2 }]);
  board.selectItems(source, target);

  duplicateSelection(board.editor);

  const [sourceCopy, targetCopy, connectorCopy] = board.getItems().slice(3);
  expect(getTargetIds(connectorCopy)).toEqual([sourceCopy.id, targetCopy.id]);
});

test('duplicating a frame leaves out a connector that only crosses it', async () => {
  const frame = buildFrame({ x: 50, y: 250, w: 200, h: 100 });
  const board = await openTestEditor([source, target, connector, frame]);
  board.selectItems(frame);

  duplicateSelection(board.editor);

  expect(board.getSelectedIds()).toHaveLength(1);
});

test('a connector that is duplicated alone is free', async () => {
  const board = await openTestEditor([source, target, connector]);
  board.selectItems(connector);

  duplicateSelection(board.editor);

  expect(getTargetIds(board.getItems().at(-1))).toEqual([undefined, undefined]);
});

test('dragging an end handle attaches that end to another item', async () => {
  const newTarget = buildNote({ x: 250, y: 500 });
  const board = await openTestEditor([source, target, newTarget, connector]);
  board.selectItems(connector);

  board.dragAlong(board.getHandlePoints('arrowEnd')[1], [300, 550]);

  expect(getTargetIds(board.getItem(connector))).toEqual([source.id, newTarget.id]);
});

test('dragging a connector by its line detaches it', async () => {
  const board = await openTestEditor([source, target, connector]);

  board.dragAlong([150, 300], [300, 330]);

  expect(board.getCurve(connector)).toMatchObject({
    start: { x: 300, y: 234 },
    end: { x: 300, y: 426 },
  });
});

test('dragging a connector together with one of its items keeps both ends attached', async () => {
  const board = await openTestEditor([source, target, connector]);
  board.selectItems(target, connector);

  board.dragAlong([150, 450], [230, 550]);

  expect(getTargetIds(board.getItem(connector))).toEqual([source.id, target.id]);
});
