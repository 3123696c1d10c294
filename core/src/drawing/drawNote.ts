import { NOTE_AUTHOR_COLOR, NOTE_TEXT_COLOR } from '../design/palettes';
import type { NoteItem } from '../protocol/boardItems';
import { NOTE_SHADOW_OFFSET } from '../scene/itemBounds';
import { getItemTextArea, getNoteScale } from '../text/itemText';
import { layoutSingleLine } from '../text/textLayout';
import type { Drawing } from './Drawing';
import { drawItemText, drawTextLayout, MIN_READABLE_FONT_SIZE } from './drawText';
import { getItemTextColor, getNoteColor } from './itemColors';
import { buildRectanglePath } from './shapePaths';
import { BoxProjection } from './surfaces';

const SHADOW_COLOR = '#10182818';
/** In points. */
const MIN_VISIBLE_SHADOW_OFFSET = 0.5;
// In world units on a note of the default size.
export const NOTE_CORNER_RADIUS = 3;
const AUTHOR_LINE = { fontSize: 11.5, height: 15, bottom: 8 };

function drawAuthor(drawing: Drawing, projection: BoxProjection, note: NoteItem): void {
  const scale = getNoteScale(note);
  const fontSize = AUTHOR_LINE.fontSize * scale;
  if (!note.createdByName || fontSize * projection.zoom < MIN_READABLE_FONT_SIZE) {
    return;
  }
  const [firstName = ''] = note.createdByName.trim().split(' ');
  const { x, width } = getItemTextArea(note);
  const height = AUTHOR_LINE.height * scale;
  const y = note.h - AUTHOR_LINE.bottom * scale - height;
  const layout = layoutSingleLine(firstName, { x, y, width, height }, 'Inter-Regular', fontSize);
  const textColor = getItemTextColor(note, drawing.options);
  const color = textColor === NOTE_TEXT_COLOR ? NOTE_AUTHOR_COLOR : textColor;
  drawTextLayout(drawing, projection, layout, color);
}

export function drawNote(drawing: Drawing, note: NoteItem): void {
  const projection = new BoxProjection(note, drawing.surface);
  const scale = getNoteScale(note);
  const drawSheet = (y: number, color: string): void => {
    const rectangle = { x: 0, y, width: note.w, height: note.h };
    drawing.addPath(buildRectanglePath(projection, rectangle, NOTE_CORNER_RADIUS * scale), {
      color,
    });
  };
  if (NOTE_SHADOW_OFFSET * scale * projection.zoom >= MIN_VISIBLE_SHADOW_OFFSET) {
    drawSheet(NOTE_SHADOW_OFFSET * scale, SHADOW_COLOR);
  }
  drawSheet(0, getNoteColor(note));
  drawItemText(drawing, projection, note);
  drawAuthor(drawing, projection, note);
}
