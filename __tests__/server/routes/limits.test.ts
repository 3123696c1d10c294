import { randomUUID } from 'node:crypto';
import {
  MAX_BATCH_OPS,
  MAX_COORDINATE,
  MAX_FEEDBACK_LENGTH,
  MAX_ITEM_TEXT_LENGTH,
  MAX_JSON_DEPTH,
  MAX_LIVE_ITEMS,
  MAX_OP_BYTES,
  MAX_PROJECT_NAME_LENGTH,
  MAX_STROKE_POINTS,
  countJsonBytes,
} from '@inkhall/core/protocol/limits';
import { MAX_LOG_BYTES } from '@inkhall/server/feedback/feedbackRoutes';
import { range } from 'es-toolkit';
import { executeSql } from '../../../dev/server/temporaryDatabase';
import { buildNote } from '../../support/factories';
import { buildForm } from '../support/forms';
import { buildCreateOp, buildDeleteOp, buildUpdateOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let projectId: string;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  projectId = (await server.seedProject()).project.id;
});
afterAll(() => server.close());

const postBatch = ops => server.owner.post(`/api/projects/${projectId}/ops/batch`, { ops });
const postItem = fields =>
  server.owner.post(`/api/projects/${projectId}/ops`, buildCreateOp(buildNote(fields)));
const postFeedback = parts =>
  server.owner.post('/api/feedback', buildForm({ text: 'Hi', appVersion: '1.0.0', ...parts }));

function postPayloadOfSize(byteCount: number) {
  const emptyByteCount = countJsonBytes(
    buildCreateOp(buildNote({ content: { data: '' } })).payload,
  );
  return postItem({ content: { data: 'a'.repeat(byteCount - emptyByteCount) } });
}

function buildNestedObject(depth: number) {
  return depth === 1 ? {} : { child: buildNestedObject(depth - 1) };
}

describe.each([
  {
    name: 'MAX_PROJECT_NAME_LENGTH',
    limit: MAX_PROJECT_NAME_LENGTH,
    status: 422,
    sendRequest: length =>
      server.owner.post(`/api/projects/${randomUUID()}`, { name: ` ${'🎉'.repeat(length)} ` }),
  },
  {
    name: 'MAX_FEEDBACK_LENGTH',
    limit: MAX_FEEDBACK_LENGTH,
    status: 422,
    sendRequest: length => postFeedback({ text: `${'🎉'.repeat(length - 1)}\n` }),
  },
  {
    name: 'MAX_LOG_BYTES',
    limit: MAX_LOG_BYTES,
    status: 413,
    sendRequest: byteCount => postFeedback({ log: new File(['a'.repeat(byteCount)], 'log.txt') }),
  },
  {
    name: 'MAX_LOG_BYTES',
    limit: MAX_LOG_BYTES,
    status: 413,
    sendRequest: byteCount => postFeedback({ log: 'a'.repeat(byteCount) }),
  },
  {
    name: 'MAX_ITEM_TEXT_LENGTH',
    limit: MAX_ITEM_TEXT_LENGTH,
    status: 422,
    sendRequest: length => postItem({ content: { text: '🎉'.repeat(length) } }),
  },
  {
    name: 'MAX_STROKE_POINTS',
    limit: MAX_STROKE_POINTS,
    status: 422,
    sendRequest: count =>
      postItem({ type: 'stroke', content: { points: Array(count).fill([1, 2, 0.5]) } }),
  },
  {
    name: 'MAX_JSON_DEPTH',
    limit: MAX_JSON_DEPTH,
    status: 422,
    sendRequest: depth => postItem({ style: buildNestedObject(depth) }),
  },
  {
    name: 'MAX_COORDINATE',
    limit: MAX_COORDINATE,
    status: 422,
    sendRequest: x => postItem({ x: -x }),
  },
  { name: 'MAX_OP_BYTES', limit: MAX_OP_BYTES, status: 413, sendRequest: postPayloadOfSize },
  {
    name: 'MAX_BATCH_OPS',
    limit: MAX_BATCH_OPS,
    status: 413,
    sendRequest: count => postBatch(range(count).map(() => buildCreateOp())),
  },
])('$name', ({ name, limit, status, sendRequest }) => {
  test('accepts a value at the limit', async () => {
    expect((await sendRequest(limit)).status).toBeLessThan(300);
  });

  test('refuses a value past the limit, naming it', async () => {
    const message = expect.stringContaining(`${name} ${limit}`);

    expect(await sendRequest(limit + 1)).toMatchObject({ status, data: { message } });
  });
});

test.each([
  ['MAX_OP_BYTES', 'ops'],
  ['MAX_BATCH_BYTES', 'ops/batch'],
])('%s refuses a declared length without waiting for the body', async (name, route) => {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': 100_000_000 };

  const response = await server.owner.post(`/api/projects/${projectId}/${route}`, {}, { headers });

  expect(response).toMatchObject({
    status: 413,
    data: { code: 'too_large', message: expect.stringContaining(name) },
  });
});

test('refuses nesting deep enough to overflow a recursive serialiser', async () => {
  const nestedArrays = '['.repeat(50_000) + ']'.repeat(50_000);
  const body = JSON.stringify(buildCreateOp()).replace(
    '"style":{}',
    `"style":{"a":${nestedArrays}}`,
  );
  const headers = { 'Content-Type': 'application/json' };

  const response = await server.owner.post(`/api/projects/${projectId}/ops`, Buffer.from(body), {
    headers,
  });

  expect(response.data.message).toContain('MAX_JSON_DEPTH');
});

test('MAX_ITEM_BYTES stops an item that grows through merged keys', async () => {
  const note = buildNote();
  const updates = ['a', 'b', 'c'].map(key =>
    buildUpdateOp(note, { content: { [key]: key.repeat(200_000) } }),
  );

  const response = await postBatch([buildCreateOp(note), ...updates]);

  expect(response.data).toMatchObject({
    revisions: [1, 2, 3],
    rejection: { status: 413, message: expect.stringContaining('MAX_ITEM_BYTES') },
  });
});

describe('MAX_LIVE_ITEMS', () => {
  beforeEach(() =>
    executeSql(server.databaseUrl, `update projects set live_item_count = ${MAX_LIVE_ITEMS - 1}`),
  );

  test('refuses the create past the limit, naming it', async () => {
    const response = await postBatch([buildCreateOp(), buildCreateOp()]);

    expect(response.data).toMatchObject({
      revisions: [1],
      rejection: { status: 422, message: expect.stringContaining('MAX_LIVE_ITEMS') },
    });
  });

  test('does not count a tombstone', async () => {
    const note = buildNote();

    const response = await postBatch([buildCreateOp(note), buildDeleteOp(note), buildCreateOp()]);

    expect(response.data).toEqual({ revisions: [1, 2, 3] });
  });
});
