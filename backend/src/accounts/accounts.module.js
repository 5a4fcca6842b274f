import { Global, Module } from '@nestjs/common';
import { Accounts } from './accounts.js';
import { AccountsPresenter } from './accounts.presenter.js';
import { ProfileController } from './profile.controller.js';

@Global()
@Module({
  controllers: [ProfileController],
  providers: [Accounts, AccountsPresenter],
  exports: [Accounts, AccountsPresenter],
})
export class AccountsModule {}
