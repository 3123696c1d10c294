import { fireEvent, screen } from '@testing-library/react-native';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { enterText, pressButton, renderSignedInApp } from '../support/renderApp';
import {
  createUnsyncedProject,
  getListedNames,
  openNewProjectSheet,
  openProjectMenu,
  pressDialogButton,
  setNetworkConnected,
  submitNewProject,
} from './projectSteps';

let server;

beforeEach(async () => {
  server = await startStandInServer();
});

afterEach(() => server.close());

describe('creating a project', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderSignedInApp(server, TEST_ACCOUNTS.new);
  });

  test('sends the items of the chosen template', async () => {
    await submitNewProject('Sprint map', 'Kanban');
    await screen.findByText('Synced');

    expect(await server.store.projects.listAll()).toMatchObject([
      { name: 'Sprint map', revision: 9 },
    ]);
  });

  test('accepts a name of 80 code points between spaces', async () => {
    const name = '🎨'.repeat(80);

    await submitNewProject(` ${name} `);
    await screen.findByText('Synced');

    expect(await server.store.projects.listAll()).toMatchObject([{ name }]);
  });

  test.each([
    ['Enter a name', '   '],
    ['Use 80 characters or fewer', 'x'.repeat(81)],
  ])('refuses an invalid name with "%s"', async (expectedMessage, name) => {
    await submitNewProject(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('creates one project when a retry follows a lost response', async () => {
    server.faults.addRule({ kind: 'dropResponse', method: 'POST', count: 1 });
    await submitNewProject('Sprint map');
    await screen.findByText(/Can’t reach the server/);

    await pressButton('Create project');
    await screen.findByText('Synced');

    expect(await server.store.projects.listAll()).toHaveLength(1);
  });

  test('reopens a dismissed sheet with the typed name', async () => {
    await openNewProjectSheet();
    await enterText('Name', 'Sprint map');

    fireEvent(screen.getByLabelText('Name'), 'requestClose');
    await openNewProjectSheet();

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sprint map');
  });

  test('says that it needs a connection', async () => {
    setNetworkConnected(platform, false);

    await openNewProjectSheet();

    expect(await screen.findByText('Creating a project needs a connection.')).toBeOnTheScreen();
  });
});

describe('the long-press menu', () => {
  async function renderProjectMenu(user = TEST_ACCOUNTS.owner) {
    await server.seedProject({ name: 'Roadmap' });
    const platform = await renderSignedInApp(server, user);
    await openProjectMenu('Roadmap');
    return platform;
  }

  async function submitRename(name) {
    await pressButton('Rename');
    await enterText('Name', name);
    await pressButton('Save');
  }

  test('renames the project', async () => {
    await renderProjectMenu();

    await submitRename('Roadmap 2028');
    await screen.findByText('Roadmap 2028');

    expect(await server.store.projects.listAll()).toMatchObject([{ name: 'Roadmap 2028' }]);
  });

  test('keeps the typed name when renaming fails', async () => {
    server.faults.addRule({ kind: 'fail', status: 500, method: 'PATCH' });
    await renderProjectMenu();

    await submitRename('Roadmap 2028');
    await screen.findByText(/The server had a problem/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roadmap 2028');
  });

  test('deletes the project after a confirmation', async () => {
    await renderProjectMenu();

    await pressButton('Delete');
    await pressDialogButton('Delete this project?', 'Delete');
    await screen.findByText('No projects yet.');

    expect(await server.store.projects.listAll()).toMatchObject([{ deleted: true }]);
  });

  test('keeps the row when deleting fails', async () => {
    server.faults.addRule({ kind: 'fail', status: 500, method: 'DELETE' });
    await renderProjectMenu();

    await pressButton('Delete');
    await pressDialogButton('Delete this project?', 'Delete');
    await screen.findByText(/The server had a problem/);

    expect(getListedNames()).toEqual(['Roadmap']);
  });

  test('completes a deletion whose first response was lost', async () => {
    server.faults.addRule({ kind: 'dropResponse', method: 'DELETE', count: 1 });
    await renderProjectMenu();
    await pressButton('Delete');
    await pressDialogButton('Delete this project?', 'Delete');
    await screen.findByText(/Can’t reach the server/);

    await pressDialogButton('Delete this project?', 'Delete');

    expect(await screen.findByText('Project deleted')).toBeOnTheScreen();
  });

  test('counts the unsynced edits that a deletion would discard', async () => {
    await renderSignedInApp(server, TEST_ACCOUNTS.owner);
    await createUnsyncedProject(server, 'Sprint map');

    await openProjectMenu('Sprint map');
    await pressButton('Delete');

    expect(await screen.findByText(/9 unsynced edits will be lost/)).toBeOnTheScreen();
  });

  test.each([
    ['Rename', 'Renaming a project needs a connection.'],
    ['Share', 'Sharing a project needs a connection.'],
    ['Delete', 'Deleting a project needs a connection.'],
  ])('says that %s needs a connection', async (actionLabel, expectedMessage) => {
    setNetworkConnected(await renderProjectMenu(), false);

    await pressButton(actionLabel);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('offers an editor none of the owner’s actions', async () => {
    await renderProjectMenu(TEST_ACCOUNTS.editor);

    expect(screen.queryAllByRole('button', { name: /^(Rename|Share|Delete)$/ })).toEqual([]);
  });

  test('omits Share on a server without the members feature', async () => {
    server.faults.addRule({ kind: 'noFeatures' });

    await renderProjectMenu();

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});
