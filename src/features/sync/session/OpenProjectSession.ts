import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { Project } from '@inkhall/core/protocol/projects';
import type { ClientMessage } from '@inkhall/core/protocol/realtime';
import { createEmitter } from '../../../shared/utils/emitter';
import type { LocalProject } from '../engine/LocalProject';
import type { SyncServices } from '../engine/syncServices';
import { buildLostText } from '../queue/lostText';
import type {
  EditOptions,
  EditRefusal,
  LocalWork,
  LostText,
  LostTextReport,
  ProjectSession,
  SyncEngine,
} from '../types';
import { collectRefusedTexts, findEditRefusal } from '../replica/editRefusals';
import { setOpsRejected } from '../replica/localEdits';
import { ProjectConnection } from './ProjectConnection';
import { buildCopyEdits, buildLostTextNote } from './recoveryEdits';

interface SessionOwner extends Pick<SyncEngine, 'createProject'> {
  onClose(): void;
}

export class OpenProjectSession implements ProjectSession {
  readonly projectId: string;
  readonly state: ProjectSession['state'];
  readonly localState: ProjectSession['localState'];
  readonly itemChanges: ProjectSession['itemChanges'];
  readonly serverMessages: ProjectSession['serverMessages'];
  readonly editRefusals = createEmitter<EditRefusal>();
  private readonly connection: ProjectConnection;
  private isClosed = false;

  constructor(
    private readonly services: SyncServices,
    private readonly project: LocalProject,
    private readonly owner: SessionOwner,
  ) {
    this.connection = new ProjectConnection(services, project);
    this.projectId = project.projectId;
    this.state = this.connection.state;
    this.localState = project;
    this.itemChanges = project.replica.visibleItems.changes;
    this.serverMessages = this.connection.socket.messages;
    this.connection.connect();
  }

  getItem(itemId: string): CanvasItem | undefined {
    return this.project.replica.visibleItems.getItem(itemId);
  }

  getItems(): Iterable<CanvasItem> {
    return this.project.replica.visibleItems.getItems();
  }

  submitEdits(edits: ItemEdit[], options?: EditOptions): EditRefusal | null {
    const { replica } = this.project;
    if (this.project.isStopped) {
      return 'readOnly';
    }
    const refusal = findEditRefusal(replica, edits);
    const lostTexts = refusal === 'readOnly' ? collectRefusedTexts(replica, edits) : [];
    if (lostTexts.length > 0) {
      replica.addLostTexts(lostTexts);
    } else if (refusal) {
      this.editRefusals.emit(refusal);
    } else {
      this.project.queueEdits(edits, options);
    }
    return refusal;
  }

  reportLostText(report: LostTextReport): void {
    this.project.replica.addLostTexts([buildLostText(report)]);
  }

  keepLostText(lostText: LostText): void {
    const edits = [buildLostTextNote(lostText, [...this.getItems()])];
    const refusal = findEditRefusal(this.project.replica, edits);
    if (refusal) {
      this.editRefusals.emit(refusal);
    } else {
      this.project.queueEdits(edits);
      this.dismissLostText(lostText);
    }
  }

  dismissLostText({ id }: LostText): void {
    this.project.replica.record.setState(({ lostTexts }) => ({
      lostTexts: lostTexts.filter(lostText => lostText.id !== id),
    }));
  }

  sendMessage(message: ClientMessage): void {
    this.connection.socket.sendMessage(message);
  }

  retrySync(): void {
    if (this.isClosed) {
      return;
    }
    const { replica, sender } = this.project;
    setOpsRejected(replica, replica.queue.getRejectedOps(), false);
    this.services.database.scheduleTransaction();
    this.connection.connect();
    sender.resumeQueue();
  }

  countLocalWork(work: LocalWork): number {
    return this.project.countLocalWork(work);
  }

  async saveAsNewProject(work: LocalWork, newProjectId: string, name: string): Promise<Project> {
    const snapshot = await this.project.readLocalWork(work);
    const newProject = await this.owner.createProject(
      newProjectId,
      name,
      buildCopyEdits(snapshot.items),
    );
    snapshot.discard();
    return newProject;
  }

  discardLocalWork(work: LocalWork): void {
    this.project.discardLocalWork(work);
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.connection.close();
      this.owner.onClose();
    }
  }
}
