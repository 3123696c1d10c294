import { DeviceEventEmitter, NativeModules } from 'react-native';
import { addSslPinningErrorListener } from 'react-native-ssl-public-key-pinning';

jest.mock('react-native-ssl-public-key-pinning', () => ({ addSslPinningErrorListener: jest.fn() }));
jest.mock('react-native-blob-util', () => require('./blobUtilStandIn').blobUtil);

// axios runs on React Native's own classes, which it detects when it loads.
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
const { createHttpClient } = require('../../src/features/connection/api/httpClient');
const { createPinnedTransport } = require('../../src/native/transport/createPinnedTransport');

const { Networking } = NativeModules;
const HOSTNAME = 'boards.example.com';
const REQUEST_ID = 1;

let transport;
let emitPinningEvent;

beforeEach(() => {
  jest.useFakeTimers();
  Networking.sendRequest.mockImplementation((_request, onCreate) => onCreate(REQUEST_ID));
  transport = createPinnedTransport();
  [emitPinningEvent] = addSslPinningErrorListener.mock.lastCall;
});

afterEach(() => jest.useRealTimers());

/** Sends a request, lets `respond` act as the native module, and returns the response or the error. */
async function sendRequest(respond, config = {}) {
  const outcome = createHttpClient(transport.httpAdapter)
    .request({ url: `https://${HOSTNAME}/projects`, ...config })
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  respond();
  await jest.runAllTimersAsync();
  return outcome;
}

function emitFailure(errorText, isTimeout = false) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, errorText, isTimeout]);
}

function emitResponse(status, body = '') {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, null]);
}

test('resolves with the parsed body', async () => {
  expect(await sendRequest(() => emitResponse(200, '[1]'))).toMatchObject({ data: [1] });
});

test('rejects with the status of an error response', async () => {
  expect(await sendRequest(() => emitResponse(409))).toMatchObject({ response: { status: 409 } });
});

test('sends a request with no cookies and a 15 s timeout', async () => {
  await sendRequest(() => emitResponse(200));

  expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
    withCredentials: false,
    timeout: 15_000,
  });
});

test('sends a file part as a URI, after the fields that precede it', async () => {
  const file = { path: '/data/upload 1', fileName: 'plan.pdf', mimeType: 'application/pdf' };
  const data = await transport.createMultipartBody({ id: 'asset-id', file });

  await sendRequest(() => emitResponse(201), { method: 'post', data });

  expect(Networking.sendRequest.mock.lastCall[0].data.formData).toMatchObject([
    { fieldName: 'id', string: 'asset-id' },
    { fieldName: 'file', uri: 'file:///data/upload%201', name: 'plan.pdf', type: file.mimeType },
  ]);
});

test('leaves the content type of a multipart body to the native module', async () => {
  const data = await transport.createMultipartBody({ text: 'Feedback' });

  await sendRequest(() => emitResponse(201), { method: 'post', data });

  expect(Networking.sendRequest.mock.lastCall[0].headers).not.toHaveProperty('content-type');
});

test('reports an aborted request as cancelled', async () => {
  const controller = new AbortController();

  const error = await sendRequest(() => controller.abort(), { signal: controller.signal });

  expect(error.failure).toBe('cancelled');
});

test('reports a timeout as unreachable', async () => {
  expect((await sendRequest(() => emitFailure('timed out', true))).failure).toBe('unreachable');
});

test.each([
  ['Certificate pinning failure!\n  Peer certificate chain:', 'pinMismatch'],
  [
    'java.security.cert.CertPathValidatorException: Trust anchor not found.',
    'untrustedCertificate',
  ],
  ['Chain validation failed', 'untrustedCertificate'],
  [`Hostname ${HOSTNAME} not verified:`, 'untrustedCertificate'],
  [`Unable to resolve host "${HOSTNAME}"`, 'unreachable'],
])('classifies the Android error %j as %s', async (errorText, expectedFailure) => {
  expect((await sendRequest(() => emitFailure(errorText))).failure).toBe(expectedFailure);
});

test('reports a mismatch of a download whose event precedes the failure', async () => {
  const error = await sendRequest(
    () => {
      emitPinningEvent({ serverHostname: HOSTNAME });
      emitFailure('Abgebrochen');
    },
    { responseType: 'arraybuffer' },
  );

  expect(error.failure).toBe('pinMismatch');
});

test.each([
  [{ serverHostname: HOSTNAME }, 'pinMismatch'],
  [{ serverHostname: HOSTNAME, message: 'Untrusted certificate chain' }, 'untrustedCertificate'],
  [{ serverHostname: 'other.example.com' }, 'unreachable'],
])('classifies a failure followed by the event %j as %s', async (event, expectedFailure) => {
  const error = await sendRequest(() => {
    emitFailure('Abgebrochen');
    setTimeout(() => emitPinningEvent(event), 100);
  });

  expect(error.failure).toBe(expectedFailure);
});

test('ignores an event from before the request', async () => {
  emitPinningEvent({ serverHostname: HOSTNAME });

  expect((await sendRequest(() => emitFailure('offline'))).failure).toBe('unreachable');
});
