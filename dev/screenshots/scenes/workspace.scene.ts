import { test } from '../../../e2e/support/fixtures';
import { TEST_ACCOUNTS } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

test.use({ serverOptions: { hasSampleProjects: true } });

test('overflow menu, find and export', async ({ openPhone, server }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  await phone.openProject('Sprint 24 retro');
  await captureScreenshot(phone, 'workspace');

  await phone.tapButton(t('workspace:menu.open'));
  await captureScreenshot(phone, 'workspace-menu');

  await phone.tapButton(t('workspace:find.title'));
  await phone.getField(t('workspace:find.search')).waitFor();
  await captureScreenshot(phone, 'workspace-find');
  await phone.getField(t('workspace:find.search')).fill('zebra');
  await captureScreenshot(phone, 'workspace-find-no-results');
  await phone.tapButton(t('common:done'));

  await phone.tapButton(t('workspace:menu.open'));
  await phone.tapButton(t('workspace:export.title'));
  await phone.getButton(t('workspace:export.boardImage')).waitFor();
  await captureScreenshot(phone, 'workspace-export');
  await phone.tapButton(t('workspace:export.frameImage'));
  await captureScreenshot(phone, 'workspace-export-frames');
  await phone.tapButton(t('workspace:export.allFormats'));

  server.faults.addRule({ kind: 'fail', status: 503, path: '/export', count: 1 });
  await phone.tapButton(t('workspace:export.boardImage'));
  await phone.getText(t('workspace:export.errors.server')).waitFor();
  await captureScreenshot(phone, 'workspace-export-failed');

  server.faults.addRule({ kind: 'delay', path: '/export' });
  await phone.tapButton(t('workspace:export.boardImage'));
  await captureScreenshot(phone, 'workspace-export-running');
});

test('project that is not cached', async ({ openPhone, server }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  server.faults.addRule({ kind: 'delay', path: '/items' });
  await phone.getText('Sprint 24 retro').tap();
  await captureScreenshot(phone, 'workspace-loading');

  await phone.setAirplaneMode(true);
  server.faults.dropConnections();
  await phone.getText(t('workspace:load.unavailableTitle')).waitFor();
  await captureScreenshot(phone, 'workspace-uncached-offline');
});
