import { getItemTextArea } from '@inkhall/core/text/itemText';
import { SHAPE_OPTIONS_PREFERENCE } from '../../src/features/editor/toolPreferences';
import { TOOL_NAMES } from '../../src/features/editor/types';
import { buildDocument, buildFrame, buildNote, buildStroke } from '../support/factories';
import { openTestEditor } from './openTestEditor';

describe('Sticky note', () => {
  test('a tap creates a default note centred on it', async () => {
    const board = await openTestEditor([], { toolName: 'note' });

    board.tapAt([200, 300]);

    expect(board.getItems()).toMatchObject([{ type: 'note', x: 150, y: 250, w: 100, h: 100 }]);
  });

  test('a new note opens for typing', async () => {
    const board = await openTestEditor([], { toolName: 'note' });

    board.tapAt([200, 300]);

    expect(board.getDraft().item.id).toBe(board.getItems()[0].id);
  });

  test('a new note lies above every other item', async () => {
    const board = await openTestEditor([buildStroke({ z: 41 })], { toolName: 'note' });

    board.tapAt([50, 50]);

    expect(board.getItems().map(item => item.type)).toEqual(['stroke', 'note']);
  });

  test.each([0.02, 0.3, 1, 5, 32])('its text is readable at zoom %d', async zoom => {
    const board = await openTestEditor([], { toolName: 'note', camera: { x: 0, y: 0, zoom } });

    board.tapAt([200, 300]);

    const screenFontSize = getItemTextArea(board.getItems()[0]).maxFontSize * zoom;
    expect(screenFontSize).toBeGreaterThan(8);
    expect(screenFontSize).toBeLessThan(34);
  });

  test('a note tapped into a distant frame fits that frame', async () => {
    const camera = { x: 200, y: 200, zoom: 0.1 };
    const board = await openTestEditor([buildFrame()], { toolName: 'note', camera });

    board.tapAt([195, 422]);

    expect(board.getItems()[1].w).toBe(100);
  });
});

describe.each(['note', 'shape', 'frame'])('the %s tool', toolName => {
  test('sizes the item by a drag in any direction', async () => {
    const board = await openTestEditor([], { toolName });

    board.dragAlong([300, 400], [100, 250]);

    expect(board.getItems()).toMatchObject([{ type: toolName, x: 100, y: 250, w: 200, h: 150 }]);
  });

  test('creates nothing when a second finger cancels the drag', async () => {
    const board = await openTestEditor([], { toolName });

    board.pressAlong([300, 400], [100, 250]);
    board.addSecondFinger();

    expect(board.getOpCount()).toBe(0);
  });

  test('returns to Select', async () => {
    const board = await openTestEditor([], { toolName });

    board.tapAt([200, 300]);

    expect(board.editor.state.getState().toolName).toBe('select');
  });
});

test('a shape takes the chosen kind, colour and fill', async () => {
  const board = await openTestEditor([], { toolName: 'shape' });
  const style = { strokeColor: '#1F6BEA', fillColor: '#B7DEFF' };
  board.preferences.setValue(SHAPE_OPTIONS_PREFERENCE, { kind: 'ellipse', ...style });

  board.tapAt([200, 300]);

  expect(board.getItems()).toMatchObject([{ content: { kind: 'ellipse' }, style }]);
});

test('a new frame is last in presentation order', async () => {
  const frames = [
    buildFrame({ x: 1000, content: { title: 'Indexed', presentationIndex: 7 } }),
    buildFrame({ x: 2000, content: { title: 'From another edition' } }),
  ];
  const board = await openTestEditor(frames, { toolName: 'frame' });

  board.tapAt([200, 300]);

  const titles = board.canvas.scene.getFrames().map(frame => frame.content.title);
  expect(titles).toEqual(['Indexed', 'From another edition', '']);
});

describe('a viewer', () => {
  test.each(TOOL_NAMES)('creates no op with the %s tool', async toolName => {
    const board = await openTestEditor([buildStroke()], { role: 'viewer', toolName });

    board.tapAt([50, 50]);
    board.dragAlong([50, 50], [200, 200]);

    expect([board.getOpCount(), board.getDraft()]).toEqual([0, null]);
  });

  test('pans with one finger on an item', async () => {
    const board = await openTestEditor([buildNote()], { role: 'viewer' });
    const startPointerPan = jest.spyOn(board.canvas, 'startPointerPan');

    board.dragAlong([50, 50], [200, 200]);

    expect(startPointerPan).toHaveBeenCalledTimes(1);
  });

  test('fits the content with a double tap', async () => {
    const board = await openTestEditor([buildNote()], { role: 'viewer' });

    board.tapAt([50, 50]);
    board.tapAt([50, 50]);
    await board.waitForCameraRest();

    expect(board.canvas.getCamera().x).toBeCloseTo(50);
  });

  test('opens a document with a tap', async () => {
    const document = buildDocument();
    const board = await openTestEditor([document], { role: 'viewer' });
    const handleDocumentTap = jest.fn();
    board.editor.documentTaps.subscribe(handleDocumentTap);

    board.tapAt([50, 50]);

    expect(handleDocumentTap).toHaveBeenCalledWith(document);
  });
});

test('losing write access cancels the stroke in progress', async () => {
  const board = await openTestEditor([], { toolName: 'pen' });
  board.pressAlong([10, 10], [50, 50]);

  board.setRole('viewer');

  expect(board.editor.preview.state.getState().strokes).toEqual([]);
});
