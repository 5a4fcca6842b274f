import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { reportSchema } from '@towfolk/domain/chat';
import { pageQuerySchema } from '@towfolk/domain/input';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { Blocks } from './blocks.js';
import { Reports } from './reports.js';

@Controller()
@Dependencies(Blocks, Reports)
export class SafetyController {
  constructor(blocks, reports) {
    Object.assign(this, { blocks, reports });
  }

  @Get('blocks')
  @ApiOperation({ summary: 'List the people whom the caller has blocked' })
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  listBlocked(viewer, query) {
    return this.blocks.page(viewer.id, query);
  }

  @Put('blocks/:personId')
  @ApiOperation({ summary: 'Block a person' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam('personId'))
  block(viewer, personId) {
    return this.blocks.add(viewer.id, personId);
  }

  @Delete('blocks/:personId')
  @ApiOperation({ summary: 'Unblock a person' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam('personId'))
  unblock(viewer, personId) {
    return this.blocks.remove(viewer.id, personId);
  }

  @Post('reports')
  @ApiOperation({ summary: 'Report a person or a listing' })
  @Bind(Viewer(), Body({ schema: reportSchema }))
  report(viewer, report) {
    return this.reports.file(viewer, report);
  }
}
