import { Bind, Body, Controller, Dependencies, Get, Param, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { stateCodeField, taxRateSchema } from '@towfolk/domain/tax';
import { LeadOnly, StaffEmail } from '../../http/access.js';
import { TaxRates } from '../../tax/taxRates.js';
import { AuditLog } from '../audit/auditLog.js';

@Controller('staff/tax-rates')
@LeadOnly()
@Dependencies(TaxRates, AuditLog)
export class StaffTaxRatesController {
  constructor(taxRates, audit) {
    Object.assign(this, { taxRates, audit });
  }

  @Get()
  @ApiOperation({ summary: 'List the states’ tax rates' })
  async listRates() {
    return { items: await this.taxRates.listRates(), nextCursor: null };
  }

  @Put(':state')
  @ApiOperation({ summary: 'Set a state’s tax rate for new bookings' })
  @Bind(StaffEmail(), Param('state', { schema: stateCodeField }), Body({ schema: taxRateSchema }))
  async saveRate(staffEmail, state, rate) {
    await this.audit.act(staffEmail, 'tax_rate_set', async (tx) => {
      await this.taxRates.saveRate(tx, state, rate);
      const base = rate.includesFees ? 'with fees' : 'without fees';
      return { note: `${state}: ${rate.name}, ${rate.ratePercent}%, ${base}` };
    });
    return { state, ...rate };
  }
}
