import { once } from 'node:events';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { assertValidReply } from './assertValidReply.js';
import { plainJpeg } from './pictures.js';

/** Calls the API as one person, or as a guest without a token. */
export function createClient(url, token, openSockets = []) {
  const call = (method) => (path, body) => {
    const request = supertest(url)[method](path);
    request.expect((response) =>
      assertValidReply(`${method.toUpperCase()} ${path.split('?')[0]}`, response),
    );
    if (token) request.auth(token, { type: 'bearer' });
    if (body === undefined) return request;
    return method === 'get' ? request.query(body) : request.send(body);
  };
  const upload = (purpose, bytes, name = 'photo.jpg') =>
    call('post')('/photos').field('purpose', purpose).attach('file', bytes, name);

  return {
    token,
    ...Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, call(verb)]),
    ),
    upload,

    /** The ids of `count` fresh photos. */
    async uploadPhotos(purpose, count = 1) {
      const bytes = await plainJpeg();
      const uploads = Array.from({ length: count }, () => upload(purpose, bytes).expect(201));
      return (await Promise.all(uploads)).map(({ body }) => body.id);
    },

    async connect({ appVersion } = {}) {
      const socket = io(url, {
        auth: { token, appVersion },
        transports: ['websocket'],
        reconnection: false,
        forceNew: true,
      });
      openSockets.push(socket);
      const [error] = await Promise.race([once(socket, 'connect'), once(socket, 'connect_error')]);
      if (error) throw error;
      return socket;
    },
  };
}
