import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { enterText, pressButton } from '../support/renderApp';

/** Returns the project names in the order of their rows. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(/, Edited /)
    .map(row => row.props.accessibilityLabel.split(', ')[0]);
}

export function setNetworkConnected(platform, isConnected) {
  act(() => platform.setNetworkConnected(isConnected));
}

export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

export async function openProjectMenu(projectName) {
  fireEvent(await screen.findByText(projectName), 'longPress');
  await screen.findByRole('button', { name: 'Cancel' });
}

export async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressDialogButton(dialogTitle, name) {
  fireEvent.press(within(await screen.findByLabelText(dialogTitle)).getByRole('button', { name }));
}

export async function openNewProjectSheet() {
  const [headerButton] = await screen.findAllByRole('button', { name: 'New project' });
  fireEvent.press(headerButton);
}

export async function submitNewProject(name, templateLabel = 'Blank') {
  await openNewProjectSheet();
  await enterText('Name', name);
  await selectOption(templateLabel);
  await pressButton('Create project');
}

/** Creates a project whose 9 template edits the server does not acknowledge, and returns to the list. */
export async function createUnsyncedProject(server, name) {
  server.faults.addRule({ kind: 'delay', path: '/ops' });
  await submitNewProject(name, 'Kanban');
  await screen.findByText('Syncing');
  await pressButton('Back');
  await screen.findByText('Unsynced');
}

/** Opens the project until its items are on the device, and returns to the list. */
export async function cacheProject(name) {
  fireEvent.press(await screen.findByText(name));
  await screen.findByText('Synced');
  await pressButton('Back');
  await screen.findByText('Cached');
}
