import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ItemPageQuery, ItemStore, PageHandler, ProjectSlice, SliceCommit } from '../types';
import { matchAnyId } from './matchAnyId';
import type { Database } from './tables';

const SCAN_PAGE_ITEMS = 250;

async function listChangedJson(
  database: Database,
  projectId: string,
  query: ItemPageQuery,
): Promise<string[]> {
  const precedingBytes = sql<number>`sum(octet_length(json)) over (order by revision) - octet_length(json)`;
  const page = database
    .selectFrom('items')
    .select(['json', 'revision', precedingBytes.as('precedingBytes')])
    .where('projectId', '=', projectId)
    .where('revision', '>', sql<number>`${query.sinceRevision}::bigint`)
    .orderBy('revision')
    .limit(query.maxItemCount);
  const rows = await database
    .selectFrom(page.as('page'))
    .select('json')
    .where('precedingBytes', '<', query.maxBytes)
    .orderBy('revision')
    .execute();
  return rows.map(row => row.json);
}

/** Uses a cursor, because the items of a project can be larger than the memory of this process. */
function scanLiveJson(
  database: Database,
  projectId: string,
  handlePage: PageHandler,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await sql`
      declare live_items no scroll cursor for
      select json from items where project_id = ${projectId} and not deleted
    `.execute(transaction);
    const pageQuery = sql<{ json: string }>`fetch ${sql.lit(SCAN_PAGE_ITEMS)} from live_items`;
    let page = await pageQuery.execute(transaction);
    while (page.rows.length > 0) {
      await handlePage(page.rows.map(row => row.json));
      page = await pageQuery.execute(transaction);
    }
  });
}

/** One statement, so that the revision, items and receipts come from one snapshot. */
function readSlice(
  database: Database,
  projectId: string,
  itemIds: string[],
  opIds: string[],
): Promise<ProjectSlice | undefined> {
  const items = database
    .selectFrom('items')
    .select(['id', 'revision', 'deleted', 'json'])
    .where('projectId', '=', projectId)
    .where('id', '=', matchAnyId(itemIds));
  const receipts = database
    .selectFrom('opReceipts')
    .select(['userId', 'opId', 'revision'])
    .where('projectId', '=', projectId)
    .where('opId', '=', matchAnyId(opIds));
  return database
    .selectFrom('projects')
    .select([
      'revision',
      'liveItemCount',
      jsonArrayFrom(items).as('items'),
      jsonArrayFrom(receipts).as('receipts'),
    ])
    .where('id', '=', projectId)
    .where('deleted', '=', false)
    .executeTakeFirst();
}

/** One statement, so one transaction and round trip. The inserts write nothing unless the update matches. */
async function commitSlice(
  database: Database,
  projectId: string,
  commit: SliceCommit,
): Promise<boolean> {
  const { items, receipts } = commit;
  const { rows } = await sql`
    with project as (
      update projects
      set revision = ${commit.revision},
          live_item_count = ${commit.liveItemCount},
          updated_at = ${commit.updatedAt}
      where id = ${projectId} and revision = ${commit.expectedRevision}
      returning id
    ), stored_items as (
      insert into items (project_id, id, revision, deleted, json)
      select * from project, unnest(
        ${items.map(item => item.id)}::uuid[],
        ${items.map(item => item.revision)}::integer[],
        ${items.map(item => item.deleted)}::boolean[],
        ${items.map(item => item.json)}::text[]
      )
      on conflict (project_id, id) do update
      set revision = excluded.revision, deleted = excluded.deleted, json = excluded.json
    ), stored_receipts as (
      insert into op_receipts (project_id, op_id, user_id, revision)
      select * from project, unnest(
        ${receipts.map(receipt => receipt.opId)}::uuid[],
        ${receipts.map(receipt => receipt.userId)}::uuid[],
        ${receipts.map(receipt => receipt.revision)}::integer[]
      )
    )
    select id from project
  `.execute(database);
  return rows.length === 1;
}

export function createItemStore(database: Database): ItemStore {
  return {
    listChangedJson: (projectId, query) => listChangedJson(database, projectId, query),
    scanLiveJson: (projectId, handlePage) => scanLiveJson(database, projectId, handlePage),
    readSlice: (projectId, itemIds, opIds) => readSlice(database, projectId, itemIds, opIds),
    commitSlice: (projectId, commit) => commitSlice(database, projectId, commit),
  };
}
