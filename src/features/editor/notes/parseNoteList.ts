const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\u200B\uFEFF]/gu;
const NO_BREAK_SPACE = '\u00A0';
/** A Markdown code fence or horizontal rule. */
const MARKUP_LINE_PATTERN = /^(?:```\w*|[-*_=]{3,}) *$/gm;

/** A spreadsheet quotes a cell that holds a line break or a quote, and doubles the quotes inside it. */
const CELL_PATTERN = /(?:"([^"]*(?:""[^"]*)*)"|([^\t\n]*))(\t|\n|$)/g;

/** A sign such as "-" is a bullet only before a space, so "-5 °C" is unchanged. U+F0xx and "o" are Word's. */
const BULLET_PATTERN = /^(?:[•◦▪▫■□●○‣⁃·➢►☐☑☒\uF000-\uF0FF]|[-–—*+](?=\s|$)|o(?=\t))\s*/;
const CHECKBOX_PATTERN = /^\[[ xX]?\](?:\s+|$)/;
const NUMBER_PATTERN =
  /^(?:\d{1,3}[.)](?:\s+|$|(?=[^\d\s]))|\d{1,3}[、．）]\s*|[(（]\d{1,3}[)）]\s*)/;
const LETTER_PATTERN = /^(?:\(?(?:[a-zA-Z]|[ivx]{2,4})\)\s+|(?:[a-z]|[ivx]{2,4})\.\s+(?!\w\.))/;

function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replaceAll(NO_BREAK_SPACE, ' ')
    .replace(MARKUP_LINE_PATTERN, '');
}

/** Splits `text` into rows, each with its cells unquoted and separated by tabs. */
function splitRows(text: string): string[] {
  const rows: string[] = [];
  let cells: string[] = [];
  for (const [, quotedCell, plainCell, separator] of text.matchAll(CELL_PATTERN)) {
    cells.push(quotedCell?.replaceAll('""', '"') ?? plainCell);
    if (separator !== '\t') {
      rows.push(cells.join('\t'));
      cells = [];
    }
  }
  return rows;
}

function removeBullet(row: string): string {
  return row.trim().replace(BULLET_PATTERN, '').replace(CHECKBOX_PATTERN, '');
}

function removeOrdinal(row: string): string {
  return row.replace(NUMBER_PATTERN.test(row) ? NUMBER_PATTERN : LETTER_PATTERN, '');
}

/** One ordinal among unnumbered rows, as in "3. Oktober", is part of its text. */
function removeNumbering(rows: string[]): string[] {
  const unnumberedRows = rows.map(removeOrdinal);
  const ordinalCount = unnumberedRows.filter((row, index) => row !== rows[index]).length;
  return ordinalCount >= Math.min(2, rows.length) ? unnumberedRows : rows;
}

function joinCells(row: string): string {
  return row
    .split('\t')
    .map(cell => cell.trim())
    .filter(Boolean)
    .join(' ');
}

/** Returns one note text for each line of a typed or pasted list, without bullets or numbering. */
export function parseNoteList(listText: string): string[] {
  const rows = splitRows(normalizeText(listText)).map(removeBullet).filter(Boolean);
  return removeNumbering(rows).map(joinCells).filter(Boolean);
}
