import { once } from 'node:events';
import {
  MAX_SOCKET_FRAMES_PER_SECOND,
  MAX_SOCKET_FRAME_BYTES,
} from '@inkhall/core/protocol/limits';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildCreateEdit, buildNote } from '../../support/factories';
import { waitUntil } from '../../support/waitUntil';
import { buildPresenceMessage, buildPreviewMessage } from './messages';
import { setUpSocketFixture } from './socketFixture';

const { owner, editor, viewer } = TEST_ACCOUNTS;
const fixture = setUpSocketFixture();

test.each([
  ['text that is not JSON', '{"type":', 1007],
  ['JSON that is not an object', 'null', 1007],
  ['a missing field', '{"type":"presence"}', 1007],
  ['a coordinate out of range', JSON.stringify(buildPresenceMessage({ x: 1e300 })), 1007],
  ['an overlong colour', JSON.stringify(buildPreviewMessage({ color: 'a'.repeat(65) })), 1007],
  ['binary data', Buffer.from([1, 2, 3]), 1003],
  ['a frame over MAX_SOCKET_FRAME_BYTES', ' '.repeat(MAX_SOCKET_FRAME_BYTES + 1), 1009],
])('%s closes only the socket that sent it', async (_description, frame, expectedCode) => {
  const observer = await fixture.joinRoom(owner);
  const sender = await fixture.joinRoom(editor);

  sender.socket.send(frame);

  expect(await sender.closeCode).toBe(expectedCode);
  expect(await observer.exchangePing()).toMatchObject({ type: 'pong' });
});

test('ignores a message of an unknown type', async () => {
  const client = await fixture.joinRoom(editor);

  client.sendMessage({ type: 'reaction', emoji: '🎉' });

  expect(await client.exchangePing()).toMatchObject({ type: 'pong' });
});

test('closes a socket that exceeds the frame rate, and names the limit', async () => {
  const client = await fixture.joinRoom(editor);

  for (let frameCount = 0; frameCount < 20 * MAX_SOCKET_FRAMES_PER_SECOND; frameCount++) {
    client.sendMessage({ type: 'ping' });
  }

  const [code, reason] = await once(client.socket, 'close');
  expect([code, String(reason)]).toEqual([
    1008,
    expect.stringContaining('MAX_SOCKET_FRAMES_PER_SECOND'),
  ]);
});

test('a client that stops reading loses presence, but no item change', async () => {
  const { server, project } = fixture;
  const sender = await fixture.joinRoom(editor);
  const slowClient = await fixture.joinRoom(viewer);
  const slowConnection = server.context.rooms
    .listConnections()
    .find(({ userId }) => userId === viewer.id);
  const committedIds = [];
  slowClient.socket.pause();

  await waitUntil(async () => {
    const note = buildNote({ content: { text: '', attachment: 'x'.repeat(200_000) } });
    await server.commitEdits(project.id, owner, [buildCreateEdit(note)]);
    committedIds.push(note.id);
    await sender.exchangePing();
    return slowConnection.isCongested;
  });
  sender.sendMessage(buildPresenceMessage());
  await sender.exchangePing();
  slowClient.socket.resume();
  await slowClient.exchangePing();

  const receivedItems = slowClient.listMessages('items_changed').flatMap(({ items }) => items);
  expect(receivedItems.map(item => item.id)).toEqual(committedIds);
  expect(slowClient.listMessages('presence')).toEqual([]);
});
