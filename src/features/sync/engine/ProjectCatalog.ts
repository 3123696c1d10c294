import type { Project } from '@inkhall/core/protocol/projects';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';
import { RecordTable } from '../../../shared/database/RecordTable';
import {
  createProjectTables,
  type LocalValueRecord,
  type ProjectRecord,
  type ProjectRecordStore,
  type ProjectTables,
} from '../storage/records';
import type { ProjectListEntry, ProjectListState } from '../types';
import { countUnsyncedEdits } from './retentionRules';
import type { SyncServices } from './syncServices';

const HAS_FETCHED_LIST_KEY = 'hasFetchedList';

/** The project records of one account. It writes each change to disk and derives the project list. */
export class ProjectCatalog {
  readonly projectList = createStore<ProjectListState>(() => ({
    entries: [],
    hasFetchedList: false,
  }));
  private readonly recordsById = new Map<string, ProjectRecordStore>();
  private readonly entriesById = new Map<string, ProjectListEntry>();
  private readonly projectTable: RecordTable<ProjectRecord>;
  private readonly valueTable: RecordTable<LocalValueRecord>;
  private isUpdatingMany = false;

  constructor(private readonly services: SyncServices) {
    const { accountKey } = services.account;
    this.projectTable = new RecordTable(services.database, 'projects', { accountKey });
    this.valueTable = new RecordTable(services.database, 'local_values', { accountKey });
  }

  async loadFromDisk(): Promise<void> {
    const [values] = await Promise.all([
      this.valueTable.readRecords([HAS_FETCHED_LIST_KEY]),
      this.projectTable.readPages(records => records.forEach(record => this.addRecord(record))),
    ]);
    this.publishList(values.length > 0);
  }

  hasProject(projectId: string): boolean {
    return this.recordsById.has(projectId);
  }

  getRecord(projectId: string): ProjectRecordStore {
    const record = this.recordsById.get(projectId);
    if (!record) {
      throw new Error(`projectId ${projectId} is not in the project list`);
    }
    return record;
  }

  getAllRecords(): ProjectRecord[] {
    return [...this.recordsById.values()].map(record => record.getState());
  }

  saveProject(project: Project): void {
    const existingRecord = this.recordsById.get(project.id);
    if (existingRecord) {
      existingRecord.setState({ project, hasAccess: true });
      return;
    }
    const record: ProjectRecord = {
      project,
      hasAccess: true,
      isCached: false,
      syncCursor: 0,
      dataEpoch: this.services.account.getDataEpoch(),
      generation: 0,
      isReloading: false,
      lastSentSequence: 0,
      pendingOpCount: 0,
      rejectedOpCount: 0,
      recoveredItemCount: 0,
      lostTexts: [],
    };
    this.addRecord(record);
    this.projectTable.putRecord(project.id, record);
    this.publishList();
  }

  saveFetchedList(projects: Project[], removedProjectIds: string[]): void {
    this.updateMany(() => {
      projects.forEach(project => this.saveProject(project));
      removedProjectIds.forEach(projectId => this.removeProject(projectId));
    });
    this.valueTable.putRecord(HAS_FETCHED_LIST_KEY, { key: HAS_FETCHED_LIST_KEY, value: true });
    this.publishList(true);
  }

  /** Deletes the record and every other row of the project. */
  removeProject(projectId: string): void {
    const { items, pendingOps, recoveredItems, localValues } = this.getTables(projectId);
    [items, pendingOps, recoveredItems, localValues].forEach(table => table.deleteAllRecords());
    this.projectTable.deleteRecord(projectId);
    this.recordsById.delete(projectId);
    this.entriesById.delete(projectId);
    this.publishList();
  }

  removeCachedItems(projectIds: string[]): void {
    this.updateMany(() => {
      for (const projectId of projectIds) {
        this.getTables(projectId).items.deleteAllRecords();
        this.getRecord(projectId).setState({ isCached: false, syncCursor: 0 });
      }
    });
    this.publishList();
  }

  private getTables(projectId: string): ProjectTables {
    const { database, account } = this.services;
    return createProjectTables(database, { accountKey: account.accountKey, projectId });
  }

  private addRecord(initialRecord: ProjectRecord): void {
    const projectId = initialRecord.project.id;
    const store = createStore(() => initialRecord);
    this.recordsById.set(projectId, store);
    this.updateEntry(initialRecord);
    store.subscribe((record, previousRecord) => {
      const isRemoved = this.recordsById.get(projectId) !== store;
      if (isRemoved || isEqual(record, previousRecord)) {
        return;
      }
      this.projectTable.putRecord(projectId, record);
      if (this.updateEntry(record)) {
        this.publishList();
      }
    });
  }

  /** Returns whether the entry changed. An unchanged entry keeps its identity, for memoised rows. */
  private updateEntry(record: ProjectRecord): boolean {
    const { project, isCached } = record;
    const entry = { project, isCached, pendingOpCount: countUnsyncedEdits(record) };
    const hasChanged = !isEqual(entry, this.entriesById.get(project.id));
    if (hasChanged) {
      this.entriesById.set(project.id, entry);
    }
    return hasChanged;
  }

  /** Suspends `publishList`, which copies the whole list, while `updateRecords` runs. */
  private updateMany(updateRecords: () => void): void {
    this.isUpdatingMany = true;
    try {
      updateRecords();
    } finally {
      this.isUpdatingMany = false;
    }
  }

  private publishList(hasFetchedList = this.projectList.getState().hasFetchedList): void {
    if (!this.isUpdatingMany) {
      this.projectList.setState({ entries: [...this.entriesById.values()], hasFetchedList });
    }
  }
}
