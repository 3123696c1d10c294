import axios, { CanceledError } from 'axios';
import {
  STALL_TIMEOUT_MS,
  sendTransferRequest,
} from '../../src/features/documents/api/sendTransferRequest';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

/** Starts an upload on an adapter that, like Android's, applies `timeout` to the whole call. */
function startUpload(signal) {
  const upload = {};
  const httpClient = axios.create({
    timeout: 15_000,
    adapter: config =>
      new Promise((resolve, reject) => {
        upload.reportProgress = () => config.onUploadProgress({ progress: 0.5 });
        upload.sendResponse = () => resolve({ status: 201, headers: {}, config });
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
        if (config.timeout > 0) {
          setTimeout(() => reject(new Error('Call timeout')), config.timeout);
        }
      }),
  });
  upload.outcome = sendTransferRequest(httpClient, {
    method: 'POST',
    data: 'file',
    signal,
    initialTimeoutMs: STALL_TIMEOUT_MS,
    onProgress: () => {},
  }).catch(error => error);
  return upload;
}

test('completes an upload that makes progress for over 120 s', async () => {
  const upload = startUpload();

  for (let elapsedMs = 0; elapsedMs <= 120_000; elapsedMs += 14_000) {
    await jest.advanceTimersByTimeAsync(14_000);
    upload.reportProgress();
  }
  upload.sendResponse();

  expect(await upload.outcome).toMatchObject({ status: 201 });
});

test('fails an upload after 15 s without progress', async () => {
  const upload = startUpload();
  await jest.advanceTimersByTimeAsync(1_000);
  upload.reportProgress();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await upload.outcome).toMatchObject({ failure: 'unreachable' });
});

test("reports the caller's abort as a cancellation, not a timeout", async () => {
  const controller = new AbortController();
  const upload = startUpload(controller.signal);

  controller.abort();

  expect(axios.isCancel(await upload.outcome)).toBe(true);
});
