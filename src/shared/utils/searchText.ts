const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Letters that have no Unicode decomposition, and the apostrophe that phone keyboards insert. */
const ASCII_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  '’': "'",
};
const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(ASCII_REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` without case and accents, for use with `createSearchMatcher`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACED_CHARACTER_PATTERN, character => ASCII_REPLACEMENTS[character]);
}

/** Returns a predicate that accepts a normalised text containing every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}
