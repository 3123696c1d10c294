import { expandBounds, getBoundsCenter } from '@inkhall/core/geometry/bounds';
import { getBoxBounds, getBoxCenter, isPointInBox } from '@inkhall/core/geometry/boxes';
import type { Bounds, Point, Size } from '@inkhall/core/geometry/types';
import type { NoteItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_NOTE_COLOR } from '@inkhall/core/scene/itemDefaults';
import { sortInReadingOrder } from '@inkhall/core/scene/readingOrder';
import type { Scene } from '@inkhall/core/scene/Scene';
import { groupBy, sumBy } from 'es-toolkit';
import { revealSelection } from '../commands/revealItems';
import { getEditableSelection } from '../commands/selectionCommands';
import { buildUpdateEdits } from '../items/itemEdits';
import { findFrameAtPoint, getGroupBounds } from '../items/itemQueries';
import type { Editor } from '../types';
import {
  NOTE_GAP_RATIO,
  getCellPosition,
  getGridPositions,
  getGridSize,
  getSquareColumnCount,
} from './noteGrid';

/** A colour with at most this many notes always forms one column. */
const SINGLE_COLUMN_NOTE_COUNT = 6;

/** Notes that form one grid. Blocks are laid out side by side. */
interface Block {
  notes: NoteItem[];
  columnCount: number;
}

function groupByColor(notes: NoteItem[]): NoteItem[][] {
  return Object.values(
    groupBy(notes, note => (note.style.fillColor ?? DEFAULT_NOTE_COLOR).toUpperCase()),
  );
}

/** Returns a block for each group, or one for all notes when those exceed `maxColumnCount`. The whole is about square. */
function buildBlocks(groups: NoteItem[][], maxColumnCount: number): Block[] {
  const allNotes = groups.flat();
  const squareSide = getSquareColumnCount(allNotes.length);
  const maxRowCount = Math.max(squareSide, SINGLE_COLUMN_NOTE_COUNT);
  const blocks = groups.map(notes => ({
    notes,
    columnCount: Math.ceil(notes.length / maxRowCount),
  }));
  return blocks.length > 1 && sumBy(blocks, block => block.columnCount) <= maxColumnCount
    ? blocks
    : [{ notes: allNotes, columnCount: Math.min(squareSide, maxColumnCount) }];
}

/** Returns the inside of the frame that holds all of `notes`, or the whole plane when none does. */
function getAvailableArea(notes: NoteItem[], scene: Scene, margin: number): Bounds {
  const bounds = getGroupBounds(notes, scene);
  const frame = findFrameAtPoint(scene, getBoundsCenter(bounds));
  return frame && notes.every(note => isPointInBox(getBoxCenter(note), frame))
    ? expandBounds(getBoxBounds(frame), -margin)
    : expandBounds(bounds, Infinity);
}

/** Starts at the top-left corner of `bounds`, or as far above and left of it as keeps the blocks in `area`. */
function getPositions(blocks: Block[], cellSize: Size, bounds: Bounds, area: Bounds): Point[] {
  const { width, height } = getGridSize(
    cellSize,
    sumBy(blocks, block => block.columnCount),
    blocks.reduce(
      (rowCount, { notes, columnCount }) =>
        Math.max(rowCount, Math.ceil(notes.length / columnCount)),
      0,
    ),
  );
  const origin = {
    x: Math.max(Math.min(bounds.minX, area.maxX - width), area.minX),
    y: Math.max(Math.min(bounds.minY, area.maxY - height), area.minY),
  };
  let firstColumnIndex = 0;
  return blocks.flatMap(({ notes, columnCount }) => {
    const blockOrigin = getCellPosition(origin, cellSize, firstColumnIndex, 0);
    firstColumnIndex += columnCount;
    return getGridPositions(blockOrigin, cellSize, notes.length, columnCount);
  });
}

/** Lays the selected notes out upright, in reading order and within their frame, as one undo step. */
export function arrangeNotes(editor: Editor, layout: 'grid' | 'color'): void {
  const { scene } = editor.canvas;
  const notes = sortInReadingOrder(
    getEditableSelection(editor).filter(item => item.type === 'note'),
  );
  if (notes.length === 0) {
    return;
  }
  const cellSize = {
    width: notes.reduce((width, note) => Math.max(width, note.w), 1),
    height: notes.reduce((height, note) => Math.max(height, note.h), 1),
  };
  const gap = cellSize.width * NOTE_GAP_RATIO;
  const area = getAvailableArea(notes, scene, gap);
  const fittingColumnCount = Math.floor((area.maxX - area.minX + gap) / (cellSize.width + gap));
  const groups = layout === 'color' ? groupByColor(notes) : [notes];
  const blocks = buildBlocks(groups, Math.max(fittingColumnCount, 1));
  const positions = getPositions(blocks, cellSize, getGroupBounds(notes, scene), area);
  editor.applyEdits(
    buildUpdateEdits(groups.flat(), (_note, index) => ({ ...positions[index], rotation: 0 })),
  );
  revealSelection(editor);
}
