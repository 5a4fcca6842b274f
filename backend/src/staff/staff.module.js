import { Module } from '@nestjs/common';
import { BalancesModule } from '../balances/balances.module.js';
import { BillsModule } from '../bills/bills.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { CalendarsModule } from '../calendars/calendars.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { ClaimsModule } from '../claims/claims.module.js';
import { InspectionsModule } from '../inspections/inspections.module.js';
import { LedgerModule } from '../ledger/ledger.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { SupportModule } from '../support/support.module.js';
import { TaxModule } from '../tax/tax.module.js';
import { VerificationModule } from '../verification/verification.module.js';
import { StaffAuditController } from './audit/audit.controller.js';
import { AuditLog } from './audit/auditLog.js';
import { AuditReader } from './audit/auditReader.js';
import { BillDesk } from './bills/billDesk.js';
import { StaffBillsController } from './bills/bills.controller.js';
import { FiguresModule } from './figures/figures.module.js';
import { StaffBalancesController } from './finance/balances.controller.js';
import { StaffFinanceController } from './finance/finance.controller.js';
import { TaxExport } from './finance/taxExport.js';
import { StaffTaxRatesController } from './finance/taxRates.controller.js';
import { IdDesk } from './ids/idDesk.js';
import { StaffIdsController } from './ids/ids.controller.js';
import { FailedPayments } from './payments/failedPayments.js';
import { StaffPaymentsController } from './payments/payments.controller.js';
import { QueueCounts } from './queues/queueCounts.js';
import { StaffQueuesController } from './queues/queues.controller.js';
import { Directory } from './records/directory.js';
import { StaffListingsController } from './records/listings.controller.js';
import { LookUp } from './records/lookUp.js';
import { StaffPeopleController } from './records/people.controller.js';
import { RecordReader } from './records/recordReader.js';
import { Suspensions } from './records/suspensions.js';
import { Takedowns } from './records/takedowns.js';
import { ReportDesk } from './reports/reportDesk.js';
import { StaffReportsController } from './reports/reports.controller.js';
import { ReviewModeration } from './reviews/reviewModeration.js';
import { StaffReviewsController } from './reviews/reviews.controller.js';
import { SignInCodes } from './signIn/signInCodes.js';
import { StaffSignInController } from './signIn/staffSignIn.controller.js';
import { StaffPresenter } from './staff.presenter.js';
import { TicketDesk } from './tickets/ticketDesk.js';
import { TicketReader } from './tickets/ticketReader.js';
import { StaffTicketsController } from './tickets/tickets.controller.js';
import { StaffBookingsController } from './trips/bookings.controller.js';
import { StaffDisputesController } from './trips/disputes.controller.js';
import { TripDesk } from './trips/tripDesk.js';
import { TripReader } from './trips/tripReader.js';

@Module({
  imports: [
    BalancesModule,
    BillsModule,
    BookingsModule,
    CalendarsModule,
    ChatModule,
    ClaimsModule,
    FiguresModule,
    InspectionsModule,
    LedgerModule,
    ListingsModule,
    PaymentsModule,
    PayoutsModule,
    SupportModule,
    TaxModule,
    VerificationModule,
  ],
  controllers: [
    StaffAuditController,
    StaffBalancesController,
    StaffBillsController,
    StaffFinanceController,
    StaffTaxRatesController,
    StaffIdsController,
    StaffPaymentsController,
    StaffQueuesController,
    StaffListingsController,
    StaffPeopleController,
    StaffReportsController,
    StaffReviewsController,
    StaffSignInController,
    StaffTicketsController,
    StaffBookingsController,
    StaffDisputesController,
  ],
  providers: [
    AuditLog,
    AuditReader,
    BillDesk,
    TaxExport,
    IdDesk,
    FailedPayments,
    QueueCounts,
    Directory,
    LookUp,
    RecordReader,
    Suspensions,
    Takedowns,
    ReportDesk,
    ReviewModeration,
    SignInCodes,
    StaffPresenter,
    TicketDesk,
    TicketReader,
    TripDesk,
    TripReader,
  ],
})
export class StaffModule {}
