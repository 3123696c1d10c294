import type { Box, Point } from '@inkhall/core/geometry/types';
import type { KnownItem, NoteItem } from '@inkhall/core/protocol/boardItems';

import { getFrameScale } from '@inkhall/core/text/itemText';
import { clamp } from 'es-toolkit';
import { generateId } from '../../../shared/utils/generateId';
import type { Editor } from '../types';
import { findFrameAtPoint } from './itemQueries';

/** Between these zooms an item of the default size is readable and fits the screen. */
const MIN_READABLE_ZOOM = 0.6;
const MAX_READABLE_ZOOM = 2.5;

type ItemEnvelope = Omit<KnownItem, 'type' | 'style' | 'content'>;

/** Returns all but the `type`, `style` and `content` of a new item of this user, above every other item. */
export function buildItemEnvelope(editor: Editor, { x, y, w, h, rotation }: Box): ItemEnvelope {
  return {
    id: generateId(),
    projectId: editor.session.projectId,
    x,
    y,
    w,
    h,
    rotation,
    z: editor.getNextZ(),
    createdBy: editor.account.user.id,
    createdByName: editor.account.user.displayName,
    updatedAt: new Date().toISOString(),
    deleted: false,
    revision: 0,
  };
}

export function buildNoteItem(editor: Editor, box: Box, text: string, fillColor: string): NoteItem {
  return {
    ...buildItemEnvelope(editor, box),
    type: 'note',
    style: { fillColor },
    content: { text },
  };
}

/**
 * Returns the factor for the default size of a new item at `point`. It is a power of two, so that
 * items created at similar zooms match. In a frame it is limited so that the item fits.
 */
export function getCreationScale({ canvas }: Editor, point: Point): number {
  const { zoom } = canvas.getCamera();
  const minExponent = Math.ceil(Math.log2(MIN_READABLE_ZOOM / zoom));
  const maxExponent = Math.floor(Math.log2(MAX_READABLE_ZOOM / zoom));
  const frame = findFrameAtPoint(canvas.scene, point);
  const frameExponent = frame ? Math.floor(Math.log2(getFrameScale(frame))) : Infinity;
  return 2 ** Math.min(clamp(0, minExponent, maxExponent), Math.max(frameExponent, 0));
}
