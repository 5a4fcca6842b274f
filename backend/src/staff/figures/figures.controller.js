import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import {
  cityFiguresQuerySchema,
  figuresQuerySchema,
  getFiguresExportName,
} from '@towfolk/domain/figures';
import { LeadOnly } from '../../http/access.js';
import { createCsvDownload } from '../../http/csv.js';
import { Figures } from './figures.js';

@Controller('staff/figures')
@LeadOnly()
@Dependencies(Figures)
export class StaffFiguresController {
  constructor(figures) {
    this.figures = figures;
  }

  @Get()
  @ApiOperation({ summary: 'Get the business’s figures for a period, in total and by week' })
  @Bind(Query({ schema: figuresQuerySchema }))
  readWeeks(query) {
    return this.figures.readWeeks(query);
  }

  @Get('cities')
  @ApiOperation({ summary: 'List each city’s figures for a period' })
  @Bind(Query({ schema: cityFiguresQuerySchema }))
  listCities(query) {
    return this.figures.listCities(query);
  }

  @Get('export')
  @ApiOperation({ summary: 'Download a period’s figures' })
  @ApiProduces('text/csv')
  @ApiOkResponse({ description: 'One row per week and city.', schema: { type: 'string' } })
  @Bind(Query({ schema: figuresQuerySchema }))
  downloadExport(query) {
    return createCsvDownload(getFiguresExportName(query), this.figures.generateCsv(query));
  }
}
