import { readFile } from 'node:fs/promises';
import { THEME_COLORS } from '@inkhall/core/design/themeColors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../dev/server/testAccounts';
import {
  cacheProject,
  createUnsyncedProject,
  pressDialogButton,
  selectOption,
} from '../projects/projectSteps';
import { buildNote } from '../support/factories';
import { enterText, pressButton, renderApp, renderSignedInApp } from '../support/renderApp';

const FEEDBACK_LABEL = 'What could be better?';

let server;
let platform;

beforeEach(async () => {
  server = await startStandInServer();
  await server.seedProject({ name: 'Roadmap', items: [buildNote()] });
  // Without thumbnails the server starts no rendering process, and the cache holds only items.
  server.faults.addRule({ kind: 'fail', status: 404, path: '/thumbnail' });
  platform = await renderSignedInApp(server, TEST_ACCOUNTS.owner);
});

afterEach(() => server.close());

function selectTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

async function pressSettingsRow(label) {
  selectTab('Settings');
  await pressButton(label);
}

async function clearLocalCache() {
  await pressSettingsRow('Clear local cache');
  await pressDialogButton('Clear local cache?', 'Clear cache');
  await screen.findByText('Local cache cleared');
}

describe('Settings', () => {
  test('shows the signed-in account and its server', () => {
    selectTab('Settings');

    expect(screen.getByText(TEST_ACCOUNTS.owner.email)).toBeOnTheScreen();
    expect(screen.getByText(new URL(server.baseUrl).host)).toBeOnTheScreen();
  });

  test('applies the chosen appearance', async () => {
    await pressSettingsRow('Appearance');

    await selectOption('Dark');

    expect(screen.getByText('Maya Chen')).toHaveStyle({ color: THEME_COLORS.dark.foreground });
  });

  test('applies the chosen language', async () => {
    await pressSettingsRow('Language');

    await selectOption('Deutsch');

    expect(await screen.findByText('Abmelden')).toBeOnTheScreen();
  });

  test('shows the size of the cached items', async () => {
    await cacheProject('Roadmap');

    selectTab('Settings');

    expect(await screen.findByText('1 KB')).toBeOnTheScreen();
  });

  test('clears the cached items', async () => {
    await cacheProject('Roadmap');

    await clearLocalCache();
    selectTab('Projects');

    expect(screen.getByLabelText('Roadmap, You, Edited just now')).toBeOnTheScreen();
  });

  test('keeps unsynced edits when it clears the cache', async () => {
    await createUnsyncedProject(server, 'Sprint map');

    await clearLocalCache();
    selectTab('Projects');

    expect(screen.getByText('Unsynced')).toBeOnTheScreen();
  });

  test('returns to Sign-in after Sign out', async () => {
    await pressSettingsRow('Sign out');

    await pressDialogButton('Sign out?', 'Sign out');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('counts the unsynced edits before Sign out discards them', async () => {
    await createUnsyncedProject(server, 'Sprint map');

    await pressSettingsRow('Sign out');

    expect(await screen.findByText(/^9 edits haven’t reached the server/)).toBeOnTheScreen();
  });

  test('opens the text of a licence', async () => {
    await pressSettingsRow('Open-source licences');

    await pressButton('axios');

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('Send feedback', () => {
  beforeEach(() => pressSettingsRow('Send feedback'));

  async function sendFeedback(text) {
    await enterText(FEEDBACK_LABEL, text);
    await pressButton('Send');
    await screen.findByText('Feedback sent. Thank you.');
    const [feedback] = await server.store.feedback.listRecent(1);
    return feedback;
  }

  test('disables Send for blank text', async () => {
    await enterText(FEEDBACK_LABEL, ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('sends 2,000 code points unchanged', async () => {
    const text = '🎨\n'.repeat(1_000);

    expect(await sendFeedback(text)).toMatchObject({ text, appVersion: platform.appVersion });
  });

  test('attaches no log by default', async () => {
    expect(await sendFeedback('Add a timer')).toMatchObject({ logAttached: false });
  });

  test('attaches the log on request', async () => {
    fireEvent.press(screen.getByRole('switch', { name: 'Attach app log' }));

    const feedback = await sendFeedback('Add a timer');

    expect(await server.store.feedback.findLog(feedback.id)).toContain(
      `Inkhall ${platform.appVersion}`,
    );
  });

  test('logs a failed request without its body', async () => {
    server.faults.addRule({ kind: 'fail', status: 503, path: '/feedback', count: 1 });
    fireEvent.press(screen.getByRole('switch', { name: 'Attach app log' }));
    await enterText(FEEDBACK_LABEL, 'Confidential');
    await pressButton('Send');
    await screen.findByText(/^Not sent/);

    const log = await server.store.feedback.findLog((await sendFeedback('Add a timer')).id);

    expect(log).toContain('status 503');
    expect(log).not.toContain('Confidential');
  });

  test('keeps the text when sending fails', async () => {
    server.faults.addRule({ kind: 'dropRequest', path: '/feedback' });
    await enterText(FEEDBACK_LABEL, 'Add a timer');

    await pressButton('Send');
    await screen.findByText(/^Not sent: can’t reach the server/);

    expect(screen.getByLabelText(FEEDBACK_LABEL)).toHaveDisplayValue('Add a timer');
  });

  test('restores the text after a restart', async () => {
    await enterText(FEEDBACK_LABEL, 'Add a timer');

    screen.unmount();
    renderApp(platform);
    await screen.findByText('Roadmap');
    await pressSettingsRow('Send feedback');

    expect(screen.getByLabelText(FEEDBACK_LABEL)).toHaveDisplayValue('Add a timer');
  });

  test('hides the text from the next account after a session has ended', async () => {
    await enterText(FEEDBACK_LABEL, 'Add a timer');
    await server.faults.endSessions(TEST_ACCOUNTS.owner.id);
    await pressButton('Send');

    await enterText('Email', TEST_ACCOUNTS.editor.email);
    await enterText('Password', TEST_PASSWORD);
    await pressButton('Sign in');
    await screen.findByText('Roadmap');
    await pressSettingsRow('Send feedback');

    expect(screen.getByLabelText(FEEDBACK_LABEL)).toHaveDisplayValue('');
  });

  test('asks before Back discards the text', async () => {
    await enterText(FEEDBACK_LABEL, 'Add a timer');

    await pressButton('Back');
    await pressDialogButton('Discard your feedback?', 'Keep writing');

    expect(screen.getByLabelText(FEEDBACK_LABEL)).toHaveDisplayValue('Add a timer');
  });

  test('returns to Settings when the text is discarded', async () => {
    await enterText(FEEDBACK_LABEL, 'Add a timer');

    await pressButton('Back');
    await pressDialogButton('Discard your feedback?', 'Discard');

    expect(await screen.findByText('Appearance')).toBeOnTheScreen();
  });

  test('passes the log file to the share sheet', async () => {
    await pressButton('Share app log');
    await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));

    expect(await readFile(platform.sharedFiles[0].path, 'utf8')).toContain(
      `Inkhall ${platform.appVersion}`,
    );
  });
});
