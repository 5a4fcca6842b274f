import { Module } from '@nestjs/common';
import { LedgerModule } from '../ledger/ledger.module.js';
import { AuthorizationAttempts } from './authorizationAttempts.js';
import { ChargePurposes } from './chargePurposes.js';
import { Charges } from './charges.js';
import { ChargeSettlements } from './chargeSettlements.js';
import { GatewayClient } from './gatewayClient.js';
import { PaymentMethodsController } from './paymentMethods.controller.js';
import { PaymentMethods } from './paymentMethods.js';
import { PaymentOperations } from './paymentOperations.js';
import { PaymentReconciler } from './paymentReconciler.js';
import { Refunds } from './refunds.js';

const EXPORTED = [
  ChargePurposes,
  Charges,
  GatewayClient,
  PaymentMethods,
  PaymentOperations,
  Refunds,
];

@Module({
  imports: [LedgerModule],
  controllers: [PaymentMethodsController],
  providers: [...EXPORTED, AuthorizationAttempts, ChargeSettlements, PaymentReconciler],
  exports: EXPORTED,
})
export class PaymentsModule {}
