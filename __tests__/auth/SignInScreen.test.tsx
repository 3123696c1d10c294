import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../dev/server/testAccounts';
import { countRequests, startConnectedServices, startServer } from '../connection/startServices';
import { enterText, pressButton, renderApp } from '../support/renderApp';

let server;

beforeEach(async () => {
  server = await startServer();
});

async function renderSignInScreen() {
  const { platform } = await startConnectedServices(server);
  renderApp(platform);
  await screen.findByText('Sign in to Inkhall');
}

async function submitCredentials(email, password) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

describe('password sign-in', () => {
  beforeEach(renderSignInScreen);

  test('accepts an email with capitals and surrounding spaces', async () => {
    await submitCredentials(` ${TEST_ACCOUNTS.new.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await screen.findByText(/No projects yet/)).toBeOnTheScreen();
  });

  test.each([
    ['', 'password', 'Enter your email address'],
    ['maya', 'password', 'Enter an email address like name@example.com'],
    ['maya@example.com', '', 'Enter your password'],
    ['maya@example.com', 'incorrect', 'Wrong email or password'],
  ])('answers email %j and password %j with "%s"', async (email, password, expectedMessage) => {
    await submitCredentials(email, password);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('explains a rate limit', async () => {
    server.faults.addRule({ kind: 'fail', status: 429, path: '/login' });

    await submitCredentials(TEST_ACCOUNTS.new.email, TEST_PASSWORD);

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('hides single sign-on when the server does not offer it', () => {
    expect(screen.queryByText('Use single sign-on')).toBeNull();
  });

  test('returns to Server setup with the address filled in', async () => {
    await pressButton('Change server');

    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.baseUrl);
  });
});

describe('single sign-on', () => {
  async function openWebView() {
    const overrides = { ssoUrl: `${server.baseUrl}/auth/sso` };
    server.faults.addRule({ kind: 'overrideCapabilities', overrides });
    await renderSignInScreen();
    await pressButton('Use single sign-on');
    return screen.findByTestId('SignInWebView');
  }

  test('does not exchange a code that arrives with another state', async () => {
    fireEvent(await openWebView(), 'redirect', 'inkhall://sso?code=1&state=other');

    expect(await screen.findByText(/Single sign-on didn’t finish/)).toBeOnTheScreen();
    expect(countRequests(server, '/sso/token')).toBe(0);
  });

  test('reports a code that the server refuses', async () => {
    server.faults.addRule({ kind: 'fail', status: 401, path: '/sso/token' });
    const webView = await openWebView();
    const state = new URL(webView.props.url).searchParams.get('state');

    fireEvent(webView, 'redirect', `inkhall://sso?code=expired&state=${state}`);

    expect(await screen.findByText(/Single sign-on didn’t finish/)).toBeOnTheScreen();
  });

  test('retries a page that failed to load with a new state and challenge', async () => {
    const webView = await openWebView();
    const firstUrl = webView.props.url;
    fireEvent(webView, 'error');

    await pressButton('Try again');

    expect(await screen.findByTestId('SignInWebView')).not.toHaveProp('url', firstUrl);
  });
});
