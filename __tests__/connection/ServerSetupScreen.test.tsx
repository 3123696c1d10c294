import { fireEvent, screen } from '@testing-library/react-native';
import { createNodePlatform } from '../support/nodePlatform';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { startServer } from './startServices';

let server;
let platform;

beforeEach(async () => {
  server = await startServer();
  platform = createNodePlatform([server.caCertificatePem]);
});

async function submitAddress(address) {
  renderApp(platform);
  await enterText('Server address', address);
  await pressButton('Connect');
}

test('shows the app version', async () => {
  renderApp(platform);

  expect(await screen.findByText(`Version ${platform.appVersion}`)).toBeOnTheScreen();
});

test('connects with the return key', async () => {
  renderApp(platform);
  await enterText('Server address', server.baseUrl);

  fireEvent(screen.getByLabelText('Server address'), 'submitEditing');

  expect(await screen.findByText('Sign in to Inkhall')).toBeOnTheScreen();
});

test.each([
  ['Can’t reach the server', { kind: 'dropRequest' }],
  ['This isn’t an Inkhall server', { kind: 'fail', status: 404 }],
  [
    'cloud service isn’t supported',
    { kind: 'overrideCapabilities', overrides: { deployment: 'cloud' } },
  ],
  [
    'Server version not supported',
    { kind: 'overrideCapabilities', overrides: { apiVersion: '2.0' } },
  ],
])('shows "%s" for the fault %j', async (expectedMessage, rule) => {
  server.faults.addRule(rule);

  await submitAddress(server.baseUrl);

  expect(await screen.findByText(expectedMessage, { exact: false })).toBeOnTheScreen();
});

test('names an untrusted certificate as the cause', async () => {
  platform = createNodePlatform([]);

  await submitAddress(server.baseUrl);

  expect(await screen.findByText(/doesn’t trust the server’s certificate/)).toBeOnTheScreen();
});

test('replaces the error with the hint when the address is edited', async () => {
  await submitAddress('');
  await screen.findByText('Enter your server’s address');

  await enterText('Server address', 'b');

  expect(await screen.findByText('Ask your administrator for the address.')).toBeOnTheScreen();
});
