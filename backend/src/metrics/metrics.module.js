import { Module } from '@nestjs/common';
import { BacklogMetrics } from './backlogMetrics.js';
import { MetricsServer } from './metricsServer.js';
import { ServerMetrics } from './serverMetrics.js';

@Module({ providers: [BacklogMetrics, MetricsServer, ServerMetrics] })
export class MetricsModule {}
