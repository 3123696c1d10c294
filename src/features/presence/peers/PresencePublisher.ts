import type { Point } from '@inkhall/core/geometry/types';
import {
  IDLE_PRESENCE_INTERVAL_MS,
  MIN_PRESENCE_INTERVAL_MS,
} from '@inkhall/core/protocol/realtime';
import { throttle } from 'es-toolkit';
import type { PresenceContext } from '../types';
import { roundCoordinate } from './roundCoordinate';

/** Sends this user's cursor and viewport when they change, and periodically while they do not. */
export class PresencePublisher {
  private readonly cleanups: (() => void)[];
  private readonly requestSend = throttle(() => this.sendPresence(), MIN_PRESENCE_INTERVAL_MS);
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private pointerPosition: Point | null = null;

  constructor(private readonly context: PresenceContext) {
    const { canvas, deviceState, session } = context;
    this.cleanups = [
      this.requestSend.cancel,
      () => clearTimeout(this.idleTimer),
      canvas.pointerPositions.subscribe(position => {
        this.pointerPosition = position;
        this.requestSend();
      }),
      canvas.cameraChanges.subscribe(this.requestSend),
      canvas.state.subscribe(this.requestSend),
      deviceState.subscribe(this.requestSend),
      session.serverMessages.subscribe(message => {
        if (message.type === 'room_joined') {
          this.requestSend();
        }
      }),
    ];
  }

  dispose(): void {
    this.cleanups.forEach(cleanup => cleanup());
  }

  private sendPresence(): void {
    const { canvas, deviceState, session } = this.context;
    if (!deviceState.getState().isForeground) {
      return;
    }
    const camera = canvas.getCamera();
    const { zoom } = camera;
    const { size } = canvas.state.getState();
    const isLaidOut = size.width > 0 && size.height > 0;
    const position = this.pointerPosition ?? camera;
    session.sendMessage({
      type: 'presence',
      x: roundCoordinate(position.x, zoom),
      y: roundCoordinate(position.y, zoom),
      viewport: {
        x: roundCoordinate(camera.x, zoom),
        y: roundCoordinate(camera.y, zoom),
        zoom,
        ...(isLaidOut && size),
      },
      ...(this.pointerPosition === null && { isCursorHidden: true }),
    });
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(this.requestSend, IDLE_PRESENCE_INTERVAL_MS);
  }
}
