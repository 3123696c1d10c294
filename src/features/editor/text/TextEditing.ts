import { applyPatch } from '@inkhall/core/protocol/applyOp';
import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import { getItemText } from '@inkhall/core/text/itemText';
import { canWriteProject } from '../../sync/canWriteProject';
import { TEXT_DRAFT_KEY, type LostTextReport } from '../../sync/types';
import { buildCreateEdit, buildDeleteEdit, buildUpdateEdits } from '../items/itemEdits';
import { isLockedItem, isSupportedItem } from '../items/itemQueries';
import type { Editor } from '../types';
import {
  canHoldText,
  countExcessCodePoints,
  getDraftPatch,
  parseStoredDraft,
  type TextDraft,
} from './textDraft';

/** A text item without text would be invisible, so it is deleted or never created. */
function buildDraftEdits(draft: TextDraft): ItemEdit[] {
  const { item, isNewItem, text } = draft;
  if (item.type === 'text' && text.trim() === '') {
    return isNewItem || isLockedItem(item) ? [] : [buildDeleteEdit(item)];
  }
  const patch = getDraftPatch(draft);
  return isNewItem
    ? [buildCreateEdit(applyPatch(item, patch))]
    : buildUpdateEdits([item], () => patch);
}

/** Owns the text draft. Each change is stored, so the draft survives termination of the app. */
export class TextEditing {
  constructor(private readonly editor: Editor) {}

  openDraft(textDraft: TextDraft): void {
    const { editor } = this;
    if (this.commitDraft()) {
      editor.selectItems([textDraft.item.id]);
      editor.state.setState({ textDraft });
      editor.canvas.setEditedItemId(textDraft.item.id);
    }
  }

  /** Ignores a late event from the input of a draft that is already committed. */
  setDraftText(itemId: string, text: string): void {
    const draft = this.getDraft();
    if (draft?.item.id === itemId) {
      this.saveDraft({ ...draft, text });
    }
  }

  patchDraftItem(patch: ItemPatch): void {
    const draft = this.getDraft();
    if (draft?.isNewItem) {
      this.saveDraft({ ...draft, item: applyPatch(draft.item, patch) });
    } else if (draft) {
      this.editor.applyEdits(buildUpdateEdits([draft.item], () => patch));
    }
  }

  /** Writes the draft as one undo step. Returns false when it stays open, because it is too long or was refused. */
  commitDraft(): boolean {
    const { editor } = this;
    const draft = this.getDraft();
    if (draft === null) {
      return true;
    }
    if (countExcessCodePoints(draft.text) > 0) {
      editor.notices.emit('textTooLong');
      return false;
    }
    this.closeDraft();
    const isRefused = draft.text !== draft.initialText && !this.submitDraft(draft);
    if (isRefused) {
      this.openDraft(draft);
      return false;
    }
    editor.session.localState.setValue(TEXT_DRAFT_KEY, null);
    editor.selectItems([draft.item.id]);
    return true;
  }

  /** Ends editing even when the draft cannot be committed, in which case it stays in storage. */
  endEditing(): void {
    if (!canWriteProject(this.editor.session.state.getState()) || !this.commitDraft()) {
      this.closeDraft();
    }
  }

  /** After a loss of write access, moves the text of the stored draft to a notice. */
  reportUnwritableDraft(): void {
    const draft = this.getStoredDraft();
    if (draft === null) {
      return;
    }
    this.editor.session.localState.setValue(TEXT_DRAFT_KEY, null);
    if (draft.text !== draft.initialText) {
      this.reportLostText({ reason: 'readOnly', text: draft.text, item: draft.item });
    }
  }

  restoreDraft(): void {
    const draft = this.getStoredDraft();
    if (draft !== null) {
      this.openDraft(draft);
      this.refreshDraftItem();
    }
  }

  /** Follows the item in the scene. When it is deleted, a notice offers the draft as a new note. */
  refreshDraftItem(): void {
    const draft = this.getDraft();
    const item = draft && this.editor.canvas.scene.getItem(draft.item.id);
    if (draft === null || item === draft.item) {
      return;
    }
    if (item && canHoldText(item)) {
      this.editor.state.setState({ textDraft: { ...draft, item, isNewItem: false } });
    } else if (!draft.isNewItem && countExcessCodePoints(draft.text) === 0) {
      this.commitDraft();
    }
  }

  private getDraft(): TextDraft | null {
    return this.editor.state.getState().textDraft;
  }

  private getStoredDraft(): TextDraft | null {
    return parseStoredDraft(this.editor.session.localState.getValue(TEXT_DRAFT_KEY));
  }

  private saveDraft(textDraft: TextDraft): void {
    this.editor.state.setState({ textDraft });
    this.editor.session.localState.setValue(TEXT_DRAFT_KEY, textDraft);
  }

  private closeDraft(): void {
    this.editor.state.setState({ textDraft: null });
    this.editor.canvas.setEditedItemId(null);
  }

  /** Returns false when the session refused the draft. */
  private submitDraft(draft: TextDraft): boolean {
    const { item, initialText, text } = draft;
    if (!draft.isNewItem && !isSupportedItem(this.editor.canvas.scene.getItem(item.id))) {
      this.reportLostText({ reason: 'deleted', text, item });
      return true;
    }
    const isAccepted = this.editor.applyEdits(buildDraftEdits(draft));
    const replacedText = getItemText(item);
    if (isAccepted && replacedText !== initialText && replacedText !== text) {
      this.reportLostText({ reason: 'replaced', text: replacedText, item });
    }
    return isAccepted;
  }

  private reportLostText(report: LostTextReport): void {
    if (report.text.trim() !== '') {
      this.editor.session.reportLostText(report);
    }
  }
}
