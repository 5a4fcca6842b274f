import { Module } from '@nestjs/common';
import { IdChecks } from './idChecks.js';
import { VerificationController } from './verification.controller.js';
import { WaitingCheckouts } from './waitingCheckouts.js';

@Module({
  controllers: [VerificationController],
  providers: [IdChecks, WaitingCheckouts],
  exports: [IdChecks],
})
export class VerificationModule {}
