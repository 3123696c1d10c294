import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../dev/server/testAccounts';
import { buildNote } from '../support/factories';
import { enterText, pressButton, renderSignedInApp } from '../support/renderApp';

const user = TEST_ACCOUNTS.editor;
let server, project;

beforeEach(async () => {
  server = await startStandInServer();
  const items = [buildNote({ content: { text: 'Ship it' } })];
  ({ project } = await server.seedProject({ name: 'Retro', items }));
});

afterEach(() => server.close());

async function startTextDraft(text) {
  await renderSignedInApp(server, user);
  fireEvent.press(await screen.findByText('Retro'));
  await screen.findByText('Synced');
  const layout = { width: 390, height: 700 };
  fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout } });
  await pressButton('More');
  await pressButton('Find and outline');
  await pressButton('Edit Ship it');
  await enterText('Note text', text);
}

async function signInAgain() {
  await enterText('Email', user.email);
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await screen.findByText('Cached');
}

async function readServerText() {
  const [note] = await server.listLiveItems(project.id);
  return note.content.text;
}

test('sends a text draft that the end of the session interrupted', async () => {
  await startTextDraft('Half a thought');

  await act(() => server.faults.endSessions(user.id));
  await signInAgain();

  await waitFor(async () => expect(await readServerText()).toBe('Half a thought'));
});

test('counts a text draft that a changed server identity interrupted', async () => {
  await startTextDraft('Half a thought');

  await act(() => server.faults.rotateKey());
  await pressButton('Change server');

  expect(await screen.findByText(/1 unsynced edit stays on this phone/)).toBeOnTheScreen();
});
