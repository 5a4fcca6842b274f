import { Global, Module } from '@nestjs/common';
import { Deadlines } from './deadlines.js';

@Global()
@Module({ providers: [Deadlines], exports: [Deadlines] })
export class ClockModule {}
