import type { Box, Size } from '../geometry/types';
import type { BoardItem, FrameItem, NoteItem, ShapeItem, TextItem } from '../protocol/boardItems';
import { DEFAULT_FONT_SIZE, DEFAULT_NOTE_SIZE } from '../scene/itemDefaults';
import { layoutSingleLine, layoutWrappedText, type TextArea, type TextLayout } from './textLayout';
import { splitWords, wrapWords } from './wrapText';

export type ItemWithText = NoteItem | TextItem | ShapeItem | FrameItem;

const LINE_HEIGHT_RATIO = 1.25;
/** In world units on a note of DEFAULT_NOTE_SIZE. The bottom inset holds the author's name. */
const NOTE_TEXT = { fontSize: 13.5, lineHeight: 17, top: 9, right: 8, bottom: 23, left: 10 };
const FRAME_TITLE = { fontSize: 13, lineHeight: 18, top: -21.5, left: 2 };
/** Between these sizes a frame's title and corners have their design size. */
const UNSCALED_FRAME_SIZES = { minimum: 100, maximum: 360 };
const SHAPE_LABEL_FONT_SIZE = 15;
const SHAPE_LABEL_FONT_RATIO = 0.15;
const SHAPE_LABEL_INSET_RATIOS = { rectangle: 0.07, ellipse: 0.15, arrow: 0 };
/** Room for the caret, so that a text input of the measured width does not wrap. */
const CARET_WIDTH_EM = 0.15;

const layoutCache = new WeakMap<ItemWithText, TextLayout>();

/** Returns the text of a note or text item, a shape's label or a frame's title, and '' for the rest. */
export function getItemText(item: BoardItem): string {
  switch (item.type) {
    case 'note':
    case 'text':
      return item.content.text;
    case 'shape':
      return item.content.kind === 'arrow' ? '' : (item.content.text ?? '');
    case 'frame':
      return item.content.title;
    default:
      return '';
  }
}

/** A note's text, corners and shadow grow with the note by this factor. */
export function getNoteScale(note: Box): number {
  return Math.max(Math.min(note.w, note.h), 0) / DEFAULT_NOTE_SIZE;
}

/** A frame's title and corners grow by this factor, so that the title is readable when the frame fills a phone's screen. */
export function getFrameScale(frame: Box): number {
  const size = Math.max(Math.min(frame.w, frame.h), 0);
  const { minimum, maximum } = UNSCALED_FRAME_SIZES;
  return size < minimum ? size / minimum : Math.max(size / maximum, 1);
}

/** The title is above the frame, so `y` is negative. */
export function getFrameTitleArea(frame: Box): TextArea {
  const scale = getFrameScale(frame);
  return {
    x: FRAME_TITLE.left * scale,
    y: FRAME_TITLE.top * scale,
    width: frame.w - 2 * FRAME_TITLE.left * scale,
    height: FRAME_TITLE.lineHeight * scale,
    maxFontSize: FRAME_TITLE.fontSize * scale,
    lineHeightRatio: FRAME_TITLE.lineHeight / FRAME_TITLE.fontSize,
    textAlign: 'left',
  };
}

function getNoteTextArea(note: NoteItem): TextArea {
  const scale = getNoteScale(note);
  return {
    x: NOTE_TEXT.left * scale,
    y: NOTE_TEXT.top * scale,
    width: note.w - (NOTE_TEXT.left + NOTE_TEXT.right) * scale,
    height: note.h - (NOTE_TEXT.top + NOTE_TEXT.bottom) * scale,
    maxFontSize: NOTE_TEXT.fontSize * scale,
    lineHeightRatio: NOTE_TEXT.lineHeight / NOTE_TEXT.fontSize,
    textAlign: 'left',
    shouldAvoidWordBreaks: true,
  };
}

function getShapeLabelArea({ w, h, content }: ShapeItem): TextArea {
  const insetRatio = SHAPE_LABEL_INSET_RATIOS[content.kind];
  return {
    x: w * insetRatio,
    y: h * insetRatio,
    width: w * (1 - 2 * insetRatio),
    height: h * (1 - 2 * insetRatio),
    maxFontSize: Math.max(SHAPE_LABEL_FONT_SIZE, Math.min(w, h) * SHAPE_LABEL_FONT_RATIO),
    lineHeightRatio: LINE_HEIGHT_RATIO,
    textAlign: 'center',
    shouldAvoidWordBreaks: true,
  };
}

/** Returns the room for the item's text, in box coordinates. */
export function getItemTextArea(item: ItemWithText): TextArea {
  switch (item.type) {
    case 'note':
      return getNoteTextArea(item);
    case 'shape':
      return getShapeLabelArea(item);
    case 'frame':
      return getFrameTitleArea(item);
    case 'text':
      return {
        x: 0,
        y: 0,
        width: item.w,
        height: item.h,
        maxFontSize: item.style.fontSize ?? DEFAULT_FONT_SIZE,
        lineHeightRatio: LINE_HEIGHT_RATIO,
        textAlign: 'left',
      };
  }
}

function computeItemLayout(item: ItemWithText): TextLayout {
  const area = getItemTextArea(item);
  return item.type === 'frame'
    ? layoutSingleLine(item.content.title, area, 'Inter-SemiBold', area.maxFontSize)
    : layoutWrappedText(getItemText(item), area);
}

/** Returns the item's text as it is drawn. A text input with the same values shows it unchanged. */
export function layoutItemText(item: ItemWithText): TextLayout {
  const layout = layoutCache.get(item) ?? computeItemLayout(item);
  layoutCache.set(item, layout);
  return layout;
}

/** Returns the smallest box in which a text item shows `text` at `fontSize`, wrapped at `maxWidth`. */
export function measureTextItem(text: string, fontSize: number, maxWidth: number): Size {
  const lines = wrapWords(splitWords(text), maxWidth / fontSize);
  const longestLineEm = lines.reduce((widthEm, line) => Math.max(widthEm, line.widthEm), 0);
  return {
    width: Math.min((longestLineEm + CARET_WIDTH_EM) * fontSize, maxWidth),
    height: lines.length * fontSize * LINE_HEIGHT_RATIO,
  };
}
