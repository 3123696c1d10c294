import { expandBounds, getPointsBounds } from '@inkhall/core/geometry/bounds';
import { isPointInBox } from '@inkhall/core/geometry/boxes';
import type { BoardItem, KnownItem } from '@inkhall/core/protocol/boardItems';
import { isArrowItem } from '@inkhall/core/scene/arrows';
import { xor } from 'es-toolkit';
import type { CanvasPointer } from '../../../canvas/types';
import { isEditableItem } from '../../items/itemQueries';
import { findHandle, getSelectionGeometry, type Handle } from '../../selection/selectionGeometry';
import type { Editor } from '../../types';
import { findTouchedItem } from '../findTouchedItem';
import type { Drag, Press } from '../types';
import { startAreaDrag } from './areaDrag';
import { startHandleDrag } from './handleDrag';
import { startMoveDrag } from './moveDrag';

/** Half the side of the square that signals area selection, in screen points. It shows around a fingertip. */
const AREA_INDICATOR_RADIUS = 36;

class SelectPress implements Press {
  readonly kind = 'press';
  private readonly initialSelection: KnownItem[];
  private readonly item: BoardItem | undefined;
  private readonly handle: Handle | undefined;
  private readonly isInOutline: boolean;
  private isLongPress = false;

  constructor(
    private readonly editor: Editor,
    private readonly pointer: CanvasPointer,
  ) {
    this.initialSelection = editor.state.getState().selectedItems;
    const { canvas } = editor;
    const viewport = { camera: canvas.getCamera(), size: canvas.state.getState().size };
    const geometry = getSelectionGeometry(this.initialSelection, canvas.scene, viewport);
    this.item = findTouchedItem(canvas, pointer);
    this.handle = geometry ? findHandle(geometry, pointer.screenPoint) : undefined;
    this.isInOutline = geometry !== null && isPointInBox(pointer.screenPoint, geometry.outline);
  }

  handleTap(isDoubleTap: boolean): void {
    const { editor, item, initialSelection } = this;
    if (item?.type === 'document') {
      editor.documentTaps.emit(item);
    } else if (item && initialSelection.length === 1 && initialSelection[0].id === item.id) {
      editor.startTextEditing(item.id);
    } else if (item) {
      editor.selectItems([item.id]);
    } else if (isDoubleTap) {
      editor.canvas.fitContent();
    } else if (!this.handle) {
      editor.selectItems([]);
    }
  }

  /** Adds the item to the selection or removes it. On empty canvas it signals area selection. */
  handleLongPress(): void {
    const { editor, item } = this;
    if (this.handle) {
      return;
    }
    this.isLongPress = true;
    if (item) {
      editor.selectItems(xor(this.getInitialIds(), [item.id]));
    } else {
      const radius = AREA_INDICATOR_RADIUS / editor.canvas.getCamera().zoom;
      const selectionArea = expandBounds(getPointsBounds([this.pointer.worldPoint]), radius);
      editor.preview.showFeedback({ selectionArea });
    }
  }

  startDrag(): Drag | null {
    const { editor, handle } = this;
    const { worldPoint } = this.pointer;
    const draggedIds = this.getDraggedIds().filter(itemId =>
      isEditableItem(editor.canvas.scene.getItem(itemId)),
    );
    if (draggedIds.length === 0) {
      return this.isLongPress ? startAreaDrag(editor, worldPoint) : null;
    }
    editor.selectItems(draggedIds);
    const { selectedItems } = editor.state.getState();
    return handle
      ? startHandleDrag(editor, selectedItems, worldPoint, handle)
      : startMoveDrag(editor, selectedItems, worldPoint);
  }

  private getInitialIds(): string[] {
    return this.initialSelection.map(item => item.id);
  }

  private getDraggedIds(): string[] {
    if (this.handle || this.isOnSelectedItem() || this.isInSelectionGap()) {
      return this.getInitialIds();
    }
    return this.item ? [this.item.id] : [];
  }

  /** A selected item is dragged even where another item lies on top of it. */
  private isOnSelectedItem(): boolean {
    const movableIds = new Set(this.initialSelection.filter(isEditableItem).map(item => item.id));
    const { canvas } = this.editor;
    return findTouchedItem(canvas, this.pointer, item => movableIds.has(item.id)) !== undefined;
  }

  /** The space between selected items, or between the lines of one selected stroke, drags the selection. */
  private isInSelectionGap(): boolean {
    const { initialSelection } = this;
    const isSolid = initialSelection.every(item => isEditableItem(item) && item.type !== 'frame');
    const isSingleBox = initialSelection.length === 1 && !isArrowItem(initialSelection[0]);
    return this.isInOutline && isSolid && !this.isLongPress && (isSingleBox || !this.item);
  }
}

export function startSelectGesture(editor: Editor, pointer: CanvasPointer): Press {
  return new SelectPress(editor, pointer);
}
