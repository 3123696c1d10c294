import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { unionBy } from 'es-toolkit';
import { createStore } from 'zustand';
import type { ProjectSession } from '../../sync/types';
import { buildRevertEdit, type ItemTransition } from './buildRevertEdit';

export const MAX_UNDO_STEPS = 100;

type Step = ItemTransition[];

interface HistoryState {
  undoSteps: Step[];
  redoSteps: Step[];
}

interface UndoHistoryOptions {
  session: Pick<ProjectSession, 'getItem' | 'submitEdits'>;
  /** Returns the edits to other items that must be in the same step as `edits`. */
  getDependentEdits: (edits: ItemEdit[]) => ItemEdit[];
  /** Receives the items that an undo or a redo has changed or deleted. */
  onRevert: (items: CanvasItem[]) => void;
  /** Called for a step that other people's edits have left without effect. */
  onStepSkipped: () => void;
}

/** The user's own steps in one session. Undo and redo write new ops. */
export class UndoHistory {
  readonly state = createStore<HistoryState>(() => ({ undoSteps: [], redoSteps: [] }));

  constructor(private readonly options: UndoHistoryOptions) {}

  /** Submits `edits` as one step. Returns false when the session refused them. */
  applyStep(edits: ItemEdit[]): boolean {
    const step = this.submitStep(edits, false);
    if (step !== null) {
      this.state.setState(({ undoSteps }) => ({
        undoSteps: [...undoSteps, step].slice(-MAX_UNDO_STEPS),
        redoSteps: [],
      }));
    }
    return step !== null;
  }

  undoStep(): void {
    this.revertLastStep('undoSteps', 'redoSteps');
  }

  redoStep(): void {
    this.revertLastStep('redoSteps', 'undoSteps');
  }

  private revertLastStep(source: keyof HistoryState, target: keyof HistoryState): void {
    const stacks = this.state.getState();
    const step = stacks[source].at(-1);
    if (step === undefined) {
      return;
    }
    const remainingSteps = stacks[source].slice(0, -1);
    const edits = step.flatMap(
      transition =>
        buildRevertEdit(transition, this.options.session.getItem(transition.itemId)) ?? [],
    );
    if (edits.length === 0) {
      this.state.setState({ [source]: remainingSteps });
      this.options.onStepSkipped();
      return;
    }
    const inverseStep = this.submitStep(edits, true);
    if (inverseStep !== null) {
      this.state.setState({ [source]: remainingSteps, [target]: [...stacks[target], inverseStep] });
      this.options.onRevert(inverseStep.flatMap(({ before, after }) => after ?? before ?? []));
    }
  }

  private submitStep(requestedEdits: ItemEdit[], isUndo: boolean): Step | null {
    const { session, getDependentEdits } = this.options;
    // A redo repeats the dependent edits of its step, which the current ones replace.
    const edits = unionBy(getDependentEdits(requestedEdits), requestedEdits, edit => edit.itemId);
    const itemsBefore = new Map(edits.map(({ itemId }) => [itemId, session.getItem(itemId)]));
    if (session.submitEdits(edits, { isUndo }) !== null) {
      return null;
    }
    return Array.from(itemsBefore, ([itemId, before]) => ({
      itemId,
      before,
      after: session.getItem(itemId),
    }));
  }
}
