import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import { random, randomInt, sample } from 'es-toolkit';
import { createStore } from 'zustand';
import { startSyncEngine } from '../../../src/features/sync/engine/startSyncEngine';
import { createProjectTables } from '../../../src/features/sync/storage/records';
import type { EditOptions, ProjectSession, SyncEngine } from '../../../src/features/sync/types';
import type { Account } from '../../../src/shared/api/account';
import type { LocalDatabase } from '../../../src/shared/database/LocalDatabase';
import { createLogger } from '../../../src/shared/logging/logger';
import { generateId } from '../../../src/shared/utils/generateId';
import { PROJECT_ID, buildCreateEdit, buildNote, buildProject } from '../../support/factories';
import { buildDeleteEdit, buildUpdateEdit } from '../editFactories';
import type { TestDisk } from '../TestDisk';
import { hasOccurred } from './randomEvents';

/** A user with the real sync engine on real SQLite, whose disk is slow and sometimes fails. */
export class SimulatedPhone {
  readonly deviceState = createStore(() => ({ hasNetwork: true, isForeground: true }));
  /** The edits that have reached the disk, in order. A crash may lose only the others. */
  readonly durableEdits: (ItemEdit & EditOptions)[] = [];
  diskFailureProbability = 0.02;
  session: ProjectSession;
  private unwrittenEdits: ItemEdit[] = [];
  private undoEdits: ItemEdit[] = [];
  private database: LocalDatabase;
  private engine: SyncEngine;
  private abortTransaction = () => {};

  constructor(
    readonly account: Account,
    private readonly disk: TestDisk,
  ) {}

  async startApp() {
    const { account, deviceState } = this;
    this.disk.setFull(false);
    this.database = await this.disk.openDatabase();
    this.engine = await startSyncEngine({
      database: this.database,
      account,
      deviceState,
      logger: createLogger(),
    });
    if (!this.engine.projectList.getState().hasFetchedList) {
      await this.engine.replaceProjects([buildProject({ role: 'editor' })]);
    }
    this.disk.onTransaction = transaction => this.delayTransaction(transaction);
    this.session = await this.engine.openProject(PROJECT_ID);
  }

  /** Ends the process without completing any further write. */
  async crashApp() {
    this.unwrittenEdits = [];
    this.undoEdits = [];
    this.disk.setFull(true);
    this.abortTransaction();
    await this.engine.stop();
  }

  createNote() {
    const note = buildNote({ id: generateId() });
    this.submitEdit(buildCreateEdit(note), buildDeleteEdit(note));
  }

  /** Writes a key that no other edit writes, a key that only this phone writes, and the shared text. */
  editNote() {
    const note = this.sampleNote();
    const editId = generateId();
    if (note) {
      const content = { [editId]: true, [this.account.user.id]: editId, text: editId };
      this.submitEdit(buildUpdateEdit(note, { content }));
    }
  }

  moveNote() {
    const note = this.sampleNote();
    if (note) {
      this.submitEdit(
        buildUpdateEdit(note, { x: randomInt(1_000) }),
        buildUpdateEdit(note, { x: note.x }),
      );
    }
  }

  deleteNote() {
    const note = this.sampleNote();
    if (note) {
      this.submitEdit(buildDeleteEdit(note), buildCreateEdit(note));
    }
  }

  undoEdit() {
    const edit = this.undoEdits.pop();
    const isLive = this.session.getItem(edit?.itemId) !== undefined;
    if (edit && isLive !== (edit.kind === 'create')) {
      this.submitEdit(edit, undefined, { isUndo: true });
    }
  }

  readRecoveredItems(): Promise<CanvasItem[]> {
    const partition = { accountKey: this.account.accountKey, projectId: PROJECT_ID };
    return createProjectTables(this.database, partition).recoveredItems.readAllRecords();
  }

  private sampleNote(): CanvasItem | undefined {
    return sample([...this.session.getItems()]);
  }

  private submitEdit(edit: ItemEdit, undoEdit?: ItemEdit, options?: EditOptions) {
    if (this.session.submitEdits([edit], options) === null) {
      this.unwrittenEdits.push({ ...edit, ...options });
      this.undoEdits.push(...(undoEdit ? [undoEdit] : []));
    }
  }

  private delayTransaction(transaction) {
    const editCount = this.unwrittenEdits.length;
    const timeoutId = setTimeout(
      () => {
        if (hasOccurred(this.diskFailureProbability)) {
          transaction.fail();
        } else {
          transaction.commit();
          this.durableEdits.push(...this.unwrittenEdits.splice(0, editCount));
        }
      },
      random(1, 60),
    );
    this.abortTransaction = () => {
      clearTimeout(timeoutId);
      transaction.fail();
    };
  }
}
