import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';

export function buildUpdateEdit(item: { id: string }, payload: ItemPatch): ItemEdit {
  return { kind: 'update', itemId: item.id, payload };
}

export function buildTextEdit(item: { id: string }, text: string): ItemEdit {
  return buildUpdateEdit(item, { content: { text } });
}

export function buildDeleteEdit(item: { id: string }): ItemEdit {
  return { kind: 'delete', itemId: item.id, payload: {} };
}
