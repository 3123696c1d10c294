import { RoomClient, openRoomSocket } from '../../../dev/RoomClient';
import { startStandInServer } from '../../../dev/server/startStandInServer';

/** Registers hooks that start one server for the file, and seed one project for each test. */
export function setUpSocketFixture() {
  const fixture = {
    server: null,
    project: null,
    openClient: (token, projectId = fixture.project.id) =>
      new RoomClient(openRoomSocket(fixture.server, projectId, token)),
    async joinRoom(user, projectId = fixture.project.id) {
      const { accessToken } = await fixture.server.startSession(user);
      const client = fixture.openClient(accessToken, projectId);
      await client.waitForMessage('room_joined');
      return client;
    },
  };

  beforeAll(async () => {
    fixture.server = await startStandInServer({ log: { level: 'silent' } });
  });
  beforeEach(async () => {
    fixture.project = (await fixture.server.seedProject()).project;
  });
  afterAll(() => fixture.server.close());
  return fixture;
}
