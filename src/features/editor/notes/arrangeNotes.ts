import type { Point, Size } from '@inkhall/core/geometry/types';
import type { NoteItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_NOTE_COLOR } from '@inkhall/core/scene/itemDefaults';
import { sortInReadingOrder } from '@inkhall/core/scene/readingOrder';
import { sum, uniq } from 'es-toolkit';
import { revealSelection } from '../commands/revealItems';
import { getEditableSelection } from '../commands/selectionCommands';
import { buildUpdateEdits } from '../items/itemEdits';
import { getGroupBounds } from '../items/itemQueries';
import type { Editor } from '../types';
import { getCellPosition, getGridPositions, getSquareColumnCount } from './noteGrid';

/** A colour with at most this many notes always forms one column. */
const SINGLE_COLUMN_NOTE_COUNT = 6;

function groupByColor(notes: NoteItem[]): NoteItem[][] {
  const colors = notes.map(note => (note.style.fillColor ?? DEFAULT_NOTE_COLOR).toUpperCase());
  return uniq(colors).map(color => notes.filter((_note, index) => colors[index] === color));
}

/** Lays the groups out side by side, each in as few columns as keep the whole layout about square. */
function getGroupPositions(groupSizes: number[], origin: Point, cellSize: Size): Point[] {
  const noteCount = sum(groupSizes);
  const squareSide = getSquareColumnCount(noteCount);
  const maxRowCount =
    groupSizes.length === 1
      ? Math.ceil(noteCount / squareSide)
      : Math.max(squareSide, SINGLE_COLUMN_NOTE_COUNT);
  let firstColumnIndex = 0;
  return groupSizes.flatMap(groupSize => {
    const columnCount = Math.ceil(groupSize / maxRowCount);
    const groupOrigin = getCellPosition(origin, cellSize, firstColumnIndex, 0);
    firstColumnIndex += columnCount;
    return getGridPositions(groupOrigin, cellSize, groupSize, columnCount);
  });
}

/** Lays the selected notes out upright and in reading order, as one undo step. */
export function arrangeNotes(editor: Editor, layout: 'grid' | 'color'): void {
  const notes = getEditableSelection(editor).filter(item => item.type === 'note');
  if (notes.length === 0) {
    return;
  }
  const { minX, minY } = getGroupBounds(notes, editor.canvas.scene);
  const cellSize = {
    width: notes.reduce((width, note) => Math.max(width, note.w), 0),
    height: notes.reduce((height, note) => Math.max(height, note.h), 0),
  };
  const sortedNotes = sortInReadingOrder(notes);
  const groups = layout === 'color' ? groupByColor(sortedNotes) : [sortedNotes];
  const positions = getGroupPositions(
    groups.map(group => group.length),
    { x: minX, y: minY },
    cellSize,
  );
  editor.applyEdits(
    buildUpdateEdits(groups.flat(), (_note, index) => ({ ...positions[index], rotation: 0 })),
  );
  revealSelection(editor);
}
