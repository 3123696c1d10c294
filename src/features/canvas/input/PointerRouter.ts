import type { Point } from '@inkhall/core/geometry/types';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createEmitter } from '../../../shared/utils/emitter';
import type { CameraController } from '../camera/CameraController';
import type { PointerHandler } from '../types';
import {
  DEFAULT_PRESSURE,
  handlePanRequest,
  type PointerSignal,
  type TouchChannel,
} from '../worklets/touchHandlers';
import { IDLE_GESTURE } from '../worklets/touchTracker';
import { NavigationHandler } from './NavigationHandler';

/** Passes the UI thread's pointer signals to the handler that was on top when the pointer went down. */
export class PointerRouter {
  readonly pointerPositions = createEmitter<Point>();
  readonly channel: TouchChannel;
  private readonly navigationHandler: PointerHandler;
  private handlers: PointerHandler[] = [];
  private activeHandler: PointerHandler | null = null;
  private gestureId = 0;
  private isStylusOnly = false;

  constructor(
    private readonly camera: CameraController,
    fitContent: () => void,
  ) {
    this.navigationHandler = new NavigationHandler({
      startPointerPan: () => this.startPointerPan(),
      fitContent,
    });
    this.channel = {
      camera: camera.channel,
      gestureValue: makeMutable(IDLE_GESTURE),
      stylusPressure: makeMutable(DEFAULT_PRESSURE),
      onPointerSignal: signal => this.handleSignal(signal),
    };
  }

  pushHandler(handler: PointerHandler): () => void {
    this.handlers.push(handler);
    return () => {
      this.handlers = this.handlers.filter(otherHandler => otherHandler !== handler);
      if (this.activeHandler === handler) {
        this.releaseHandler()?.onPointerCancel();
      }
    };
  }

  setStylusOnly(isStylusOnly: boolean): void {
    this.isStylusOnly = isStylusOnly;
  }

  startPointerPan(): void {
    this.releaseHandler();
    scheduleOnUI(handlePanRequest, this.channel, this.gestureId);
  }

  private releaseHandler(): PointerHandler | null {
    const handler = this.activeHandler;
    this.activeHandler = null;
    return handler;
  }

  private selectHandler(isStylus: boolean): PointerHandler {
    const canUseTool = isStylus || !this.isStylusOnly;
    return (canUseTool ? this.handlers.at(-1) : undefined) ?? this.navigationHandler;
  }

  private handleSignal({ phase, gestureId, ...signal }: PointerSignal): void {
    const pointer = { ...signal, worldPoint: this.camera.toWorldPoint(signal.screenPoint) };
    if (phase === 'cancel') {
      this.releaseHandler()?.onPointerCancel();
      return;
    }
    this.pointerPositions.emit(pointer.worldPoint);
    if (phase === 'down') {
      this.gestureId = gestureId;
      this.activeHandler = this.selectHandler(pointer.isStylus);
      this.activeHandler.onPointerDown(pointer);
    } else if (phase === 'move') {
      this.activeHandler?.onPointerMove(pointer);
    } else {
      this.releaseHandler()?.onPointerUp(pointer);
    }
  }
}
