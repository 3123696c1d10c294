import { MAX_ZOOM, MIN_ZOOM } from '@inkhall/core/geometry/camera';
import { getDistance } from '@inkhall/core/geometry/points';
import {
  handleTouchesCancel,
  handleTouchesMove,
} from '../../src/features/canvas/worklets/touchHandlers';
import { advanceUntilIdle } from './openTestCanvas';
import { openTouchCanvas } from './openTouchCanvas';

describe('two fingers', () => {
  test('zoom by the ratio of their distances and keep the world under them', async () => {
    const { canvas, pressPointer, movePointer } = await openTouchCanvas();
    pressPointer(1, 100, 300);
    pressPointer(2, 200, 300);

    movePointer(1, 50, 500);
    movePointer(2, 300, 500);

    expect(canvas.getCamera().zoom).toBe(2.5);
    expect(getDistance(canvas.toScreenPoint({ x: 100, y: 300 }), { x: 50, y: 500 })).toBeCloseTo(0);
  });

  test.each([
    [MAX_ZOOM, 2, 380],
    [MIN_ZOOM, 380, 2],
  ])('stop zooming at %d', async (expectedZoom, startX, endX) => {
    const { canvas, pressPointer, movePointer } = await openTouchCanvas();
    pressPointer(1, 0, 300);
    pressPointer(2, startX, 300);

    movePointer(2, endX, 300);

    expect(canvas.getCamera().zoom).toBe(expectedZoom);
  });

  test('cancel the tool, which gets no point of the second pointer', async () => {
    const { pressPointer, movePointer, releasePointer, recordToolEvents } = await openTouchCanvas();
    const events = recordToolEvents();

    pressPointer(1, 10, 10);
    movePointer(1, 20, 20);
    pressPointer(2, 200, 200);
    movePointer(2, 210, 210);
    movePointer(1, 30, 30);
    releasePointer(1);
    movePointer(2, 220, 220);
    releasePointer(2);

    expect(events).toEqual(['down 10,10', 'move 20,20', 'cancel']);
  });

  test('move the camera by less than 0.5 px when the pointer count changes', async () => {
    const { canvas, pressPointer, movePointer, releasePointer } = await openTouchCanvas();
    pressPointer(1, 100, 300);
    pressPointer(2, 200, 300);
    movePointer(2, 280, 340);
    const screenPoint = canvas.toScreenPoint({ x: 0, y: 0 });

    pressPointer(3, 20, 700);
    movePointer(2, 280, 340);
    releasePointer(1);
    movePointer(2, 280, 340);
    releasePointer(3);
    movePointer(2, 280, 340);

    expect(getDistance(canvas.toScreenPoint({ x: 0, y: 0 }), screenPoint)).toBeCloseTo(0);
  });

  test('do not settle the camera while they rest on the screen', async () => {
    const { canvas, initialCamera, pressPointer, movePointer } = await openTouchCanvas();
    pressPointer(1, 100, 300);
    pressPointer(2, 200, 300);

    movePointer(2, 250, 300);
    advanceUntilIdle();

    expect(canvas.state.getState().settledCamera).toEqual(initialCamera);
  });

  test('settle the camera when they lift after a rest', async () => {
    const { canvas, pressPointer, movePointer, releasePointer } = await openTouchCanvas();
    pressPointer(1, 100, 300);
    pressPointer(2, 200, 300);
    movePointer(2, 250, 300);
    advanceUntilIdle();

    releasePointer(2);
    advanceUntilIdle();

    expect(canvas.state.getState().settledCamera.zoom).toBe(1.5);
  });

  test('leave the camera at the last two-pointer event', async () => {
    const { canvas, pressPointer, movePointer, releasePointer } = await openTouchCanvas();
    pressPointer(1, 100, 300);
    pressPointer(2, 200, 300);
    movePointer(1, 20, 200);
    const pinchCamera = canvas.getCamera();

    releasePointer(2);
    movePointer(1, 10, 100);
    releasePointer(1);
    jest.advanceTimersByTime(500);

    expect(canvas.getCamera()).toEqual(pinchCamera);
  });
});

