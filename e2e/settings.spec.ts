import { expect } from '@playwright/test';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test } from './support/fixtures';

test('acceptance check 12: Send feedback', async ({ openPhone, server }) => {
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  const field = phone.getField('What could be better?');
  await phone.page.getByRole('tab', { name: 'Settings' }).tap();
  await phone.tapButton('Send feedback');

  await field.fill('a'.repeat(2_001));
  await expect(phone.getButton('Send')).toBeDisabled();
  await field.press('Backspace');
  await phone.tapButton('Send');

  await expect(phone.getText('Feedback sent. Thank you.')).toBeVisible();
  expect(await server.store.feedback.listRecent(2)).toMatchObject([{ text: 'a'.repeat(2_000) }]);
});
