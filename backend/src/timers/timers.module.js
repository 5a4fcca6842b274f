import { Module } from '@nestjs/common';
import { MinuteSweep } from './minuteSweep.js';

@Module({ providers: [MinuteSweep] })
export class TimersModule {}
