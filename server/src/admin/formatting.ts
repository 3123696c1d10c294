const CONTROL_CHARACTER_PATTERN = /[\p{Control}\p{Bidi_Control}]/gu;

/** Makes a user's text safe to print: a terminal would execute its escape sequences. */
export function escapeControlCharacters(text: string): string {
  return text.replace(
    CONTROL_CHARACTER_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Keeps the line breaks of `text`, and starts each line with `indentation`. */
export function formatLines(text: string, indentation = ''): string {
  return text
    .split(/\r?\n/)
    .map(line => indentation + escapeControlCharacters(line))
    .join('\n');
}

export function formatTable(headings: string[], rows: string[][]): string {
  const lines = [headings, ...rows].map(cells => cells.map(escapeControlCharacters));
  const columnWidths = headings.map((_heading, columnIndex) =>
    lines.reduce((width, cells) => Math.max(width, cells[columnIndex].length), 0),
  );
  return lines
    .map(cells => cells.map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex])))
    .map(cells => cells.join('  ').trimEnd())
    .join('\n');
}
