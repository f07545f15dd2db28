import { SignJWT, importPKCS8 } from 'jose';

import type { Context } from '../context';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

/** Null on any failure: Apple's downtime must block neither a sign-in nor a deletion. */
async function callApple(
  { settings, addresses, print }: Context,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<{ refresh_token?: string } | null> {
  const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) return null;
  try {
    const clientSecret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
    const body = new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      ...fields,
    });
    const response = await fetch(addresses.apple + path, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return JSON.parse((await response.text()) || '{}') as object;
    print(`Apple answered ${path} with ${response.status}`);
  } catch (error) {
    print(`The call to Apple's ${path} failed: ${(error as Error).name}`);
  }
  return null;
}

export function appleRedirectUri({ settings }: Context): string {
  return new URL('/auth/apple/callback', settings.PUBLIC_URL).href;
}

/** Trades a sign-in's code for Apple's refresh token, sealed with the client that it is good for. */
export async function exchangeAppleCode(
  context: Context,
  clientId: string,
  code: string,
): Promise<string | null> {
  const inBrowser = clientId === context.settings.APPLE_SERVICES_ID;
  const reply = await callApple(context, '/auth/token', clientId, {
    grant_type: 'authorization_code',
    code,
    ...(inBrowser && { redirect_uri: appleRedirectUri(context) }),
  });
  const token = reply?.refresh_token;
  return token ? context.keys.seal({ clientId, token }) : null;
}

export async function revokeAppleToken(context: Context, sealed: string | null): Promise<boolean> {
  const grant =
    sealed &&
    (await context.keys.unseal<{ clientId: string; token: string }>(sealed).catch(() => null));
  if (!grant) return false;
  return (
    (await callApple(context, '/auth/revoke', grant.clientId, {
      token: grant.token,
      token_type_hint: 'refresh_token',
    })) !== null
  );
}
