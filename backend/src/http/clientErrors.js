import { STATUS_CODES } from 'node:http';

// As in Node's default handler, which a listener replaces. Any other error is a 400.
const STATUS_BY_CODE = {
  HPE_HEADER_OVERFLOW: 431,
  HPE_CHUNK_EXTENSIONS_OVERFLOW: 413,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

// Closing a socket with unread input resets it, and the client may lose the response.
const CLOSE_DELAY_MS = 1000;

const formatResponse = (status, page) =>
  [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: text/html; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(page)}`,
    '',
    page,
  ].join('\r\n');

/** Answers the requests that Node can't parse. One whose URL and headers are too long gets `overflowPage`. */
export function answerClientErrors(httpServer, overflowPage) {
  httpServer.on('clientError', ({ code }, socket) => {
    const status = STATUS_BY_CODE[code] ?? 400;
    if (socket.writable) socket.end(formatResponse(status, status === 431 ? overflowPage : ''));
    setTimeout(() => socket.destroy(), CLOSE_DELAY_MS).unref();
  });
}
