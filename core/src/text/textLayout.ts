import type { Rectangle } from '../geometry/types';
import { splitWords, truncateText, wrapWords, type TextLine, type Word } from './wrapText';

export type FontFamily = 'Inter-Regular' | 'Inter-Medium' | 'Inter-SemiBold';

/** Lines of text and the rectangle that they fill, in box coordinates and world units. */
export interface TextLayout extends Rectangle {
  lines: TextLine[];
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
  textAlign: 'left' | 'center';
}

/** The room for wrapped text. Centred text is centred vertically too. */
export interface TextArea extends Rectangle {
  maxFontSize: number;
  lineHeightRatio: number;
  textAlign: TextLayout['textAlign'];
  /** Shrinks the text a little rather than break its longest word. */
  shouldAvoidWordBreaks?: boolean;
}

type SizedLines = Pick<TextLayout, 'lines' | 'fontSize'>;

/** Upper bounds of each font's widths, relative to the measured Inter Medium. */
const WIDTH_RATIOS: Record<FontFamily, number> = {
  'Inter-Regular': 1,
  'Inter-Medium': 1,
  'Inter-SemiBold': 1.03,
};
/** Includes the room that is left at the ends of lines. */
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;
const AVERAGE_LINE_FILL_RATIO = 0.85;
const FONT_SHRINK_RATIO = 0.92;
const MAX_SHRINK_STEP_COUNT = 120;
const MAX_WORD_SHRINK_STEP_COUNT = 6;
/** Absorbs the rounding of a stored size that was measured from its text. */
const FIT_TOLERANCE_EM = 0.005;

function getFontSize(area: TextArea, shrinkStepCount: number): number {
  return area.maxFontSize * FONT_SHRINK_RATIO ** shrinkStepCount;
}

function getMaxWidthEm(area: TextArea, shrinkStepCount: number): number {
  return area.width / getFontSize(area, shrinkStepCount) + FIT_TOLERANCE_EM;
}

function getMaxLineCount(area: TextArea, fontSize: number): number {
  return Math.floor((area.height / fontSize + FIT_TOLERANCE_EM) / area.lineHeightRatio);
}

function countWordShrinkSteps(words: Word[], area: TextArea): number {
  const longestWordEm = words.reduce((widthEm, word) => Math.max(widthEm, word.widthEm), 0);
  for (let stepCount = 0; stepCount <= MAX_WORD_SHRINK_STEP_COUNT; stepCount++) {
    if (longestWordEm <= getMaxWidthEm(area, stepCount)) {
      return stepCount;
    }
  }
  return 0;
}

function findFittingLines(words: Word[], area: TextArea): SizedLines {
  const firstStepCount = area.shouldAvoidWordBreaks ? countWordShrinkSteps(words, area) : 0;
  for (let stepCount = firstStepCount; stepCount <= MAX_SHRINK_STEP_COUNT; stepCount++) {
    const fontSize = getFontSize(area, stepCount);
    const maxWidthEm = getMaxWidthEm(area, stepCount);
    const maxLineCount = getMaxLineCount(area, fontSize);
    const lines = wrapWords(words, maxWidthEm, maxLineCount);
    if (lines.length <= maxLineCount && lines.every(line => line.widthEm <= maxWidthEm)) {
      return { lines, fontSize };
    }
  }
  return { lines: [], fontSize: area.maxFontSize };
}

function positionLines(area: TextArea, { lines, fontSize }: SizedLines): TextLayout {
  const { x, width, textAlign } = area;
  const lineHeight = fontSize * area.lineHeightRatio;
  const height = lines.length * lineHeight;
  const y = textAlign === 'center' ? area.y + (area.height - height) / 2 : area.y;
  const fontFamily = 'Inter-Medium';
  return { x, y, width, height, lines, fontFamily, fontSize, lineHeight, textAlign };
}

/** Wraps `text` at the largest font size at which it fits. An area with no room gets no lines. */
export function layoutWrappedText(text: string, area: TextArea): TextLayout {
  return positionLines(area, findFittingLines(splitWords(text), area));
}

/** Approximates `layoutWrappedText` from the length of `text`. Only the widths of its lines are meaningful. */
export function estimateWrappedText(text: string, area: TextArea): TextLayout {
  const { width, height, maxFontSize, lineHeightRatio } = area;
  const totalWidthEm = text.length * AVERAGE_CHARACTER_WIDTH_EM;
  const fillingFontSize = Math.sqrt((width * height) / totalWidthEm / lineHeightRatio);
  const fontSize = Math.min(maxFontSize, fillingFontSize, width, height / lineHeightRatio);
  const lineWidthEm = width / fontSize;
  const lineCount = Math.min(
    Math.ceil(totalWidthEm / lineWidthEm),
    getMaxLineCount(area, fontSize),
  );
  const lines = Array.from({ length: lineCount }, (_, lineIndex) => ({
    text,
    widthEm: Math.min(
      lineWidthEm * AVERAGE_LINE_FILL_RATIO,
      totalWidthEm - lineIndex * lineWidthEm,
    ),
  }));
  return positionLines(area, { lines, fontSize });
}

/** Lays `text` out as one truncated line that is centred vertically in `area`. */
export function layoutSingleLine(
  text: string,
  { x, y, width, height }: Rectangle,
  fontFamily: FontFamily,
  fontSize: number,
): TextLayout {
  const lines = [truncateText(text, width / fontSize / WIDTH_RATIOS[fontFamily])];
  return {
    x,
    y,
    width,
    height,
    lines,
    fontFamily,
    fontSize,
    lineHeight: height,
    textAlign: 'left',
  };
}
