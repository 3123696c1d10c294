import type { CanvasItem, ItemFields } from '@inkhall/core/protocol/items';
import type { OpLimitName } from '@inkhall/core/protocol/opLimits';
import type { ItemEdit, ItemPatch } from '@inkhall/core/protocol/ops';
import type { Project } from '@inkhall/core/protocol/projects';
import type { ClientMessage, ServerMessage } from '@inkhall/core/protocol/realtime';
import type { StoreApi } from 'zustand';
import type { StorageState } from '../../shared/database/LocalDatabase';
import type { Subscribable } from '../../shared/utils/emitter';

export interface ProjectListEntry {
  project: Project;
  /** Whether the project's items are on this device. */
  isCached: boolean;
  /** Also counts each recovered item, each LostText and a stored text draft. */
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
  storageState: StoreApi<StorageState>;
  /** Stores the result of `GET /projects`. A missing project stays while it holds work that the server lacks. */
  replaceProjects(projects: Project[]): Promise<void>;
  /** Stores a project that was just renamed. */
  saveProject(project: Project): Promise<void>;
  /** Creates the project on the server, caches it, and queues `initialEdits`. Rejects with ApiError. */
  createProject(projectId: string, name: string, initialEdits: ItemEdit[]): Promise<Project>;
  /** Removes the local data of a project that this user deleted or left. */
  removeProject(projectId: string): Promise<void>;
  /** Resolves before the items are loaded; `state.loadStatus` follows the load. */
  openProject(projectId: string): Promise<ProjectSession>;
  /**
   * Queues an update, also in a closed project, and resolves to whether the op is on disk.
   * It queues nothing when the item is deleted or not cached, or when the edit is refused.
   */
  updateItem(projectId: string, itemId: string, patch: ItemPatch): Promise<boolean>;
  /** Repeats the local writes that failed. */
  retryLocalWrites(): void;
  getCacheSizeBytes(): Promise<number>;
  /** Removes the cached items of every project that has no unsynced edit. */
  clearCache(): Promise<void>;
  /** Stops all requests and timers, and resolves after outstanding local writes. */
  stop(): Promise<void>;
}

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'conflict' | 'failed';

/** Why ops are waiting or the items may be out of date. */
export type SyncBlocker =
  | 'storageFailure'
  | 'noNetwork'
  | 'accessLost'
  | 'forbidden'
  | 'attemptsExhausted'
  | 'opRejected'
  | 'unreachable'
  | 'rateLimited';

/** Text that is no longer on the board. It is stored until the user keeps or dismisses it. */
export interface LostText {
  id: string;
  /** `replaced` is another user's text; the other two are this user's. */
  reason: 'deleted' | 'replaced' | 'readOnly';
  text: string;
  /** The box of the item that held the text. */
  box: Pick<ItemFields, 'x' | 'y' | 'w' | 'h'>;
}

export interface LostTextReport extends Pick<LostText, 'reason' | 'text'> {
  item: LostText['box'];
}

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
  syncBlocker: SyncBlocker | null;
  pendingOpCount: number;
  /** The pending ops that the server refused as invalid or too large. */
  rejectedOpCount: number;
  /** The items that this device had and that the server lacks since a restore. */
  recoveredItemCount: number;
  lostTexts: LostText[];
  /** True from `room_joined` until the socket closes. */
  isRealtimeConnected: boolean;
  /** True while HTTP requests succeed but the socket repeatedly fails to connect. */
  isRealtimeUnavailable: boolean;
}

export interface ItemChange {
  /** Live items that were added or changed. */
  changedItems: CanvasItem[];
  removedItemIds: string[];
  origin: 'load' | 'local' | 'remote';
}

export type EditRefusal = OpLimitName | 'MAX_LIVE_ITEMS' | 'readOnly';

export interface EditOptions {
  /** Marks an undo or a redo, whose rebase omits the fields that another user has changed. */
  isUndo?: boolean;
}

/** The key of the one local value that counts as an unsynced edit. */
export const TEXT_DRAFT_KEY = 'textDraft';

/** JSON values that belong to one project on this device, such as the camera and a text draft. */
export interface ProjectLocalState {
  getValue(key: string): unknown;
  /** Writes to disk in the background; `null` removes the key. */
  setValue(key: string, value: unknown): void;
}

/** The kinds of work that only this device holds. */
export type LocalWork = 'pendingOps' | 'rejectedOps' | 'recoveredItems';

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
   * An update or delete of an item that is not live is skipped, and its text becomes a LostText.
   */
  submitEdits(edits: ItemEdit[], options?: EditOptions): EditRefusal | null;
  editRefusals: Subscribable<EditRefusal>;
  /** Records a draft whose item was deleted, or another user's text that a draft replaced. */
  reportLostText(report: LostTextReport): void;
  /** Adds the text to the board as a new note. */
  keepLostText(lostText: LostText): void;
  dismissLostText(lostText: LostText): void;
  serverMessages: Subscribable<ServerMessage>;
  /** Drops `message` while the socket is not connected. */
  sendMessage(message: ClientMessage): void;
  /** Retries the load, the socket and failed ops at once. */
  retrySync(): void;
  /** Returns the number of ops or items that discarding `work` would remove. */
  countLocalWork(work: LocalWork): number;
  /** Copies `work` to a new project and then discards it here. Rejects with ApiError. */
  saveAsNewProject(work: LocalWork, newProjectId: string, name: string): Promise<Project>;
  discardLocalWork(work: LocalWork): void;
  close(): void;
}
