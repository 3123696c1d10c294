import { randomUUID } from 'node:crypto';
import { fetchAllItems } from '../../../dev/server/apiClient';
import { COLLEAGUE_ACCOUNTS, TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildPdf } from '../../documents/fixtures/pdfFiles';
import { buildNote } from '../../support/factories';
import { buildForm } from '../support/forms';
import { buildCreateOp } from '../support/ops';
import { startTestServer, type TestServer } from '../support/testServer';

const { new: nonMember, viewer, editor, owner } = TEST_ACCOUNTS;
const CALLERS = [null, nonMember, viewer, editor, owner];
const ASSET_ID = randomUUID();
const { jonas: OTHER_MEMBER, leo: INVITEE } = COLLEAGUE_ACCOUNTS;

const buildUpload = async (id = randomUUID()) =>
  buildForm({ id, file: new File([await buildPdf()], 'Report.pdf') });
const buildFeedback = () => buildForm({ text: 'Thanks', appVersion: '1.0.0' });
const buildName = () => ({ name: 'Renamed' });
const buildBatch = () => ({ ops: [buildCreateOp()] });
const buildMember = () => ({ email: INVITEE.email, role: 'editor' });

/** The statuses are in the order of CALLERS. `realtime/socketRoute.test.ts` has the socket's table. */
const ROUTES = [
  ['POST /auth/logout', [401, 204, 204, 204, 204]],
  ['POST /auth/refresh', [401, 401, 401, 401, 401]],
  ['POST /api/feedback', [401, 201, 201, 201, 201], buildFeedback],
  ['GET /api/projects', [401, 200, 200, 200, 200]],
  ['POST /api/projects/:unusedId', [401, 201, 201, 201, 201], buildName],
  ['POST /api/projects/:id', [401, 404, 403, 403, 201], buildName],
  ['PATCH /api/projects/:id', [401, 404, 403, 403, 200], buildName],
  ['DELETE /api/projects/:id', [401, 404, 403, 403, 204]],
  ['GET /api/projects/:id/items', [401, 404, 200, 200, 200]],
  ['POST /api/projects/:id/ops', [401, 404, 403, 200, 200], buildCreateOp],
  ['POST /api/projects/:id/ops/batch', [401, 404, 403, 200, 200], buildBatch],
  ['GET /api/projects/:id/members', [401, 404, 200, 200, 200]],
  ['PUT /api/projects/:id/members', [401, 404, 403, 403, 200], buildMember],
  ['DELETE /api/projects/:id/members/:memberId', [401, 404, 403, 403, 200]],
  ['POST /api/projects/:id/assets', [401, 404, 403, 201, 201], buildUpload],
  ['GET /api/projects/:id/assets/:assetId', [401, 404, 200, 200, 200]],
  ['GET /api/projects/:id/assets/:assetId/pdf', [401, 404, 200, 200, 200]],
  ['GET /api/projects/:id/assets/:assetId/pages', [401, 404, 200, 200, 200]],
  ['GET /api/projects/:id/assets/:assetId/pages/1', [401, 404, 200, 200, 200]],
  ['GET /api/projects/:id/thumbnails/1', [401, 404, 200, 200, 200]],
  ['GET /api/projects/:id/export?format=png', [401, 404, 403, 200, 200]],
].map(([route, expectedStatuses, buildBody]) => ({ route, expectedStatuses, buildBody }));

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function prepareRequest(route: string, buildBody = () => ({})) {
  const [method, pathTemplate] = route.split(' ');
  const { id } = (await server.seedProject({ items: [buildNote()] })).project;
  await server.store.members.upsert({ projectId: id, userId: OTHER_MEMBER.id, role: 'viewer' });
  if (route.includes(':assetId')) {
    await server.owner.post(`/api/projects/${id}/assets`, await buildUpload(ASSET_ID));
  }
  const parameters = { id, unusedId: randomUUID(), memberId: OTHER_MEMBER.id, assetId: ASSET_ID };
  const url = pathTemplate.replace(/:(\w+)/g, (_match, name) => parameters[name]);
  const data = method === 'GET' ? undefined : await buildBody();
  return { projectId: id, request: { method, url, data } };
}

async function readProjectState(projectId: string) {
  return {
    project: await server.store.projects.findById(projectId),
    members: await server.store.members.listByProject(projectId),
    items: await fetchAllItems(server.owner, projectId),
  };
}

test.each(ROUTES)(
  '$route answers the callers with $expectedStatuses',
  async ({ route, expectedStatuses, buildBody }) => {
    const statuses = [];
    for (const caller of CALLERS) {
      const { request } = await prepareRequest(route, buildBody);
      const client = caller ? (await server.signIn(caller)).client : server.anonymous;
      statuses.push((await client.request(request)).status);
    }

    expect(statuses).toEqual(expectedStatuses);
  },
);

test.each(ROUTES.filter(({ route }) => !route.startsWith('GET') && route.includes(':id')))(
  '$route changes nothing for a viewer or a non-member',
  async ({ route, buildBody }) => {
    const { projectId, request } = await prepareRequest(route, buildBody);
    const initialState = await readProjectState(projectId);

    await server.viewer.request(request);
    await server.nonMember.request(request);

    expect(await readProjectState(projectId)).toEqual(initialState);
  },
);
