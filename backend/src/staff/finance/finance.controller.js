import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { getTaxExportName, taxExportSchema } from '@towfolk/domain/tax';
import { LeadOnly } from '../../http/access.js';
import { createCsvDownload } from '../../http/csv.js';
import { Ledger } from '../../ledger/ledger.js';
import { TaxExport } from './taxExport.js';

@Controller('staff')
@LeadOnly()
@Dependencies(Ledger, TaxExport)
export class StaffFinanceController {
  constructor(ledger, taxExport) {
    Object.assign(this, { ledger, taxExport });
  }

  @Get('ledger/balances')
  @ApiOperation({ summary: 'List the ledger’s accounts; debits are positive, and all sum to zero' })
  async listLedgerBalances() {
    return { items: await this.ledger.listBalances(), nextCursor: null };
  }

  @Get('tax-export')
  @ApiOperation({ summary: 'Download a month’s tax by state' })
  @ApiProduces('text/csv')
  @ApiOkResponse({ description: 'One row per state and rate.', schema: { type: 'string' } })
  @Bind(Query({ schema: taxExportSchema }))
  async downloadTaxExport({ month }) {
    return createCsvDownload(getTaxExportName(month), await this.taxExport.buildCsv(month));
  }
}
