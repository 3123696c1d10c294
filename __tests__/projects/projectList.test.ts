import { fireEvent, screen } from '@testing-library/react-native';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { enterText, pressButton, renderApp, renderSignedInApp } from '../support/renderApp';
import {
  createUnsyncedProject,
  getListedNames,
  pullToRefresh,
  selectOption,
  setNetworkConnected,
} from './projectSteps';

const LIST_REQUEST = { method: 'GET', path: '/projects' };

let server;

beforeEach(async () => {
  server = await startStandInServer();
});

afterEach(() => server.close());

async function renderTwoProjects() {
  await server.seedProject({ name: 'Café menu', updatedAt: '2026-01-01T09:00:00.000Z' });
  await server.seedProject({
    name: 'Roadmap',
    owner: TEST_ACCOUNTS.new,
    members: [{ user: TEST_ACCOUNTS.owner, role: 'editor' }],
  });
  const platform = await renderSignedInApp(server, TEST_ACCOUNTS.owner);
  await screen.findByText('Roadmap');
  return platform;
}

test('shows a skeleton until the first list arrives', async () => {
  server.faults.addRule({ kind: 'delay', ...LIST_REQUEST });

  await renderSignedInApp(server, TEST_ACCOUNTS.owner);

  expect(screen.getByRole('progressbar', { name: 'Loading projects' })).toBeOnTheScreen();
});

test('loads the list on "Try again" after the first request failed', async () => {
  server.faults.addRule({ kind: 'fail', status: 500, ...LIST_REQUEST });
  await renderSignedInApp(server, TEST_ACCOUNTS.owner);
  await screen.findByText('Couldn’t load your projects');

  server.faults.clearRules();
  await pressButton('Try again');

  expect(await screen.findByText('No projects yet.')).toBeOnTheScreen();
});

test('labels a row with its name, owner and edited time', async () => {
  await renderTwoProjects();

  expect(screen.getByLabelText('Roadmap, Sam Rivera, Edited just now')).toBeOnTheScreen();
});

test('filters the rows by the search text', async () => {
  await renderTwoProjects();

  await enterText('Search projects', 'CAFE');

  expect(getListedNames()).toEqual(['Café menu']);
});

test('offers to clear a search without results', async () => {
  await renderTwoProjects();
  await enterText('Search projects', 'budget');

  await pressButton('Clear search');

  expect(getListedNames()).toEqual(['Roadmap', 'Café menu']);
});

test('restores the sort order after a restart', async () => {
  const platform = await renderTwoProjects();
  await pressButton('Sort by: Edited');
  await selectOption('Name');

  screen.unmount();
  renderApp(platform);
  await screen.findByText('Roadmap');

  expect(getListedNames()).toEqual(['Café menu', 'Roadmap']);
});

test('lists a project from another device after pull-to-refresh', async () => {
  await renderTwoProjects();
  await server.seedProject({ name: 'Budget' });

  await pullToRefresh();

  expect(getListedNames()).toContain('Budget');
});

test('keeps the rows below a banner when the server is unreachable', async () => {
  await renderTwoProjects();
  server.faults.addRule({ kind: 'dropRequest' });

  await pullToRefresh();
  await screen.findByText('Can’t reach the server. Edits will sync later.');

  expect(getListedNames()).toEqual(['Roadmap', 'Café menu']);
});

test('does not call a server with an unsupported version unreachable', async () => {
  const platform = await renderTwoProjects();
  server.faults.addRule({ kind: 'overrideCapabilities', overrides: { apiVersion: '2.0.0' } });
  setNetworkConnected(platform, false);
  setNetworkConnected(platform, true);
  await screen.findByText('Server version not supported');

  await pullToRefresh();

  expect(screen.queryByText(/reach the server/)).not.toBeOnTheScreen();
});

test('shows the offline banner without a network', async () => {
  setNetworkConnected(await renderTwoProjects(), false);

  expect(screen.getByText('You’re offline. Edits will sync later.')).toBeOnTheScreen();
});

test('explains why an uncached project does not open offline', async () => {
  setNetworkConnected(await renderTwoProjects(), false);

  fireEvent.press(screen.getByText('Roadmap'));

  expect(screen.getByText(/isn’t on this phone yet/)).toBeOnTheScreen();
});

test('replaces the Unsynced badge with Cached when the queue is flushed', async () => {
  await renderSignedInApp(server, TEST_ACCOUNTS.owner);
  await createUnsyncedProject(server, 'Sprint map');

  server.faults.clearRules();

  expect(await screen.findByText('Cached')).toBeOnTheScreen();
});

test('mounts only the first rows of 2,000 projects', async () => {
  await Promise.all(Array.from({ length: 2_000 }, () => server.seedProject()));

  await renderSignedInApp(server, TEST_ACCOUNTS.owner);
  await screen.findByLabelText('Search projects');

  expect(getListedNames().length).toBeLessThan(50);
});
