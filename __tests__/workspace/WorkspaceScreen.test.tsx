import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { buildNote } from '../support/factories';
import { pressButton, renderSignedInApp } from '../support/renderApp';

let server;

beforeEach(async () => {
  server = await startStandInServer();
  await server.seedProject({ name: 'Retro', items: [buildNote({ content: { text: 'Ship it' } })] });
});

afterEach(() => server.close());

async function openWorkspace(user = TEST_ACCOUNTS.owner) {
  const platform = await renderSignedInApp(server, user);
  fireEvent.press(await screen.findByText('Retro'));
  await screen.findByText('Synced');
  return platform;
}

async function chooseMenuAction(name) {
  await pressButton('More');
  await pressButton(name);
}

test('opens an uncached project when the network returns', async () => {
  const platform = await renderSignedInApp(server, TEST_ACCOUNTS.owner);
  const removeFault = server.faults.addRule({ kind: 'dropRequest', path: '/items' });
  fireEvent.press(await screen.findByText('Retro'));
  await screen.findByText('Not on this phone yet');

  act(() => platform.setNetworkConnected(false));
  removeFault();
  act(() => platform.setNetworkConnected(true));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('offers a viewer no export', async () => {
  await openWorkspace(TEST_ACCOUNTS.viewer);

  await pressButton('More');

  await screen.findByRole('button', { name: 'Find and outline' });
  expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
});

test('shares the notes as Markdown while offline', async () => {
  const platform = await openWorkspace();
  act(() => platform.setNetworkConnected(false));

  await chooseMenuAction('Export');
  await pressButton('List by frame');

  await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));
  expect(readFileSync(platform.sharedFiles[0].path, 'utf8')).toBe('# Retro\n\n- Ship it\n');
});

test('hides the board exports when the server has no exports feature', async () => {
  server.faults.addRule({ kind: 'noFeatures' });
  await openWorkspace();

  await chooseMenuAction('Export');

  await screen.findByRole('button', { name: 'Spreadsheet' });
  expect(screen.queryByRole('button', { name: 'Image of the board' })).toBeNull();
});

test('explains an export that the server refuses as too large', async () => {
  server.faults.addRule({ kind: 'fail', status: 413, path: '/export' });
  await openWorkspace();

  await chooseMenuAction('Export');
  await pressButton('Image of the board');

  expect(await screen.findByText(/too large for that format/)).toBeOnTheScreen();
});

test('shares no export that finishes while its cancelled sheet closes', async () => {
  const platform = await openWorkspace();
  await chooseMenuAction('Export');
  const { moveFile } = platform.fileStorage;
  jest.spyOn(platform.fileStorage, 'moveFile').mockImplementation(async (sourcePath, path) => {
    await moveFile(sourcePath, path);
    if (path.endsWith('.md')) {
      await pressButton('Cancel');
    }
  });

  await pressButton('List by frame');

  await waitFor(() => expect(screen.queryAllByText('Cancel').length).toBe(0));
  expect(platform.sharedFiles).toEqual([]);
});
