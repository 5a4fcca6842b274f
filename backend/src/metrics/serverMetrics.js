import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { Database } from '../database/database.js';
import { PhotoVolume } from '../photos/photoVolume.js';
import { addGauge } from './addGauge.js';

/** The metrics of this process. Rendering them runs no query. */
@Injectable()
@Dependencies(HttpAdapterHost, Database, PhotoVolume)
export class ServerMetrics {
  #registry = new Registry();

  constructor(adapterHost, database, photoVolume) {
    Object.assign(this, { adapterHost, database, photoVolume });
  }

  startCollecting() {
    const { database, photoVolume } = this;
    const { pool } = database;
    collectDefaultMetrics({ register: this.#registry });
    this.#timeRequests();
    this.#addReading('pool_size', 'DATABASE_POOL_SIZE.', () => pool.options.max);
    this.#addReading('pool_in_use', 'Connections in use.', () => pool.totalCount - pool.idleCount);
    this.#addReading('pool_waiting', 'Work waiting for a connection.', () => database.waitingCount);
    this.#addReading('photo_volume_writable', '1 if uploads can be stored.', () =>
      Number(photoVolume.isWritable),
    );
  }

  render() {
    return this.#registry.metrics();
  }

  #addReading(name, help, getValue) {
    const gauge = addGauge(this.#registry, name, help, { collect: () => gauge.set(getValue()) });
  }

  #timeRequests() {
    const durations = new Histogram({
      name: 'towfolk_http_request_duration_seconds',
      help: 'Time from a request’s headers to the end of its response.',
      labelNames: ['method', 'route', 'status'],
      registers: [this.#registry],
    });
    this.adapterHost.httpAdapter.getHttpServer().prependListener('request', (request, response) => {
      const stopTimer = durations.startTimer({ method: request.method });
      // The route's pattern, since paths hold ids and would make a series each.
      response.once('finish', () =>
        stopTimer({ route: request.route?.path ?? 'unrouted', status: response.statusCode }),
      );
    });
  }
}
