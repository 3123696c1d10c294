import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('acceptance check 1: Non-https address', async ({ openPhone, server }) => {
  const phone = await openPhone();
  await phone.getField('Server address').fill(server.baseUrl.replace('https:', 'http:'));
  const requestedUrls: string[] = [];
  phone.page.on('request', request => {
    if (request.resourceType() !== 'font') {
      requestedUrls.push(request.url());
    }
  });

  await phone.tapButton('Connect');

  await expect(phone.getText('Secure (https) address required')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});

test('acceptance check 11: Changed server identity', async ({ openPhone, server }) => {
  await server.seedProject({ name: 'Launch plan' });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await expect(phone.getText('Launch plan')).toBeVisible();
  await server.faults.rotateKey();
  const requestCount = server.requests.length;

  await phone.restartApp();

  await expect(phone.getText('Server identity changed')).toBeVisible();
  await expect(phone.getText('Launch plan')).toBeHidden();
  expect(server.requests).toHaveLength(requestCount);
});

test('syncs an offline edit after the user trusts a new key', async ({ openPhone, server }) => {
  const { project } = await server.seedProject();
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(project.name);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Pen');
  await phone.touchscreen.dragFinger({ x: 100, y: 300 }, { x: 250, y: 350 });
  await server.faults.rotateKey();
  await phone.setAirplaneMode(false);

  await phone.tapButton('Change server');
  await expect(phone.getText(/1 unsynced edit stays on this phone/)).toBeVisible();
  await phone.tapButton('Forget key');
  await phone.signIn(TEST_ACCOUNTS.owner);

  await expect.poll(() => server.listLiveItems(project.id)).toHaveLength(1);
});
