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
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  listBlocked(viewer, query) {
    return this.blocks.page(viewer.id, query);
  }

  @Put('blocks/:personId')
  @HttpCode(204)
  @Bind(Viewer(), IdParam('personId'))
  block(viewer, personId) {
    return this.blocks.add(viewer.id, personId);
  }

  @Delete('blocks/:personId')
  @HttpCode(204)
  @Bind(Viewer(), IdParam('personId'))
  unblock(viewer, personId) {
    return this.blocks.remove(viewer.id, personId);
  }

  @Post('reports')
  @Bind(Viewer(), Body({ schema: reportSchema }))
  report(viewer, report) {
    return this.reports.file(viewer.id, report);
  }
}
