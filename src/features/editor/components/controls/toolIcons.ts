/** An active tool shows the `-filled` variant of its icon. */
export const TOOL_ICONS = {
  select: 'arrow-selector-tool',
  pen: 'stylus-note',
  highlighter: 'ink-highlighter',
  eraser: 'ink-eraser',
  note: 'sticky-note-2',
  text: 'title',
  shape: 'shapes',
  frame: 'grid-3x3',
} as const;
