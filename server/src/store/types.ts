import type { User } from '@inkhall/core/protocol/accounts';
import type { DocumentAsset } from '@inkhall/core/protocol/assets';
import type { Feedback } from '@inkhall/core/protocol/feedback';
import type { Project, ProjectMember, Role } from '@inkhall/core/protocol/projects';

export interface UserRecord extends User {
  /** Null for an account that only uses single sign-on. */
  passwordHash: string | null;
  isDisabled: boolean;
  ssoIssuer: string | null;
  ssoSubject: string | null;
}

export interface UserStore {
  /** Returns false, and stores nothing, when the email is already in use. */
  insert(user: UserRecord): Promise<boolean>;
  update(userId: string, changes: Partial<Omit<UserRecord, 'id' | 'email'>>): Promise<void>;
  findById(userId: string): Promise<UserRecord | undefined>;
  findByEmail(email: string): Promise<UserRecord | undefined>;
  findBySsoIdentity(issuer: string, subject: string): Promise<UserRecord | undefined>;
  listAll(): Promise<UserRecord[]>;
}

export interface SessionRecord {
  id: string;
  userId: string;
  refreshTokenHash: string;
  expiresAt: string;
}

export interface AccessTokenRecord {
  tokenHash: string;
  sessionId: string;
  expiresAt: string;
}

/** The authenticated sender of a request. */
export interface Caller {
  sessionId: string;
  user: User;
}

/**
 * Reads omit whatever has expired at `now`, and the sessions of disabled users.
 * Access tokens are deleted with their session.
 */
export interface SessionStore {
  insert(session: SessionRecord): Promise<void>;
  /** Stores nothing when the session no longer exists. */
  insertAccessToken(accessToken: AccessTokenRecord): Promise<void>;
  findByAccessToken(tokenHash: string, now: string): Promise<Caller | undefined>;
  findByRefreshToken(tokenHash: string, now: string): Promise<Caller | undefined>;
  filterActiveIds(sessionIds: string[], now: string): Promise<string[]>;
  /** Accepts an expired token. Returns the id of the deleted session. */
  deleteByAccessToken(tokenHash: string): Promise<string | undefined>;
  deleteByUser(userId: string): Promise<void>;
  deleteExpired(now: string): Promise<void>;
}

export type ProjectRecord = Omit<Project, 'role' | 'thumbnailPath'>;

/** A project that is not deleted, with the role of one of its members. */
export interface ProjectAccess extends ProjectRecord {
  role: Role;
}

export type NewProject = Pick<Project, 'id' | 'ownerId' | 'name' | 'createdAt'>;
type ProjectChanges = Partial<Pick<Project, 'name' | 'deleted' | 'updatedAt'>>;

export interface ProjectStore {
  /** Stores the project with its owner's membership, or nothing when the id is already in use. */
  insert(project: NewProject): Promise<void>;
  update(projectId: string, changes: ProjectChanges): Promise<void>;
  /** Atomically makes `ownerId` the owner, and gives the previous owner `previousOwnerRole`. */
  setOwner(projectId: string, ownerId: string, previousOwnerRole: Role): Promise<void>;
  /** Includes a deleted project. */
  findById(projectId: string): Promise<ProjectRecord | undefined>;
  /** Includes deleted projects. The most recently edited comes first. */
  listAll(): Promise<ProjectRecord[]>;
  findForMember(projectId: string, userId: string): Promise<ProjectAccess | undefined>;
  /** The most recently edited comes first. */
  listForMember(userId: string): Promise<ProjectAccess[]>;
  /** Returns one entry for each member of each project. */
  listAccess(projectIds: string[]): Promise<(ProjectAccess & { userId: string })[]>;
}

export type Membership = Pick<ProjectMember, 'projectId' | 'userId' | 'role'>;

export interface MemberStore {
  upsert(membership: Membership): Promise<void>;
  delete(projectId: string, userId: string): Promise<void>;
  listByProject(projectId: string): Promise<ProjectMember[]>;
}

/** Items are stored serialised, so that a read sends them on without parsing. */
export interface ItemRecord {
  id: string;
  revision: number;
  deleted: boolean;
  /** The whole CanvasItem. */
  json: string;
}

/** The record of an accepted op, by which a repeat is recognised. */
export interface OpReceipt {
  userId: string;
  opId: string;
  revision: number;
}

/** The part of a project that a group of ops reads or writes, at one revision. */
export interface ProjectSlice {
  revision: number;
  liveItemCount: number;
  items: ItemRecord[];
  receipts: OpReceipt[];
}

export interface SliceCommit extends ProjectSlice {
  expectedRevision: number;
  updatedAt: string;
}

export interface ItemPageQuery {
  sinceRevision: number;
  maxItemCount: number;
  /** The page ends with the item that reaches this size. */
  maxBytes: number;
}

export type PageHandler = (itemsJson: string[]) => Promise<void>;

export interface ItemStore {
  /** Returns the JSON of the items after `sinceRevision`, tombstones included, by ascending revision. */
  listChangedJson(projectId: string, query: ItemPageQuery): Promise<string[]>;
  /** Passes the JSON of every item that is not deleted, from one snapshot, one page at a time. */
  scanLiveJson(projectId: string, handlePage: PageHandler): Promise<void>;
  /** Returns a consistent snapshot, or undefined when the project is deleted or missing. */
  readSlice(
    projectId: string,
    itemIds: string[],
    opIds: string[],
  ): Promise<ProjectSlice | undefined>;
  /** Atomically and durably writes `commit`. Returns false when the project is not at `expectedRevision`. */
  commitSlice(projectId: string, commit: SliceCommit): Promise<boolean>;
}

export interface AssetStore {
  /** Returns the stored asset, which is the earlier one when the project already has this id. */
  insert(asset: DocumentAsset): Promise<DocumentAsset>;
  findById(projectId: string, assetId: string): Promise<DocumentAsset | undefined>;
}

export interface FeedbackStore {
  insert(feedback: Feedback, log: string | null): Promise<void>;
  /** The newest comes first. */
  listRecent(maxCount: number): Promise<(Feedback & { email: string })[]>;
  findLog(feedbackId: string): Promise<string | undefined>;
}

export type MetadataKey = 'dataEpoch' | 'publishedPins';

export interface MetadataStore {
  get(key: MetadataKey): Promise<string | undefined>;
  set(key: MetadataKey, value: string): Promise<void>;
  /** Identifies this copy of the data. It differs after a dump is restored. */
  getStorageId(): Promise<string>;
}

/** Persistence without rules. Ids are lower-case UUIDs, and times are ISO 8601 in UTC. */
export interface Store {
  users: UserStore;
  sessions: SessionStore;
  projects: ProjectStore;
  members: MemberStore;
  items: ItemStore;
  assets: AssetStore;
  feedback: FeedbackStore;
  metadata: MetadataStore;
  close(): Promise<void>;
}
