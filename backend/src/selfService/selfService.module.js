import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { ChatModule } from '../chat/chat.module.js';
import { InspectionsModule } from '../inspections/inspections.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { AccessCodes } from './accessCodes.js';
import { AccessCodesController } from './accessCodes.controller.js';
import { AccessUpdates } from './accessUpdates.js';
import { AutoConfirmations } from './autoConfirmations.js';

@Module({
  imports: [BookingsModule, ChatModule, InspectionsModule, ListingsModule],
  controllers: [AccessCodesController],
  providers: [AccessCodes, AccessUpdates, AutoConfirmations],
  exports: [AccessUpdates],
})
export class SelfServiceModule {}
