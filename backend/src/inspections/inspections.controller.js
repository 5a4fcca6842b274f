import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { confirmationSchema, submissionSchema } from '@towfolk/domain/inspections';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { inspectionQuerySchema } from './dto/inspectionQuery.js';
import { InspectionConfirmations } from './inspectionConfirmations.js';
import { Inspections } from './inspections.js';
import { InspectionsPresenter } from './inspections.presenter.js';
import { InspectionSubmissions } from './inspectionSubmissions.js';

@Controller('inspections')
@Dependencies(Inspections, InspectionSubmissions, InspectionConfirmations, InspectionsPresenter)
export class InspectionsController {
  constructor(inspections, submissions, confirmations, presenter) {
    Object.assign(this, { inspections, submissions, confirmations, presenter });
  }

  @Get()
  @ApiOperation({ summary: 'List a booking’s inspections' })
  @Bind(Viewer(), Query({ schema: inspectionQuerySchema }))
  async list(viewer, { bookingId }) {
    return { ...(await this.inspections.listAsParty(bookingId, viewer.id)), nextCursor: null };
  }

  @Post()
  @ApiOperation({ summary: 'Create or revise an inspection, or add an addendum to a frozen one' })
  @Bind(Viewer(), Body({ schema: submissionSchema }))
  async submit(viewer, submission) {
    return this.presenter.inspection(await this.submissions.submit(viewer.id, submission));
  }

  @Post(':id/confirm')
  @ApiOperation({ summary: 'Confirm one revision of an inspection' })
  @HttpCode(200)
  @Bind(Viewer(), IdParam(), Body({ schema: confirmationSchema }))
  async confirm(viewer, id, { revision }) {
    return this.presenter.inspection(await this.confirmations.confirm(viewer.id, id, revision));
  }
}
