import { hasWriteAccess, type Project } from '@inkhall/core/protocol/projects';
import type { ServerMessage } from '@inkhall/core/protocol/realtime';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { DeviceState } from '../../../shared/platform/deviceState';
import type { LocalProject } from '../engine/LocalProject';
import type { SyncServices } from '../engine/syncServices';
import { startReload } from '../replica/serverRestore';
import { hasDeviceResumed } from '../scheduling/hasDeviceResumed';
import { Timer } from '../scheduling/Timer';
import type { ProjectRecord } from '../storage/records';
import type { ProjectSessionState } from '../types';
import { getSessionState } from './getSessionState';
import { ItemPuller, type PullState } from './ItemPuller';
import { ProjectSocket, type SocketState } from './ProjectSocket';

const CONFLICT_DISPLAY_MS = 3_000;

/** Coordinates the socket, the puller and the sender of an open project, and derives its state. */
export class ProjectConnection {
  readonly state: StoreApi<ProjectSessionState>;
  readonly socket: ProjectSocket;
  private readonly puller: ItemPuller;
  private readonly conflictTimer = new Timer(() => this.publishState());
  private readonly unsubscribeFunctions: (() => void)[];
  /** The epoch that the revisions in socket messages belong to. */
  private socketDataEpoch: string | null = null;
  /** Unlike the current sync cursor, this record's cannot have overtaken the next `room_joined`. */
  private recordBeforeJoin: ProjectRecord;

  constructor(
    private readonly services: SyncServices,
    private readonly project: LocalProject,
  ) {
    const { replica, sender } = project;
    this.recordBeforeJoin = replica.record.getState();
    this.socket = new ProjectSocket(services, project.projectId);
    this.puller = new ItemPuller(services, replica, () => this.socket.state.getState().isConnected);
    this.state = createStore(() => this.deriveState());
    this.unsubscribeFunctions = [
      this.socket.messages.subscribe(message => this.handleMessage(message)),
      this.socket.state.subscribe((state, previous) => this.handleSocketChange(state, previous)),
      this.puller.state.subscribe((state, previous) => this.handlePullChange(state, previous)),
      replica.record.subscribe((record, previous) => this.handleRecordChange(record, previous)),
      replica.conflicts.subscribe(() => this.handleConflict()),
      sender.state.subscribe(() => this.publishState()),
      services.database.state.subscribe(() => this.publishState()),
      services.deviceState.subscribe((state, previous) => this.handleDeviceChange(state, previous)),
    ];
  }

  /** Connects the socket and pulls, without waiting for a retry delay. */
  connect(): void {
    this.socket.ensureConnected();
    this.puller.requestPull();
  }

  close(): void {
    this.unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    this.conflictTimer.cancel();
    this.puller.stop();
    this.socket.close();
    this.publishState();
  }

  private handleMessage(message: ServerMessage): void {
    const { project, dataEpoch } = this.project.replica.record.getState();
    if (message.type === 'items_changed') {
      if (this.socketDataEpoch === dataEpoch) {
        this.puller.handleItemsChanged(message);
      } else {
        this.puller.requestPull();
      }
    } else if (message.type === 'room_joined') {
      this.detectRestore(message.revision);
      this.handleServerRevision(message.revision, message.dataEpoch ?? dataEpoch);
      this.updateProject(
        message.role === project.role ? project : { ...project, role: message.role },
      );
    } else if (message.type === 'pong') {
      this.handleServerRevision(message.revision, message.dataEpoch ?? dataEpoch);
    } else if (message.type === 'project_changed') {
      this.updateProject(message.project);
    }
  }

  /** On a server without a data epoch, a `revision` that has decreased is the sign of a restore. */
  private detectRestore(revision: number): void {
    const { replica } = this.project;
    const { dataEpoch, generation, syncCursor } = this.recordBeforeJoin;
    const isRestoreKnown = generation !== replica.record.getState().generation;
    if (dataEpoch === null && revision < syncCursor && !isRestoreKnown) {
      startReload(replica, dataEpoch);
    }
  }

  private handleServerRevision(revision: number, dataEpoch: string | null): void {
    const record = this.project.replica.record.getState();
    const hasEpochChanged = dataEpoch !== record.dataEpoch;
    const hasPullFailed = this.puller.state.getState().blocker !== null || !record.hasAccess;
    this.socketDataEpoch = dataEpoch;
    if (hasEpochChanged || hasPullFailed || revision > record.syncCursor) {
      this.puller.requestPull();
    }
    if (hasEpochChanged) {
      this.puller
        .verifyDataEpoch()
        .catch((error: unknown) => this.services.logger.logError('Data epoch check failed', error));
    }
  }

  private updateProject(project: Project): void {
    this.project.replica.record.setState({ project });
    if (hasWriteAccess(project.role)) {
      this.project.sender.resumeQueue();
    }
  }

  private handleSocketChange(state: SocketState, previous: SocketState): void {
    if (previous.isConnected && !state.isConnected) {
      this.recordBeforeJoin = this.project.replica.record.getState();
      // The response tells a lost connection from lost access, and starts the polling.
      this.puller.requestPull();
    }
    this.publishState();
  }

  private handlePullChange(state: PullState, previous: PullState): void {
    if (previous.blocker === 'unreachable' && state.isCaughtUp) {
      this.handleServerAvailable();
    }
    this.publishState();
  }

  private handleRecordChange(record: ProjectRecord, previous: ProjectRecord): void {
    if (record.generation !== previous.generation) {
      this.puller.requestPull();
    }
    const isQueueDrained = previous.pendingOpCount > 0 && record.pendingOpCount === 0;
    if (isQueueDrained && !this.socket.state.getState().isConnected) {
      this.puller.requestPull();
    }
    if (record.hasAccess && !previous.hasAccess) {
      this.handleServerAvailable();
    }
    this.publishState();
  }

  private handleServerAvailable(): void {
    this.project.sender.resumeQueue();
    this.socket.ensureConnected();
  }

  private handleDeviceChange(state: DeviceState, previous: DeviceState): void {
    if (hasDeviceResumed(state, previous)) {
      this.connect();
    } else if (!state.hasNetwork) {
      this.socket.close();
      this.puller.requestPull();
    }
    this.publishState();
  }

  private handleConflict(): void {
    this.conflictTimer.start(CONFLICT_DISPLAY_MS);
    this.publishState();
  }

  private publishState(): void {
    const state = this.deriveState();
    if (!shallow(state, this.state.getState())) {
      this.state.setState(state);
    }
  }

  private deriveState(): ProjectSessionState {
    return getSessionState({
      record: this.project.replica.record.getState(),
      pull: this.puller.state.getState(),
      socket: this.socket.state.getState(),
      senderBlocker: this.project.sender.state.getState().blocker,
      lastAcceptedRevision: this.project.replica.lastAcceptedRevision,
      hasNetwork: this.services.deviceState.getState().hasNetwork,
      hasStorageFailure: this.services.database.state.getState().writeError !== null,
      hasRecentConflict: this.conflictTimer.isPending(),
    });
  }
}
