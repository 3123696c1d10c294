import type { CanvasItem } from '@inkhall/core/protocol/items';
import type { OpLimitName } from '@inkhall/core/protocol/opLimits';
import type { ItemEdit } from '@inkhall/core/protocol/ops';
import type { Project } from '@inkhall/core/protocol/projects';
import type { ClientMessage, ServerMessage } from '@inkhall/core/protocol/realtime';
import type { StoreApi } from 'zustand';
import type { Subscribable } from '../../shared/utils/emitter';

export interface ProjectListEntry {
  project: Project;
  /** Whether the project's items are on this device. */
  isCached: boolean;
  pendingOpCount: number;
}

export interface ProjectListState {
  entries: ProjectListEntry[];
  /** Whether this device has ever received the list from the server. */
  hasFetchedList: boolean;
}

/** All local data and sync of one account. It flushes the op queue of every project. */
export interface SyncEngine {
  projectList: StoreApi<ProjectListState>;
  /** Stores the result of `GET /projects`. A missing project stays while it has pending ops. */
  replaceProjects(projects: Project[]): Promise<void>;
  /** Stores a project that was just renamed. */
  saveProject(project: Project): Promise<void>;
  /** Creates the project on the server, caches it, and queues `initialEdits`. Rejects with ApiError. */
  createProject(projectId: string, name: string, initialEdits: ItemEdit[]): Promise<Project>;
  /** Removes the local data of a project that this user deleted or left. */
  removeProject(projectId: string): Promise<void>;
  /** Resolves before the items are loaded; `state.loadStatus` follows the load. */
  openProject(projectId: string): Promise<ProjectSession>;
  countPendingOps(): number;
  getCacheSizeBytes(): Promise<number>;
  /** Removes the cached items of every project that has no pending op. */
  clearCache(): Promise<void>;
  /** Stops all requests and timers, and resolves after outstanding local writes. */
  stop(): Promise<void>;
}

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'conflict' | 'failed';

export interface ProjectSessionState {
  /** Follows renames and role changes. */
  project: Project;
  /** `unavailable` is an uncached project whose first download failed; it resumes on reconnect. */
  loadStatus: 'loading' | 'ready' | 'unavailable';
  /** From 0 to 1. */
  loadProgress: number;
  /** False after the project was deleted or this user was removed. */
  hasAccess: boolean;
  syncStatus: SyncStatus;
  /** True from `room_joined` until the socket closes. */
  isRealtimeConnected: boolean;
}

export interface ItemChange {
  /** Live items that were added or changed. */
  changedItems: CanvasItem[];
  removedItemIds: string[];
  origin: 'load' | 'local' | 'remote';
}

export type EditRefusal = OpLimitName | 'MAX_LIVE_ITEMS' | 'readOnly';

/** JSON values that belong to one project on this device, such as the camera and a text draft. */
export interface ProjectLocalState {
  getValue(key: string): unknown;
  /** Writes to disk in the background; `null` removes the key. */
  setValue(key: string, value: unknown): void;
}

/** One open project: the confirmed items with the op queue applied on top, and the socket. */
export interface ProjectSession {
  projectId: string;
  state: StoreApi<ProjectSessionState>;
  localState: ProjectLocalState;
  /** Returns the live item as the canvas shows it. */
  getItem(itemId: string): CanvasItem | undefined;
  getItems(): Iterable<CanvasItem>;
  /** A load arrives in small chunks. An acknowledgement that changes no drawn field emits nothing. */
  itemChanges: Subscribable<ItemChange>;
  /**
   * Shows `edits` synchronously, then writes them to disk, then sends them. Returns why
   * all of them were refused, or null. The sync feature shows the refusal to the user.
   */
  submitEdits(edits: ItemEdit[]): EditRefusal | null;
  serverMessages: Subscribable<ServerMessage>;
  /** Drops `message` while the socket is not connected. */
  sendMessage(message: ClientMessage): void;
  /** Retries the load, the socket and failed ops at once. */
  retrySync(): void;
  close(): void;
}
