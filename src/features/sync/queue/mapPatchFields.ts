import type { ItemPatch } from '@inkhall/core/protocol/ops';

const NUMBER_FIELDS = ['x', 'y', 'w', 'h', 'rotation', 'z'] as const;
const OBJECT_FIELDS = ['style', 'content'] as const;

/** Receives a function that reads one field from any item or patch. Returns undefined to omit the field. */
type FieldMapper = <Value>(readField: (source: ItemPatch) => Value) => Value | undefined;

/** Maps each field of `patch`. Each key of `style` and `content` is a field, and a missing key reads as null. */
export function mapPatchFields(patch: ItemPatch, mapField: FieldMapper): ItemPatch {
  const mappedPatch: ItemPatch = {};
  for (const field of NUMBER_FIELDS) {
    const value = field in patch ? mapField(source => source[field]) : undefined;
    if (value !== undefined) {
      mappedPatch[field] = value;
    }
  }
  for (const field of OBJECT_FIELDS) {
    for (const key of Object.keys(patch[field] ?? {})) {
      const value = mapField(source => source[field]?.[key] ?? null);
      if (value !== undefined) {
        mappedPatch[field] = { ...mappedPatch[field], [key]: value };
      }
    }
  }
  return mappedPatch;
}

/** Returns the values that `item` has for the fields of `patch`. */
export function getReplacedValues(item: ItemPatch, patch: ItemPatch): ItemPatch {
  return mapPatchFields(patch, readField => readField(item));
}
