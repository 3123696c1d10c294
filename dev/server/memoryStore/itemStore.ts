import type { ItemPageQuery, ItemRecord, ItemStore } from '@inkhall/server/store/types';
import { getRequired, type MemoryState } from './memoryState';

function selectPage(items: ItemRecord[], query: ItemPageQuery): string[] {
  const changedItems = items
    .filter(item => item.revision > query.sinceRevision)
    .sort((first, second) => first.revision - second.revision);
  const page: string[] = [];
  let byteCount = 0;
  for (const { json } of changedItems) {
    if (page.length === query.maxItemCount || byteCount >= query.maxBytes) {
      break;
    }
    page.push(json);
    byteCount += Buffer.byteLength(json);
  }
  return page;
}

export function createItemStore({ projectsById }: MemoryState): ItemStore {
  function listItems(projectId: string): ItemRecord[] {
    return [...(projectsById.get(projectId)?.itemsById.values() ?? [])];
  }

  return {
    listChangedJson: async (projectId, query) => selectPage(listItems(projectId), query),
    scanLiveJson: (projectId, handlePage) =>
      handlePage(
        listItems(projectId)
          .filter(item => !item.deleted)
          .map(item => item.json),
      ),
    async readSlice(projectId, itemIds, opIds) {
      const project = projectsById.get(projectId);
      if (!project || project.fields.deleted) {
        return undefined;
      }
      return {
        revision: project.fields.revision,
        liveItemCount: project.liveItemCount,
        items: [...new Set(itemIds)].flatMap(id => project.itemsById.get(id) ?? []),
        receipts: [...new Set(opIds)].flatMap(id => project.receiptsByOpId.get(id) ?? []),
      };
    },
    async commitSlice(projectId, commit) {
      const project = getRequired(projectsById, projectId);
      const { fields, itemsById, receiptsByOpId } = project;
      if (fields.revision !== commit.expectedRevision) {
        return false;
      }
      fields.revision = commit.revision;
      fields.updatedAt = commit.updatedAt;
      project.liveItemCount = commit.liveItemCount;
      for (const item of commit.items) {
        itemsById.set(item.id, item);
      }
      for (const receipt of commit.receipts) {
        receiptsByOpId.set(receipt.opId, [...(receiptsByOpId.get(receipt.opId) ?? []), receipt]);
      }
      return true;
    },
  };
}
