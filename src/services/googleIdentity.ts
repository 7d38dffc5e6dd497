import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { settings } from '@config/settings';

maybeCompleteAuthSession();

export async function requestGoogleIdToken() {
  const request = new AuthRequest({
    clientId: settings.googleClientIds.web ?? '',
    redirectUri: makeRedirectUri(),
    scopes: ['openid', 'profile'],
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  });
  const result = await request.promptAsync({
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  });
  return result.type === 'success' ? result.params.id_token : undefined;
}
