import { getDistance } from '@inkhall/core/geometry/points';
import { TAP_SLOP, isDoubleTap } from '../../canvas/input/NavigationHandler';
import type { CanvasPointer, PointerHandler } from '../../canvas/types';
import type { Editor } from '../types';
import { EdgeScroller } from './EdgeScroller';
import { getActiveTool } from './getActiveTool';
import type { Drag, Press, Tool } from './types';

export const LONG_PRESS_DURATION_MS = 400;

interface ActiveGesture {
  tool: Tool;
  state: Press | Drag;
  downPointer: CanvasPointer;
  isLongPress: boolean;
  longPressTimer: ReturnType<typeof setTimeout>;
  edgeScroller?: EdgeScroller;
}

/** Turns the canvas's pointer events into the taps, long presses and drags of the active tool. */
export class GestureRouter implements PointerHandler {
  private gesture: ActiveGesture | null = null;
  private previousTap: { tool: Tool; upPointer: CanvasPointer } | null = null;

  constructor(private readonly editor: Editor) {}

  onPointerDown(pointer: CanvasPointer): void {
    const tool = getActiveTool(this.editor.state.getState());
    this.gesture = {
      tool,
      state: tool(this.editor, pointer),
      downPointer: pointer,
      isLongPress: false,
      longPressTimer: setTimeout(() => this.handleLongPress(), LONG_PRESS_DURATION_MS),
    };
    this.onPointerMove(pointer);
  }

  onPointerMove(pointer: CanvasPointer): void {
    const { gesture } = this;
    if (gesture?.state.kind === 'drag') {
      gesture.state.updateDrag(pointer);
      gesture.edgeScroller?.trackPointer(pointer);
    } else if (
      gesture?.state.kind === 'press' &&
      getDistance(gesture.downPointer.screenPoint, pointer.screenPoint) > TAP_SLOP
    ) {
      this.enterDrag(gesture, gesture.state.startDrag());
      this.onPointerMove(pointer);
    }
  }

  onPointerUp(pointer: CanvasPointer): void {
    this.onPointerMove(pointer);
    this.endGesture(gesture => {
      if (gesture.state.kind === 'drag') {
        gesture.state.commitDrag();
      } else if (!gesture.isLongPress) {
        this.handleTap(gesture.tool, gesture.state, pointer);
      }
    });
  }

  onPointerCancel(): void {
    this.endGesture(({ state }) => {
      if (state.kind === 'drag') {
        state.cancelDrag?.();
      }
    });
  }

  private handleLongPress(): void {
    const { gesture } = this;
    if (gesture?.state.kind === 'press' && gesture.state.handleLongPress) {
      gesture.isLongPress = true;
      gesture.state.handleLongPress();
    }
  }

  private enterDrag(gesture: ActiveGesture, drag: Drag | null): void {
    this.previousTap = null;
    if (drag === null) {
      this.endGesture(() => this.editor.canvas.startPointerPan());
      return;
    }
    gesture.state = drag;
    if (drag.hasEdgeScrolling) {
      gesture.edgeScroller = new EdgeScroller(this.editor.canvas, gesture.downPointer, pointer =>
        drag.updateDrag(pointer),
      );
    }
  }

  private handleTap(tool: Tool, press: Press, upPointer: CanvasPointer): void {
    const isSecondTap =
      this.previousTap?.tool === tool && isDoubleTap(this.previousTap.upPointer, upPointer);
    this.previousTap = isSecondTap ? null : { tool, upPointer };
    press.handleTap(isSecondTap);
  }

  /** Returns to the idle state before `finishGesture` runs, since a tool change inside it cancels the active gesture. */
  private endGesture(finishGesture: (gesture: ActiveGesture) => void): void {
    const { gesture } = this;
    if (gesture === null) {
      return;
    }
    this.gesture = null;
    clearTimeout(gesture.longPressTimer);
    gesture.edgeScroller?.stopScrolling();
    finishGesture(gesture);
    this.editor.preview.endGesture();
  }
}
