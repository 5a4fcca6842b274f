import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { assertVerified } from '../accounts/standing.js';
import { ACCESS } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { Sessions } from './sessions.js';

@Injectable()
@Dependencies(Reflector, Sessions)
export class AccessGuard {
  constructor(reflector, sessions) {
    Object.assign(this, { reflector, sessions });
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const route = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride(ACCESS, route);
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session = token ? await this.sessions.authenticate(token) : undefined;
    const holder = access === 'staff' ? session?.staffEmail : session?.user;

    if (holder) request.session = session;
    else if (access !== 'guest') throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    if (access === 'verified') assertVerified(session.user);
    return true;
  }
}
