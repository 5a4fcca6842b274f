import { EventEmitter } from 'node:events';
import { createRelayPool } from './relayPool.js';

const createFakePool = () => ({
  connect: jest.fn(async () => Object.assign(new EventEmitter(), { release: jest.fn() })),
});

test('a duplicate reconnection takes no second connection', async () => {
  const pool = createFakePool();
  const relayPool = createRelayPool(pool, jest.fn());
  await Promise.race([relayPool.connect(), relayPool.connect()]);
  expect(pool.connect).toHaveBeenCalledTimes(1);
});

test('the first listener doesn’t count as restored', async () => {
  const onListenerRestored = jest.fn();
  const listener = await createRelayPool(createFakePool(), onListenerRestored).connect();
  listener.emit('notification');
  expect(onListenerRestored).not.toHaveBeenCalled();
});

test('a listener that follows a failed connection attempt counts as restored', async () => {
  const pool = createFakePool();
  const onListenerRestored = jest.fn();
  const relayPool = createRelayPool(pool, onListenerRestored);
  pool.connect.mockRejectedValueOnce(new Error('Connection refused'));
  await expect(relayPool.connect()).rejects.toThrow('Connection refused');
  (await relayPool.connect()).emit('notification');
  expect(onListenerRestored).toHaveBeenCalledTimes(1);
});
