import { once } from 'node:events';
import { createServer } from 'node:http';
import { Dependencies, Injectable } from '@nestjs/common';
import { prometheusContentType } from 'prom-client';
import { LOG, SETTINGS } from '../config/parts.js';
import { attributeToSetting } from '../config/settings.js';
import { BacklogMetrics } from './backlogMetrics.js';
import { ServerMetrics } from './serverMetrics.js';

/** Serves /metrics on METRICS_PORT, if set. On its own port, the API's proxy can't publish it. */
@Injectable()
@Dependencies(ServerMetrics, BacklogMetrics, SETTINGS, LOG)
export class MetricsServer {
  #server;

  constructor(serverMetrics, backlogMetrics, settings, log) {
    Object.assign(this, { serverMetrics, backlogMetrics, settings, log });
  }

  async onApplicationBootstrap() {
    const { METRICS_HOST, METRICS_PORT } = this.settings;
    if (METRICS_PORT === undefined) return;
    this.serverMetrics.startCollecting();
    this.#server = createServer((request, response) => this.#answerScrape(request, response));
    await attributeToSetting('METRICS_HOST or METRICS_PORT', () =>
      once(this.#server.listen(METRICS_PORT, METRICS_HOST), 'listening'),
    );
    this.log.info(this.#server.address(), 'Serving metrics');
  }

  onApplicationShutdown() {
    this.#server?.close();
    this.#server?.closeAllConnections();
  }

  async #answerScrape(request, response) {
    if (request.url.split('?')[0] !== '/metrics') {
      response.writeHead(404).end();
      return;
    }
    const sections = [await this.serverMetrics.render(), await this.backlogMetrics.render()];
    response.writeHead(200, { 'Content-Type': prometheusContentType }).end(sections.join('\n'));
  }
}
