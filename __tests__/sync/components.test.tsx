import { MAX_ITEM_TEXT_LENGTH } from '@inkhall/core/protocol/limits';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { SyncNotices } from '../../src/features/sync/components/SyncNotices';
import { SyncStatusButton } from '../../src/features/sync/components/SyncStatusButton';
import { SyncEngineProvider } from '../../src/features/sync/SyncEngineContext';
import { buildCreateEdit, buildNote } from '../support/factories';
import { renderWithProviders } from '../support/renderWithProviders';
import { buildTextEdit } from './editFactories';
import { advanceClockUntil, hasSyncStatus, openSyncedProject, server } from './syncFixture';
import { waitForState, waitUntilSynced } from './waitForState';

function renderSyncControls({ phone, session }) {
  renderWithProviders(
    <NavigationContainer>
      <SyncEngineProvider value={phone.engine}>
        <SyncStatusButton session={session} />
        <SyncNotices session={session} />
      </SyncEngineProvider>
    </NavigationContainer>,
  );
}

/** Presses the topmost button named `name`: that of a dialog or sheet if one is open. */
function pressTopButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

async function renderWithFailedEdit(status) {
  const project = await openSyncedProject();
  const removeFault = server.faults.addRule({ kind: 'fail', status, path: '/ops' });
  project.session.submitEdits([buildCreateEdit(buildNote())]);
  await advanceClockUntil(() => hasSyncStatus(project.session, 'failed'));
  removeFault();
  renderSyncControls(project);
  return project;
}

test('a tap on the chip shows how many edits wait, and why', async () => {
  const project = await openSyncedProject();
  project.phone.setNetwork(false);
  project.session.submitEdits([buildNote(), buildNote()].map(buildCreateEdit));
  renderSyncControls(project);

  pressTopButton('Test project, Offline');

  expect(screen.getByText('2 edits waiting')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});

test('the chip retries after 5 failed attempts', async () => {
  const { session } = await renderWithFailedEdit(500);

  pressTopButton('Test project, Sync failed, Retry');
  await act(() => waitUntilSynced(session));

  expect(screen.getByText('All edits saved')).toBeOnTheScreen();
});

test('announces going offline, but not the sync of an edit', async () => {
  const { phone, session, note } = await openSyncedProject();
  renderSyncControls({ phone, session });
  const announceSpy = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  act(() => session.submitEdits([buildTextEdit(note, 'Edited')]));
  await act(() => waitUntilSynced(session));
  act(() => phone.setNetwork(false));

  expect(announceSpy.mock.calls).toEqual([['Offline']]);
});

test('a 403 shows a permission message', async () => {
  await renderWithFailedEdit(403);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You no longer have permission to edit this project. 1 edit wasn’t sent.',
  );
});

test('Discard of a rejected edit waits for a confirmation that gives the count', async () => {
  const { session } = await renderWithFailedEdit(422);

  pressTopButton('Discard');
  expect(screen.getByText('Discard 1 edit?')).toBeOnTheScreen();
  expect(session.state.getState().pendingOpCount).toBe(1);

  pressTopButton('Discard');
  expect(session.state.getState().pendingOpCount).toBe(0);
});

test('a failed local write shows a banner until Retry succeeds', async () => {
  const project = await openSyncedProject();
  const { disk, session, note } = project;
  disk.setFull(true);
  session.submitEdits([buildTextEdit(note, 'Edited')]);
  await waitForState(session, { syncBlocker: 'storageFailure' });
  renderSyncControls(project);
  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save on this phone/);

  disk.setFull(false);
  pressTopButton('Retry');
  await act(() => waitUntilSynced(session));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows lost text in full before it can be discarded', async () => {
  const project = await openSyncedProject();
  project.session.reportLostText({ reason: 'deleted', text: 'My draft', item: project.note });
  renderSyncControls(project);

  pressTopButton('Show text');
  expect(screen.getByText('My draft')).toBeOnTheScreen();

  pressTopButton('Discard');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused edit shows the limit', async () => {
  const { phone, session, note } = await openSyncedProject();
  renderSyncControls({ phone, session });

  act(() => session.submitEdits([buildTextEdit(note, 'a'.repeat(MAX_ITEM_TEXT_LENGTH + 1))]));

  expect(
    screen.getByText('This text is too long. The limit is 10,000 characters.'),
  ).toBeOnTheScreen();
});

test('says that live collaboration is unavailable while upgrades are rejected', async () => {
  const project = await openSyncedProject();
  server.faults.addRule({ kind: 'rejectUpgrade' });
  server.faults.dropSockets();
  await advanceClockUntil(() => project.session.state.getState().isRealtimeUnavailable);

  renderSyncControls(project);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Live collaboration is unavailable/);
});
