import { expandBounds, mergeBounds } from '@inkhall/core/geometry/bounds';
import { MAX_ZOOM, MIN_ZOOM, getVisibleBounds } from '@inkhall/core/geometry/camera';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { PHONE_SIZE } from '../canvas/createTestCanvas';
import { PHONE_VIEWPORT } from '../server/realtime/messages';
import { advanceClock, openTestPresence } from './openTestPresence';

const { owner, editor, viewer } = TEST_ACCOUNTS;
const TABLET_SIZE = { width: 1366, height: 1024 };
const ROUNDING_TOLERANCE = 1e-6;

let fixture;
let following;
let presenter;

beforeEach(async () => {
  fixture = await openTestPresence();
  ({ following } = fixture.presence);
  presenter = await addPresenter();
  following.followPresenter();
  await advanceClock();
});

async function addPresenter() {
  const peer = await fixture.addPeer(editor);
  peer.sendMessage({ type: 'present_start' });
  await advanceClock();
  return peer;
}

function sendViewport(peer, overrides) {
  peer.sendPresence({ viewport: { ...PHONE_VIEWPORT, ...overrides } });
  return advanceClock();
}

const getFollowedConnectionId = () => following.state.getState().followedPeer?.connectionId;

function expectVisibleBoundsToContain(viewport) {
  const ownBounds = expandBounds(fixture.canvas.getVisibleBounds(), ROUNDING_TOLERANCE);
  expect(mergeBounds(ownBounds, getVisibleBounds(viewport, viewport))).toEqual(ownBounds);
}

describe.each([
  ['a phone that follows a tablet', PHONE_SIZE, TABLET_SIZE],
  ['a tablet that follows a phone', TABLET_SIZE, PHONE_SIZE],
])('%s', (_title, followerSize, presenterSize) => {
  beforeEach(() => fixture.resizeCanvas(followerSize));

  test.each([MIN_ZOOM, 1, MAX_ZOOM])('shows all that the presenter sees at zoom %d', async zoom => {
    const viewport = { x: 4000, y: -300, zoom, ...presenterSize };

    await sendViewport(presenter, viewport);

    expectVisibleBoundsToContain(viewport);
  });

  test('shows all that the presenter sees after it rotates', async () => {
    const viewport = { x: 4000, y: -300, zoom: 1, ...presenterSize };
    await sendViewport(presenter, viewport);

    fixture.resizeCanvas({ width: followerSize.height, height: followerSize.width });
    await advanceClock();

    expectVisibleBoundsToContain(viewport);
    expect(fixture.canvas.getCamera().zoom).toBeCloseTo(followerSize.width / presenterSize.height);
  });
});

test('a viewport without a size is followed at its own zoom', async () => {
  await sendViewport(presenter, { zoom: 3, width: null, height: null });

  expect(fixture.canvas.getCamera().zoom).toBe(3);
});

test('the camera passes through intermediate positions', async () => {
  const xValues = [];
  fixture.canvas.cameraChanges.subscribe(({ camera }) => xValues.push(camera.x));

  await sendViewport(presenter, { x: 1000 });

  expect(xValues.filter(x => x > 0 && x < 1000).length).toBeGreaterThan(3);
});

test("another person's viewport does not move the camera", async () => {
  await sendViewport(await fixture.addPeer(viewer), { x: 1000 });

  expect(fixture.canvas.getCamera().x).toBe(0);
});

test('the viewport of someone who follows this user back is ignored', async () => {
  presenter.sendMessage({ type: 'follow', connectionId: fixture.ownSockets[0].connectionId });

  await sendViewport(presenter, { zoom: 0.5 });

  expect(fixture.canvas.getCamera().zoom).toBe(1);
});

test('a manual pan stops following', async () => {
  fixture.moveCameraManually({ x: 50, y: 0, zoom: 1 });

  await sendViewport(presenter, { x: 1000 });

  expect(fixture.canvas.getCamera().x).toBe(50);
});

test('a zoom below MIN_ZOOM returns to MIN_ZOOM when following stops', async () => {
  await sendViewport(presenter, { zoom: MIN_ZOOM, ...TABLET_SIZE });

  following.stopFollowing();
  await advanceClock();

  expect(fixture.canvas.getCamera().zoom).toBe(MIN_ZOOM);
});

test('following ends, with a notice, when the presentation stops', async () => {
  presenter.sendMessage({ type: 'present_stop' });
  await advanceClock();

  expect(getFollowedConnectionId()).toBeUndefined();
  expect(fixture.notices).toEqual([{ type: 'presentationEnded', displayName: editor.displayName }]);
});

test('following is announced again after this device reconnects', async () => {
  await fixture.setNetworkConnected(false);

  await fixture.setNetworkConnected(true);

  expect(presenter.listEvents().findLast(event => event.userId === owner.id)).toMatchObject({
    connectionId: fixture.ownSockets[1].connectionId,
    followedConnectionId: presenter.connectionId,
  });
});

test("following moves to the presenter's new socket after a silent drop", async () => {
  presenter.stopSending();

  const newSocket = await addPresenter();

  expect(getFollowedConnectionId()).toBe(newSocket.connectionId);
});

describe('after the followed user leaves', () => {
  beforeEach(async () => {
    presenter.close();
    await advanceClock();
  });

  test('following ends with one notice', () => {
    expect(getFollowedConnectionId()).toBeUndefined();
    expect(fixture.notices).toEqual([
      { type: 'followedUserLeft', displayName: editor.displayName },
    ]);
  });

  test('following resumes when they present again', async () => {
    const newSocket = await addPresenter();

    expect(getFollowedConnectionId()).toBe(newSocket.connectionId);
  });

  test('a follower who has touched the canvas since is only invited', async () => {
    fixture.sendPointer('down', { x: 10, y: 10 });

    await addPresenter();

    expect(following.state.getState()).toMatchObject({
      followedPeer: null,
      invitation: { reason: 'presenting' },
    });
  });
});
