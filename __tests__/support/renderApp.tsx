import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { createNodePlatform } from './nodePlatform';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Starts the whole app on `platform`. To restart it, call `screen.unmount()` and then this again. */
export function renderApp(platform) {
  render(
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      <App platform={platform} />
    </SafeAreaInsetsContext>,
  );
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Starts the app, connects to `server` and signs in as `user`, one of TEST_ACCOUNTS. */
export async function renderSignedInApp(
  server,
  user,
  platform = createNodePlatform([server.caCertificatePem]),
) {
  renderApp(platform);
  await enterText('Server address', server.baseUrl);
  await pressButton('Connect');
  await enterText('Email', user.email);
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await screen.findByRole('tab', { name: 'Projects' });
  return platform;
}

/** Reports `status` ('active' or 'background') to every AppState listener. */
export function setAppState(status) {
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status)),
  );
}
