import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiExtension, ApiSecurity } from '@nestjs/swagger';

export const ACCESS = 'access';
export const LEAD_ONLY = 'leadOnly';

// A route with none of these marks needs a signed-in person.
/** The reply is the same for every caller, so the route gets no `Viewer`. */
export const OpenToGuests = () => applyDecorators(SetMetadata(ACCESS, 'guest'), ApiSecurity({}));
export const ViewerOptional = () =>
  applyDecorators(SetMetadata(ACCESS, 'optional'), ApiSecurity({}));
export const VerifiedOnly = () =>
  applyDecorators(SetMetadata(ACCESS, 'verified'), ApiExtension('x-verified-only', true));
export const StaffOnly = () => applyDecorators(SetMetadata(ACCESS, 'staff'), ApiSecurity('staff'));
export const LeadOnly = () =>
  applyDecorators(StaffOnly(), SetMetadata(LEAD_ONLY, true), ApiExtension('x-lead-only', true));

const fromSession = (key) =>
  createParamDecorator((_data, context) => context.switchToHttp().getRequest().session?.[key]);

/** The signed-in person's row; undefined for a guest. */
export const Viewer = fromSession('user');
export const StaffEmail = fromSession('staffEmail');
export const SessionId = fromSession('id');
