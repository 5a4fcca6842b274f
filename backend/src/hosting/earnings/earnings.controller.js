import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  payoutFilterSchema,
  payoutListSchema,
  statementName,
  statementSchema,
} from '@towfolk/domain/hosting';
import { pageQuerySchema } from '@towfolk/domain/input';
import { Viewer } from '../../http/access.js';
import { createCsvDownload } from '../../http/csv.js';
import { Earnings } from './earnings.js';
import { PayoutHistory } from './payoutHistory.js';
import { Statement } from './statement.js';

@Controller('payouts')
@Dependencies(Earnings, PayoutHistory, Statement)
export class EarningsController {
  constructor(earnings, history, statement) {
    Object.assign(this, { earnings, history, statement });
  }

  @Get()
  @ApiOperation({ summary: 'List the caller’s payouts' })
  @Bind(Viewer(), Query({ schema: payoutListSchema }))
  list(viewer, query) {
    return this.history.page(viewer.id, query);
  }

  @Get('total')
  @ApiOperation({ summary: 'Sum the caller’s payouts' })
  @Bind(Viewer(), Query({ schema: payoutFilterSchema }))
  total(viewer, filter) {
    return this.earnings.total(viewer.id, filter);
  }

  @Get('months')
  @ApiOperation({ summary: 'List payout totals by month' })
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  byMonth(viewer, query) {
    return this.earnings.pageByMonth(viewer.id, query);
  }

  @Get('trailers')
  @ApiOperation({ summary: 'List payout totals by listing' })
  @Bind(Viewer(), Query({ schema: payoutListSchema }))
  byTrailer(viewer, query) {
    return this.earnings.pageByTrailer(viewer.id, query);
  }

  @Get('statement')
  @ApiOperation({ summary: 'Download a year’s payout statement' })
  @ApiProduces('text/csv')
  @ApiOkResponse({
    description: 'One row per payout, then per service.',
    schema: { type: 'string' },
  })
  @Bind(Viewer(), Query({ schema: statementSchema }))
  async download(viewer, { year }) {
    return createCsvDownload(statementName(year), await this.statement.csvFor(viewer.id, year));
  }
}
