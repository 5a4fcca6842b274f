import { Global, Module } from '@nestjs/common';
import { JobQueue } from './jobQueue.js';

@Global()
@Module({ providers: [JobQueue], exports: [JobQueue] })
export class QueueModule {}
