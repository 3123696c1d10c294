import { getFittedCamera } from '@inkhall/core/geometry/camera';
import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { getItemBounds } from '@inkhall/core/scene/itemBounds';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { PresenceContext } from '../types';

const FRAME_INSETS = { top: 20, right: 20, bottom: 20, left: 20 };
const TRANSITION_DURATION_MS = 450;

interface NavigatorState {
  /** In presentation order. */
  frames: FrameItem[];
  /** -1 when no frame has been shown. */
  currentIndex: number;
}

/** Steps the presenter's camera through the frames. */
export class FrameNavigator {
  readonly state = createStore<NavigatorState>(() => ({ frames: [], currentIndex: -1 }));

  /** False once the presenter has panned or zoomed away from the current frame. */
  private isFrameFitted = false;

  constructor(private readonly context: PresenceContext) {}

  /** Shows the first frame, and tracks the scene and canvas size until the returned function is called. */
  startNavigation(): () => void {
    const { canvas } = this.context;
    const cleanups = [
      canvas.sceneChanges.subscribe(() => this.refreshFrames()),
      canvas.cameraChanges.subscribe(({ isManual }) => {
        this.isFrameFitted &&= !isManual;
      }),
      canvas.state.subscribe((current, previous) => {
        if (current.size !== previous.size && this.isFrameFitted) {
          this.showFrame(this.state.getState().currentIndex);
        }
      }),
    ];
    this.state.setState({ frames: canvas.scene.getFrames(), currentIndex: -1 });
    this.showFrame(0);
    return () => cleanups.forEach(cleanup => cleanup());
  }

  /** Has no effect when there is no frame at `index`. */
  showFrame(index: number): void {
    const { canvas } = this.context;
    const frame = this.state.getState().frames[index];
    if (!frame) {
      return;
    }
    const bounds = getItemBounds(frame, canvas.scene);
    const camera = getFittedCamera(bounds, canvas.state.getState().size, { insets: FRAME_INSETS });
    this.isFrameFitted = true;
    this.state.setState({ currentIndex: index });
    canvas.moveCamera(camera, TRANSITION_DURATION_MS);
  }

  /** Saves the new order as one undo step. */
  moveFrame(fromIndex: number, toIndex: number): void {
    const frames = [...this.state.getState().frames];
    frames.splice(toIndex, 0, ...frames.splice(fromIndex, 1));
    const edits = frames.flatMap((frame, presentationIndex): ItemEdit[] =>
      frame.content.presentationIndex === presentationIndex
        ? []
        : [{ kind: 'update', itemId: frame.id, payload: { content: { presentationIndex } } }],
    );
    this.context.editor.applyEdits(edits);
  }

  /** The current frame stays current when it is reordered. When it is deleted, Next shows its successor. */
  private refreshFrames(): void {
    const { frames: previousFrames, currentIndex: previousIndex } = this.state.getState();
    const frames = this.context.canvas.scene.getFrames();
    if (shallow(frames, previousFrames)) {
      return;
    }
    const index = frames.findIndex(frame => frame.id === previousFrames[previousIndex]?.id);
    const precedingIndex = Math.max(Math.min(previousIndex, frames.length) - 1, -1);
    this.isFrameFitted &&= index !== -1;
    this.state.setState({ frames, currentIndex: index === -1 ? precedingIndex : index });
  }
}
