import { createStore } from 'zustand';
import { Session } from '../../src/features/auth/session/Session';
import { getRefreshDelayMs } from '../../src/features/auth/session/tokens';
import { ApiError } from '../../src/shared/api/ApiError';
import { createLogger } from '../../src/shared/logging/logger';

const SERVER_DATE = 'Thu, 04 Mar 2027 09:00:00 GMT';
const REFRESH_DELAY_MS = 14 * 60_000;

beforeEach(() => jest.useFakeTimers({ now: Date.parse(SERVER_DATE) }));
afterEach(() => jest.useRealTimers());

describe('getRefreshDelayMs', () => {
  test.each(['07:00', '09:00', '11:00'])(
    'is 60 s before expiry when the device clock reads %s and the server clock 09:00',
    deviceTime => {
      jest.setSystemTime(Date.parse(`2027-03-04T${deviceTime}:00Z`));

      expect(getRefreshDelayMs('2027-03-04T09:15:00Z', SERVER_DATE)).toBe(REFRESH_DELAY_MS);
    },
  );

  test('is half of a lifetime that is shorter than 60 s', () => {
    expect(getRefreshDelayMs('2027-03-04T09:00:30Z', SERVER_DATE)).toBe(15_000);
  });

  test('uses the device clock when the response has no Date header', () => {
    expect(getRefreshDelayMs('2027-03-04T09:15:00Z', '')).toBe(REFRESH_DELAY_MS);
  });

  test('is not immediate when the device clock shows a new token as expired', () => {
    expect(getRefreshDelayMs('2027-03-04T07:15:00Z', '')).toBe(60_000);
  });
});

describe('Session', () => {
  function startSession() {
    const buildTokens = () => ({
      accessToken: 'token',
      refreshAtMs: Date.now() + REFRESH_DELAY_MS,
    });
    const refreshTokens = jest.fn(async () => buildTokens());
    const deviceState = createStore(() => ({ hasNetwork: true, isForeground: true }));
    const session = new Session(buildTokens(), {
      authApi: { refreshTokens },
      deviceState,
      logger: createLogger(),
      saveTokens: async () => {},
    });
    return { session, refreshTokens, deviceState };
  }

  test('refreshes once per token lifetime', async () => {
    const { refreshTokens } = startSession();

    await jest.advanceTimersByTimeAsync(4 * REFRESH_DELAY_MS - 1);

    expect(refreshTokens).toHaveBeenCalledTimes(3);
  });

  test('refreshes on return to the foreground', () => {
    const { refreshTokens, deviceState } = startSession();

    deviceState.setState({ isForeground: false });
    deviceState.setState({ isForeground: true });

    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  test('refreshes once when the network returns after 24 h', async () => {
    const { refreshTokens, deviceState } = startSession();
    deviceState.setState({ hasNetwork: false });
    await jest.advanceTimersByTimeAsync(24 * 60 * 60_000);

    deviceState.setState({ hasNetwork: true });

    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  test('repeats a failed refresh before the token expires', async () => {
    const { refreshTokens } = startSession();
    refreshTokens.mockRejectedValueOnce(new ApiError('unreachable', 'Connection reset'));

    await jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS + 59_000);

    expect(refreshTokens).toHaveBeenCalledTimes(2);
  });

  test('leaves no timer after it is closed', () => {
    const { session } = startSession();

    session.close();

    expect(jest.getTimerCount()).toBe(0);
  });
});
