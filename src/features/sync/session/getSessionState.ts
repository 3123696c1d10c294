import type { ProjectRecord } from '../storage/records';
import type { ProjectSessionState, SyncBlocker, SyncStatus } from '../types';
import type { PullState } from './ItemPuller';
import type { SocketState } from './ProjectSocket';

/** Fewer failures are an ordinary reconnect. */
const REALTIME_UNAVAILABLE_FAILURE_COUNT = 3;

const STATUS_BY_BLOCKER: Record<SyncBlocker, SyncStatus> = {
  storageFailure: 'failed',
  noNetwork: 'offline',
  accessLost: 'failed',
  forbidden: 'failed',
  attemptsExhausted: 'failed',
  opRejected: 'failed',
  unreachable: 'offline',
  rateLimited: 'syncing',
};

interface SessionInputs {
  record: ProjectRecord;
  pull: PullState;
  socket: SocketState;
  senderBlocker: SyncBlocker | null;
  lastAcceptedRevision: number;
  hasNetwork: boolean;
  hasStorageFailure: boolean;
  hasRecentConflict: boolean;
}

function getSyncBlocker(inputs: SessionInputs): SyncBlocker | null {
  const { record, pull, senderBlocker } = inputs;
  if (inputs.hasStorageFailure) {
    return 'storageFailure';
  }
  if (!record.hasAccess) {
    return 'accessLost';
  }
  if (!inputs.hasNetwork) {
    return 'noNetwork';
  }
  if (senderBlocker && record.pendingOpCount > record.rejectedOpCount) {
    return senderBlocker;
  }
  return record.rejectedOpCount > 0 ? 'opRejected' : pull.blocker;
}

function getSyncStatus(inputs: SessionInputs, blocker: SyncBlocker | null): SyncStatus {
  if (inputs.hasRecentConflict) {
    return 'conflict';
  }
  if (blocker) {
    return STATUS_BY_BLOCKER[blocker];
  }
  const { record, pull, lastAcceptedRevision } = inputs;
  const isCaughtUp = pull.isCaughtUp && record.syncCursor >= lastAcceptedRevision;
  return record.pendingOpCount === 0 && isCaughtUp ? 'synced' : 'syncing';
}

function getLoadStatus({
  record,
  pull,
  hasNetwork,
}: SessionInputs): ProjectSessionState['loadStatus'] {
  if (record.isCached && pull.isCacheLoaded) {
    return 'ready';
  }
  const canLoad = record.isCached || (hasNetwork && record.hasAccess);
  return canLoad && pull.blocker !== 'unreachable' ? 'loading' : 'unavailable';
}

function getLoadProgress({ record, pull }: SessionInputs): number {
  if (record.isCached) {
    return pull.isCacheLoaded ? 1 : pull.cacheProgress;
  }
  return Math.min(record.syncCursor / Math.max(record.project.revision, 1), 1);
}

export function getSessionState(inputs: SessionInputs): ProjectSessionState {
  const { record, pull, socket } = inputs;
  const syncBlocker = getSyncBlocker(inputs);
  const isServerReachable = inputs.hasNetwork && record.hasAccess && pull.blocker === null;
  return {
    project: record.project,
    loadStatus: getLoadStatus(inputs),
    loadProgress: getLoadProgress(inputs),
    hasAccess: record.hasAccess,
    syncStatus: getSyncStatus(inputs, syncBlocker),
    syncBlocker,
    pendingOpCount: record.pendingOpCount,
    rejectedOpCount: record.rejectedOpCount,
    recoveredItemCount: record.isReloading ? 0 : record.recoveredItemCount,
    lostTexts: record.lostTexts,
    isRealtimeConnected: socket.isConnected,
    isRealtimeUnavailable:
      isServerReachable && socket.failureCount >= REALTIME_UNAVAILABLE_FAILURE_COUNT,
  };
}

/** Returns whether ops are waiting for a write access that the user no longer has. */
export function hasUnsendableOps({ syncBlocker, pendingOpCount }: ProjectSessionState): boolean {
  return pendingOpCount > 0 && (syncBlocker === 'forbidden' || syncBlocker === 'accessLost');
}
