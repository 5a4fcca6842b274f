import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { listen } from '../listen.js';
import { accountChooser } from './accountChooser.js';

export const LOCAL_CLIENT_ID = 'towfolk-dev';

const claimsOf = ({ email, name, sub = email }) => ({ sub, email, name, email_verified: true });

/** An OpenID issuer in Google's place: the code flow for phones, `id_token` for browsers. */
export async function startLocalIssuer(address) {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');

  const issueIdToken = (account, overrides) =>
    issuer.buildToken({
      scopesOrTransform: (_header, payload) =>
        Object.assign(payload, { aud: LOCAL_CLIENT_ID }, claimsOf(account), overrides),
    });

  const codeFlow = new OAuth2Service(issuer);
  const claimsByCode = new Map();
  codeFlow.on('beforeAuthorizeRedirect', ({ url }, { query }) =>
    claimsByCode.set(url.searchParams.get('code'), claimsOf(query)),
  );
  codeFlow.on('beforeTokenSigning', ({ payload }, { body }) =>
    Object.assign(payload, claimsByCode.get(body.code)),
  );

  const app = express();
  app.get('/authorize', async ({ query }, response, next) => {
    const returnWith = (answer) =>
      response.redirect(
        `${query.redirect_uri}#${new URLSearchParams({ ...answer, state: query.state })}`,
      );
    if (query.refuse) returnWith({ error: 'access_denied' });
    else if (!query.email) response.send(accountChooser(query));
    else if (query.response_type === 'code') next();
    else returnWith({ id_token: await issueIdToken(query, { nonce: query.nonce }) });
  });
  app.use(codeFlow.requestHandler);

  const { url, close } = await listen(app, address);
  issuer.url = url;
  return { url, close, issueIdToken, identityProvider: { issuers: [url], keysUrl: `${url}/jwks` } };
}
