import { Bind, Body, Controller, Dependencies, Get, Put } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { payoutAccountSchema } from '@towfolk/domain/payouts';
import { VerifiedOnly, Viewer } from '../http/access.js';
import { PayoutAccounts } from './payoutAccounts.js';
import { presentPayoutAccount } from './payouts.presenter.js';

@Controller('payout-account')
@Dependencies(PayoutAccounts)
export class PayoutAccountController {
  constructor(accounts) {
    this.accounts = accounts;
  }

  @Get()
  @ApiOperation({ summary: 'Get the caller’s payout account' })
  @Bind(Viewer())
  async read(viewer) {
    return presentPayoutAccount(await this.accounts.findAccount(viewer.id));
  }

  @Put()
  @ApiOperation({ summary: 'Set the bank account for payouts' })
  @VerifiedOnly()
  @Bind(Viewer(), Body({ schema: payoutAccountSchema }))
  async save(viewer, bankAccount) {
    return presentPayoutAccount(await this.accounts.saveAccount(viewer.id, bankAccount));
  }
}
