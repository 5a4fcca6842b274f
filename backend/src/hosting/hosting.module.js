import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { Attention } from './dashboard/attention.js';
import { DashboardController } from './dashboard/dashboard.controller.js';
import { DashboardPresenter } from './dashboard/dashboard.presenter.js';
import { Fleet } from './dashboard/fleet.js';
import { FleetCalendar } from './dashboard/fleetCalendar.js';
import { HostSummary } from './dashboard/hostSummary.js';
import { HostTrips } from './dashboard/hostTrips.js';
import { EarningsController } from './earnings/earnings.controller.js';
import { Earnings } from './earnings/earnings.js';
import { PayoutHistory } from './earnings/payoutHistory.js';
import { Statement } from './earnings/statement.js';

@Module({
  imports: [BookingsModule],
  controllers: [DashboardController, EarningsController],
  providers: [
    Attention,
    DashboardPresenter,
    Earnings,
    Fleet,
    FleetCalendar,
    HostSummary,
    HostTrips,
    PayoutHistory,
    Statement,
  ],
})
export class HostingModule {}
