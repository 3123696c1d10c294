import type { TFunction } from 'i18next';
import type { NoteGroup } from './noteGroups';

const INLINE_MARKUP_PATTERN = /[\\`*_[\]<>#|~&$]/g;
const BLOCK_MARKER_PATTERN = /^[-+=:]/;
const LIST_NUMBER_PATTERN = /^(\d+)([.)])/;
const LINE_BREAK_IN_LIST_ITEM = '  \n  ';

/** Returns the non-empty lines of `text`, escaped so that Markdown shows them literally. */
function escapeLines(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line =>
      line
        .replace(INLINE_MARKUP_PATTERN, '\\$&')
        .replace(BLOCK_MARKER_PATTERN, '\\$&')
        .replace(LIST_NUMBER_PATTERN, '$1\\$2'),
    );
}

function formatHeading(marker: '#' | '##', title: string): string {
  return `${marker} ${escapeLines(title).join(' ')}`;
}

/** Returns a heading for each frame and a list item for each note. */
export function formatMarkdown(
  projectName: string,
  groups: NoteGroup[],
  t: TFunction<'workspace'>,
): string {
  const hasFrames = groups.some(group => group.frameTitle !== null);
  const blocks = groups.flatMap(({ frameTitle, notes }) => {
    const list = notes
      .map(note => `- ${escapeLines(note.text).join(LINE_BREAK_IN_LIST_ITEM)}`)
      .join('\n');
    return hasFrames ? [formatHeading('##', frameTitle ?? t('outline.noFrame')), list] : [list];
  });
  return `${[formatHeading('#', projectName), ...blocks].join('\n\n')}\n`;
}
