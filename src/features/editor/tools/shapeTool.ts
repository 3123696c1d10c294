import { applyPatch } from '@inkhall/core/protocol/applyOp';
import { getArrowFields, type ArrowItem } from '@inkhall/core/scene/arrows';
import { DEFAULT_SHAPE_STROKE_WIDTH } from '@inkhall/core/scene/itemDefaults';
import type { CanvasPointer } from '../../canvas/types';
import { addItems } from '../commands/addItems';
import { findArrowEnd } from '../connectors/connectors';
import { toFillColor } from '../items/itemColors';
import { buildItemEnvelope, getCreationScale } from '../items/newItems';
import { SHAPE_OPTIONS_PREFERENCE } from '../toolPreferences';
import type { Editor } from '../types';
import { startArrowEndDrag } from './arrowEndDrag';
import { startBoxCreation } from './boxCreation';
import type { Press } from './types';

const DEFAULT_SHAPE_SIZE = { width: 140, height: 100 };
const DEFAULT_ARROW_LENGTH = 100;

function startArrowGesture(editor: Editor, pointer: CanvasPointer, strokeColor: string): Press {
  const { x, y } = pointer.worldPoint;
  const scale = getCreationScale(editor, pointer.worldPoint);
  const halfLength = (DEFAULT_ARROW_LENGTH * scale) / 2;
  const fields = getArrowFields({ x: x - halfLength, y }, { x: x + halfLength, y });
  const arrow: ArrowItem = {
    ...buildItemEnvelope(editor, fields),
    type: 'shape',
    style: { strokeColor, strokeWidth: DEFAULT_SHAPE_STROKE_WIDTH * scale },
    content: { kind: 'arrow', ...fields.content },
  };
  return {
    kind: 'press',
    handleTap: () => addItems(editor, [arrow]),
    startDrag: () =>
      startArrowEndDrag(editor, {
        arrow,
        draggedEndName: 'end',
        fixedEnd: findArrowEnd(editor.canvas, pointer.worldPoint),
        commitPatch: patch => addItems(editor, [applyPatch(arrow, patch)]),
      }),
  };
}

export function startShapeGesture(editor: Editor, pointer: CanvasPointer): Press {
  const { kind, strokeColor, fillColor } = editor.preferences.getValue(SHAPE_OPTIONS_PREFERENCE);
  if (kind === 'arrow') {
    return startArrowGesture(editor, pointer, strokeColor);
  }
  return startBoxCreation(editor, pointer, {
    defaultSize: DEFAULT_SHAPE_SIZE,
    buildItem: (box, scale) => ({
      ...buildItemEnvelope(editor, box),
      type: 'shape',
      style: {
        strokeColor,
        strokeWidth: DEFAULT_SHAPE_STROKE_WIDTH * scale,
        fillColor: toFillColor(fillColor),
      },
      content: { kind },
    }),
    commitItem: shape => addItems(editor, [shape]),
  });
}
