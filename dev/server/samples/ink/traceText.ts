import { rotatePoint } from '@inkhall/core/geometry/points';
import type { DraftItem } from '../../../../src/features/projects/templates/draftItems';
import { GLYPHS } from './glyphs';
import type { Pen } from './pens';
import { tracePath, type PathTransform } from './tracePath';

const HANDWRITING_SHEAR = 0.18;
/** In glyph units. */
const LETTER_SPACING = 0.9;
const MAX_BASELINE_OFFSET = 0.5;
/** Not a multiple of π, so neighbouring letters get different baseline offsets. */
const BASELINE_PHASE_STEP = 2.3;

/** Returns `text` as handwritten strokes. `transform` positions the left end of the baseline. */
export function traceText(text: string, pen: Pen, transform: PathTransform): DraftItem[] {
  const { scale = 1, rotation = 0 } = transform;
  const strokes: DraftItem[] = [];
  let offsetX = 0;
  for (const [index, character] of [...text].entries()) {
    const glyph = GLYPHS[character];
    if (glyph === undefined) {
      throw new RangeError(`GLYPHS has no entry for character "${character}" of text "${text}"`);
    }
    const offsetY = Math.sin(index * BASELINE_PHASE_STEP) * MAX_BASELINE_OFFSET;
    const origin = rotatePoint(
      { x: transform.x + offsetX * scale, y: transform.y + offsetY * scale },
      transform,
      rotation,
    );
    strokes.push(
      ...tracePath(glyph.path, pen, { ...origin, scale, rotation, shear: HANDWRITING_SHEAR }),
    );
    offsetX += glyph.advanceWidth + LETTER_SPACING;
  }
  return strokes;
}
