import type { DocumentItem, KnownItem, StrokePoint } from '@inkhall/core/protocol/boardItems';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { StoreApi } from 'zustand';
import type { Account } from '../../shared/api/account';
import type { Preferences } from '../../shared/preferences/preferences';
import type { Emitter } from '../../shared/utils/emitter';
import type { CanvasController } from '../canvas/types';
import type { ProjectSession } from '../sync/types';
import type { UndoHistory } from './history/UndoHistory';
import type { TextDraft } from './text/textDraft';
import type { TextEditing } from './text/TextEditing';
import type { GesturePreview } from './tools/GesturePreview';

export const TOOL_NAMES = ['select', 'pen', 'eraser', 'note', 'text', 'shape', 'frame'] as const;
export type ToolName = (typeof TOOL_NAMES)[number];

export interface EditorState {
  toolName: ToolName;
  isToolPanelOpen: boolean;
  /** Follows changes to the items, and loses those that are deleted. */
  selectedItems: KnownItem[];
  textDraft: TextDraft | null;
  /** False for a viewer, before the project has loaded, and while the editor is suspended. */
  canEdit: boolean;
  /** How much of the canvas's bottom edge the toolbar or the keyboard bar covers, in points. */
  controlsHeight: number;
  /** How much of the canvas's top edge banners cover, in points. */
  bannersHeight: number;
}

/** A stroke whose pointer is still down. `itemId` becomes the id of the saved item. */
export interface DraftStroke {
  itemId: string;
  color: string;
  width: number;
  opacity?: number;
  /** In world units. The pen appends to this array. */
  points: StrokePoint[];
}

export interface PenProgress {
  type: 'extend' | 'commit' | 'cancel';
  stroke: DraftStroke;
}

/** Why a command had no effect. */
export type EditorNotice = 'itemLocked' | 'stepSkipped' | 'textTooLong' | 'uploadIncomplete';

export interface EditorDependencies {
  session: ProjectSession;
  canvas: CanvasController;
  account: Pick<Account, 'user'>;
  preferences: Preferences;
}

/** The tools, selection, text editing and undo history of one open project. */
export interface Editor extends EditorDependencies {
  state: StoreApi<EditorState>;
  history: UndoHistory;
  textEditing: TextEditing;
  preview: GesturePreview;
  penProgress: Emitter<PenProgress>;
  /** Emits for viewers too. */
  documentTaps: Emitter<DocumentItem>;
  notices: Emitter<EditorNotice>;
  /** Submits `edits` as one undo step. Returns false when the session refused them. */
  applyEdits(edits: ItemEdit[]): boolean;
  /** Returns a `z` above every item. */
  getNextZ(): number;
  /** Choosing the active tool again opens or closes its panel. */
  setTool(toolName: ToolName): void;
  /** Activates Select. Unsupported and missing items are left out, and a viewer selects nothing. */
  selectItems(itemIds: string[]): void;
  /** Has no effect on an item that is locked or has no text. */
  startTextEditing(itemId: string): void;
  /** While suspended, the canvas responds as it does for a viewer. */
  setSuspended(isSuspended: boolean): void;
  /** Commits the text draft, so it must precede `session.close`. */
  dispose(): void;
}
