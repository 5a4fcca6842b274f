import { Bind, Body, Controller, Dependencies, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { idSubmissionSchema } from '@towfolk/domain/verification';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { Viewer } from '../http/access.js';
import { IdChecks } from './idChecks.js';

@Controller('verification')
@Dependencies(IdChecks, AccountsPresenter)
export class VerificationController {
  constructor(checks, presenter) {
    Object.assign(this, { checks, presenter });
  }

  @Post()
  @ApiOperation({ summary: 'Submit an ID photo and a selfie for verification' })
  @Bind(Viewer(), Body({ schema: idSubmissionSchema }))
  async submit(viewer, photoIds) {
    return this.presenter.presentOwnAccount(await this.checks.submit(viewer.id, photoIds));
  }
}
