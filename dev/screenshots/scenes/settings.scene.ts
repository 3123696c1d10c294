import { MAX_FEEDBACK_LENGTH } from '@inkhall/core/protocol/limits';
import { openNewProjectSheet, selectOption } from '../../../e2e/support/projectSteps';
import { test } from '../../../e2e/support/fixtures';
import type { Phone } from '../../../e2e/support/Phone';
import { TEST_ACCOUNTS } from '../../server/testAccounts';
import { captureScreenshot } from '../captureScreenshot';

const FEEDBACK_TEXT =
  'We ran our whole retrospective from phones this week. A timer that everyone can see would help us.\n\n';

function openSettings({ page, t }: Phone): Promise<void> {
  return page.getByRole('tab', { name: t('tabs.settings') }).tap();
}

/** Captures the sheet or dialog that the row `rowLabel` opens, and cancels it. */
async function captureModal(phone: Phone, rowLabel: string, name: string): Promise<void> {
  await phone.tapButton(rowLabel);
  await captureScreenshot(phone, name);
  await phone.tapButton(phone.t('cancel'));
}

test('settings', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  await openSettings(phone);
  await captureScreenshot(phone, 'settings');
  await captureModal(phone, t('settings:appearance.label'), 'settings-appearance');
  await captureModal(phone, t('settings:language'), 'settings-language');
  await captureModal(phone, t('settings:cache.label'), 'settings-clear-cache');
  await captureModal(phone, t('settings:signOut.label'), 'settings-sign-out');

  await phone.tapButton(t('settings:licences.title'));
  await captureScreenshot(phone, 'settings-licences');
  await phone.tapButton('axios');
  await captureScreenshot(phone, 'settings-licence-text');
});

test('sign out with unsynced edits', async ({ openPhone, server }) => {
  server.faults.addRule({ kind: 'delay', path: '/ops' });
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  await openNewProjectSheet(phone);
  await phone.getField(t('projects:name.label')).fill('Sprint map');
  await selectOption(phone, t('projects:templates.kanban.name'));
  await phone.tapButton(t('projects:create.submit'));
  await phone.tapButton(t('back'));
  await captureScreenshot(phone, 'projects-unsynced');

  await openSettings(phone);
  await captureModal(phone, t('settings:signOut.label'), 'settings-sign-out-unsynced');
});

test('feedback', async ({ openPhone }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const { t } = phone;
  const field = phone.getField(t('settings:feedback.label'));
  await openSettings(phone);
  await phone.tapButton(t('settings:feedback.title'));
  await captureScreenshot(phone, 'feedback-empty');
  await field.fill(''.padEnd(MAX_FEEDBACK_LENGTH + 1, FEEDBACK_TEXT));
  await phone.page.getByRole('switch').tap();
  await captureScreenshot(phone, 'feedback-too-long');

  await field.fill(FEEDBACK_TEXT);
  await phone.tapButton(t('back'));
  await captureScreenshot(phone, 'feedback-discard');
  await phone.tapButton(t('settings:feedback.keepWriting'));

  await phone.setAirplaneMode(true);
  await phone.tapButton(t('settings:feedback.send'));
  await phone.getText(t('settings:feedback.failed.unreachable')).waitFor();
  await captureScreenshot(phone, 'feedback-failed');

  await phone.setAirplaneMode(false);
  await phone.tapButton(t('settings:feedback.send'));
  await phone.getText(t('settings:feedback.sent')).waitFor();
  await captureScreenshot(phone, 'feedback-sent');
});
