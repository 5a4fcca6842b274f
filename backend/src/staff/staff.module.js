import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.js';
import { SupportModule } from '../support/support.module.js';
import { VerificationModule } from '../verification/verification.module.js';
import { StaffAuditController } from './audit/audit.controller.js';
import { AuditLog } from './audit/auditLog.js';
import { AuditReader } from './audit/auditReader.js';
import { IdDesk } from './ids/idDesk.js';
import { StaffIdsController } from './ids/ids.controller.js';
import { QueueCounts } from './queues/queueCounts.js';
import { StaffQueuesController } from './queues/queues.controller.js';
import { ReportDesk } from './reports/reportDesk.js';
import { StaffReportsController } from './reports/reports.controller.js';
import { SignInCodes } from './signIn/signInCodes.js';
import { StaffSignInController } from './signIn/staffSignIn.controller.js';
import { StaffPresenter } from './staff.presenter.js';
import { TicketDesk } from './tickets/ticketDesk.js';
import { TicketReader } from './tickets/ticketReader.js';
import { StaffTicketsController } from './tickets/tickets.controller.js';

@Module({
  imports: [VerificationModule, ChatModule, SupportModule],
  controllers: [
    StaffSignInController,
    StaffQueuesController,
    StaffIdsController,
    StaffTicketsController,
    StaffReportsController,
    StaffAuditController,
  ],
  providers: [
    AuditLog,
    SignInCodes,
    QueueCounts,
    IdDesk,
    StaffPresenter,
    TicketDesk,
    TicketReader,
    ReportDesk,
    AuditReader,
  ],
})
export class StaffModule {}
