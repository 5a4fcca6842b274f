import { Module } from '@nestjs/common';
import { SweepTimer } from './sweepTimer.js';

@Module({ providers: [SweepTimer] })
export class TimersModule {}
