import type { Point } from '@inkhall/core/geometry/types';
import type { Phone } from './Phone';

async function enterNoteText(phone: Phone, text: string): Promise<void> {
  await phone.getField(phone.t('editor:text.labels.note')).fill(text);
  await phone.tapButton(phone.t('common:done'));
}

export async function addNote(phone: Phone, point: Point, text: string): Promise<void> {
  await phone.tapButton(phone.t('editor:tools.note'));
  await phone.touchscreen.tapPoint(point);
  await enterNoteText(phone, text);
}

/** Replaces the text of the note that shows `line`. */
export async function editNote(phone: Phone, line: string, text: string): Promise<void> {
  await phone.touchscreen.tapPoint(await phone.getCenter(phone.getCanvasText(line)));
  await phone.tapButton(phone.t('editor:selection.edit'));
  await enterNoteText(phone, text);
}
