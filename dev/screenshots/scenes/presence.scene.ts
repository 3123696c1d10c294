import { randomUUID } from 'node:crypto';
import { INK_COLORS, LASER_COLOR } from '@inkhall/core/design/palettes';
import type { User } from '@inkhall/core/protocol/accounts';
import type { ClientMessage, Cursor } from '@inkhall/core/protocol/realtime';
import { range } from 'es-toolkit';
import { test } from '../../../e2e/support/fixtures';
import { RoomClient, openRoomSocket } from '../../RoomClient';
import type { StandInServer } from '../../server/startStandInServer';
import { COLLEAGUE_ACCOUNTS, TEST_ACCOUNTS } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

const PROJECT_NAME = 'Sprint 24 retro';
const REPEAT_INTERVAL_MS = 400;
const ACTIONS_FRAME_VIEWPORT = { x: 365, y: 398, zoom: 1.5, width: 390, height: 520 };

test.use({ serverOptions: { hasSampleProjects: true } });

/** Sends a message at intervals, until the socket closes or the returned function is called. */
function repeatMessage(
  client: RoomClient,
  buildMessage: (sendCount: number) => ClientMessage,
): () => void {
  let sendCount = 0;
  const timer = setInterval(
    () => client.sendMessage(buildMessage(++sendCount)),
    REPEAT_INTERVAL_MS,
  );
  client.sendMessage(buildMessage(sendCount));
  client.socket.on('close', () => clearInterval(timer));
  return () => clearInterval(timer);
}

/** Joins the sample project as `user`, whose cursor stays active until the socket closes. */
async function joinAsColleague(
  server: StandInServer,
  user: User,
  cursor: Omit<Cursor, 'viewport'>,
): Promise<RoomClient> {
  const projects = await server.store.projects.listForMember(user.id);
  const [project] = projects.filter(({ name }) => name === PROJECT_NAME);
  const { accessToken } = await server.startSession(user);
  const client = new RoomClient(openRoomSocket(server, project.id, accessToken));
  await client.waitForMessage('room_joined');

  repeatMessage(client, sendCount => ({
    type: 'presence',
    ...cursor,
    x: cursor.x + sendCount / 1000,
    viewport: ACTIONS_FRAME_VIEWPORT,
  }));
  return client;
}

/** Returns a laser loop around the first note of the Actions frame. */
function buildLaserMessage(): ClientMessage {
  return {
    type: 'stroke_preview',
    itemId: randomUUID(),
    color: LASER_COLOR,
    width: 3,
    isLaser: true,
    startIndex: 0,
    points: range(200).map(index => [
      310 + 48 * Math.cos(0.5 + index / 35),
      336 + 34 * Math.sin(0.5 + index / 35),
      0.5,
    ]),
  };
}

test('cursors, following and presenting', async ({ openPhone, server }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  await phone.openProject(PROJECT_NAME);
  await phone.page.getByTestId('canvas').locator('image').first().waitFor();
  const priya = await joinAsColleague(server, TEST_ACCOUNTS.editor, { x: 205, y: 215 });
  const jonas = await joinAsColleague(server, COLLEAGUE_ACCOUNTS.jonas, { x: 100, y: 380 });
  const leo = await joinAsColleague(server, COLLEAGUE_ACCOUNTS.leo, { x: 350, y: 535 });
  await joinAsColleague(server, TEST_ACCOUNTS.viewer, { x: 0, y: 0, isCursorHidden: true });
  leo.sendMessage({
    type: 'stroke_preview',
    itemId: randomUUID(),
    color: INK_COLORS.blue,
    width: 3,
    startIndex: 0,
    points: range(260, 352, 2).map(x => [x, 535 + 5 * Math.sin(x / 4), 0.5]),
  });
  await captureScreenshot(phone, 'presence-cursors');

  priya.sendMessage({ type: 'present_start' });
  await phone.getButton(t('presence:follow')).waitFor();
  await captureScreenshot(phone, 'presence-invitation');
  await phone.tapButton(t('presence:people.button', { count: 5 }));
  await captureScreenshot(phone, 'presence-people');
  await phone.tapButton(t('common:done'));
  await phone.tapButton(t('presence:present'));
  await captureScreenshot(phone, 'presence-already-presenting');
  await phone.tapButton(t('presence:people.button', { count: 5 }));
  await phone.tapButton(
    t('presence:people.followPerson', { name: TEST_ACCOUNTS.editor.displayName }),
  );
  const laserMessage = buildLaserMessage();
  const stopLaser = repeatMessage(priya, () => laserMessage);
  await captureScreenshot(phone, 'presence-following');
  stopLaser();
  await phone.tapButton(t('presence:stop'));
  await captureScreenshot(phone, 'presence-resume');

  await phone.tapButton(t('presence:invitation.resume'));
  priya.sendMessage({ type: 'present_stop' });
  await phone.getButton(t('presence:present')).waitFor();
  await captureScreenshot(phone, 'presence-presentation-ended');
  await phone.tapButton(t('presence:present'));
  const { presenter } = await priya.waitForMessage('presenter_changed', 2);
  for (const client of [priya, jonas, leo]) {
    client.sendMessage({ type: 'follow', connectionId: presenter?.connectionId ?? null });
  }
  await phone.tapButton('Actions');
  await phone.tapButton(t('presence:frames.reorder'));
  await captureScreenshot(phone, 'presence-frame-order');
  await phone.tapButton(t('common:done'));
  await phone.tapButton(t('presence:presenting.laser'));
  await phone.touchscreen.pressFingers([{ x: 60, y: 330 }]);
  await phone.touchscreen.moveFingers([{ x: 170, y: 270 }]);
  await captureScreenshot(phone, 'presence-presenting');
  await phone.touchscreen.releaseFingers();
  await phone.page.setViewportSize({ width: 740, height: 360 });
  await captureScreenshot(phone, 'presence-presenting-landscape');
});

test('presenting without frames, and offline', async ({ openPhone, server }) => {
  const { project } = await server.seedProject({ name: 'Quick sketch' });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  await phone.openProject(project.name);
  await phone.getButton(t('presence:people.button', { count: 1 })).waitFor();
  await phone.tapButton(t('presence:present'));
  await captureScreenshot(phone, 'presence-no-frames');

  await phone.setAirplaneMode(true);
  await captureScreenshot(phone, 'presence-reconnecting');
  await phone.tapButton(t('presence:stop'));
  await phone.tapButton(t('presence:people.offlineButton'));
  await captureScreenshot(phone, 'presence-people-offline');
  await phone.tapButton(t('common:done'));
  await phone.tapButton(t('presence:present'));
  await captureScreenshot(phone, 'presence-present-offline');
});
