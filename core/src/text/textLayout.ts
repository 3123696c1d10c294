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

/** Upper bounds of each font's widths, relative to the measured Inter Medium. */
const WIDTH_RATIOS: Record<FontFamily, number> = {
  'Inter-Regular': 1,
  'Inter-Medium': 1,
  'Inter-SemiBold': 1.03,
};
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

function countWordShrinkSteps(words: Word[], area: TextArea): number {
  const longestWordEm = words.reduce((widthEm, word) => Math.max(widthEm, word.widthEm), 0);
  for (let stepCount = 0; stepCount <= MAX_WORD_SHRINK_STEP_COUNT; stepCount++) {
    if (longestWordEm <= getMaxWidthEm(area, stepCount)) {
      return stepCount;
    }
  }
  return 0;
}

function findFittingLines(words: Word[], area: TextArea): Pick<TextLayout, 'lines' | 'fontSize'> {
  const firstStepCount = area.shouldAvoidWordBreaks ? countWordShrinkSteps(words, area) : 0;
  for (let stepCount = firstStepCount; stepCount <= MAX_SHRINK_STEP_COUNT; stepCount++) {
    const fontSize = getFontSize(area, stepCount);
    const maxWidthEm = getMaxWidthEm(area, stepCount);
    const maxLineCount = (area.height / fontSize + FIT_TOLERANCE_EM) / area.lineHeightRatio;
    const lines = wrapWords(words, maxWidthEm, maxLineCount);
    if (lines.length <= maxLineCount && lines.every(line => line.widthEm <= maxWidthEm)) {
      return { lines, fontSize };
    }
  }
  return { lines: [], fontSize: area.maxFontSize };
}

/** Wraps `text` at the largest font size at which it fits. An area with no room gets no lines. */
export function layoutWrappedText(text: string, area: TextArea): TextLayout {
  const { x, width, textAlign } = area;
  const { lines, fontSize } = findFittingLines(splitWords(text), area);
  const lineHeight = fontSize * area.lineHeightRatio;
  const height = lines.length * lineHeight;
  const y = textAlign === 'center' ? area.y + (area.height - height) / 2 : area.y;
  return {
    x,
    y,
    width,
    height,
    lines,
    fontFamily: 'Inter-Medium',
    fontSize,
    lineHeight,
    textAlign,
  };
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
