import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { idSubmissionSchema, waitingCheckoutSchema } from '@towfolk/domain/verification';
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
  async submit(viewer, submission) {
    return this.presenter.presentOwnAccount(await this.checks.submit(viewer.id, submission));
  }

  @Get('checkout')
  @ApiOperation({ summary: 'Get the checkout that the caller left to verify their ID' })
  @Bind(Viewer())
  async getCheckout(viewer) {
    return { checkout: await this.checks.findCheckout(viewer.id) };
  }

  @Put('checkout')
  @ApiOperation({ summary: 'Replace the checkout that waits for the caller’s pending ID' })
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: waitingCheckoutSchema }))
  replaceCheckout(viewer, checkout) {
    return this.checks.replaceCheckout(viewer.id, checkout);
  }
}
