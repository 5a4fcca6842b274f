import { addHours } from '@towfolk/domain/dates';
import supertest from 'supertest';
import { JobQueue } from '../../src/queue/jobQueue.js';
import { useTestApi } from '../support/testApi.js';
import { requestedTrip } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const api = useTestApi({ METRICS_PORT: '0' });

const findLogLine = (message) => api.logLines.find(({ msg }) => msg === message);

async function scrapeMetrics() {
  const { address, port } = findLogLine('Serving metrics');
  return (await supertest(`http://${address}:${port}`).get('/metrics').expect(200)).text;
}

describe('the metrics', () => {
  let metrics;
  beforeAll(async () => {
    const { renter, booking } = await requestedTrip(api);
    await renter.get(`/bookings/${booking.id}`).expect(200);
    api.setClock(addHours(booking.respondBy, 1));
    metrics = await scrapeMetrics();
  });

  test('aren’t served on the API’s port', () => api.guest.get('/metrics').expect(404));

  test('listen on loopback by default', () => {
    expect(findLogLine('Serving metrics').address).toBe('127.0.0.1');
  });

  test.each([
    'towfolk_http_request_duration_seconds_count{method="GET",route="/bookings/:id",status="200"} 1',
    'nodejs_eventloop_lag_p99_seconds ',
    'towfolk_pool_size 10',
    'towfolk_pool_waiting 0',
    'towfolk_photo_volume_writable 1',
    'towfolk_queue_jobs{queue="send-mail",state="failed"} 0',
    'towfolk_deadline_overdue_seconds{sweep="bookings to expire"} 3600',
    'towfolk_payments_pending 0',
  ])('include %s', (line) => {
    expect(metrics).toContain(line);
  });
});

describe('while the job table is unreadable', () => {
  beforeAll(() => api.database.pool.query('alter table pgboss.job rename to broken'));
  afterAll(() => api.database.pool.query('alter table pgboss.broken rename to job'));

  test('the workers log it', async () => {
    const { err } = await waitUntil('a worker has polled', () =>
      findLogLine('The job queue could not be read'),
    );
    expect(err.stack).toContain('pgboss.job');
  });

  test('the metrics report a failure, not an empty queue', async () => {
    const metrics = await scrapeMetrics();
    expect(metrics).toContain('towfolk_database_up 0');
    expect(metrics).not.toContain('towfolk_queue_jobs');
  });
});

describe('a boot stops', () => {
  test('if a job has two handlers', () => {
    expect(() => api.app.get(JobQueue).handle('send-mail', jest.fn())).toThrow('two handlers');
  });

  test('if a waiting job has no handler', async () => {
    await api.database.transaction((tx) =>
      api.app.get(JobQueue).add(tx, 'send-mail', {}, { startAfter: 3600 }),
    );
    const queueWithoutHandlers = new JobQueue(api.database, api.database.log);
    await expect(queueWithoutHandlers.onApplicationBootstrap()).rejects.toThrow('no handler');
    await queueWithoutHandlers.beforeApplicationShutdown();
  });
});
