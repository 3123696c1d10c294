import { getBoundsCenter, getBoundsSize, getPointsBounds } from '@inkhall/core/geometry/bounds';
import { fromBoxPoint, getBoxBounds } from '@inkhall/core/geometry/boxes';
import { clampZoom, getAnchoredCamera, toScreenPoint } from '@inkhall/core/geometry/camera';
import type { Bounds, Camera } from '@inkhall/core/geometry/types';
import { applyPatch } from '@inkhall/core/protocol/applyOp';
import { MAX_ITEM_TEXT_LENGTH } from '@inkhall/core/protocol/limits';
import { getItemTextArea, layoutItemText, type ItemWithText } from '@inkhall/core/text/itemText';
import type { TextArea, TextLayout } from '@inkhall/core/text/textLayout';
import { clamp } from 'es-toolkit';
import type { Viewport } from '../selection/selectionGeometry';
import { getDraftPatch, type TextDraft } from './textDraft';

/** In screen points. */
const EDITING_MARGIN = 16;
const MIN_EDITING_HEIGHT = 32;
const PREFERRED_NOTE_FONT_SIZE = 17;
const MIN_FONT_SIZE = 12;

/** The input of a frame title scrolls beyond this width, so that it fits the screen at a readable size. */
const MAX_TITLE_WIDTH_EM = 18;
/** In UTF-16 code units. It bounds the layout work for a paste that is far over the limit. */
const MAX_LAYOUT_TEXT_LENGTH = 2 * MAX_ITEM_TEXT_LENGTH;

interface DraftLayout {
  /** The item as it will be when the draft is committed. */
  item: ItemWithText;
  /** The room for the input, in the item's box coordinates. */
  inputArea: TextArea;
  textLayout: TextLayout;
}

function getInputWidth({ item, wrapWidth }: TextDraft, area: TextArea): number {
  if (item.type === 'frame') {
    return Math.min(area.width, area.maxFontSize * MAX_TITLE_WIDTH_EM);
  }
  return item.type === 'text' ? Math.max(area.width, wrapWidth) : area.width;
}

function computeDraftLayout(draft: TextDraft): DraftLayout {
  const text = draft.text.slice(0, MAX_LAYOUT_TEXT_LENGTH);
  const item = applyPatch(draft.item, getDraftPatch({ ...draft, text }));
  const area = getItemTextArea(item);
  return {
    item,
    inputArea: { ...area, width: getInputWidth(draft, area) },
    textLayout: layoutItemText(item),
  };
}

const layoutCache = new WeakMap<TextDraft, DraftLayout>();

/** Cached, because the input and the camera both need it after each keystroke. */
export function layoutDraft(draft: TextDraft): DraftLayout {
  const layout = layoutCache.get(draft) ?? computeDraftLayout(draft);
  layoutCache.set(draft, layout);
  return layout;
}

/** Returns the height in points that an edited item may take above the keyboard bar. */
export function getEditingHeight(canvasHeight: number, controlsHeight: number): number {
  return Math.max(canvasHeight - controlsHeight - 2 * EDITING_MARGIN, MIN_EDITING_HEIGHT);
}

function getFocusBounds({ item, inputArea }: DraftLayout): Bounds {
  if (item.type === 'note' || item.type === 'shape') {
    return getBoxBounds(item);
  }
  const { x, y, width, height } = inputArea;
  const corners = [x, x + width].flatMap(cornerX => [
    { x: cornerX, y },
    { x: cornerX, y: y + height },
  ]);
  return getPointsBounds(corners.map(corner => fromBoxPoint(corner, item)));
}

/** Returns the screen coordinate at which a span of `length` starts, as close to `center` as stays visible. */
function getVisibleStart(center: number, length: number, availableLength: number): number {
  const spareLength = Math.max(availableLength - length, 0);
  return clamp(center - length / 2, EDITING_MARGIN, EDITING_MARGIN + spareLength);
}

/** Returns the camera closest to the current one that shows the draft at a readable size above the keyboard bar. */
export function getEditingCamera(
  layout: DraftLayout,
  { camera, size }: Viewport,
  controlsHeight: number,
): Camera {
  const bounds = getFocusBounds(layout);
  const { width, height } = getBoundsSize(bounds);
  const availableWidth = size.width - 2 * EDITING_MARGIN;
  const availableHeight = getEditingHeight(size.height, controlsHeight);
  const readableZoom = Math.max(
    camera.zoom,
    layout.item.type === 'note' ? PREFERRED_NOTE_FONT_SIZE / layout.inputArea.maxFontSize : 0,
    MIN_FONT_SIZE / layout.textLayout.fontSize,
  );
  // A tall text item keeps a readable size and scrolls inside its input.
  const heightZoom = layout.item.type === 'text' ? Infinity : availableHeight / height;
  const zoom = clampZoom(Math.min(readableZoom, availableWidth / width, heightZoom));

  const center = toScreenPoint(getBoundsCenter(bounds), camera, size);
  const topLeft = {
    x: getVisibleStart(center.x, width * zoom, availableWidth),
    y: getVisibleStart(center.y, height * zoom, availableHeight),
  };
  return getAnchoredCamera({ x: bounds.minX, y: bounds.minY }, topLeft, zoom, size);
}
