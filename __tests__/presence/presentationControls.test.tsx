import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { PHONE_VIEWPORT } from '../server/realtime/messages';
import { advanceClock, buildFrames } from './openTestPresence';
import { renderPresence } from './renderPresence';

const { editor } = TEST_ACCOUNTS;
const frames = buildFrames('Went well', 'Actions');

const getButton = name => screen.getByRole('button', { name });

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(getButton(name));
    await advanceClock();
  }
}

test('a viewer has no Present button', async () => {
  await renderPresence({ role: 'viewer' });

  expect(screen.queryByRole('button', { name: 'Present' })).toBeNull();
});

test.each([
  ['Present', 'Presenting needs a live connection to the server'],
  ['People, no live connection', 'You can see and follow people when the live connection is back.'],
])('offline, the button "%s" says why it is unavailable', async (name, expectedText) => {
  const { setNetworkConnected } = await renderPresence();
  await setNetworkConnected(false);

  await pressButtons(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('presenter', () => {
  test('sees a hint when the project has no frames', async () => {
    await renderPresence();

    await pressButtons('Present');

    expect(screen.getByText(/add frames with the Frame tool/)).toBeOnTheScreen();
  });

  test('sees the number of followers', async () => {
    const { addPeer, ownSockets } = await renderPresence();
    const follower = await addPeer(editor);

    follower.sendMessage({ type: 'follow', connectionId: ownSockets[0].connectionId });
    await pressButtons('Present');

    expect(screen.getByText('1 person following')).toBeOnTheScreen();
  });

  test('cannot go before the first frame', async () => {
    await renderPresence({ items: frames });

    await pressButtons('Present');

    expect(getButton('Previous')).toBeDisabled();
  });

  test('cannot go past the last frame', async () => {
    await renderPresence({ items: frames });

    await pressButtons('Present', 'Next');

    expect(getButton('Next')).toBeDisabled();
  });

  test('goes to a frame by its thumbnail', async () => {
    await renderPresence({ items: frames });

    await pressButtons('Present', 'Actions');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('does not start again by a double tap on Stop', async () => {
    await renderPresence();
    await pressButtons('Present');

    fireEvent.press(getButton('Stop'));
    await pressButtons('Present');

    expect(screen.queryByText('Presenting')).toBeNull();
  });

  test('reorders frames', async () => {
    const { canvas } = await renderPresence({ items: frames });

    await pressButtons('Present', 'Reorder', 'Move Actions earlier');

    expect(canvas.scene.getFrames().map(frame => frame.content.title)).toEqual([
      'Actions',
      'Went well',
    ]);
  });
});

describe('follower', () => {
  const FOLLOWING_TITLE = `Following ${editor.displayName}`;
  let peer;

  beforeEach(async () => {
    const { addPeer } = await renderPresence({ items: frames });
    peer = await addPeer(editor, { viewport: { ...PHONE_VIEWPORT, x: 1200, y: 200 } });
  });

  function sendFromPeer(type) {
    peer.sendMessage({ type });
    return advanceClock();
  }

  test('follows someone who is not presenting from the Follow list', async () => {
    await pressButtons('People, 2 here now', `Follow ${editor.displayName}`);

    expect(screen.getByText(FOLLOWING_TITLE)).toBeOnTheScreen();
  });

  describe('during a presentation', () => {
    beforeEach(async () => {
      await sendFromPeer('present_start');
    });

    test('hears the invitation through the screen reader', () => {
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        `${editor.displayName} is presenting`,
      );
    });

    test("sees the presenter's frame in the bar", async () => {
      await pressButtons('Follow');

      expect(screen.getByText('Actions · 2 of 2')).toBeOnTheScreen();
    });

    test('stops with Stop', async () => {
      await pressButtons('Follow', 'Stop');

      expect(screen.queryByText(FOLLOWING_TITLE)).toBeNull();
    });

    test('resumes with one tap', async () => {
      await pressButtons('Follow', 'Stop', 'Resume');

      expect(screen.getByText(FOLLOWING_TITLE)).toBeOnTheScreen();
    });

    test('follows from the refusal of a second presentation', async () => {
      await pressButtons('Dismiss', 'Present', 'Follow');

      expect(screen.getByText(FOLLOWING_TITLE)).toBeOnTheScreen();
    });

    test('loses the invitation when the presentation stops', async () => {
      await sendFromPeer('present_stop');

      expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
    });
  });
});
