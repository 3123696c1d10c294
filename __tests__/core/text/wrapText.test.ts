import { splitWords, truncateText, wrapWords } from '@inkhall/core/text/wrapText';
import fc from 'fast-check';

const GRAPHEMES = ['a', 'W', 'e\u0301', '白', '👨‍👩‍👧‍👦', '🇩🇪', '👍🏽', 'क्षि', 'ก้'];

const graphemeLists = fc.array(fc.constantFrom(...GRAPHEMES), { minLength: 1, maxLength: 40 });
const widths = fc.integer({ min: 1, max: 12 });

function wrapText(text: string, maxWidthEm: number): string[] {
  return wrapWords(splitWords(text), maxWidthEm).map(line => line.text);
}

function segmentText(text: string): string[] {
  return Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
}

test.each([
  ['at spaces', 'one two three four', 5, ['one two', 'three four']],
  ['after a hyphen', 'follow-through', 5, ['follow-', 'through']],
  ['between CJK characters', '今天的回顾', 3, ['今天的', '回顾']],
  ['so that no line starts with CJK punctuation', '今天的。回', 3, ['今天', '的。回']],
  ['inside a word that is wider than a line', 'mmmmm', 2, ['mm', 'mm', 'm']],
  ['at every kind of line end', 'a\nb\r\nc\rd', 9, ['a', 'b', 'c', 'd']],
])('wraps %s', (_description, text, maxWidthEm, expectedLines) => {
  expect(wrapText(text, maxWidthEm)).toEqual(expectedLines);
});

test('preserves blank lines, including the last', () => {
  expect(wrapText('a\n\nb\n', 9)).toEqual(['a', '', 'b', '']);
});

test('preserves indentation', () => {
  expect(wrapText('  a  b', 9)).toEqual(['  a  b']);
});

test('wrapping never splits a grapheme cluster', () => {
  fc.assert(
    fc.property(graphemeLists, widths, (graphemes, maxWidthEm) => {
      expect(wrapText(graphemes.join(''), maxWidthEm).flatMap(segmentText)).toEqual(graphemes);
    }),
    { seed: 1 },
  );
});

test('truncation never splits a grapheme cluster', () => {
  fc.assert(
    fc.property(graphemeLists, widths, (graphemes, maxWidthEm) => {
      const { text } = truncateText(graphemes.join(''), maxWidthEm);

      const prefix = segmentText(text.replace('…', ''));
      expect(prefix).toEqual(graphemes.slice(0, prefix.length));
    }),
    { seed: 1 },
  );
});

test('truncates long text with an ellipsis', () => {
  expect(truncateText('Quarterly planning', 6).text).toBe('Quarterly…');
});

test('leaves text that fits untruncated', () => {
  expect(truncateText('Plan', 6).text).toBe('Plan');
});
