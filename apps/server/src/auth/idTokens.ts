import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';

import type { Context } from '../context';
import { Refusal } from '../refusal';
import { randomSecret, sha256 } from './keys';

const NONCE_LIFE_MS = 600_000;

export async function issueNonce({ db }: Context): Promise<string> {
  const nonce = randomSecret();
  await db.deleteFrom('nonce').where('expires_at', '<', Date.now()).execute();
  await db
    .insertInto('nonce')
    .values({ hash: sha256(nonce), expires_at: Date.now() + NONCE_LIFE_MS })
    .execute();
  return nonce;
}

export type TokenReader = (token: string, requiredClaims: string[]) => Promise<JWTPayload>;

/** Checks a provider's signature, issuer and audience. jose skips an audience that is not given, so none means off. */
export function tokenReader(keysUrl: string, issuer: string[], audience: string[]): TokenReader {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  return async (token, requiredClaims) => {
    if (audience.length === 0) throw new Refusal('provider_off');
    try {
      return (
        await jwtVerify(token, keys, { algorithms: ['RS256'], issuer, audience, requiredClaims })
      ).payload;
    } catch (error) {
      const keysMissing =
        !(error instanceof errors.JOSEError) ||
        error instanceof errors.JWKSTimeout ||
        error.code === errors.JOSEError.code;
      throw new Refusal(keysMissing ? 'unavailable' : 'bad_identity');
    }
  };
}

/** Spends the nonce, whose hash the token must carry. */
export async function verifyIdToken(
  { db }: Context,
  read: TokenReader,
  { idToken, nonce }: { idToken: string; nonce: string },
): Promise<{ subject: string; email: string | null; clientId: string }> {
  const { sub, aud, email, nonce: hash } = await read(idToken, ['exp', 'sub', 'nonce']);
  const spent =
    hash === sha256(nonce) &&
    (await db
      .deleteFrom('nonce')
      .where('hash', '=', hash)
      .where('expires_at', '>', Date.now())
      .returning('hash')
      .executeTakeFirst());
  if (!spent) throw new Refusal('bad_identity');
  return {
    subject: String(sub),
    email: typeof email === 'string' ? email : null,
    clientId: String(aud),
  };
}
