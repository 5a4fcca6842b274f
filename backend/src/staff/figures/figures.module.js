import { Module } from '@nestjs/common';
import { StaffCityAlertsController } from './cityAlertCounts.controller.js';
import { StaffFiguresController } from './figures.controller.js';
import { Figures } from './figures.js';
import { Rollups } from './rollups.js';

@Module({
  controllers: [StaffFiguresController, StaffCityAlertsController],
  providers: [Figures, Rollups],
})
export class FiguresModule {}
