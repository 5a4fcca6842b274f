import { Module } from '@nestjs/common';
import { VerificationModule } from '../verification/verification.module.js';
import { AuditLog } from './audit/auditLog.js';
import { IdDesk } from './ids/idDesk.js';

@Module({ imports: [VerificationModule], providers: [AuditLog, IdDesk] })
export class StaffModule {}
