import { Global, Module } from '@nestjs/common';
import { Accounts } from './accounts.js';
import { AccountsPresenter } from './accounts.presenter.js';
import { GoogleTokens } from './googleTokens.js';
import { ProfileController } from './profile.controller.js';
import { SignInController } from './signIn.controller.js';

@Global()
@Module({
  controllers: [SignInController, ProfileController],
  providers: [Accounts, AccountsPresenter, GoogleTokens],
  exports: [Accounts, AccountsPresenter],
})
export class AccountsModule {}
