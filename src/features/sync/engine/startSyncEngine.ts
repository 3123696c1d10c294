import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import type { Project } from '@inkhall/core/protocol/projects';
import type { StorageState } from '../../../shared/database/LocalDatabase';
import { postProject } from '../api/syncApi';
import { hasDeviceResumed } from '../scheduling/hasDeviceResumed';
import { processInChunks } from '../scheduling/processInChunks';
import { Timer } from '../scheduling/Timer';
import { OpenProjectSession } from '../session/OpenProjectSession';
import { countCachedItemBytes } from '../storage/accountData';
import type { ProjectRecord } from '../storage/records';
import type { ProjectSession, SyncEngine } from '../types';
import { LocalProject } from './LocalProject';
import { ProjectCatalog } from './ProjectCatalog';
import { canRemoveLocalData, hasCachedItems } from './retentionRules';
import type { SyncServices } from './syncServices';

const STORAGE_RETRY_DELAY_MS = 5_000;

class AccountSyncEngine implements SyncEngine {
  readonly projectList: SyncEngine['projectList'];
  readonly storageState: SyncEngine['storageState'];
  private readonly projectLoadsById = new Map<string, Promise<LocalProject>>();
  private readonly loadedProjectsById = new Map<string, LocalProject>();
  private readonly sessions = new Set<ProjectSession>();
  /** Created but not yet opened. A list that was requested earlier lacks these projects. */
  private readonly newProjectIds = new Set<string>();
  private readonly unsubscribeFunctions: (() => void)[];
  private readonly storageRetryTimer = new Timer(() => this.retryLocalWrites());
  private isStopped = false;

  constructor(
    private readonly services: SyncServices,
    private readonly catalog: ProjectCatalog,
  ) {
    this.projectList = catalog.projectList;
    this.storageState = services.database.state;
    this.unsubscribeFunctions = [
      this.storageState.subscribe(state => this.handleStorageChange(state)),
      services.deviceState.subscribe((state, previous) => {
        if (hasDeviceResumed(state, previous)) {
          this.resumeQueues();
        }
      }),
    ];
  }

  /** Sends the queue of every project that has one, without waiting for a retry delay. */
  resumeQueues(): void {
    this.loadedProjectsById.forEach(project => project.sender.resumeQueue());
    for (const { project, pendingOpCount } of this.catalog.getAllRecords()) {
      if (pendingOpCount > 0) {
        this.getLocalProject(project.id).catch((error: unknown) =>
          this.services.logger.logError(
            `Loading the op queue of project ${project.id} failed`,
            error,
          ),
        );
      }
    }
  }

  async replaceProjects(projects: Project[]): Promise<void> {
    const { account, database } = this.services;
    const retainedIds = new Set([...projects.map(project => project.id), ...this.newProjectIds]);
    const isMissing = ({ project }: ProjectRecord): boolean =>
      !retainedIds.has(project.id) && !this.newProjectIds.has(project.id);
    this.newProjectIds.clear();
    if (this.getClosedRecords().filter(isMissing).some(hasCachedItems)) {
      // Only the data epoch tells a deleted project from one that a restore has lost.
      await account.refreshCapabilities();
    }
    this.assertRunning();
    const removedProjectIds = this.getClosedRecords()
      .filter(record => isMissing(record) && canRemoveLocalData(record, account.getDataEpoch()))
      .map(record => record.project.id);
    removedProjectIds.forEach(projectId => this.stopProject(projectId));
    this.catalog.saveFetchedList(projects, removedProjectIds);
    this.resumeQueues();
    await database.tryCommitWrites();
  }

  async saveProject(project: Project): Promise<void> {
    this.assertRunning();
    this.catalog.saveProject(project);
    await this.services.database.tryCommitWrites();
  }

  async createProject(projectId: string, name: string, initialEdits: ItemEdit[]): Promise<Project> {
    const project = await postProject(this.services.account.httpClient, projectId, name);
    this.assertRunning();
    this.newProjectIds.add(projectId);
    this.catalog.saveProject(project);
    this.catalog.getRecord(projectId).setState({ isCached: true });
    const localProject = await this.getLocalProject(projectId);
    await processInChunks(initialEdits, edits => localProject.queueEdits(edits));
    await this.services.database.tryCommitWrites();
    return project;
  }

  async removeProject(projectId: string): Promise<void> {
    this.stopProject(projectId);
    this.catalog.removeProject(projectId);
    await this.services.database.tryCommitWrites();
  }

