import supertest from 'supertest';
import { HttpAdapter } from './httpAdapter.js';

test('Express does not change the prototype of a request or a response', async () => {
  const adapter = new HttpAdapter();
  adapter.initHttpServer({});
  let initialPrototypes;
  adapter.getHttpServer().prependListener('request', (request, response) => {
    initialPrototypes = [request, response].map(Object.getPrototypeOf);
  });
  adapter.get('/', (request, response) =>
    response.json({
      isRequestUnchanged: Object.getPrototypeOf(request) === initialPrototypes[0],
      isResponseUnchanged: Object.getPrototypeOf(response) === initialPrototypes[1],
    }),
  );

  const { body } = await supertest(adapter.getHttpServer()).get('/');

  expect(body).toEqual({ isRequestUnchanged: true, isResponseUnchanged: true });
});
