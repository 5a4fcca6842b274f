import { Module } from '@nestjs/common';
import { CardHolds } from './cardHolds.js';
import { GatewayClient } from './gatewayClient.js';
import { Payments } from './payments.js';
import { Reconciler } from './reconciler.js';

@Module({
  providers: [GatewayClient, Payments, Reconciler, CardHolds],
  exports: [GatewayClient, Payments, CardHolds],
})
export class PaymentsModule {}
