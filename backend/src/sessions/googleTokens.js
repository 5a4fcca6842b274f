import { Dependencies, Injectable } from '@nestjs/common';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { IDENTITY_PROVIDER, SETTINGS } from '../config/parts.js';
import { Refusal } from '../http/refusal.js';

export const GOOGLE = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const KEY_FETCH_FAILURES = [errors.JOSEError.code, errors.JWKSTimeout.code];

@Injectable()
@Dependencies(IDENTITY_PROVIDER, SETTINGS)
export class GoogleTokens {
  constructor({ issuers, keysUrl }, settings) {
    this.keys = createRemoteJWKSet(new URL(keysUrl));
    this.expected = {
      issuer: issuers,
      audience: settings.GOOGLE_CLIENT_IDS,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
    };
  }

  /** The claims of an ID token whose signature, issuer, audience and expiry hold. */
  async verify(idToken) {
    try {
      return (await jwtVerify(idToken, this.keys, this.expected)).payload;
    } catch (error) {
      throw error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code)
        ? new Refusal(401, 'sign_in_refused', 'Google didn’t confirm this sign-in. Try again.')
        : new Refusal(503, 'google_unreachable', 'We can’t reach Google right now. Try again.');
    }
  }
}
