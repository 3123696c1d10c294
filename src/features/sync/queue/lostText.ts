import type { ItemFields } from '@inkhall/core/protocol/items';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import { pick } from 'es-toolkit';
import { generateId } from '../../../shared/utils/generateId';
import type { LostText, LostTextReport } from '../types';

/** Returns the text or frame title in `source`, or null when it has neither. */
export function getTypedText({ content }: ItemPatch): string | null {
  const text = content?.text ?? content?.title;
  return typeof text === 'string' ? text : null;
}

export function buildLostText({ reason, text, item }: LostTextReport): LostText {
  return { id: generateId(), reason, text, box: pick(item, ['x', 'y', 'w', 'h']) };
}

/** Returns the text of `item` as one LostText, or none when it is blank. */
export function collectLostText(item: ItemFields, reason: LostText['reason']): LostText[] {
  const text = getTypedText(item);
  return text?.trim() ? [buildLostText({ reason, text, item })] : [];
}
