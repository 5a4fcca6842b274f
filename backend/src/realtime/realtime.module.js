import { Global, Module } from '@nestjs/common';
import { EventRelay } from './eventRelay.js';
import { Realtime } from './realtime.js';

@Global()
@Module({ providers: [EventRelay, Realtime], exports: [Realtime] })
export class RealtimeModule {}
