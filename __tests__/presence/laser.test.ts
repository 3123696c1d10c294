import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import {
  LASER_HALO_RADIUS,
  buildLaserShape,
} from '../../src/features/presence/previews/laserShape';
import { LASER_POINT_LIFETIME_MS } from '../../src/features/presence/previews/LaserTrails';
import { buildPreviewMessage } from '../server/realtime/messages';
import { advanceClock, openTestPresence } from './openTestPresence';

let fixture;
let peer;

beforeEach(async () => {
  fixture = await openTestPresence();
  peer = await fixture.addPeer(TEST_ACCOUNTS.editor);
});

const listTrails = () => [...fixture.presence.laserTrails.records.state.getState().values()];

describe("the presenter's laser", () => {
  beforeEach(async () => {
    fixture.editor.setTool('pen');
    fixture.presence.presentation.startPresenting();
    await advanceClock();
    fixture.presence.laserPointer.setActive(true);
    fixture.sendPointer('down', { x: 10, y: 10 });
    fixture.sendPointer('move', { x: 90, y: 10 });
  });

  test('reaches peers as a laser preview', () => {
    expect(peer.listMessages('stroke_preview')).toMatchObject([{ isLaser: true }]);
  });

  test('saves no item, even with Pen as the tool', () => {
    fixture.sendPointer('up', { x: 90, y: 10 });

    expect([...fixture.session.getItems()]).toEqual([]);
  });

  test('disappears after the finger lifts', async () => {
    fixture.sendPointer('up', { x: 90, y: 10 });

    await advanceClock(LASER_POINT_LIFETIME_MS);

    expect(listTrails()).toEqual([]);
  });

  test('shrinks to a dot under a resting finger', async () => {
    await advanceClock(2 * LASER_POINT_LIFETIME_MS);

    expect(new Set(listTrails()[0].map(point => point.x))).toEqual(new Set([90]));
  });

  test('is discarded when a second finger starts a pinch', () => {
    fixture.sendPointer('cancel', { x: 90, y: 10 });

    expect(listTrails()).toEqual([]);
    expect(peer.listMessages('stroke_cancel')).toHaveLength(1);
  });

  test('turns off when the presentation stops', () => {
    fixture.presence.presentation.stopPresenting();

    expect(fixture.presence.laserPointer.state.getState().isActive).toBe(false);
  });
});

test("a peer's laser is a trail and not a stroke preview", async () => {
  peer.sendMessage(buildPreviewMessage({ isLaser: true }));

  await advanceClock();

  expect(listTrails()).toHaveLength(1);
  expect(fixture.presence.remoteStrokes.records.state.getState().size).toBe(0);
});

test('the surface of a trail omits the part that is off screen', () => {
  const trail = [
    { x: -1e6, y: 0 },
    { x: 100, y: 50 },
    { x: 200, y: 50 },
  ];

  const { surface } = buildLaserShape(trail, fixture.canvas.getVisibleBounds(), 1);

  expect(surface.width).toBe(100 + 2 * LASER_HALO_RADIUS);
});
