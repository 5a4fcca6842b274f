import { Bind, Body, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { profileChangesSchema } from '@towfolk/domain/profiles';
import { Viewer } from '../http/access.js';
import { Accounts } from './accounts.js';
import { AccountsPresenter } from './accounts.presenter.js';

@Controller('me')
@Dependencies(Accounts, AccountsPresenter)
export class ProfileController {
  constructor(accounts, presenter) {
    Object.assign(this, { accounts, presenter });
  }

  @Get()
  @ApiOperation({ summary: 'Get the caller’s account' })
  @Bind(Viewer())
  read(viewer) {
    return this.presenter.presentOwnAccount(viewer);
  }

  @Patch()
  @ApiOperation({ summary: 'Update the caller’s name, phone, photo or tow vehicle' })
  @Bind(Viewer(), Body({ schema: profileChangesSchema }))
  async change(viewer, changes) {
    return this.presenter.presentOwnAccount(await this.accounts.changeProfile(viewer.id, changes));
  }
}
