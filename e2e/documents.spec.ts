import { expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import {
  LANDSCAPE_PAGE,
  PORTRAIT_PAGE,
  buildEncryptedPdf,
  buildPdf,
} from '../__tests__/documents/fixtures/pdfFiles';
import { seedDocument } from '../__tests__/documents/seedDocument';
import { TEST_ACCOUNTS } from '../dev/server/testAccounts';
import { insertFile, tapCanvasCenter } from './support/documentSteps';
import { test } from './support/fixtures';

test('acceptance check 9: Oversized document', async ({ server, openPhone }, testInfo) => {
  const { project } = await server.seedProject();
  const filePath = testInfo.outputPath('Scan.pdf');
  await writeFile(filePath, Buffer.concat([await buildPdf()], 60 * 1024 * 1024));
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(project.name);

  await insertFile(phone, filePath);

  await expect(phone.getText('This file is 60 MB. The limit is 50 MB.')).toBeVisible();
  expect(server.requests.filter(({ path }) => path.includes('/assets'))).toEqual([]);
});

test('a viewer pages through a PDF that someone else inserts', async ({ server, openPhone }) => {
  const { project } = await server.seedProject();
  const [owner, viewer] = await Promise.all([
    openPhone(TEST_ACCOUNTS.owner),
    openPhone(TEST_ACCOUNTS.viewer),
  ]);
  await Promise.all([owner.openProject(project.name), viewer.openProject(project.name)]);

  await insertFile(owner, {
    name: '计划.PDF',
    buffer: await buildPdf([PORTRAIT_PAGE, LANDSCAPE_PAGE]),
  });
  await viewer.getCanvasText(/^2 pages/).waitFor();
  await tapCanvasCenter(viewer);
  await viewer.tapButton('Next page');

  await expect(viewer.getText('Page 2 of 2')).toBeVisible();
});

test('Retry uploads a failed document after a restart', async ({ server, openPhone }) => {
  const { project } = await server.seedProject();
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(project.name);
  server.faults.addRule({ kind: 'fail', status: 503, path: '/assets', count: 1 });
  await insertFile(phone, { name: 'Plan.pdf', buffer: await buildPdf() });
  await phone.getButton('Retry').waitFor();
  await phone.waitUntilSynced();

  await phone.restartApp();
  await phone.openProject(project.name);
  await phone.tapButton('Retry');

  await expect(phone.getCanvasText(/^1 page/)).toBeVisible();
});

test('a stroke lies above a page that was added to the board', async ({ server, openPhone }) => {
  const { project } = await seedDocument(server, 'Plan.pdf', await buildPdf());
  const phone = await openPhone(TEST_ACCOUNTS.editor);
  await phone.openProject(project.name);
  await tapCanvasCenter(phone);

  await phone.tapButton('Add page to board');
  await phone.tapButton('Pen');
  await phone.touchscreen.dragFinger({ x: 120, y: 300 }, { x: 260, y: 340 });

  const listItems = () => server.listLiveItems(project.id);
  await expect.poll(listItems).toMatchObject([
    { z: 0, type: 'document' },
    { z: 1, content: { pageNumber: 1 }, style: { locked: true } },
    { z: 2, type: 'stroke' },
  ]);
});

test('a password-protected PDF opens with its password', async ({ server, openPhone }) => {
  const { project } = await seedDocument(server, 'Pay.pdf', await buildEncryptedPdf('1234'));
  const phone = await openPhone(TEST_ACCOUNTS.owner);
  await phone.openProject(project.name);
  await tapCanvasCenter(phone);

  await phone.getField('Password').fill('1234');
  await phone.tapButton('Unlock');

  await expect(phone.getText('Page 1 of 1')).toBeVisible();
});
