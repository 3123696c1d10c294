import type { AssetStore } from '../types';
import type { Database } from './tables';

export function createAssetStore(database: Database): AssetStore {
  return {
    insert: asset =>
      database
        .insertInto('assets')
        .values(asset)
        // The update changes nothing, but unlike `do nothing` it returns the existing row.
        .onConflict(conflict => conflict.columns(['projectId', 'id']).doUpdateSet({ id: asset.id }))
        .returningAll()
        .executeTakeFirstOrThrow(),
    findById: (projectId, assetId) =>
      database
        .selectFrom('assets')
        .selectAll()
        .where('projectId', '=', projectId)
        .where('id', '=', assetId)
        .executeTakeFirst(),
  };
}
