import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { fetchPage, sortKey } from '../../database/paging.js';
import { cityAlertCounts } from '../../database/schema/cityAlerts.js';
import { LeadOnly } from '../../http/access.js';

const NEGATED_COUNT = sortKey(sql`(-${cityAlertCounts.userCount})`, 'PgInteger');

@Controller('staff/city-alerts')
@LeadOnly()
@Dependencies(Database)
export class StaffCityAlertsController {
  constructor(database) {
    this.db = database.db;
  }

  @Get()
  @ApiOperation({ summary: 'List the cities where users wait for a listing, most users first' })
  @Bind(Query({ schema: pageQuerySchema }))
  listCounts(query) {
    return fetchPage(this.db.select().from(cityAlertCounts), query, {
      where: sql`${NEGATED_COUNT} < 0`,
      by: [NEGATED_COUNT, cityAlertCounts.city],
      ascending: true,
      keyOf: ({ userCount, city }) => [-userCount, city],
    });
  }
}
