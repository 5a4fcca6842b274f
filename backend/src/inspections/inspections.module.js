import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { InspectionConfirmations } from './inspectionConfirmations.js';
import { InspectionNotices } from './inspectionNotices.js';
import { Inspections } from './inspections.js';
import { InspectionsController } from './inspections.controller.js';
import { InspectionsPresenter } from './inspections.presenter.js';
import { InspectionSubmissions } from './inspectionSubmissions.js';

@Module({
  imports: [BookingsModule],
  controllers: [InspectionsController],
  providers: [
    Inspections,
    InspectionSubmissions,
    InspectionConfirmations,
    InspectionNotices,
    InspectionsPresenter,
  ],
  exports: [Inspections, InspectionConfirmations, InspectionsPresenter],
})
export class InspectionsModule {}
