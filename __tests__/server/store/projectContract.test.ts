import { randomUUID } from 'node:crypto';
import type { Store } from '@inkhall/server/store/types';
import {
  EARLIER,
  LATER,
  NOW,
  STORE_IMPLEMENTATIONS,
  insertProject,
  insertUser,
} from './storeContract';

const UNBOUNDED_PAGE = { sinceRevision: 0, maxItemCount: 100, maxBytes: 10_000 };

function buildItemRecord(revision: number, overrides = {}) {
  return { id: randomUUID(), revision, deleted: false, json: `"é${revision}"`, ...overrides };
}

function buildCommit(items, overrides = {}) {
  const revision = items.length;
  return {
    expectedRevision: 0,
    revision,
    liveItemCount: revision,
    updatedAt: LATER,
    items,
    receipts: [],
    ...overrides,
  };
}

function buildAsset(projectId: string) {
  return {
    id: randomUUID(),
    projectId,
    fileName: '报告.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1024,
    storagePath: 'files/report',
    pageCount: null,
    uploadState: 'done',
  };
}

async function scanAllJson(store, projectId) {
  const itemsJson = [];
  await store.items.scanLiveJson(projectId, async page => itemsJson.push(...page));
  return itemsJson;
}

describe.each(STORE_IMPLEMENTATIONS)('$name', ({ openStore }) => {
  let store: Store;
  let project;
  beforeAll(async () => {
    store = await openStore();
  });
  beforeEach(async () => {
    project = await insertProject(store);
  });
  afterAll(() => store.close());

  test('makes the creator of a project its owner', async () => {
    expect(await store.projects.findForMember(project.id, project.ownerId)).toEqual({
      ...project,
      ownerName: 'Ada',
      updatedAt: NOW,
      deleted: false,
      revision: 0,
      role: 'owner',
    });
  });

  test('gives no access to a user who inserts an existing project id', async () => {
    const duplicate = await insertProject(store, { id: project.id, name: 'Duplicate' });

    expect(await store.projects.findById(project.id)).toMatchObject(project);
    expect(await store.projects.findForMember(project.id, duplicate.ownerId)).toBeUndefined();
  });

  test("lists a member's projects, most recently edited first", async () => {
    const older = await insertProject(store, { ownerId: project.ownerId, createdAt: EARLIER });
    const newer = await insertProject(store, { ownerId: project.ownerId, createdAt: LATER });

    const projects = await store.projects.listForMember(project.ownerId);

    expect(projects.map(({ id }) => id)).toEqual([newer.id, project.id, older.id]);
  });

  test('hides a deleted project from its members', async () => {
    await store.projects.update(project.id, { deleted: true });

    expect(await store.projects.findForMember(project.id, project.ownerId)).toBeUndefined();
    expect(await store.projects.listForMember(project.ownerId)).toEqual([]);
    expect(await store.projects.listAccess([project.id])).toEqual([]);
    expect(await store.items.readSlice(project.id, [], [])).toBeUndefined();
  });

  test('retains a deleted project for administrators', async () => {
    await store.projects.update(project.id, { deleted: true });

    expect(await store.projects.listAll()).toContainEqual(
      expect.objectContaining({ id: project.id, deleted: true }),
    );
  });

  test('changes the owner and both roles together', async () => {
    const user = await insertUser(store, { email: `z-${randomUUID()}@example.com` });

    await store.projects.setOwner(project.id, user.id, 'editor');

    expect(await store.projects.findById(project.id)).toMatchObject({ ownerId: user.id });
    expect(await store.members.listByProject(project.id)).toMatchObject([
      { userId: project.ownerId, role: 'editor' },
      { userId: user.id, role: 'owner' },
    ]);
  });

  test('replaces the role of an existing member', async () => {
    const { id: userId } = await insertUser(store);

    await store.members.upsert({ projectId: project.id, userId, role: 'editor' });
    await store.members.upsert({ projectId: project.id, userId, role: 'viewer' });

    const accessList = await store.projects.listAccess([project.id]);
    expect(accessList.filter(access => access.userId === userId)).toMatchObject([
      { role: 'viewer' },
    ]);
  });

  test('deletes one membership', async () => {
    const { id: userId } = await insertUser(store);
    await store.members.upsert({ projectId: project.id, userId, role: 'editor' });

    await store.members.delete(project.id, userId);

    expect(await store.members.listByProject(project.id)).toMatchObject([
      { userId: project.ownerId },
    ]);
  });

  test('reads only the requested items and receipts', async () => {
    const items = [buildItemRecord(1), buildItemRecord(2)];
    const receipts = [1, 2].map(revision => ({
      userId: project.ownerId,
      opId: randomUUID(),
      revision,
    }));
    await store.items.commitSlice(project.id, buildCommit(items, { receipts }));

    const slice = await store.items.readSlice(
      project.id,
      [items[0].id, randomUUID()],
      [receipts[1].opId],
    );

    expect(slice).toEqual({
      revision: 2,
      liveItemCount: 2,
      items: [items[0]],
      receipts: [receipts[1]],
    });
  });

  test('writes only one of two concurrent commits on the same revision', async () => {
    const commits = [buildCommit([buildItemRecord(1)]), buildCommit([buildItemRecord(1)])];

    const outcomes = await Promise.all(
      commits.map(commit => store.items.commitSlice(project.id, commit)),
    );

    expect(outcomes.sort()).toEqual([false, true]);
    expect(await scanAllJson(store, project.id)).toHaveLength(1);
  });

  test('keeps items with the same id apart in two projects', async () => {
    const otherProject = await insertProject(store);
    const item = buildItemRecord(1);

    await store.items.commitSlice(project.id, buildCommit([item]));
    await store.items.commitSlice(otherProject.id, buildCommit([{ ...item, json: '"other"' }]));

    expect(await scanAllJson(store, project.id)).toEqual([item.json]);
  });

  test('scans all items of a project that has several pages', async () => {
    const items = Array.from({ length: 600 }, (_, index) => buildItemRecord(index + 1));
    await store.items.commitSlice(project.id, buildCommit(items));

    expect(new Set(await scanAllJson(store, project.id)).size).toBe(items.length);
  });

  test('replaces an item with its tombstone', async () => {
    const item = buildItemRecord(1);
    const tombstone = buildItemRecord(2, { id: item.id, deleted: true });
    await store.items.commitSlice(project.id, buildCommit([item]));

    await store.items.commitSlice(
      project.id,
      buildCommit([tombstone], { expectedRevision: 1, revision: 2 }),
    );

    expect(await store.items.listChangedJson(project.id, UNBOUNDED_PAGE)).toEqual([tombstone.json]);
    expect(await scanAllJson(store, project.id)).toEqual([]);
  });

  test.each([
    [{}, ['"é1"', '"é2"', '"é3"']],
    [{ sinceRevision: 2 }, ['"é3"']],
    [{ sinceRevision: Number.MAX_SAFE_INTEGER }, []],
    [{ maxItemCount: 2 }, ['"é1"', '"é2"']],
    [{ maxBytes: 10 }, ['"é1"', '"é2"']],
    [{ maxBytes: 1 }, ['"é1"']],
  ])('pages items by ascending revision for query %j', async (query, expectedPage) => {
    await store.items.commitSlice(
      project.id,
      buildCommit([3, 1, 2].map(revision => buildItemRecord(revision))),
    );

    expect(await store.items.listChangedJson(project.id, { ...UNBOUNDED_PAGE, ...query })).toEqual(
      expectedPage,
    );
  });

  test('returns the first asset for a repeated id', async () => {
    const asset = buildAsset(project.id);
    await store.assets.insert(asset);

    expect(await store.assets.insert({ ...asset, fileName: 'other.pdf' })).toEqual(asset);
  });

  test('finds an asset only in its own project', async () => {
    const asset = await store.assets.insert(buildAsset(project.id));
    const otherProject = await insertProject(store);

    expect(await store.assets.findById(project.id, asset.id)).toEqual(asset);
    expect(await store.assets.findById(otherProject.id, asset.id)).toBeUndefined();
  });
});
