import { getBoxBounds, getBoxCenter } from '@inkhall/core/geometry/boxes';
import type { Box } from '@inkhall/core/geometry/types';
import type { NoteItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_NOTE_COLOR } from '@inkhall/core/scene/itemDefaults';
import type { Scene } from '@inkhall/core/scene/Scene';
import { range } from 'es-toolkit';
import { addItemForTyping } from '../commands/addItems';
import { findObstacles, findVacantBounds, isBoundsInBox } from '../items/findVacantBounds';
import { findFrameAtPoint } from '../items/itemQueries';
import { buildNoteItem } from '../items/newItems';
import type { Editor } from '../types';
import { NOTE_GAP_RATIO, getCellPosition } from './noteGrid';

const MAX_SEARCHED_CELLS = 200;

/** Returns the first vacant cell after `box` in reading order that lies in the same frame. */
function findVacantCellInFrame(scene: Scene, box: Box, gap: number): Box | undefined {
  const frame = findFrameAtPoint(scene, getBoxCenter(box));
  if (!frame) {
    return undefined;
  }
  const columnsBefore = Math.max(Math.floor((box.x - frame.x) / (box.w + gap)), 0);
  const columnCount = Math.ceil(frame.w / (box.w + gap));
  const cellSize = { width: box.w, height: box.h };
  return range(columnsBefore + 1, columnsBefore + MAX_SEARCHED_CELLS)
    .map(cellIndex => {
      const columnIndex = (cellIndex % columnCount) - columnsBefore;
      const rowIndex = Math.floor(cellIndex / columnCount);
      return { ...box, ...getCellPosition(box, cellSize, columnIndex, rowIndex) };
    })
    .find(
      cell =>
        isBoundsInBox(getBoxBounds(cell), frame) &&
        findObstacles(scene, getBoxBounds(cell), gap).length === 0,
    );
}

function findNextNoteBox(scene: Scene, { x, y, w, h }: NoteItem): Box {
  const box = { x, y, w, h, rotation: 0 };
  const gap = w * NOTE_GAP_RATIO;
  const adjacentBounds = getBoxBounds({ ...box, x: x + w + gap });
  return (
    findVacantCellInFrame(scene, box, gap) ?? {
      ...box,
      x: findVacantBounds(scene, adjacentBounds, gap).minX,
    }
  );
}

/** Commits the draft of `note`, and starts a note of the same size and colour beside it. */
export function startNextNote(editor: Editor, note: NoteItem): void {
  if (editor.textEditing.commitDraft()) {
    const box = findNextNoteBox(editor.canvas.scene, note);
    const fillColor = note.style.fillColor ?? DEFAULT_NOTE_COLOR;
    addItemForTyping(editor, buildNoteItem(editor, box, '', fillColor));
  }
}
