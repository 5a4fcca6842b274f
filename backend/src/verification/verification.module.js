import { Module } from '@nestjs/common';
import { IdChecks } from './idChecks.js';
import { VerificationController } from './verification.controller.js';

@Module({ controllers: [VerificationController], providers: [IdChecks], exports: [IdChecks] })
export class VerificationModule {}
