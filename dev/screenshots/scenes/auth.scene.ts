import { test } from '../../../e2e/support/fixtures';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

test.use({ serverOptions: { hasSingleSignOn: true } });

test('Sign-in', async ({ openPhone, server }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.tapButton(t('connection:setup.connect'));
  await phone.getText(t('auth:signIn.title')).waitFor();
  await captureScreenshot(phone, 'sign-in');

  await phone.tapButton(t('auth:signIn.submit'));
  await captureScreenshot(phone, 'sign-in-missing-fields');

  server.faults.addRule({ kind: 'fail', status: 429, path: '/login', count: 1 });
  await phone.getField(t('auth:signIn.emailLabel')).fill(TEST_ACCOUNTS.new.email);
  await phone.getField(t('auth:signIn.passwordLabel')).fill(TEST_PASSWORD);
  await phone.tapButton(t('auth:signIn.submit'));
  await phone.getText(t('auth:failures.rateLimited')).waitFor();
  await captureScreenshot(phone, 'sign-in-rate-limited');

  await phone.tapButton(t('auth:signIn.submit'));
  await phone.getText(t('projects:empty.title')).waitFor();
  await phone.setAirplaneMode(true);
  await phone.page.getByRole('alert').waitFor();
  await server.faults.endSessions(TEST_ACCOUNTS.new.id);
  await phone.setAirplaneMode(false);
  await phone.getText(t('auth:signIn.sessionExpired')).waitFor();
  await captureScreenshot(phone, 'sign-in-session-ended');
});

test('single sign-on', async ({ openPhone, server }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.tapButton(t('connection:setup.connect'));
  const releaseResponse = server.faults.addRule({ kind: 'delay', path: '/sso' });
  await phone.tapButton(t('auth:singleSignOn.action'));
  await captureScreenshot(phone, 'single-sign-on-loading');

  releaseResponse();
  await phone.getText(t('auth:singleSignOn.opening')).waitFor({ state: 'hidden' });
  await captureScreenshot(phone, 'single-sign-on');

  await phone.page.frameLocator('iframe').getByRole('button', { name: 'Decline' }).tap();
  await phone.getText(t('auth:singleSignOn.declinedTitle')).waitFor();
  await captureScreenshot(phone, 'single-sign-on-declined');

  server.faults.addRule({ kind: 'dropRequest', path: '/sso' });
  await phone.tapButton(t('common:tryAgain'));
  await phone.getText(t('auth:singleSignOn.failedTitle')).waitFor();
  await captureScreenshot(phone, 'single-sign-on-failed');
});
