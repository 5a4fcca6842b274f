import { Bind, Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { notReturnedSchema } from '@towfolk/domain/inspections';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { InspectionsPresenter } from '../inspections/inspections.presenter.js';
import { ReturnObjections } from './returnObjections.js';

@Controller('inspections')
@Dependencies(ReturnObjections, InspectionsPresenter)
export class ReturnObjectionsController {
  constructor(objections, presenter) {
    Object.assign(this, { objections, presenter });
  }

  @Post(':id/not-returned')
  @ApiOperation({ summary: 'Set a return inspection aside as the owner, and open a ticket' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: notReturnedSchema }))
  async reportNotReturned(viewer, id, report) {
    return this.presenter.inspection(
      await this.objections.reportNotReturned(viewer.id, id, report),
    );
  }
}
