import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { CURSOR_IDLE_TIMEOUT_MS } from '../../src/features/presence/peers/Roster';
import { MAX_CURSORS } from '../../src/features/presence/peers/selectCursorPeers';
import { buildPreviewMessage } from '../server/realtime/messages';
import { PROJECT_ID, buildNote } from '../support/factories';
import { advanceClock } from './openTestPresence';
import { renderPresence } from './renderPresence';

const { owner, editor } = TEST_ACCOUNTS;

const queryAll = testId => screen.queryAllByTestId(testId, { includeHiddenElements: true });
const countPeerViews = () =>
  ['cursor', 'avatar', 'stroke-preview'].map(testId => queryAll(testId).length);
const getCursorStyle = () => getAnimatedStyle(queryAll('cursor')[0]);

let fixture;

beforeEach(async () => {
  fixture = await renderPresence();
});

describe('with one peer', () => {
  let peer;

  beforeEach(async () => {
    peer = await fixture.addPeer(editor, { x: 100, y: 200 });
  });

  test('the cursor is labelled with the display name', () => {
    expect(queryAll('cursor')[0]).toHaveTextContent(editor.displayName);
  });

  test('the cursor glides to a new position', async () => {
    peer.sendPresence({ x: 300, y: 200 });

    await advanceClock(70);

    const [{ translateX }] = getCursorStyle().transform;
    expect(translateX).toBeGreaterThan(100);
    expect(translateX).toBeLessThan(300);
  });

  test('a zoom moves the cursor and does not scale it', async () => {
    fixture.moveCameraManually({ x: 90, y: 190, zoom: 4 });

    await advanceClock();

    expect(getCursorStyle().transform).toEqual([{ translateX: 235 }, { translateY: 462 }]);
  });

  test('the cursor is dimmed only while it is idle', async () => {
    await advanceClock(CURSOR_IDLE_TIMEOUT_MS + 1000);
    expect(getCursorStyle().opacity).toBeLessThan(0.5);

    peer.sendPresence({ x: 300 });
    await advanceClock();

    expect(getCursorStyle().opacity).toBe(1);
  });

  test('cursor events cause no React commit', async () => {
    fixture.handleCommit.mockClear();

    for (let x = 0; x < 30; x++) {
      peer.sendPresence({ x });
      await advanceClock(70);
    }

    expect(fixture.handleCommit).not.toHaveBeenCalled();
  });

  test('the switch in the Follow list hides cursors', () => {
    fireEvent.press(screen.getByRole('button', { name: 'People, 2 here now' }));

    fireEvent.press(screen.getByRole('switch', { name: 'Show cursors' }));

    expect(queryAll('cursor')).toEqual([]);
  });

  test.each([
    ['1 s of a clean close', () => peer.close(), 1000],
    ['11 s of a silent drop', () => peer.stopSending(), 11_000],
  ])(
    'cursor, avatar and stroke preview disappear within %s',
    async (_title, disconnectPeer, durationMs) => {
      peer.sendPresence();
      peer.sendMessage(buildPreviewMessage());
      await advanceClock(1);
      expect(countPeerViews()).toEqual([1, 1, 1]);

      disconnectPeer();
      await advanceClock(durationMs - 1);

      expect(countPeerViews()).toEqual([0, 0, 0]);
    },
  );

  describe('after 20 reconnects', () => {
    beforeEach(async () => {
      act(() => fixture.sendPointer('move', { x: 5, y: 5 }));
      for (let reconnectCount = 0; reconnectCount < 20; reconnectCount++) {
        fixture.ownSockets[reconnectCount].terminate();
        await advanceClock(2000);
      }
    });

    test('each device has one socket', () => {
      expect(fixture.rooms.listConnections().map(({ userId }) => userId)).toEqual([
        editor.id,
        owner.id,
      ]);
    });

    test('only the peer has a cursor and an avatar', () => {
      expect(countPeerViews()).toEqual([1, 1, 0]);
    });

    test('an edit is applied once', async () => {
      const handleChange = jest.fn();
      fixture.session.itemChanges.subscribe(handleChange);

      const items = [buildNote({ revision: 2 })];
      fixture.rooms.broadcastItemChanges(PROJECT_ID, { fromRevision: 0, toRevision: 2, items });
      await advanceClock();

      expect(handleChange).toHaveBeenCalledTimes(1);
    });
  });
});

test("this user's other connection has no cursor", async () => {
  await fixture.addPeer(owner);

  expect(queryAll('cursor')).toEqual([]);
});

test('someone who has not touched the canvas has an avatar but no cursor', async () => {
  await fixture.addPeer(editor, { isCursorHidden: true });

  expect(countPeerViews()).toEqual([0, 1, 0]);
});

describe('with more than MAX_CURSORS peers', () => {
  async function addIdlePeers(presenceOverrides = {}) {
    for (let index = 0; index < MAX_CURSORS; index++) {
      await fixture.addPeer(
        { ...editor, id: randomUUID(), displayName: 'Idle' },
        presenceOverrides,
      );
    }
  }

  test('a cursor on screen replaces one that is off screen', async () => {
    await addIdlePeers();
    await fixture.addPeer(editor, { x: 5000 });
    await advanceClock(CURSOR_IDLE_TIMEOUT_MS);

    fixture.moveCameraManually({ x: 5000, y: 0, zoom: 1 });
    await advanceClock(1000);

    expect(queryAll('cursor')).toHaveLength(MAX_CURSORS);
    expect(queryAll('cursor').at(-1)).toHaveTextContent(editor.displayName);
  });

  test('a moving cursor replaces an idle one', async () => {
    await addIdlePeers();

    await fixture.addPeer(editor);

    expect(queryAll('cursor').at(-1)).toHaveTextContent(editor.displayName);
  });

  test('the top bar shows two avatars and counts the rest', async () => {
    await addIdlePeers();

    await fixture.addPeer(editor);

    expect(queryAll('avatar')).toHaveLength(2);
    expect(
      screen.getByText(`+${MAX_CURSORS - 1}`, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});
