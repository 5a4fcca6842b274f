import { Bind, Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { googleSignInSchema } from '@towfolk/domain/accounts';
import { Accounts } from '../accounts/accounts.js';
import { AccountsPresenter } from '../accounts/accounts.presenter.js';
import { OpenToGuests, SessionId } from '../http/access.js';
import { GoogleTokens } from './googleTokens.js';
import { Sessions } from './sessions.js';

@Controller('auth')
@Dependencies(GoogleTokens, Accounts, Sessions, AccountsPresenter)
export class SignInController {
  constructor(googleTokens, accounts, sessions, presenter) {
    Object.assign(this, { googleTokens, accounts, sessions, presenter });
  }

  @Post('google')
  @ApiOperation({ summary: 'Exchange a Google ID token for an app session' })
  @HttpCode(200)
  @OpenToGuests()
  @Bind(Body({ schema: googleSignInSchema }))
  async signIn({ idToken }) {
    const user = await this.accounts.findOrCreate(await this.googleTokens.verify(idToken));
    return {
      token: await this.sessions.startForUser(user.id),
      user: this.presenter.presentOwnAccount(user),
    };
  }

  @Post('sign-out')
  @ApiOperation({ summary: 'End the app session and close its sockets' })
  @HttpCode(204)
  @Bind(SessionId())
  signOut(sessionId) {
    return this.sessions.end(sessionId);
  }
}
