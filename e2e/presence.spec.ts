import { expect } from '@playwright/test';
import { buildFrame, buildNote } from '../__tests__/support/factories';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { test as baseTest } from './support/fixtures';
import { addNote } from './support/noteSteps';
import type { Phone } from './support/Phone';

const { owner, editor } = TEST_ACCOUNTS;
const PROJECT_NAME = 'Kick-off';

const test = baseTest.extend<{ phones: [Phone, Phone] }>({
  async phones({ server, openPhone }, provideFixture) {
    await server.seedProject({
      name: PROJECT_NAME,
      items: [
        buildFrame({ x: 0, content: { title: 'Goals', presentationIndex: 0 } }),
        buildNote({ x: 150, y: 150, content: { text: 'Ship' } }),
        buildFrame({ x: 600, content: { title: 'Risks', presentationIndex: 1 } }),
        buildNote({ x: 750, y: 150, content: { text: 'Scope' } }),
      ],
    });
    const phones = await Promise.all([openPhone(owner), openPhone(editor)]);
    await Promise.all(phones.map(phone => phone.openProject(PROJECT_NAME)));
    await Promise.all(phones.map(phone => phone.getButton('People, 2 here now').waitFor()));
    await provideFixture(phones);
  },
});

test('acceptance check 5: Live collaboration', async ({ phones: [author, observer] }) => {
  await author.touchscreen.dragFinger({ x: 120, y: 220 }, { x: 140, y: 230 });
  await expect(observer.page.getByTestId('cursor').getByText(owner.displayName)).toBeInViewport();

  await addNote(author, { x: 200, y: 250 }, 'Hello');

  await expect(observer.getCanvasText('Hello')).toBeVisible();
});

test('acceptance check 6: Follow a presenter', async ({ phones: [presenter, follower] }) => {
  await presenter.tapButton('Present');
  await follower.tapButton('Follow');
  await expect(presenter.getText('1 person following')).toBeVisible();
  await expect(follower.getCanvasText('Scope')).not.toBeInViewport();

  await presenter.tapButton('Next');
  await expect(follower.getCanvasText('Scope')).toBeInViewport();
  await expect(follower.getCanvasText('Ship')).not.toBeInViewport();

  await follower.touchscreen.pinchFingers({ x: 195, y: 400 }, 1.5);
  await expect(follower.getText(`Following ${owner.displayName}`)).toBeHidden();
  await expect(presenter.getText('No one is following yet')).toBeVisible();
});

test('acceptance check 7: Second presenter refused', async ({
  phones: [presenter, otherPhone],
}) => {
  await presenter.tapButton('Present');
  await presenter.getText('Presenting').waitFor();

  await otherPhone.tapButton('Present');

  await expect(otherPhone.getText(`${owner.displayName} is already presenting`)).toBeVisible();
});

test('a stroke shows on the other phone while it is drawn, and then as a saved item', async ({
  phones: [author, observer],
}) => {
  const preview = observer.page.getByTestId('stroke-preview').locator('path');
  await author.tapButton('Pen');

  await author.touchscreen.pressFingers([{ x: 100, y: 200 }]);
  await author.touchscreen.moveFingers([{ x: 180, y: 260 }]);
  await expect(preview).toBeVisible();
  const color = await preview.getAttribute('stroke');
  await author.touchscreen.releaseFingers();

  await expect(preview).toBeHidden();
  await expect(
    observer.page.getByTestId('canvas').locator(`path[stroke="${color}"]`).first(),
  ).toBeVisible();
});
