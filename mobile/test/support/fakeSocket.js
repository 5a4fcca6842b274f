/** What the app gets from Socket.IO. A test sets `connected` and answers through `emitWithAck`. */
export const fakeSocket = {
  connected: false,
  on: jest.fn(),
  onAny: jest.fn(),
  close: jest.fn(),
  emitWithAck: jest.fn(),
  timeout: () => fakeSocket,
};
