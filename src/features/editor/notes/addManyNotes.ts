import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import type { Box, Point } from '@inkhall/core/geometry/types';
import type { FrameItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_NOTE_SIZE } from '@inkhall/core/scene/itemDefaults';
import type { Scene } from '@inkhall/core/scene/Scene';
import { addItems } from '../commands/addItems';
import { revealSelection } from '../commands/revealItems';
import { findObstacles, findVacantBounds } from '../items/findVacantBounds';
import { findFrameAtPoint } from '../items/itemQueries';
import { buildNoteItem, getCreationScale } from '../items/newItems';
import { NOTE_COLOR_PREFERENCE } from '../toolPreferences';
import { getCenteredBox } from '../transforms/boxTransforms';
import type { Editor } from '../types';
import { findVacantCells } from './findVacantCells';
import { NOTE_GAP_RATIO, getGridPositions, getGridSize, getSquareColumnCount } from './noteGrid';

export const MAX_NOTES_PER_LIST = 500;

/** Returns the top-left cell of `frame`, on the grid of its first note when it has one. */
function getFirstCell(scene: Scene, frame: FrameItem, side: number): Box {
  const gap = side * NOTE_GAP_RATIO;
  const note = scene.findItemsInFrame(frame).find(item => item.type === 'note');
  const x = frame.x + (note ? (note.x - frame.x) % (side + gap) : gap);
  const y = frame.y + (note ? (note.y - frame.y) % (side + gap) : gap);
  return { x, y, w: side, h: side, rotation: 0 };
}

/** Returns a square grid at `center` if that is vacant, else cells of the frame there, else a grid further right. */
function findNotePositions(scene: Scene, center: Point, side: number, noteCount: number): Point[] {
  const cellSize = { width: side, height: side };
  const gap = side * NOTE_GAP_RATIO;
  const columnCount = getSquareColumnCount(noteCount);
  const gridSize = getGridSize(cellSize, columnCount, Math.ceil(noteCount / columnCount));
  const gridBounds = getBoxBounds(getCenteredBox(center, gridSize));
  const frame = findFrameAtPoint(scene, center);
  if (frame && findObstacles(scene, gridBounds, gap).length > 0) {
    const cells = findVacantCells(scene, frame, getFirstCell(scene, frame, side), noteCount);
    if (cells.length === noteCount) {
      return cells;
    }
  }
  const { minX, minY } = findVacantBounds(scene, gridBounds, gap);
  return getGridPositions({ x: minX, y: minY }, cellSize, noteCount, columnCount);
}

/**
 * Adds notes in vacant space near the centre of the view, as one undo step.
 * `texts` must not be empty. Returns false when the session refused the notes.
 */
export function addManyNotes(editor: Editor, texts: string[]): boolean {
  const center = editor.canvas.getCamera();
  const side = DEFAULT_NOTE_SIZE * getCreationScale(editor, center);
  const fillColor = editor.preferences.getValue(NOTE_COLOR_PREFERENCE);
  const notes = findNotePositions(editor.canvas.scene, center, side, texts.length).map(
    ({ x, y }, index) =>
      buildNoteItem(editor, { x, y, w: side, h: side, rotation: 0 }, texts[index], fillColor),
  );
  const isAccepted = addItems(editor, notes);
  if (isAccepted) {
    revealSelection(editor);
  }
  return isAccepted;
}
