import { randomUUID } from 'node:crypto';
import { CLOSE_CODE_ACCESS_LOST, CLOSE_CODE_SESSION_ENDED } from '@inkhall/core/protocol/realtime';
import { TEST_ACCOUNTS } from '../../../dev/server/testAccounts';
import { buildCreateEdit, buildNote } from '../../support/factories';
import { buildPresenceMessage, buildPreviewMessage } from './messages';
import { setUpSocketFixture } from './socketFixture';

const { owner, editor } = TEST_ACCOUNTS;
const fixture = setUpSocketFixture();

describe('handshake', () => {
  test.each(['', 'unknown-token'])('closes with 4401 for the token "%s"', async token => {
    const client = fixture.openClient(token);

    expect(await client.closeCode).toBe(CLOSE_CODE_SESSION_ENDED);
    expect(client.listMessages('room_joined')).toEqual([]);
  });

  test('closes with 4404 for a non-member', async () => {
    const { accessToken } = await fixture.server.startSession(TEST_ACCOUNTS.new);
    const client = fixture.openClient(accessToken);

    expect(await client.closeCode).toBe(CLOSE_CODE_ACCESS_LOST);
    expect(client.listMessages('room_joined')).toEqual([]);
  });

  test('reports the revision, epoch and role', async () => {
    const { project } = await fixture.server.seedProject({ items: [buildNote(), buildNote()] });

    const client = await fixture.joinRoom(editor, project.id);

    expect(client.listMessages('room_joined')).toMatchObject([
      { revision: 2, dataEpoch: fixture.server.context.dataEpoch.value, role: 'editor' },
    ]);
  });

  test('reports the people and the presenter who are already in the room', async () => {
    const presenter = await fixture.joinRoom(owner);
    presenter.sendMessage(buildPresenceMessage());
    presenter.sendMessage({ type: 'present_start' });
    await presenter.exchangePing();

    const client = await fixture.joinRoom(editor);

    expect(client.listMessages('room_joined')).toMatchObject([
      { presence: [{ userId: owner.id, presenting: true }], presenter: { userId: owner.id } },
    ]);
  });
});

describe.each([
  ['owner', true],
  ['editor', true],
  ['viewer', false],
])('messages from the %s', (role, hasWriteAccess) => {
  async function relayMessages(messages, expectedType) {
    const observer = await fixture.joinRoom(owner);
    const sender = await fixture.joinRoom(TEST_ACCOUNTS[role]);
    messages.forEach(message => sender.sendMessage(message));
    await sender.exchangePing();
    await observer.exchangePing();
    return observer.listMessages(expectedType);
  }

  test('presence is relayed', async () => {
    const received = await relayMessages([buildPresenceMessage({ x: 7 })], 'presence');

    expect(received).toMatchObject([{ events: [{ x: 7, role }] }]);
  });

  test('follow appears in the next presence event', async () => {
    const follow = { type: 'follow', connectionId: 'target' };

    const received = await relayMessages([follow, buildPresenceMessage()], 'presence');

    expect(received).toMatchObject([{ events: [{ followedConnectionId: 'target' }] }]);
  });

  test.each([
    ['stroke_preview', buildPreviewMessage(), 'stroke_preview'],
    ['stroke_cancel', { itemId: randomUUID() }, 'stroke_cancel'],
    ['present_start', {}, 'presenter_changed'],
  ])(`%s is ${hasWriteAccess ? 'relayed' : 'ignored'}`, async (type, fields, expectedType) => {
    const received = await relayMessages([{ ...fields, type }], expectedType);

    expect(received).toHaveLength(hasWriteAccess ? 1 : 0);
  });
});

describe('relaying', () => {
  const forgedIdentity = {
    userId: owner.id,
    displayName: 'Forged',
    cursorColor: '#000000',
    connectionId: 'forged',
  };

  test.each([
    ['presence', buildPresenceMessage, message => message.events[0]],
    ['stroke_preview', buildPreviewMessage, message => message],
  ])('replaces a client-supplied identity in %s', async (type, buildMessage, getStampedPart) => {
    const observer = await fixture.joinRoom(owner);
    const sender = await fixture.joinRoom(editor);
    const { connectionId } = await sender.waitForMessage('room_joined');

    sender.sendMessage(buildMessage(forgedIdentity));

    expect(getStampedPart(await observer.waitForMessage(type))).toMatchObject({
      connectionId,
      userId: editor.id,
      displayName: editor.displayName,
      cursorColor: editor.cursorColor,
    });
  });

  test('does not echo a stroke preview to its sender', async () => {
    const sender = await fixture.joinRoom(editor);

    sender.sendMessage(buildPreviewMessage());
    await sender.exchangePing();

    expect(sender.listMessages('stroke_preview')).toEqual([]);
  });

  test('sends nothing to the room of another project', async () => {
    const { project: otherProject } = await fixture.server.seedProject();
    const outsider = await fixture.joinRoom(owner, otherProject.id);
    const sender = await fixture.joinRoom(editor);

    sender.sendMessage(buildPresenceMessage());
    await sender.exchangePing();
    await outsider.exchangePing();

    expect(outsider.listMessages('presence')).toEqual([]);
  });

  test('sends peer_left after a clean close', async () => {
    const observer = await fixture.joinRoom(owner);
    const client = await fixture.joinRoom(editor);
    const { connectionId } = await client.waitForMessage('room_joined');

    client.socket.close();

    expect(await observer.waitForMessage('peer_left')).toMatchObject({ connectionId });
  });
});

describe('item changes', () => {
  function commitNotes(noteCount) {
    const edits = Array.from({ length: noteCount }, () => buildCreateEdit(buildNote()));
    return fixture.server.commitEdits(fixture.project.id, owner, edits);
  }

  test('broadcasts a committed item with its revision range', async () => {
    const client = await fixture.joinRoom(editor);

    const items = await commitNotes(1);

    expect(await client.waitForMessage('items_changed')).toMatchObject({
      fromRevision: 0,
      toRevision: 1,
      items,
    });
  });

  test('splits a large commit into frames with contiguous revision ranges', async () => {
    const client = await fixture.joinRoom(editor);

    await commitNotes(120);
    await client.exchangePing();

    const ranges = client
      .listMessages('items_changed')
      .map(({ fromRevision, toRevision, items }) => [fromRevision, toRevision, items.length]);
    expect(ranges).toEqual([
      [0, 50, 50],
      [50, 100, 50],
      [100, 120, 20],
    ]);
  });

  test('reports the latest revision in pong', async () => {
    const client = await fixture.joinRoom(editor);

    await commitNotes(3);

    expect(await client.exchangePing()).toMatchObject({ revision: 3 });
  });

  test('reports in pong an op that was committed during the handshake', async () => {
    const { projects } = fixture.server.store;
    const staleAccess = { ...(await projects.findForMember(fixture.project.id, editor.id)) };
    await commitNotes(1);
    jest.spyOn(projects, 'findForMember').mockResolvedValueOnce(staleAccess);

    const client = await fixture.joinRoom(editor);

    expect(await client.exchangePing()).toMatchObject({ revision: 1 });
  });
});
