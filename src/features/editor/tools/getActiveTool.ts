import type { EditorState, ToolName } from '../types';
import { startEraserGesture } from './eraserTool';
import { startFrameGesture } from './frameTool';
import { startNoteGesture } from './noteTool';
import { startPenGesture } from './penTool';
import { startSelectGesture } from './select/selectTool';
import { startShapeGesture } from './shapeTool';
import { startTextEditingGesture } from './textEditingTool';
import { startTextGesture } from './textTool';
import type { Tool } from './types';
import { startViewerGesture } from './viewerTool';

const TOOLS: Record<ToolName, Tool> = {
  select: startSelectGesture,
  pen: startPenGesture,
  eraser: startEraserGesture,
  note: startNoteGesture,
  text: startTextGesture,
  shape: startShapeGesture,
  frame: startFrameGesture,
};

export function getActiveTool({ canEdit, textDraft, toolName }: EditorState): Tool {
  if (!canEdit) {
    return startViewerGesture;
  }
  return textDraft ? startTextEditingGesture : TOOLS[toolName];
}
