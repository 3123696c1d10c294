import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { NoteGroup } from './noteGroups';

/** Papa Parse's default pattern misses a formula in a cell that has several lines. */
const FORMULA_START_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Returns one row for each note. The byte order mark makes Excel read the file as UTF-8. */
export function formatCsv(groups: NoteGroup[], t: TFunction<'workspace'>): string {
  const fields = [
    t('export.columns.frame'),
    t('export.columns.note'),
    t('export.columns.color'),
    t('export.columns.author'),
  ];
  const data = groups.flatMap(({ frameTitle, notes }) =>
    notes.map(note => [frameTitle ?? '', note.text, note.colorName, note.authorName]),
  );
  // Spreadsheets split on their language's list separator. With another one, text after a separator would start a cell unescaped.
  const options = {
    delimiter: t('export.listSeparator'),
    quotes: true,
    escapeFormulae: FORMULA_START_PATTERN,
  };
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, options);
}
