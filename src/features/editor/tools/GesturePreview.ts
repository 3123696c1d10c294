import type { Bounds, Box, Point } from '@inkhall/core/geometry/types';
import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import type { ItemSource } from '@inkhall/core/scene/arrows';
import { union, without } from 'es-toolkit';
import { createStore } from 'zustand';
import type { CanvasController } from '../../canvas/types';
import type { Transform } from '../transforms/boxTransforms';
import type { DraftStroke, PenProgress } from '../types';

/** Items that are drawn once and then transformed as one view. `items` keeps its identity for the whole drag. */
export interface RigidGroup {
  items: KnownItem[];
  transform: Transform;
}

/** Items that are drawn above the tiles while a drag changes them. */
interface ItemPreview {
  rigidGroup?: RigidGroup;
  /** Drawn again on each pointer move. */
  redrawnItems: KnownItem[];
  /** Finds the targets of the arrows in `redrawnItems`. It defaults to the scene. */
  itemSource?: ItemSource;
}

/** The marks that accompany a drag, in world units. */
export interface DragFeedback {
  outlines?: Box[];
  guides?: Bounds[];
  selectionArea?: Bounds;
  eraserPoint?: Point;
}

interface PreviewState {
  itemPreview: ItemPreview | null;
  /** Null unless a drag is in progress. */
  feedback: DragFeedback | null;
  /** The stroke in progress, and finished strokes that the tiles do not show yet. */
  strokes: DraftStroke[];
}

/** What the overlay draws for a gesture that has written no op yet. */
export class GesturePreview {
  readonly state = createStore<PreviewState>(() => ({
    itemPreview: null,
    feedback: null,
    strokes: [],
  }));
  private hasHiddenItems = false;

  constructor(private readonly canvas: CanvasController) {}

  /** Leaves exactly `items` out of the tiles until the gesture ends. */
  hideItems(items: Iterable<KnownItem>): void {
    this.hasHiddenItems = true;
    this.canvas.setHiddenItemIds(new Set(Array.from(items, item => item.id)));
  }

  showItems(itemPreview: ItemPreview): void {
    this.state.setState({ itemPreview });
  }

  showFeedback(changes: DragFeedback): void {
    this.state.setState(({ feedback }) => ({ feedback: { ...feedback, ...changes } }));
  }

  showPenProgress({ type, stroke }: PenProgress): void {
    if (type === 'extend') {
      this.state.setState(({ strokes }) => ({ strokes: union(strokes, [stroke]) }));
    } else if (type === 'commit') {
      this.canvas.runAfterTileUpdate(() => this.removeStroke(stroke));
    } else {
      this.removeStroke(stroke);
    }
  }

  /** The previewed items stay until the tiles show the result, which prevents flicker. */
  endGesture(): void {
    const { itemPreview } = this.state.getState();
    this.state.setState({ feedback: null });
    if (this.hasHiddenItems) {
      this.hasHiddenItems = false;
      this.canvas.setHiddenItemIds(new Set());
    }
    if (itemPreview) {
      this.canvas.runAfterTileUpdate(() => this.removeItemPreview(itemPreview));
    }
  }

  private removeItemPreview(itemPreview: ItemPreview): void {
    if (this.state.getState().itemPreview === itemPreview) {
      this.state.setState({ itemPreview: null });
    }
  }

  private removeStroke(stroke: DraftStroke): void {
    this.state.setState(({ strokes }) => ({ strokes: without(strokes, stroke) }));
  }
}
