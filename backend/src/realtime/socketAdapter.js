import { IoAdapter } from '@nestjs/platform-socket.io';
import { JSON_LIMIT_KB } from '../http/errorReplies.js';

// How long a connection may stay open without a session.
const HANDSHAKE_TIMEOUT_MS = 15_000;

export class SocketAdapter extends IoAdapter {
  createIOServer(port, options) {
    return super.createIOServer(port, {
      ...options,
      transports: ['websocket'],
      serveClient: false,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
      maxHttpBufferSize: JSON_LIMIT_KB * 1000,
    });
  }
}
