import { AuthRequest, exchangeCodeAsync, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { parts } from '../config/parts';
import { newId } from './ids';

export const REDIRECT_PATH = 'oauthredirect';

maybeCompleteAuthSession();

// Google gives a browser the ID token directly, and a phone a code to trade for it with PKCE.
const flowOptions = () =>
  Platform.OS === 'web'
    ? { responseType: 'id_token', usePKCE: false, extraParams: { nonce: newId() } }
    : {};

async function promptForIdToken() {
  const { discovery, clientId, nativeRedirectUri } = parts.identityProvider;
  const redirectUri = makeRedirectUri({
    native: nativeRedirectUri,
    scheme: 'towfolk',
    path: REDIRECT_PATH,
  });
  const scopes = ['openid', 'profile', 'email'];
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    prompt: 'select_account',
    ...flowOptions(),
  });
  const { type, params, error } = await request.promptAsync(discovery);
  if (type === 'error') throw error;
  if (type !== 'success') return null;
  if (params.id_token) return params.id_token;
  const extraParams = { code_verifier: request.codeVerifier };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, code: params.code, extraParams },
    discovery,
  );
  return tokens.idToken;
}

/** Google's ID token, or null if the person closed the window. */
export const askGoogleForIdToken = () =>
  promptForIdToken().catch((cause) => {
    throw new Error('Google didn’t sign you in. Try again.', { cause });
  });
