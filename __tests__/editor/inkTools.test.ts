import { getDistance } from '@inkhall/core/geometry/points';
import { isPolylineNearSegment } from '@inkhall/core/geometry/segments';
import { MAX_STROKE_POINTS } from '@inkhall/core/protocol/limits';
import { getWorldPoints } from '@inkhall/core/scene/contentPoints';
import { range } from 'es-toolkit';
import {
  PEN_KIND_PREFERENCE,
  PEN_STYLE_PREFERENCES,
  STYLUS_ONLY_PREFERENCE,
} from '../../src/features/editor/toolPreferences';
import { simplifyStroke } from '../../src/features/editor/tools/simplifyStroke';
import { buildNote, buildShape, buildStroke, buildUnknownItem } from '../support/factories';
import { openTestEditor } from './openTestEditor';

function drawWithStylus({ sendPointer }) {
  sendPointer('down', { x: 10, y: 10 }, { isStylus: true, pressure: 0.2 });
  sendPointer('move', { x: 60, y: 10 }, { isStylus: true, pressure: 0.9 });
  sendPointer('up', { x: 60, y: 10 }, { isStylus: true, pressure: 0 });
}

describe('Pen', () => {
  const openPen = (options = {}) => openTestEditor([], { toolName: 'pen', ...options });

  test('writes no op before the pointer lifts', async () => {
    const board = await openPen();

    board.pressAlong([10, 20], [50, 60]);

    expect(board.getOpCount()).toBe(0);
  });

  test('saves the chosen colour and width', async () => {
    const board = await openPen();
    board.preferences.setValue(PEN_STYLE_PREFERENCES.pen, { color: '#DE3238', width: 32 });

    board.dragAlong([10, 20], [50, 60]);

    expect(board.getItems()).toMatchObject([{ content: { color: '#DE3238', width: 32 } }]);
  });

  test('draws a translucent stroke as the highlighter', async () => {
    const board = await openPen();
    board.preferences.setValue(PEN_KIND_PREFERENCE, 'highlighter');

    board.dragAlong([10, 20], [50, 60]);

    expect(board.getItems()[0].style).toEqual({ opacity: 0.35 });
  });

  test('ends a stroke at the last position of its pointer', async () => {
    const board = await openPen();

    board.pressAlong([10, 20], [50, 60]);
    board.releaseAt([70, 30]);

    const [stroke] = board.getItems();
    expect(getWorldPoints(stroke.content.points, stroke).at(-1)).toEqual({ x: 70, y: 30 });
  });

  test('leaves no op or undo step when a second finger starts a pinch', async () => {
    const board = await openPen();

    board.pressAlong([10, 20], [14, 24]);
    board.addSecondFinger();

    expect([board.getOpCount(), board.getUndoStepCount()]).toEqual([0, 0]);
  });

  test('reports a cancelled stroke, so that peers discard its preview', async () => {
    const board = await openPen();
    const progressTypes = [];
    board.editor.penProgress.subscribe(({ type }) => progressTypes.push(type));

    board.pressAlong([10, 20]);
    board.addSecondFinger();

    expect(progressTypes).toEqual(['extend', 'cancel']);
  });

  test('makes two dots from two quick taps and does not fit the content', async () => {
    const board = await openPen();
    const camera = board.canvas.getCamera();

    board.tapAt([100, 100]);
    board.tapAt([104, 100]);
    await board.waitForCameraRest();

    expect(board.getItems().map(dot => dot.content.points.length)).toEqual([1, 1]);
    expect(board.canvas.getCamera()).toEqual(camera);
  });

  test('keeps the stroke in progress through a remote change', async () => {
    const board = await openPen();

    board.pressAlong([10, 20], [30, 20]);
    board.receiveItems([buildNote()]);
    board.releaseAt([50, 40]);

    expect(board.getItems()[1].content.points).toHaveLength(3);
  });

  test.each([0.02, 32])('stores points within 0.5 px at (9e6, 9e6) and zoom %d', async zoom => {
    const board = await openPen({ camera: { x: 9e6, y: 9e6, zoom } });
    const inputPoints = range(30).map(index => [20.3 + index * 11.17, 400 + 90 * Math.sin(index)]);

    board.dragAlong(...inputPoints);

    const stroke = JSON.parse(JSON.stringify(board.getItems()[0]));
    const errors = getWorldPoints(stroke.content.points, stroke).map((point, index) => {
      const [x, y] = inputPoints[index];
      return getDistance(board.canvas.toScreenPoint(point), { x, y });
    });
    expect(Math.max(...errors)).toBeLessThan(0.5);
  });

  test('stores stylus pressure', async () => {
    const board = await openPen();

    drawWithStylus(board);

    expect(board.getItems()[0].content.points.map(point => point[2])).toEqual([0.2, 0.9]);
  });

  test('stops drawing with a finger once a stylus has been used', async () => {
    const board = await openPen();
    drawWithStylus(board);

    board.dragAlong([10, 200], [50, 260]);

    expect(board.getItems()).toHaveLength(1);
  });

  test('keeps drawing with a finger after stylus-only mode is turned off', async () => {
    const board = await openPen();
    board.preferences.setValue(STYLUS_ONLY_PREFERENCE, false);
    drawWithStylus(board);

    board.dragAlong([10, 200], [50, 260]);

    expect(board.getItems()).toHaveLength(2);
  });
});

