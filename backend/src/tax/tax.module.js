import { Module } from '@nestjs/common';
import { TaxRates } from './taxRates.js';

@Module({ providers: [TaxRates], exports: [TaxRates] })
export class TaxModule {}
