import { isExtendedPictographic } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import fontMetrics from './fontMetrics.generated.json';

const EMOJI_WIDTH_EM = 1.3;
const FULL_WIDTH_EM = 1;
const NARROW_SCRIPT_WIDTH_EM = 0.7;

/** Latin, Greek and Cyrillic without combining marks: each code unit is one grapheme. */
const SIMPLE_TEXT_PATTERN = /^[ -\u02FF\u0370-\u0482]*$/;
/** Hebrew, Arabic, Thai and Lao. */
const NARROW_SCRIPT_PATTERN = /^[\u05D0-\u06FF\u0E01-\u0EDF]/;
/** The emoji variation selector, or a regional indicator of a flag. */
const EMOJI_SEQUENCE_PATTERN = /\uFE0F|\uD83C[\uDDE6-\uDDFF]/;

function indexKerningClasses(classes: string[]): Map<string, number> {
  return new Map(
    classes.flatMap((characters, classIndex) =>
      Array.from(characters, character => [character, classIndex] as const),
    ),
  );
}

const ADVANCE_BY_CODE_POINT = new Map(
  fontMetrics.advanceRanges.flatMap(({ firstCodePoint, advances }) =>
    advances.map((advance, index) => [firstCodePoint + index, advance] as const),
  ),
);
const LEFT_KERNING_CLASSES = indexKerningClasses(fontMetrics.leftKerningClasses);
const RIGHT_KERNING_CLASSES = indexKerningClasses(fontMetrics.rightKerningClasses);

export function getGraphemes(text: string): string[] {
  return SIMPLE_TEXT_PATTERN.test(text) ? text.split('') : Array.from(splitGraphemes(text));
}

/** A grapheme that Inter lacks is drawn in a system font, so it gets a conservative width. */
function getGraphemeWidthEm(grapheme: string): number {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  if (grapheme.length > 1 && EMOJI_SEQUENCE_PATTERN.test(grapheme)) {
    return EMOJI_WIDTH_EM;
  }
  const advance = ADVANCE_BY_CODE_POINT.get(codePoint);
  if (advance !== undefined) {
    return advance / fontMetrics.unitsPerEm;
  }
  if (isExtendedPictographic(codePoint)) {
    return EMOJI_WIDTH_EM;
  }
  if (NARROW_SCRIPT_PATTERN.test(grapheme)) {
    return NARROW_SCRIPT_WIDTH_EM;
  }
  // An Indic cluster grows with its consonants and vowel signs.
  return Math.max(FULL_WIDTH_EM, Array.from(grapheme).length * NARROW_SCRIPT_WIDTH_EM);
}

function getKerningEm(leftGrapheme: string, rightGrapheme: string): number {
  const leftClass = LEFT_KERNING_CLASSES.get(leftGrapheme);
  const rightClass = RIGHT_KERNING_CLASSES.get(rightGrapheme);
  if (leftClass === undefined || rightClass === undefined) {
    return 0;
  }
  return (fontMetrics.kerning[leftClass]?.[rightClass] ?? 0) / fontMetrics.unitsPerEm;
}

/** Returns the width that `grapheme` adds to a line that ends in `previousGrapheme`. */
export function getAdvanceEm(previousGrapheme: string, grapheme: string): number {
  return getGraphemeWidthEm(grapheme) + getKerningEm(previousGrapheme, grapheme);
}

/** Returns the width of one line of `text` in Inter Medium, in multiples of the font size. */
export function measureTextEm(text: string): number {
  let widthEm = 0;
  let previousGrapheme = '';
  for (const grapheme of getGraphemes(text)) {
    widthEm += getAdvanceEm(previousGrapheme, grapheme);
    previousGrapheme = grapheme;
  }
  return widthEm;
}
