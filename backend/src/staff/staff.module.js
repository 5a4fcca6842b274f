import { Module } from '@nestjs/common';
import { VerificationModule } from '../verification/verification.module.js';
import { AuditLog } from './audit/auditLog.js';
import { IdDesk } from './ids/idDesk.js';
import { StaffIdsController } from './ids/ids.controller.js';
import { QueueCounts } from './queues/queueCounts.js';
import { StaffQueuesController } from './queues/queues.controller.js';
import { SignInCodes } from './signIn/signInCodes.js';
import { StaffSignInController } from './signIn/staffSignIn.controller.js';

@Module({
  imports: [VerificationModule],
  controllers: [StaffSignInController, StaffQueuesController, StaffIdsController],
  providers: [AuditLog, SignInCodes, QueueCounts, IdDesk],
})
export class StaffModule {}