describe('simplifyStroke', () => {
  test('reduces a long stroke to the point limit and stays within 0.5 px of it', () => {
    const points = range(3000).map(index => [index / 10, 100 * Math.sin(index / 40), 0.5]);

    const [run, ...otherRuns] = simplifyStroke(points, 4, 1);

    const polyline = run.map(([x, y]) => ({ x, y }));
    const isOnPolyline = ([x, y]) => isPolylineNearSegment(polyline, { x, y }, { x, y }, 0.5);
    expect(otherRuns).toEqual([]);
    expect(run.length).toBeLessThanOrEqual(MAX_STROKE_POINTS);
    expect(points.filter((_point, index) => index % 7 === 0).every(isOnPolyline)).toBe(true);
  });

  test('keeps a pressure peak on a straight line', () => {
    const points = range(3000).map(index => [index, 0, index === 1500 ? 1 : 0.2]);

    expect(simplifyStroke(points, 16, 1)[0]).toContainEqual([1500, 0, 1]);
  });

  test('splits a stroke with more visible detail than one item can hold', () => {
    const points = range(2500).map(index => [index * 2, (index % 2) * 50, 0.5]);

    expect(simplifyStroke(points, 4, 1)).toEqual([points.slice(0, 2000), points.slice(1999)]);
  });
});

describe('Eraser', () => {
  const openEraser = items => openTestEditor(items, { toolName: 'eraser' });

  test('deletes all 10 strokes between two samples 400 px apart, as one undo step', async () => {
    const strokes = range(10).map(index => buildStroke({ y: 120 + index * 36, h: 4 }));
    const board = await openEraser(strokes);

    board.dragAlong([50, 100], [50, 500]);

    expect([board.getItems().length, board.getUndoStepCount()]).toEqual([0, 1]);
  });

  test('leaves a stroke whose box it crosses without touching the ink', async () => {
    const board = await openEraser([buildStroke()]);

    board.dragAlong([70, 5], [95, 30]);

    expect(board.getOpCount()).toBe(0);
  });

  test.each([
    ['a note', buildNote()],
    ['a shape', buildShape()],
    ['a locked stroke', buildStroke({ style: { locked: true } })],
    ['a malformed stroke', buildUnknownItem({ type: 'stroke' })],
  ])('leaves %s', async (_name, item) => {
    const board = await openEraser([item]);

    board.dragAlong([0, 100], [100, 0]);

    expect(board.getOpCount()).toBe(0);
  });

  test('shows the strokes again when a second finger cancels it', async () => {
    const board = await openEraser([buildStroke()]);

    board.pressAlong([0, 100], [100, 0]);
    board.addSecondFinger();

    expect([board.canvas.state.getState().hiddenItemIds.size, board.getOpCount()]).toEqual([0, 0]);
  });
});
