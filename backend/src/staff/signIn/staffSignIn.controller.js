import { Bind, Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { codeEntrySchema, codeRequestSchema } from '@towfolk/domain/staff';
import { isLead } from '../../config/leads.js';
import { SETTINGS } from '../../config/parts.js';
import { OpenToGuests, SessionId, StaffOnly } from '../../http/access.js';
import { Sessions } from '../../sessions/sessions.js';
import { SignInCodes } from './signInCodes.js';

// Per network address and minute: enough for an office that starts its shift together.
const SIGN_IN_RATE = { default: { limit: 30 } };

@Controller('staff/auth')
@Dependencies(SignInCodes, Sessions, SETTINGS)
export class StaffSignInController {
  constructor(codes, sessions, settings) {
    Object.assign(this, { codes, sessions, settings });
  }

  @Post('code')
  @ApiOperation({ summary: 'Mail a sign-in code to a staff address' })
  @HttpCode(204)
  @OpenToGuests()
  @Throttle(SIGN_IN_RATE)
  @Bind(Body({ schema: codeRequestSchema }))
  requestCode({ email }) {
    return this.codes.request(email);
  }

  @Post('sign-in')
  @ApiOperation({ summary: 'Exchange a mailed code for a staff session' })
  @HttpCode(200)
  @OpenToGuests()
  @Throttle(SIGN_IN_RATE)
  @Bind(Body({ schema: codeEntrySchema }))
  async signIn({ email, code }) {
    await this.codes.redeem(email, code);
    return {
      token: await this.sessions.startForStaff(email),
      email,
      isLead: isLead(this.settings, email),
    };
  }

  @Post('sign-out')
  @ApiOperation({ summary: 'End the staff session and close its sockets' })
  @HttpCode(204)
  @StaffOnly()
  @Bind(SessionId())
  signOut(sessionId) {
    return this.sessions.end(sessionId);
  }
}