describe('one pointer with a tool', () => {
  test('ends at its own last position', async () => {
    const { pressPointer, movePointer, releasePointer, recordToolEvents } = await openTouchCanvas();
    const events = recordToolEvents();

    pressPointer(1, 10, 10);
    movePointer(1, 90, 40);
    releasePointer(1);

    expect(events).toEqual(['down 10,10', 'move 90,40', 'up 90,40']);
  });

  test('is cancelled when the system takes the touch', async () => {
    const { channel, pressPointer, recordToolEvents } = await openTouchCanvas();
    const events = recordToolEvents();
    pressPointer(1, 10, 10);

    handleTouchesCancel(channel);
    advanceUntilIdle();

    expect(events).toEqual(['down 10,10', 'cancel']);
  });

  test('does not fit the content on a double tap', async () => {
    const { canvas, initialCamera, tapPoint, recordToolEvents } = await openTouchCanvas();
    recordToolEvents();

    tapPoint(100, 100);
    tapPoint(100, 100);
    advanceUntilIdle();

    expect(canvas.getCamera()).toEqual(initialCamera);
  });
});

describe('a stylus', () => {
  test.each([[[2]], [[2, 3]], [[2, 3, 4]]])(
    'is unaffected by the touch contacts %j',
    async contactIds => {
      const { canvas, initialCamera, ...touch } = await openTouchCanvas();
      const events = touch.recordToolEvents();

      touch.pressPointer(1, 10, 10, true);
      contactIds.forEach(id => touch.pressPointer(id, id * 50, 600));
      contactIds.forEach(id => touch.movePointer(id, id * 80, 500));
      touch.movePointer(1, 20, 20);
      touch.releasePointer(1);
      contactIds.forEach(id => touch.movePointer(id, id * 20, 400));
      contactIds.forEach(id => touch.releasePointer(id));

      expect(events).toEqual(['down 10,10', 'move 20,20', 'up 20,20']);
      expect(canvas.getCamera()).toEqual(initialCamera);
    },
  );

  test('is the only pointer that reaches the tool in stylus-only mode', async () => {
    const { canvas, tapPoint, pressPointer, recordToolEvents } = await openTouchCanvas();
    const events = recordToolEvents();
    canvas.setStylusOnly(true);

    tapPoint(50, 50);
    pressPointer(1, 10, 10, true);

    expect(events).toEqual(['down 10,10']);
  });
});

describe('one finger with no tool', () => {
  test('pans by the whole distance from where it went down', async () => {
    const { canvas, pressPointer, movePointer, releasePointer } = await openTouchCanvas();

    pressPointer(1, 100, 100);
    movePointer(1, 120, 100);
    movePointer(1, 180, 140);
    advanceUntilIdle();
    releasePointer(1);
    advanceUntilIdle();

    expect(canvas.toScreenPoint({ x: 100, y: 100 })).toEqual({ x: 180, y: 140 });
  });

  test('keeps the camera moving after a flick', async () => {
    const { canvas, pressPointer, movePointer, releasePointer } = await openTouchCanvas();

    pressPointer(1, 100, 100);
    [130, 160, 190].forEach(x => movePointer(1, x, 100));
    releasePointer(1);
    advanceUntilIdle();

    expect(canvas.toScreenPoint({ x: 100, y: 100 }).x).toBeGreaterThan(300);
  });

  test('stops the momentum when it goes down', async () => {
    const { canvas, pressPointer, movePointer, releasePointer } = await openTouchCanvas();
    pressPointer(1, 100, 100);
    [130, 160, 190].forEach(x => movePointer(1, x, 100));
    releasePointer(1);

    pressPointer(1, 100, 100);
    const stoppedCamera = canvas.getCamera();
    advanceUntilIdle();

    expect(canvas.getCamera()).toEqual(stoppedCamera);
  });

  test('pans when it is up before the JavaScript thread responds', async () => {
    const { canvas, channel, initialCamera, pressPointer, releasePointer } =
      await openTouchCanvas();
    pressPointer(1, 100, 100);

    handleTouchesMove(channel, [{ id: 1, x: 180, y: 100 }]);
    releasePointer(1);

    expect(canvas.getCamera().x).toBeLessThanOrEqual(initialCamera.x - 80);
  });

  test('fits the content on a double tap', async () => {
    const { canvas, tapPoint } = await openTouchCanvas();

    tapPoint(100, 100);
    tapPoint(105, 100);
    advanceUntilIdle();

    expect(canvas.getCamera().x).toBeCloseTo(3050);
  });

  test('does not fit the content on two slow taps', async () => {
    const { canvas, initialCamera, tapPoint } = await openTouchCanvas();

    tapPoint(100, 100);
    advanceUntilIdle();
    tapPoint(100, 100);
    advanceUntilIdle();

    expect(canvas.getCamera()).toEqual(initialCamera);
  });
});
