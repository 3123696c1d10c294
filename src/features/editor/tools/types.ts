import type { CanvasPointer } from '../../canvas/types';
import type { Editor } from '../types';

/** The state of a tool whose pointer is down and has not yet moved far enough to be a drag. */
export interface Press {
  kind: 'press';
  handleTap(isDoubleTap: boolean): void;
  handleLongPress?(): void;
  /** Returns the next state, or null to pan the camera. */
  startDrag(): Drag | null;
}

/** The state of a tool whose pointer is moving. Only `commitDrag` writes ops. */
export interface Drag {
  kind: 'drag';
  hasEdgeScrolling: boolean;
  updateDrag(pointer: CanvasPointer): void;
  commitDrag(): void;
  cancelDrag?(): void;
}

/** Returns a tool's first state for a pointer that has just gone down. */
export type Tool = (editor: Editor, pointer: CanvasPointer) => Press | Drag;
