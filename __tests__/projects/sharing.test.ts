import { screen, waitFor } from '@testing-library/react-native';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS } from '../../dev/server/testAccounts';
import { enterText, pressButton, renderSignedInApp } from '../support/renderApp';
import { openProjectMenu, pressDialogButton, selectOption } from './projectSteps';

let server;
let project;

beforeEach(async () => {
  server = await startStandInServer();
  ({ project } = await server.seedProject({ name: 'Roadmap' }));
});

afterEach(() => server.close());

async function renderShareSheet(user = TEST_ACCOUNTS.owner) {
  await renderSignedInApp(server, user);
  await openProjectMenu('Roadmap');
  await pressButton(user === TEST_ACCOUNTS.owner ? 'Share' : 'Members');
  await screen.findByText('Members · 3');
}

async function submitEmails(text) {
  await enterText('Add by email', text);
  await pressButton('Add to project');
}

async function getStoredRole(user) {
  return (await server.store.projects.findForMember(project.id, user.id))?.role;
}

test('adds a person with the chosen role', async () => {
  await renderShareSheet();
  await pressButton('Role: Editor');
  await selectOption('Viewer');

  await submitEmails(' New@Example.com ');
  await screen.findByText('Members · 4');

  expect(await getStoredRole(TEST_ACCOUNTS.new)).toBe('viewer');
});

test('names the address that has no account among several', async () => {
  await renderShareSheet();

  await submitEmails('new@example.com, nobody@example.com, leo@example.com');

  expect(await screen.findByText(/^nobody@example.com has no account/)).toBeOnTheScreen();
});

test('names text that is not an address', async () => {
  await renderShareSheet();

  await submitEmails('sam.rivera');

  expect(screen.getByText('“sam.rivera” isn’t an email address')).toBeOnTheScreen();
});

test('does not promote a viewer whose address is in a pasted list', async () => {
  await renderShareSheet();

  await submitEmails('viewer@example.com; new@example.com');
  await screen.findByText('1 person added');

  expect(await getStoredRole(TEST_ACCOUNTS.viewer)).toBe('viewer');
});

test('changes the role of a member', async () => {
  await renderShareSheet();

  await pressButton('Priya Nair: Editor');
  await selectOption('Viewer');

  await waitFor(async () => expect(await getStoredRole(TEST_ACCOUNTS.editor)).toBe('viewer'));
});

test('shows the stored role again when a role change fails', async () => {
  server.faults.addRule({ kind: 'fail', status: 500, method: 'PUT' });
  await renderShareSheet();

  await pressButton('Priya Nair: Editor');
  await selectOption('Viewer');
  await screen.findByText(/The role wasn’t changed/);

  expect(await screen.findByLabelText('Priya Nair: Editor')).toBeOnTheScreen();
});

test('removes a member after a confirmation', async () => {
  await renderShareSheet();

  await pressButton('Priya Nair: Editor');
  await pressButton('Remove from project');
  await pressDialogButton('Remove Priya Nair?', 'Remove');
  await screen.findByText('Members · 2');

  expect(await getStoredRole(TEST_ACCOUNTS.editor)).toBeUndefined();
});

test('gives an editor no control over members', async () => {
  await renderShareSheet(TEST_ACCOUNTS.editor);

  expect(screen.queryAllByLabelText(/^Add by email$|: (Editor|Viewer)$/)).toEqual([]);
});

test('lets a viewer leave', async () => {
  await renderShareSheet(TEST_ACCOUNTS.viewer);

  await pressButton('Leave project');
  await pressDialogButton('Leave this project?', 'Leave');
  await screen.findByText('No projects yet.');

  expect(await getStoredRole(TEST_ACCOUNTS.viewer)).toBeUndefined();
});
