import { disableSslPinning, initializeSslPinning } from 'react-native-ssl-public-key-pinning';
import { setPinnedKeys } from '../../src/native/transport/pinning';

jest.mock('react-native-ssl-public-key-pinning', () => ({
  initializeSslPinning: jest.fn(),
  disableSslPinning: jest.fn(),
}));

const PINNED_KEY = Buffer.alloc(32, 1).toString('base64');

beforeEach(() => jest.resetAllMocks());

test('pins the exact hostname, with the second pin that iOS requires', async () => {
  await setPinnedKeys({ 'boards.internal': [PINNED_KEY] });

  expect(initializeSslPinning).toHaveBeenCalledWith({
    'boards.internal': {
      includeSubdomains: false,
      publicKeyHashes: [PINNED_KEY, expect.stringMatching(/^[\w+/]{43}=$/)],
    },
  });
});

test('pins an IPv6 address without its brackets', async () => {
  await setPinnedKeys({ '[fd00::1]': [PINNED_KEY] });

  expect(initializeSslPinning).toHaveBeenCalledWith({ 'fd00::1': expect.anything() });
});

test('disables pinning instead of passing an empty configuration', async () => {
  await setPinnedKeys({});

  expect(disableSslPinning).toHaveBeenCalled();
  expect(initializeSslPinning).not.toHaveBeenCalled();
});

test('rejects when the library refuses the configuration', async () => {
  initializeSslPinning.mockRejectedValue(new Error('TrustKit configuration invalid'));

  await expect(setPinnedKeys({ boards: [PINNED_KEY] })).rejects.toThrow('TrustKit');
});
