import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import { getItemFields, type ItemFields } from '@inkhall/core/protocol/items';
import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import { isEqual } from 'es-toolkit';

const NUMBER_FIELDS = ['x', 'y', 'w', 'h', 'rotation', 'z'] as const;
const OBJECT_FIELDS = ['style', 'content'] as const;

/** Reads one number field, or one key of `style` or `content`. A missing key reads as null. */
type FieldReader = (item: ItemPatch) => unknown;

/** Returns the fields and keys of `patch` that pass `isIncluded`, or null when none does. */
export function filterPatch(
  patch: ItemPatch,
  isIncluded: (readField: FieldReader) => boolean,
): ItemPatch | null {
  const filteredPatch: ItemPatch = {};
  for (const field of NUMBER_FIELDS) {
    if (field in patch && isIncluded(item => item[field])) {
      filteredPatch[field] = patch[field];
    }
  }
  for (const field of OBJECT_FIELDS) {
    const entries = Object.entries(patch[field] ?? {}).filter(([key]) =>
      isIncluded(item => item[field]?.[key] ?? null),
    );
    if (entries.length > 0) {
      filteredPatch[field] = Object.fromEntries(entries);
    }
  }
  return Object.keys(filteredPatch).length > 0 ? filteredPatch : null;
}

/** Returns an update for each item that its patch changes, holding only the changed fields. */
export function buildUpdateEdits<Item extends KnownItem>(
  items: Item[],
  getPatch: (item: Item, index: number) => ItemPatch,
): ItemEdit[] {
  return items.flatMap((item, index) => {
    const patch = getPatch(item, index);
    const payload = filterPatch(patch, readField => !isEqual(readField(item), readField(patch)));
    return payload ? { kind: 'update', itemId: item.id, payload } : [];
  });
}

export function buildCreateEdit(item: ItemFields & { id: string }): ItemEdit {
  return { kind: 'create', itemId: item.id, payload: getItemFields(item) };
}

export function buildDeleteEdit(item: { id: string }): ItemEdit {
  return { kind: 'delete', itemId: item.id, payload: {} };
}
