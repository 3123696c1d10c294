import { MIN_ZOOM } from '@inkhall/core/geometry/camera';
import { buildNote, buildText } from '../support/factories';
import { createTestCanvas, PHONE_SIZE } from './createTestCanvas';
import { advanceUntilIdle, openTestCanvas } from './openTestCanvas';

const DISTANT_CAMERA = { x: 50_000, y: 50_000, zoom: 2 };

test('a project first opens with all of its content on screen', async () => {
  const { canvas } = await openTestCanvas([buildNote(), buildNote({ x: 3000 })], { camera: null });

  const { minX, maxX } = canvas.getVisibleBounds();

  expect(minX).toBeLessThan(0);
  expect(maxX).toBeGreaterThan(3100);
});

test('a project first opens at no more than 100%', async () => {
  const { canvas } = await openTestCanvas([buildNote({ x: 700 })], { camera: null });

  expect(canvas.getCamera()).toMatchObject({ x: 750, zoom: 1 });
});

test('a project opens again where the user left it', async () => {
  const { canvas, session, moveCameraManually } = await openTestCanvas([buildNote()]);
  moveCameraManually(DISTANT_CAMERA);
  canvas.dispose();

  const { canvas: reopenedCanvas } = createTestCanvas(session, { camera: null });

  expect(reopenedCanvas.getCamera()).toEqual(DISTANT_CAMERA);
});

test('a malformed stored camera is ignored', async () => {
  const { session } = await openTestCanvas([buildNote({ x: 700 })]);
  session.localState.setValue('camera', { x: 'left' });

  const { canvas } = createTestCanvas(session, { camera: null });

  expect(canvas.getCamera().x).toBe(750);
});

test('fitContent leaves the controls clear', async () => {
  const { canvas } = await openTestCanvas([buildText({ h: 5000 })]);
  canvas.setControlInsets({ bottom: 200 });

  canvas.fitContent();
  advanceUntilIdle();

  expect(canvas.toScreenPoint({ x: 0, y: 5000 }).y).toBeCloseTo(PHONE_SIZE.height - 216);
});

test('fitContent shows the newest item when the content exceeds the screen at MIN_ZOOM', async () => {
  const newestNote = buildNote({ x: 10_000 / MIN_ZOOM, z: 1 });
  const { canvas } = await openTestCanvas([buildNote(), newestNote]);

  canvas.fitContent();
  advanceUntilIdle();

  expect(canvas.getCamera().x).toBeCloseTo(newestNote.x + 50);
});

test('a newer command ends a running animation', async () => {
  const { canvas } = await openTestCanvas();
  canvas.moveCamera({ x: -900, y: 0, zoom: 1 }, 300);
  jest.advanceTimersByTime(100);

  canvas.moveCamera(DISTANT_CAMERA, 0);
  advanceUntilIdle();

  expect([canvas.getCamera(), canvas.cameraValue.get()]).toEqual([DISTANT_CAMERA, DISTANT_CAMERA]);
});

test('with reduced motion the camera moves without animation', async () => {
  const { canvas } = await openTestCanvas();
  canvas.internals.camera.setMotionReduced(true);

  canvas.moveCamera(DISTANT_CAMERA, 300);

  expect(canvas.getCamera()).toEqual(DISTANT_CAMERA);
});

test.each([
  ['fitContent', true, canvas => canvas.fitContent()],
  ['resetZoom', true, canvas => canvas.resetZoom()],
  ['moveCamera', false, canvas => canvas.moveCamera(DISTANT_CAMERA, 300)],
])('%s emits changes with isManual %s', async (_name, isManual, runCommand) => {
  const { canvas } = await openTestCanvas([buildNote()]);
  const listener = jest.fn();
  canvas.cameraChanges.subscribe(listener);

  runCommand(canvas);
  advanceUntilIdle();

  expect(listener).toHaveBeenLastCalledWith({ camera: canvas.getCamera(), isManual });
});

test('an empty project has no offscreen content', async () => {
  const { canvas } = await openTestCanvas();

  expect(canvas.state.getState().isContentOffscreen).toBe(false);
});

test('the content is offscreen when someone moves the last visible item away', async () => {
  const note = buildNote();
  const { canvas, receiveItems } = await openTestCanvas([note]);

  receiveItems([{ ...note, x: 9000 }]);

  expect(canvas.state.getState().isContentOffscreen).toBe(true);
});
