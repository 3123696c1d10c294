import { LineBreaker } from 'linebreak';
import { getAdvanceEm, getGraphemes, measureTextEm } from './measureText';

export interface TextLine {
  text: string;
  widthEm: number;
}

/** The text between two line break opportunities. */
export interface Word extends TextLine {
  /** The spaces after the word, which take no room at the end of a line. */
  spaceCount: number;
  isParagraphEnd: boolean;
}

const ELLIPSIS = '…';
const SPACE_WIDTH_EM = measureTextEm(' ');
const LINE_END_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

function splitParagraph(paragraph: string): Word[] {
  const words: Word[] = [];
  const lineBreaker = new LineBreaker(paragraph);
  let startIndex = 0;
  do {
    const endIndex = lineBreaker.nextBreak()?.position ?? paragraph.length;
    const text = paragraph.slice(startIndex, endIndex).trimEnd();
    words.push({
      text,
      widthEm: measureTextEm(text),
      spaceCount: endIndex - startIndex - text.length,
      isParagraphEnd: endIndex === paragraph.length,
    });
    startIndex = endIndex;
  } while (startIndex < paragraph.length);
  return words;
}

/** Splits `text` by the Unicode line breaking algorithm. An empty paragraph is one empty word. */
export function splitWords(text: string): Word[] {
  return text.replaceAll('\t', ' ').split(LINE_END_PATTERN).flatMap(splitParagraph);
}

/** Breaks `text` between graphemes. Every line has at least one. */
function* breakWord(text: string, maxWidthEm: number): Generator<TextLine, void> {
  let line: TextLine = { text: '', widthEm: 0 };
  let previousGrapheme = '';
  for (const grapheme of getGraphemes(text)) {
    const widthEm = line.widthEm + getAdvanceEm(previousGrapheme, grapheme);
    if (widthEm > maxWidthEm && line.text !== '') {
      yield line;
      line = { text: grapheme, widthEm: getAdvanceEm('', grapheme) };
    } else {
      line = { text: line.text + grapheme, widthEm };
    }
    previousGrapheme = grapheme;
  }
  yield line;
}

/** Fills lines greedily, as a text input does. It stops once there are more than `maxLineCount`. */
export function wrapWords(words: Word[], maxWidthEm: number, maxLineCount = Infinity): TextLine[] {
  const lines: TextLine[] = [];
  let openLine: TextLine | undefined;
  let spaceCount = 0;
  for (const word of words) {
    const addedWidthEm = spaceCount * SPACE_WIDTH_EM + word.widthEm;
    if (openLine && openLine.widthEm + addedWidthEm <= maxWidthEm) {
      openLine.text += ' '.repeat(spaceCount) + word.text;
      openLine.widthEm += addedWidthEm;
    } else {
      const { text, widthEm } = word;
      for (const line of widthEm > maxWidthEm ? breakWord(text, maxWidthEm) : [{ text, widthEm }]) {
        lines.push(line);
        if (lines.length > maxLineCount) {
          return lines;
        }
      }
    }
    openLine = word.isParagraphEnd ? undefined : lines.at(-1);
    spaceCount = word.spaceCount;
  }
  return lines;
}

/** Returns `text` as one line, cut between graphemes with an ellipsis when it exceeds `maxWidthEm`. */
export function truncateText(text: string, maxWidthEm: number): TextLine {
  const singleLineText = text.replace(/\s+/g, ' ');
  const widthEm = measureTextEm(singleLineText);
  if (widthEm <= maxWidthEm) {
    return { text: singleLineText, widthEm };
  }
  const [firstLine] = breakWord(singleLineText, maxWidthEm - measureTextEm(ELLIPSIS));
  const truncatedText = (firstLine?.text.trimEnd() ?? '') + ELLIPSIS;
  return { text: truncatedText, widthEm: measureTextEm(truncatedText) };
}
