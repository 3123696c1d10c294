import { screen } from '@testing-library/react-native';
import { createNodePlatform } from '../support/nodePlatform';
import { pressButton, renderApp } from '../support/renderApp';

test('opens Server setup in the language of the phone', async () => {
  renderApp({ ...createNodePlatform(), getLanguageTags: () => ['de-AT'] });

  expect(await screen.findByRole('button', { name: 'Verbinden' })).toBeOnTheScreen();
});

test('starts on the second attempt after the database failed to open', async () => {
  const platform = createNodePlatform();
  jest.spyOn(platform, 'createDatabaseAdapter').mockRejectedValueOnce(new Error('disk is full'));
  renderApp(platform);
  await screen.findByText('Inkhall couldn’t start');

  await pressButton('Try again');

  expect(await screen.findByText('Connect to your server')).toBeOnTheScreen();
});

test('offers a way back after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const getAppVersion = jest.fn(() => {
    throw new Error('appVersion is unavailable');
  });
  renderApp(Object.defineProperty(createNodePlatform(), 'appVersion', { get: getAppVersion }));
  await screen.findByText('Something went wrong');
  getAppVersion.mockReturnValue('1.0.0');

  await pressButton('Back to start');

  expect(await screen.findByText('Connect to your server')).toBeOnTheScreen();
});
