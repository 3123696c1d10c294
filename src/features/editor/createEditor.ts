import type { DocumentItem, KnownItem } from '@inkhall/core/protocol/boardItems';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { getAttachedItemIds, isArrowItem } from '@inkhall/core/scene/arrows';
import { createStore } from 'zustand';
import { createEmitter } from '../../shared/utils/emitter';
import { canWriteProject } from '../sync/canWriteProject';
import { revealOffscreenChange } from './commands/revealItems';
import { buildDetachEdits } from './connectors/connectors';
import { UndoHistory } from './history/UndoHistory';
import { isLockedItem, isSupportedItem } from './items/itemQueries';
import { keepDraftVisible } from './text/keepDraftVisible';
import { buildTextDraft, canHoldText } from './text/textDraft';
import { TextEditing } from './text/TextEditing';
import { STYLUS_ONLY_PREFERENCE } from './toolPreferences';
import { GesturePreview } from './tools/GesturePreview';
import { GestureRouter } from './tools/GestureRouter';
import type {
  Editor,
  EditorDependencies,
  EditorNotice,
  EditorState,
  PenProgress,
  ToolName,
} from './types';

class ProjectEditor implements Editor {
  readonly session: Editor['session'];
  readonly canvas: Editor['canvas'];
  readonly account: Editor['account'];
  readonly preferences: Editor['preferences'];
  readonly state = createStore<EditorState>(() => ({
    toolName: 'select',
    isToolPanelOpen: false,
    selectedItems: [],
    textDraft: null,
    canEdit: false,
    controlsHeight: 0,
    bannersHeight: 0,
  }));
  readonly penProgress = createEmitter<PenProgress>();
  readonly documentTaps = createEmitter<DocumentItem>();
  readonly notices = createEmitter<EditorNotice>();
  readonly textEditing: TextEditing = new TextEditing(this);
  readonly history: UndoHistory;
  readonly preview: GesturePreview;
  private readonly gestureRouter: GestureRouter = new GestureRouter(this);
  private readonly unsubscribers: (() => void)[];
  private isSuspended = false;

  constructor({ session, canvas, account, preferences }: EditorDependencies) {
    this.session = session;
    this.canvas = canvas;
    this.account = account;
    this.preferences = preferences;
    this.preview = new GesturePreview(canvas);
    this.history = new UndoHistory({
      session,
      getDependentEdits: edits => buildDetachEdits(edits, canvas.scene),
      onRevert: items => revealOffscreenChange(canvas, items),
      onStepSkipped: () => this.notices.emit('stepSkipped'),
    });
    this.unsubscribers = [
      canvas.pushPointerHandler(this.gestureRouter),
      canvas.sceneChanges.subscribe(itemIds => this.handleSceneChange(new Set(itemIds))),
      canvas.state.subscribe(() => this.updateAccess()),
      session.state.subscribe(() => this.updateAccess()),
      preferences.store.subscribe(() => this.updateStylusMode()),
      this.state.subscribe(() => this.updateStylusMode()),
      this.penProgress.subscribe(progress => this.preview.showPenProgress(progress)),
      ...keepDraftVisible(this),
    ];
    this.updateAccess();
  }

  applyEdits(edits: ItemEdit[]): boolean {
    return edits.length === 0 || this.history.applyStep(edits);
  }

  getNextZ(): number {
    return this.canvas.scene.getZRange().maxZ + 1;
  }

  setTool(toolName: ToolName): void {
    if (this.textEditing.commitDraft()) {
      this.gestureRouter.onPointerCancel();
      this.state.setState(state => ({
        toolName,
        isToolPanelOpen:
          toolName === state.toolName ? !state.isToolPanelOpen : toolName === 'shape',
        selectedItems: [],
      }));
    }
  }

  selectItems(itemIds: string[]): void {
    if (this.state.getState().canEdit && this.textEditing.commitDraft()) {
      const selectedItems = this.getSupportedItems(itemIds);
      this.state.setState({ toolName: 'select', isToolPanelOpen: false, selectedItems });
    }
  }

  startTextEditing(itemId: string): void {
    if (!this.state.getState().canEdit || !this.textEditing.commitDraft()) {
      return;
    }
    const item = this.canvas.scene.getItem(itemId);
    if (!item || !canHoldText(item)) {
      return;
    }
    if (isLockedItem(item)) {
      this.notices.emit('itemLocked');
    } else {
      this.textEditing.openDraft(buildTextDraft(item));
    }
  }

  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.updateAccess();
  }

  dispose(): void {
    this.setSuspended(true);
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  private getSupportedItems(itemIds: string[]): KnownItem[] {
    return itemIds.map(itemId => this.canvas.scene.getItem(itemId)).filter(isSupportedItem);
  }

  private handleSceneChange(changedIds: ReadonlySet<string>): void {
    const { selectedItems } = this.state.getState();
    const isAffected = (item: KnownItem): boolean =>
      changedIds.has(item.id) ||
      (isArrowItem(item) && getAttachedItemIds(item).some(itemId => changedIds.has(itemId)));
    if (selectedItems.some(isAffected)) {
      this.state.setState({
        selectedItems: this.getSupportedItems(selectedItems.map(item => item.id)),
      });
    }
    this.textEditing.refreshDraftItem();
  }

  private updateAccess(): void {
    const { isReady } = this.canvas.state.getState();
    const canWrite = canWriteProject(this.session.state.getState());
    this.setCanEdit(isReady && canWrite && !this.isSuspended);
    if (isReady && !canWrite) {
      this.textEditing.reportUnwritableDraft();
    }
  }

  private setCanEdit(canEdit: boolean): void {
    if (canEdit === this.state.getState().canEdit) {
      return;
    }
    this.gestureRouter.onPointerCancel();
    this.state.setState({ canEdit, isToolPanelOpen: false, selectedItems: [] });
    if (canEdit) {
      this.textEditing.restoreDraft();
    } else {
      this.textEditing.endEditing();
    }
  }

  private updateStylusMode(): void {
    const { canEdit, toolName } = this.state.getState();
    const isInkTool = canEdit && (toolName === 'pen' || toolName === 'eraser');
    this.canvas.setStylusOnly(
      isInkTool && this.preferences.getValue(STYLUS_ONLY_PREFERENCE) === true,
    );
  }
}

export function createEditor(dependencies: EditorDependencies): Editor {
  return new ProjectEditor(dependencies);
}
