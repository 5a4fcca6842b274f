import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { PlacesModule } from '../places/places.module.js';
import { CityAlertNotices } from './cityAlertNotices.js';
import { CityAlertsController } from './cityAlerts.controller.js';
import { CityAlerts } from './cityAlerts.js';

@Module({
  imports: [ListingsModule, PlacesModule],
  controllers: [CityAlertsController],
  providers: [CityAlerts, CityAlertNotices],
})
export class CityAlertsModule {}
