import type { AssetStore, FeedbackStore, MetadataStore, Store } from '@inkhall/server/store/types';
import { orderBy } from 'es-toolkit';
import { createSessionStore, createUserStore } from './accountStores';
import { createItemStore } from './itemStore';
import { createMemoryState, getRequired, type MemoryState } from './memoryState';
import { createMemberStore, createProjectStore } from './projectStores';

function createAssetStore({ projectsById }: MemoryState): AssetStore {
  return {
    async insert(asset) {
      const { assetsById } = getRequired(projectsById, asset.projectId);
      const storedAsset = assetsById.get(asset.id) ?? asset;
      assetsById.set(asset.id, storedAsset);
      return storedAsset;
    },
    findById: async (projectId, assetId) => projectsById.get(projectId)?.assetsById.get(assetId),
  };
}

function createFeedbackStore({ feedbackById, usersById }: MemoryState): FeedbackStore {
  return {
    async insert(feedback, log) {
      feedbackById.set(feedback.id, { feedback, log });
    },
    async listRecent(maxCount) {
      const entries = [...feedbackById.values()].map(({ feedback }) => ({
        ...feedback,
        email: getRequired(usersById, feedback.userId).email,
      }));
      return orderBy(entries, ['createdAt'], ['desc']).slice(0, maxCount);
    },
    findLog: async feedbackId => feedbackById.get(feedbackId)?.log ?? undefined,
  };
}

function createMetadataStore({ metadata }: MemoryState): MetadataStore {
  return {
    get: async key => metadata.get(key),
    async set(key, value) {
      metadata.set(key, value);
    },
    getStorageId: async () => 'memory',
  };
}

/** Returns a store that reads and mutates `state`. */
export function createMemoryStore(state = createMemoryState()): Store {
  return {
    users: createUserStore(state),
    sessions: createSessionStore(state),
    projects: createProjectStore(state),
    members: createMemberStore(state),
    items: createItemStore(state),
    assets: createAssetStore(state),
    feedback: createFeedbackStore(state),
    metadata: createMetadataStore(state),
    close: () => Promise.resolve(),
  };
}
