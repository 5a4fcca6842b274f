import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { assertVerified } from '../accounts/standing.js';
import { isLead } from '../config/leads.js';
import { SETTINGS } from '../config/parts.js';
import { ACCESS, LEAD_ONLY } from '../http/access.js';
import { forbidden, Refusal } from '../http/refusal.js';
import { createOutdatedAppRefusal, isAppOutdated } from './appVersion.js';
import { Sessions } from './sessions.js';

@Injectable()
@Dependencies(Reflector, Sessions, SETTINGS)
export class AccessGuard {
  constructor(reflector, sessions, settings) {
    Object.assign(this, { reflector, sessions, settings });
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const route = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride(ACCESS, route);
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const caller = token && (await this.#findCaller(token, access));

    // Without a version or a person's session, the caller is a browser, a calendar or a probe.
    const appVersion = request.headers['x-app-version'];
    if ((appVersion || caller?.user) && isAppOutdated(this.settings, appVersion)) {
      throw createOutdatedAppRefusal();
    }

    request.accountKey = access === 'staff' ? caller?.staffEmail : caller?.user?.id;
    if (access === 'guest' || (access === 'optional' && !request.accountKey)) return true;
    if (!request.accountKey) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
    request.session = caller;
    if (access === 'verified') assertVerified(caller.user);
    const isLeadOnly = this.reflector.getAllAndOverride(LEAD_ONLY, route);
    if (isLeadOnly && !isLead(this.settings, caller.staffEmail)) {
      throw forbidden('lead_only', 'Only a lead can do that.');
    }
    return true;
  }

  #findCaller(token, access) {
    return access === 'guest'
      ? this.sessions.identifyCaller(token)
      : this.sessions.authenticate(token);
  }
}
