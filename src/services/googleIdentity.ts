import {
  AuthRequest,
  exchangeCodeAsync,
  Prompt,
  ResponseType,
  TokenError,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { jwtDecode } from 'jwt-decode';
import { Platform } from 'react-native';
import { refusal } from '@standmark/domain';
import { pageOrigin } from '@config/pageOrigin';
import { settings } from '@config/settings';
import { Unreachable } from './http';

const google = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Google gives a web page its ID token at once, and a phone app a code to trade for one. */
const usesCode = Platform.OS !== 'web';

export const googleClientId = () => Platform.select(settings.googleClientIds);

// In the web's sign-in window, this hands Google's answer to the window that opened it.
maybeCompleteAuthSession();

async function tradeCode({ clientId, redirectUri, codeVerifier = '' }: AuthRequest, code = '') {
  const trade = { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } };
  try {
    return (await exchangeCodeAsync(trade, google)).idToken;
  } catch (error) {
    throw error instanceof TokenError ? refusal('sign_in_failed') : new Unreachable(String(error));
  }
}

/** Resolves with nothing when the person backs out. */
export async function requestGoogleIdToken(clientId: string) {
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri: pageOrigin ?? `${settings.appId}:/oauthredirect`,
    scopes: ['openid', 'profile', 'email'],
    responseType: usesCode ? ResponseType.Code : ResponseType.IdToken,
    usePKCE: usesCode,
    // A crew shares tablets, so the account that was used last is not taken for granted.
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(google).catch((error: { code?: string }) => {
    throw error.code === 'ERR_WEB_BROWSER_BLOCKED' ? refusal('sign_in_blocked') : error;
  });
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw refusal('sign_in_failed');
  if (result.type !== 'success') return undefined;

  const idToken = usesCode ? await tradeCode(request, result.params.code) : result.params.id_token;
  if (!idToken || jwtDecode<{ nonce?: string }>(idToken).nonce !== nonce)
    throw refusal('sign_in_failed');
  return idToken;
}
