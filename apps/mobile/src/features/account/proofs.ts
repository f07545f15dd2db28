import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Providers } from '@shiftpay/records/protocol';

import type { AuthProvider, Proof } from '../../backup/authProvider';
import {
  googleIdToken,
  hasNativeApple,
  inBrowser,
  nativeApple,
  returnsTo,
} from '../../platform/identity';

export function isSetUp(provider: 'apple' | 'google', { apple, google }: Providers): boolean {
  return provider === 'google'
    ? google !== null
    : (hasNativeApple && apple.native) || apple.browser !== null;
}

/** Null when the worker cancels. The provider sees only the nonce's hash, so its token is of no use to anyone else. */
export async function proofFrom(
  provider: 'apple' | 'google',
  { apple, google }: Providers,
  auth: AuthProvider,
): Promise<Proof | null> {
  const nonce = await auth.nonce();
  const hash = bytesToHex(sha256(utf8ToBytes(nonce)));
  if (provider === 'google') {
    const idToken = google && (await googleIdToken(google.webClientId, hash));
    return idToken ? { provider, idToken, nonce } : null;
  }
  if (!apple.browser || (hasNativeApple && apple.native)) {
    const signed = await nativeApple(hash);
    return signed && { provider, nonce, ...signed };
  }
  const query = {
    client_id: apple.browser.clientId,
    redirect_uri: apple.browser.redirectUri,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state: returnsTo,
    nonce: hash,
  };
  const url = `https://appleid.apple.com/auth/authorize?${Object.entries(query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&')}`;
  const handoff = (await inBrowser(url))?.get('handoff');
  return handoff ? { provider, handoff, nonce } : null;
}
