import { Module } from '@nestjs/common';
import { AvailabilityModule } from '../availability/availability.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { MaintenanceController } from './maintenance.controller.js';
import { Maintenance } from './maintenance.js';
import { Reminders } from './reminders.js';
import { ReturnProblems } from './returnProblems.js';

@Module({
  imports: [AvailabilityModule, ListingsModule],
  controllers: [MaintenanceController],
  providers: [Maintenance, Reminders, ReturnProblems],
  exports: [Maintenance],
})
export class MaintenanceModule {}
