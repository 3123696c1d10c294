import { HIGHLIGHTER_COLOR, INK_COLORS, NOTE_COLORS } from '@inkhall/core/design/palettes';
import { z } from 'zod';
import type { Preference } from '../../shared/preferences/preferences';
import { NO_FILL } from './items/itemColors';

export const MIN_PEN_WIDTH = 1;
export const MAX_PEN_WIDTH = 32;

export const PEN_KINDS = ['pen', 'highlighter'] as const;
export type PenKind = (typeof PEN_KINDS)[number];

export const SHAPE_KINDS = ['rectangle', 'ellipse', 'arrow'] as const;

const penStyleSchema = z.object({
  color: z.string(),
  width: z.int().min(MIN_PEN_WIDTH).max(MAX_PEN_WIDTH),
});

export const PEN_KIND_PREFERENCE: Preference<PenKind> = {
  key: 'penKind',
  schema: z.enum(PEN_KINDS),
  defaultValue: 'pen',
};

export const PEN_STYLE_PREFERENCES: Record<PenKind, Preference<z.infer<typeof penStyleSchema>>> = {
  pen: {
    key: 'penStyle',
    schema: penStyleSchema,
    defaultValue: { color: INK_COLORS.black, width: 4 },
  },
  highlighter: {
    key: 'highlighterStyle',
    schema: penStyleSchema,
    defaultValue: { color: HIGHLIGHTER_COLOR, width: 18 },
  },
};

/** Whether fingers navigate while Pen or Eraser is active. Null until a stylus has been used. */
export const STYLUS_ONLY_PREFERENCE: Preference<boolean | null> = {
  key: 'isStylusOnly',
  schema: z.boolean().nullable(),
  defaultValue: null,
};

export const NOTE_COLOR_PREFERENCE: Preference<string> = {
  key: 'noteColor',
  schema: z.string(),
  defaultValue: NOTE_COLORS.yellow,
};

export const TEXT_COLOR_PREFERENCE: Preference<string> = {
  key: 'textColor',
  schema: z.string(),
  defaultValue: INK_COLORS.black,
};

const shapeOptionsSchema = z.object({
  kind: z.enum(SHAPE_KINDS),
  strokeColor: z.string(),
  fillColor: z.string(),
});

export const SHAPE_OPTIONS_PREFERENCE: Preference<z.infer<typeof shapeOptionsSchema>> = {
  key: 'shapeOptions',
  schema: shapeOptionsSchema,
  defaultValue: { kind: 'rectangle', strokeColor: INK_COLORS.black, fillColor: NO_FILL },
};
