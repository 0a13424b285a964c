import { DeviceEventEmitter } from 'react-native';
import NativeWebSocketModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import ReactNativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: jest.fn(),
    close: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

// `PhoneSocket` extends the global, which Jest's presets do not set to React Native's class.
globalThis.WebSocket = ReactNativeWebSocket;
const { PhoneSocket } = jest.requireActual('../../apps/mobile/src/platform/phone/socket');

function createSocket(onOpen) {
  const socket = new PhoneSocket('wss://diario.example');
  socket.onopen = onOpen;
  return socket;
}

function emitNativeOpen() {
  const socketId = NativeWebSocketModule.connect.mock.lastCall.at(-1);
  DeviceEventEmitter.emit('websocketOpen', { id: socketId });
}

test('a socket calls onopen when it connects', () => {
  const onOpen = jest.fn();
  createSocket(onOpen);
  emitNativeOpen();
  expect(onOpen).toHaveBeenCalledTimes(1);
});

describe('a socket that connects after close was called', () => {
  test('does not call onopen', () => {
    const onOpen = jest.fn();
    createSocket(onOpen).close();
    emitNativeOpen();
    expect(onOpen).not.toHaveBeenCalled();
  });

  test('closes its native connection', () => {
    createSocket(jest.fn()).close();
    NativeWebSocketModule.close.mockClear();
    emitNativeOpen();
    expect(NativeWebSocketModule.close).toHaveBeenCalledTimes(1);
  });
});
