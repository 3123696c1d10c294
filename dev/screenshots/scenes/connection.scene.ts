import { test } from '../../../e2e/support/fixtures';
import { TEST_ACCOUNTS } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

test('Server setup', async ({ openPhone, server }) => {
  const phone = await openPhone();
  const { t } = phone;
  const addressField = phone.getField(t('connection:setup.addressLabel'));

  await addressField.fill('https://boards.example.com');
  await addressField.blur();
  await captureScreenshot(phone, 'server-setup');

  await addressField.fill(server.baseUrl.replace('https:', 'http:'));
  await phone.tapButton(t('connection:setup.connect'));
  await captureScreenshot(phone, 'server-setup-not-https');

  const releaseResponse = server.faults.addRule({ kind: 'delay' });
  server.faults.addRule({ kind: 'dropResponse' });
  await addressField.fill(server.baseUrl);
  await phone.tapButton(t('connection:setup.connect'));
  await captureScreenshot(phone, 'server-setup-connecting');

  releaseResponse();
  await phone.getText(t('connection:failures.unreachable')).waitFor();
  await captureScreenshot(phone, 'server-setup-unreachable');
});

test('blocked server', async ({ openPhone, server }) => {
  const phone = await openPhone(TEST_ACCOUNTS.new);
  const { t } = phone;

  server.faults.addRule({ kind: 'overrideCapabilities', overrides: { apiVersion: '2.0' } });
  await phone.restartApp();
  await phone.getText(t('connection:failures.unsupportedVersion')).waitFor();
  await captureScreenshot(phone, 'server-version-unsupported');

  await server.faults.rotateKey();
  await phone.restartApp();
  await phone.getText(t('connection:identity.title')).waitFor();
  await captureScreenshot(phone, 'server-identity-changed');

  await phone.tapButton(t('common:tryAgain'));
  await phone.getText(t('connection:identity.stillChanged')).waitFor();
  await captureScreenshot(phone, 'server-identity-still-changed');

  await phone.tapButton(t('connection:changeServer.action'));
  await phone.getText(t('connection:changeServer.title')).waitFor();
  await captureScreenshot(phone, 'change-server-confirmation');
});
