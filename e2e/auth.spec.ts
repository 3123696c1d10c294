import { expect } from '@playwright/test';
import { PROVIDER_ONLY_LOGINS, TEST_ACCOUNTS, TEST_PASSWORD } from '../dev/server/testAccounts';
import { test } from './support/fixtures';
import type { Phone } from './support/Phone';

test('syncs an offline edit after the session ended and the user signed in again', async ({
  openPhone,
  server,
}) => {
  const { project } = await server.seedProject();
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(project.name);
  await phone.setAirplaneMode(true);
  await phone.tapButton('Pen');
  await phone.touchscreen.dragFinger({ x: 100, y: 300 }, { x: 250, y: 350 });
  await server.faults.endSessions(TEST_ACCOUNTS.owner.id);
  await phone.setAirplaneMode(false);

  await expect(phone.getText(/Your session has ended/)).toBeVisible();
  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.getField('Password').press('Enter');

  await expect.poll(() => server.listLiveItems(project.id)).toHaveLength(1);
});

test.describe('single sign-on', () => {
  test.use({ serverOptions: { hasSingleSignOn: true } });

  async function submitProviderForm(phone: Phone, email: string, buttonName: string) {
    await phone.tapButton('Connect');
    await phone.tapButton('Use single sign-on');
    const providerPage = phone.page.frameLocator('iframe');
    await providerPage.getByLabel('Email').fill(email);
    await providerPage.getByLabel('Password').fill(TEST_PASSWORD);
    await providerPage.getByRole('button', { name: buttonName }).tap();
  }

  test('exchanges the code once and opens Projects', async ({ openPhone, server }) => {
    const { project } = await server.seedProject();
    const phone = await openPhone();

    await submitProviderForm(phone, TEST_ACCOUNTS.owner.email, 'Continue');

    await expect(phone.getText(project.name)).toBeVisible();
    expect(server.requests.filter(request => request.path.endsWith('/sso/token'))).toHaveLength(1);
  });

  test('returns to Sign-in after the user declines', async ({ openPhone }) => {
    const phone = await openPhone();
    await submitProviderForm(phone, TEST_ACCOUNTS.owner.email, 'Decline');
    await expect(phone.getText('Sign-in cancelled')).toBeVisible();

    await phone.tapButton('Cancel');

    await expect(phone.getText('Sign in to Inkhall')).toBeVisible();
  });

  test('tells a person without an account to ask the administrator', async ({ openPhone }) => {
    const phone = await openPhone();

    await submitProviderForm(phone, PROVIDER_ONLY_LOGINS.guest.email, 'Continue');

    await expect(phone.getText(/You don’t have an active account/)).toBeVisible();
  });
});
