import { getBoundsSize } from '@inkhall/core/geometry/bounds';
import { getBoxBounds } from '@inkhall/core/geometry/boxes';
import { DEFAULT_NOTE_SIZE } from '@inkhall/core/scene/itemDefaults';
import { addItems } from '../commands/addItems';
import { revealSelection } from '../commands/revealItems';
import { findVacantBounds } from '../items/findVacantBounds';
import { getGroupBounds } from '../items/itemQueries';
import { buildNoteItem, getCreationScale } from '../items/newItems';
import { NOTE_COLOR_PREFERENCE } from '../toolPreferences';
import { ORIGIN, getCenteredBox, translatePoint } from '../transforms/boxTransforms';
import type { Editor } from '../types';
import { NOTE_GAP_RATIO, getGridPositions, getSquareColumnCount } from './noteGrid';

export const MAX_NOTES_PER_LIST = 500;

/**
 * Adds a grid of notes in vacant space near the centre of the view, as one undo step.
 * `texts` must not be empty. Returns false when the session refused the notes.
 */
export function addManyNotes(editor: Editor, texts: string[]): boolean {
  const { scene } = editor.canvas;
  const center = editor.canvas.getCamera();
  const side = DEFAULT_NOTE_SIZE * getCreationScale(editor, center);
  const fillColor = editor.preferences.getValue(NOTE_COLOR_PREFERENCE);
  const columnCount = getSquareColumnCount(texts.length);
  const notes = getGridPositions(
    ORIGIN,
    { width: side, height: side },
    texts.length,
    columnCount,
  ).map((position, index) =>
    buildNoteItem(editor, { ...position, w: side, h: side, rotation: 0 }, texts[index], fillColor),
  );

  const gridBox = getCenteredBox(center, getBoundsSize(getGroupBounds(notes, scene)));
  const { minX, minY } = findVacantBounds(scene, getBoxBounds(gridBox), side * NOTE_GAP_RATIO);
  const isAccepted = addItems(
    editor,
    notes.map(note => ({ ...note, ...translatePoint(note, { x: minX, y: minY }) })),
  );
  if (isAccepted) {
    revealSelection(editor);
  }
  return isAccepted;
}
