import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module.js';
import { AvailabilityModule } from './availability/availability.module.js';
import { BalancesModule } from './balances/balances.module.js';
import { BillsModule } from './bills/bills.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { CalendarsModule } from './calendars/calendars.module.js';
import { ChangesModule } from './changes/changes.module.js';
import { ChatModule } from './chat/chat.module.js';
import { CityAlertsModule } from './cityAlerts/cityAlerts.module.js';
import { ClaimsModule } from './claims/claims.module.js';
import { ClockModule } from './clock/clock.module.js';
import { ClosingModule } from './closing/closing.module.js';
import { PartsModule } from './config/parts.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { HostingModule } from './hosting/hosting.module.js';
import { ListingManagementModule } from './hosting/listingManagement.module.js';
import { InspectionsModule } from './inspections/inspections.module.js';
import { ListingsModule } from './listings/listings.module.js';
import { MailModule } from './mail/mail.module.js';
import { MaintenanceModule } from './maintenance/maintenance.module.js';
import { MetricsModule } from './metrics/metrics.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { PayoutsModule } from './payouts/payouts.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PlacesModule } from './places/places.module.js';
import { QueueModule } from './queue/queue.module.js';
import { QuotasModule } from './quotas/quotas.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { ReceiptsModule } from './receipts/receipts.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { SavedModule } from './saved/saved.module.js';
import { SearchModule } from './search/search.module.js';
import { SelfServiceModule } from './selfService/selfService.module.js';
import { SessionsModule } from './sessions/sessions.module.js';
import { SiteModule } from './site/site.module.js';
import { StaffModule } from './staff/staff.module.js';
import { SupportModule } from './support/support.module.js';
import { TimersModule } from './timers/timers.module.js';
import { VerificationModule } from './verification/verification.module.js';

@Module({
  imports: [
    ClockModule,
    DatabaseModule,
    QueueModule,
    QuotasModule,
    MailModule,
    HealthModule,
    RealtimeModule,
    SessionsModule,
    PhotosModule,
    AccountsModule,
    PlacesModule,
    NotificationsModule,
    VerificationModule,
    AvailabilityModule,
    ListingsModule,
    SearchModule,
    SavedModule,
    CityAlertsModule,
    PaymentsModule,
    PayoutsModule,
    ChatModule,
    BookingsModule,
    InspectionsModule,
    SelfServiceModule,
    BalancesModule,
    BillsModule,
    ChangesModule,
    ClaimsModule,
    ReviewsModule,
    ReceiptsModule,
    CalendarsModule,
    MaintenanceModule,
    SupportModule,
    HostingModule,
    ListingManagementModule,
    StaffModule,
    SiteModule,
    ClosingModule,
    TimersModule,
    MetricsModule,
  ],
})
export class TowfolkModule {
  static using(parts) {
    return { module: TowfolkModule, imports: [PartsModule.providing(parts)] };
  }
}