  async openProject(projectId: string): Promise<ProjectSession> {
    const project = await this.getLocalProject(projectId);
    this.assertRunning();
    const session: ProjectSession = new OpenProjectSession(this.services, project, {
      createProject: (...parameters) => this.createProject(...parameters),
      onClose: () => {
        this.sessions.delete(session);
        this.releaseProject(project).catch((error: unknown) =>
          this.services.logger.logError(`Releasing project ${projectId} failed`, error),
        );
      },
    });
    this.sessions.add(session);
    this.newProjectIds.delete(projectId);
    return session;
  }

  async updateItem(projectId: string, itemId: string, patch: ItemPatch): Promise<boolean> {
    if (!this.catalog.hasProject(projectId)) {
      return false;
    }
    const project = await this.getLocalProject(projectId);
    return project.updateItem(itemId, patch);
  }

  retryLocalWrites(): void {
    this.services.database.scheduleTransaction();
  }

  getCacheSizeBytes(): Promise<number> {
    return countCachedItemBytes(this.services.database, this.services.account.accountKey);
  }

  async clearCache(): Promise<void> {
    const dataEpoch = this.services.account.getDataEpoch();
    const projectIds = this.getClosedRecords()
      .filter(record => hasCachedItems(record) && canRemoveLocalData(record, dataEpoch))
      .map(record => record.project.id);
    projectIds.forEach(projectId => this.loadedProjectsById.get(projectId)?.replica.unloadItems());
    this.catalog.removeCachedItems(projectIds);
    await this.services.database.commitWrites();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.storageRetryTimer.cancel();
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    [...this.projectLoadsById.keys()].forEach(projectId => this.stopProject(projectId));
    await this.services.database.tryCommitWrites();
  }

  private getLocalProject(projectId: string): Promise<LocalProject> {
    this.assertRunning();
    const projectLoad =
      this.projectLoadsById.get(projectId) ??
      this.loadProject(new LocalProject(this.services, this.catalog.getRecord(projectId)));
    this.projectLoadsById.set(projectId, projectLoad);
    return projectLoad;
  }

  private async loadProject(project: LocalProject): Promise<LocalProject> {
    const { projectId } = project;
    try {
      await project.loadFromDisk();
    } catch (error) {
      this.projectLoadsById.delete(projectId);
      throw error;
    }
    if (!this.projectLoadsById.has(projectId)) {
      throw new Error(`Project ${projectId} was stopped while it was loading`);
    }
    this.loadedProjectsById.set(projectId, project);
    project.sender.flushQueue();
    return project;
  }

  /** Frees the items of a project whose last session has closed, or removes it if access is lost. */
  private async releaseProject(project: LocalProject): Promise<void> {
    const isOnDisk = await this.services.database.tryCommitWrites();
    if (!isOnDisk || project.isStopped || this.getSessions(project.projectId).length > 0) {
      return;
    }
    const record = project.replica.record.getState();
    if (!record.hasAccess && canRemoveLocalData(record, this.services.account.getDataEpoch())) {
      await this.removeProject(project.projectId);
    } else {
      project.replica.unloadItems();
    }
  }

  private stopProject(projectId: string): void {
    this.loadedProjectsById.get(projectId)?.stop();
    this.loadedProjectsById.delete(projectId);
    this.projectLoadsById.delete(projectId);
    this.getSessions(projectId).forEach(session => session.close());
  }

  private handleStorageChange({ writeError }: StorageState): void {
    if (writeError) {
      this.services.logger.logError('Local transaction failed', writeError);
      this.storageRetryTimer.start(STORAGE_RETRY_DELAY_MS);
    } else {
      this.resumeQueues();
    }
  }

  private getSessions(projectId: string): ProjectSession[] {
    return [...this.sessions].filter(session => session.projectId === projectId);
  }

  private getClosedRecords(): ProjectRecord[] {
    const openProjectIds = new Set([...this.sessions].map(session => session.projectId));
    return this.catalog.getAllRecords().filter(({ project }) => !openProjectIds.has(project.id));
  }

  /** Prevents a late response from writing rows after sign-out has deleted the account's data. */
  private assertRunning(): void {
    if (this.isStopped) {
      throw new Error('SyncEngine is stopped');
    }
  }
}

/** Reads the account's project records, then flushes their op queues in the background. */
export async function startSyncEngine(services: SyncServices): Promise<SyncEngine> {
  // A previous engine may have left failed writes, which the records on disk do not yet reflect.
  await services.database.commitWrites();
  const catalog = new ProjectCatalog(services);
  await catalog.loadFromDisk();
  const engine = new AccountSyncEngine(services, catalog);
  engine.resumeQueues();
  return engine;
}
