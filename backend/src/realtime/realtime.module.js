import { Global, Module } from '@nestjs/common';
import { EventRelay } from './eventRelay.js';
import { QuietPeriods } from './quietPeriods.js';
import { Realtime } from './realtime.js';

@Global()
@Module({ providers: [EventRelay, QuietPeriods, Realtime], exports: [Realtime] })
export class RealtimeModule {}
