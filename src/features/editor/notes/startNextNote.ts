import { getBoxBounds, getBoxCenter } from '@inkhall/core/geometry/boxes';
import type { Box } from '@inkhall/core/geometry/types';
import type { NoteItem } from '@inkhall/core/protocol/boardItems';
import { DEFAULT_NOTE_COLOR } from '@inkhall/core/scene/itemDefaults';
import type { Scene } from '@inkhall/core/scene/Scene';
import { addItemForTyping } from '../commands/addItems';
import { findVacantBounds } from '../items/findVacantBounds';
import { findFrameAtPoint } from '../items/itemQueries';
import { buildNoteItem } from '../items/newItems';
import type { Editor } from '../types';
import { findVacantCells } from './findVacantCells';
import { NOTE_GAP_RATIO } from './noteGrid';

/** Returns the next vacant cell of the note's frame, else the first vacant position to its right. */
function findNextNoteBox(scene: Scene, { x, y, w, h }: NoteItem): Box {
  const box = { x, y, w, h, rotation: 0 };
  const frame = findFrameAtPoint(scene, getBoxCenter(box));
  const vacantCell = frame && findVacantCells(scene, frame, box, 1).at(0);
  const gap = w * NOTE_GAP_RATIO;
  const adjacentBounds = getBoxBounds({ ...box, x: x + w + gap });
  return vacantCell ?? { ...box, x: findVacantBounds(scene, adjacentBounds, gap).minX };
}

/** Commits the draft of `note`, and starts a note of the same size and colour beside it. */
export function startNextNote(editor: Editor, note: NoteItem): void {
  if (editor.textEditing.commitDraft()) {
    const box = findNextNoteBox(editor.canvas.scene, note);
    const fillColor = note.style.fillColor ?? DEFAULT_NOTE_COLOR;
    addItemForTyping(editor, buildNoteItem(editor, box, '', fillColor));
  }
}
