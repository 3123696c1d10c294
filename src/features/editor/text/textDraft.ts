import type { Box } from '@inkhall/core/geometry/types';
import { isKnownItem, type BoardItem, type TextItem } from '@inkhall/core/protocol/boardItems';
import { canvasItemSchema } from '@inkhall/core/protocol/items';
import { MAX_ITEM_TEXT_LENGTH, countCodePoints } from '@inkhall/core/protocol/limits';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import { isArrowItem } from '@inkhall/core/scene/arrows';
import {
  getItemText,
  getItemTextArea,
  layoutItemText,
  measureTextItem,
  type ItemWithText,
} from '@inkhall/core/text/itemText';
import { z } from 'zod';
import { TOP_LEFT_CORNER, resizeBox } from '../transforms/boxTransforms';

/** A text item with no wrapped line widens as it is typed, up to this multiple of its font size. */
const AUTO_WRAP_WIDTH_EM = 12;

const storedDraftSchema = z.object({
  item: canvasItemSchema,
  isNewItem: z.boolean(),
  initialText: z.string(),
  text: z.string(),
  wrapWidth: z.number(),
});

/** Text that is being typed and is not yet an op. */
export interface TextDraft {
  /** The item without the draft. It follows other people's edits. */
  item: ItemWithText;
  /** A new text item is created only when its draft is committed. */
  isNewItem: boolean;
  initialText: string;
  text: string;
  /** The width at which a text item wraps, in world units. */
  wrapWidth: number;
}

export function canHoldText(item: BoardItem): item is ItemWithText {
  return ['note', 'text', 'shape', 'frame'].includes(item.type) && !isArrowItem(item);
}

function getWrapWidth(item: ItemWithText): number {
  const hasWrappedLine = layoutItemText(item).lines.length > getItemText(item).split('\n').length;
  const autoWrapWidth = getItemTextArea(item).maxFontSize * AUTO_WRAP_WIDTH_EM;
  return item.type === 'text' && !hasWrappedLine ? Math.max(item.w, autoWrapWidth) : item.w;
}

export function buildTextDraft(item: ItemWithText): TextDraft {
  const text = getItemText(item);
  return { item, isNewItem: false, initialText: text, text, wrapWidth: getWrapWidth(item) };
}

/** Returns null unless `storedValue` is a draft. */
export function parseStoredDraft(storedValue: unknown): TextDraft | null {
  const { data } = storedDraftSchema.safeParse(storedValue);
  return data && isKnownItem(data.item) && canHoldText(data.item)
    ? { ...data, item: data.item }
    : null;
}

/** Returns how many code points of `text` are past MAX_ITEM_TEXT_LENGTH. */
export function countExcessCodePoints(text: string): number {
  return Math.max(countCodePoints(text) - MAX_ITEM_TEXT_LENGTH, 0);
}

/** Returns the box in which `item` shows all of `text`, with its top-left corner unmoved. */
export function fitTextBox(item: TextItem, text: string, minWidth: number, maxWidth: number): Box {
  const { width, height } = measureTextItem(text, getItemTextArea(item).maxFontSize, maxWidth);
  return resizeBox(item, { width: Math.max(width, minWidth), height }, TOP_LEFT_CORNER);
}

/** Returns the patch that writes the draft's text to its item. */
export function getDraftPatch({ item, text, wrapWidth }: TextDraft): ItemPatch {
  switch (item.type) {
    case 'frame':
      return { content: { title: text } };
    case 'text':
      return { ...fitTextBox(item, text, item.w, Math.max(item.w, wrapWidth)), content: { text } };
    default:
      return { content: { text } };
  }
}
