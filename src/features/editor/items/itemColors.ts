import type { KnownItem } from '@inkhall/core/protocol/boardItems';
import type { ItemPatch } from '@inkhall/core/protocol/ops';
import { DEFAULT_INK_COLOR, DEFAULT_NOTE_COLOR } from '@inkhall/core/scene/itemDefaults';
import { uniq } from 'es-toolkit';

const PALETTE_NAMES = ['note', 'ink', 'highlighter', 'fill'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

/** The swatch of a shape with no `fillColor`. */
export const NO_FILL = 'none';

export function toFillColor(swatchColor: string): string | null {
  return swatchColor === NO_FILL ? null : swatchColor;
}

/** Returns the item's colour in each palette that applies to it. */
export function getItemColors(item: KnownItem): Partial<Record<PaletteName, string>> {
  switch (item.type) {
    case 'note':
      return { note: item.style.fillColor ?? DEFAULT_NOTE_COLOR };
    case 'stroke':
      return { [(item.style.opacity ?? 1) < 1 ? 'highlighter' : 'ink']: item.content.color };
    case 'text':
      return { ink: item.style.color ?? DEFAULT_INK_COLOR };
    case 'shape': {
      const ink = item.style.strokeColor ?? DEFAULT_INK_COLOR;
      return item.content.kind === 'arrow'
        ? { ink }
        : { ink, fill: item.style.fillColor ?? NO_FILL };
    }
    default:
      return {};
  }
}

/** Returns an empty patch when `paletteName` does not apply to `item`. */
export function getColorPatch(item: KnownItem, paletteName: PaletteName, color: string): ItemPatch {
  if (!(paletteName in getItemColors(item))) {
    return {};
  }
  if (paletteName === 'note' || paletteName === 'fill') {
    return { style: { fillColor: toFillColor(color) } };
  }
  if (item.type === 'stroke') {
    return { content: { color } };
  }
  return { style: item.type === 'shape' ? { strokeColor: color } : { color } };
}

interface PaletteUsage {
  paletteName: PaletteName;
  /** The distinct colours of the items. It is never empty. */
  colors: string[];
}

/** Returns the palettes that apply to any of `items`. */
export function getPaletteUsages(items: KnownItem[]): PaletteUsage[] {
  const itemColors = items.map(getItemColors);
  return PALETTE_NAMES.map(paletteName => ({
    paletteName,
    colors: uniq(itemColors.flatMap(colors => colors[paletteName] ?? [])),
  })).filter(({ colors }) => colors.length > 0);
}
