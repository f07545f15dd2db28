import * as Apple from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const hasNativeApple = Platform.OS === 'ios';
export const returnsTo: 'app' | 'web' = 'app';

/** Each gives null when the worker cancels. */
export async function nativeApple(
  nonceHash: string,
): Promise<{ idToken: string; authorizationCode: string | null } | null> {
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: nonceHash,
    });
    return identityToken === null ? null : { idToken: identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Opens a provider's page, and gives the fragment of the address that it returns to. */
export async function inBrowser(url: string): Promise<URLSearchParams | null> {
  const result = await openAuthSessionAsync(url, 'shiftpay://signed-in');
  return result.type === 'success' ? new URLSearchParams(result.url.split('#')[1]) : null;
}

export async function googleIdToken(
  webClientId: string,
  nonceHash: string,
): Promise<string | null> {
  // Its native part starts on import, which a worker who never signs in should not pay for.
  const { GoogleOneTapSignIn: google } = await import('react-native-nitro-google-signin');
  google.configure({
    webClientId,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    nonce: nonceHash,
  });
  await google.checkPlayServices();
  return (await google.presentExplicitSignIn()).data?.idToken ?? null;
}
