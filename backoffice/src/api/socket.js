import { io } from 'socket.io-client';

const TURNED_AWAY_RETRY_MS = 3000;

/** Reports changes and the connection's state until the returned function is called. */
export function watchChanges(token, { onChange, onConnection }) {
  const socket = io({ auth: { token }, transports: ['websocket'], autoConnect: false });
  let timer = setTimeout(() => socket.connect());
  const noteLoss = () => {
    onConnection(false);
    // Socket.IO retries by itself, except after the server turned the connection away.
    if (!socket.active) timer = setTimeout(() => socket.connect(), TURNED_AWAY_RETRY_MS);
  };
  socket.onAny(onChange);
  socket.on('connect', () => onConnection(true));
  socket.on('connect_error', noteLoss);
  socket.on('disconnect', noteLoss);
  return () => {
    socket.off().close();
    clearTimeout(timer);
  };
}
