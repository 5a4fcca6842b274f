import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.js';
import { ListingManagementModule } from '../hosting/listingManagement.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PayoutsModule } from '../payouts/payouts.module.js';
import { SavedModule } from '../saved/saved.module.js';
import { SupportModule } from '../support/support.module.js';
import { VerificationModule } from '../verification/verification.module.js';
import { AccountClosing } from './accountClosing.js';
import { ClosingController } from './closing.controller.js';
import { Erasure } from './erasure.js';

@Module({
  imports: [
    ChatModule,
    ListingManagementModule,
    PaymentsModule,
    PayoutsModule,
    SavedModule,
    SupportModule,
    VerificationModule,
  ],
  controllers: [ClosingController],
  providers: [AccountClosing, Erasure],
})
export class ClosingModule {}
