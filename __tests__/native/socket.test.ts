import { DeviceEventEmitter, NativeModules } from 'react-native';
import { openSocket } from '../../src/native/transport/openSocket';

const { WebSocketModule } = NativeModules;

let listener;
let connection;

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;
  listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  connection = openSocket('wss://boards.example.com/realtime', listener);
});

function emitSocketEvent(eventName, event = {}) {
  DeviceEventEmitter.emit(eventName, { id: WebSocketModule.connect.mock.lastCall[3], ...event });
}

test('delivers text frames and ignores binary frames', () => {
  emitSocketEvent('websocketOpen');

  emitSocketEvent('websocketMessage', { type: 'binary', data: 'AAAA' });
  emitSocketEvent('websocketMessage', { type: 'text', data: 'pong' });

  expect(listener.onMessage.mock.calls).toEqual([['pong']]);
});

test('sends only while the socket is open', () => {
  connection.send('during handshake');
  emitSocketEvent('websocketOpen');
  connection.send('ping');

  expect(WebSocketModule.send.mock.calls).toEqual([['ping', expect.any(Number)]]);
});

test('reports the close code of the server', () => {
  emitSocketEvent('websocketClosed', { code: 4401 });

  expect(listener.onClose.mock.calls).toEqual([[4401]]);
});

test('reports a failed handshake as close code 1006', () => {
  emitSocketEvent('websocketFailed', { message: 'Certificate pinning failure!' });

  expect(listener.onClose.mock.calls).toEqual([[1006]]);
});

test('reports nothing after close', () => {
  connection.close();

  emitSocketEvent('websocketOpen');
  emitSocketEvent('websocketClosed', { code: 1000 });

  expect(listener.onOpen).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

test('closes again when Android opens a socket that was closed during the handshake', () => {
  connection.close();

  emitSocketEvent('websocketOpen');

  expect(WebSocketModule.close).toHaveBeenCalledTimes(2);
});
