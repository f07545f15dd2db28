import { randomUUID } from 'node:crypto';

import type { Session } from '@shiftpay/records/protocol';
import { SignJWT, errors, jwtVerify } from 'jose';

import type { Context } from '../context';
import { Refusal } from '../refusal';
import { randomSecret, sha256 } from './keys';

const ACCESS_LIFE = '15m';
const SESSION_LIFE_MS = 365 * 86_400_000;

interface Claims {
  sub: string;
  sid: string;
}

async function sessionReply(
  { keys }: Context,
  claims: Claims,
  email: string | null,
  refreshToken: string,
): Promise<Session> {
  const accessToken = await new SignJWT({ ...claims, email })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(ACCESS_LIFE)
    .sign(keys.signing);
  return { sub: claims.sub, email, accessToken, refreshToken };
}

export async function startSession(
  context: Context,
  account: { id: string; email: string | null },
): Promise<Session> {
  const [sid, refreshToken] = [randomUUID(), randomSecret()];
  await context.db.transaction().execute(async (db) => {
    await db.deleteFrom('session').where('expires_at', '<', Date.now()).execute();
    await db
      .insertInto('session')
      .values({ id: sid, owner: account.id, expires_at: Date.now() + SESSION_LIFE_MS })
      .execute();
    await db
      .insertInto('refresh_token')
      .values({ hash: sha256(refreshToken), session_id: sid, next_hash: null })
      .execute();
  });
  return sessionReply(context, { sub: account.id, sid }, account.email, refreshToken);
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  await db
    .deleteFrom('session')
    .where(
      'id',
      'in',
      db.selectFrom('refresh_token').select('session_id').where('hash', '=', sha256(refreshToken)),
    )
    .execute();
}

/** The same pair again is a retry while the new token is unused. Any other reuse ends the session. */
export async function refreshSession(
  context: Context,
  refreshToken: string,
  nextToken: string,
): Promise<Session> {
  const [hash, next] = [sha256(refreshToken), sha256(nextToken)];
  const found = await context.db.transaction().execute(async (db) => {
    const spent = await db
      .updateTable('refresh_token')
      .set(({ fn, val }) => ({ next_hash: fn.coalesce('next_hash', val(next)) }))
      .where('hash', '=', hash)
      .returningAll()
      .executeTakeFirst();
    if (spent?.next_hash !== next) return undefined;
    await db
      .insertInto('refresh_token')
      .values({ hash: next, session_id: spent.session_id, next_hash: null })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return db
      .selectFrom('refresh_token')
      .innerJoin('session', 'session.id', 'session_id')
      .innerJoin('account', 'account.id', 'owner')
      .select(['owner as sub', 'session_id as sid', 'email'])
      .where('hash', '=', next)
      .where('session_id', '=', spent.session_id)
      .where('next_hash', 'is', null)
      .where('expires_at', '>', Date.now())
      .executeTakeFirst();
  });
  if (found) return sessionReply(context, found, found.email, nextToken);
  await endSession(context, refreshToken);
  throw new Refusal('signed_out');
}

/** jose checks the signature before the expiry, so an expired token's claims can be believed. */
async function claimsOf({ keys }: Context, header = ''): Promise<Claims & { expired: boolean }> {
  try {
    const { payload } = await jwtVerify<Claims>(header.replace(/^Bearer /i, ''), keys.signing, {
      algorithms: ['HS256'],
      requiredClaims: ['exp', 'sub', 'sid'],
    });
    return { ...payload, expired: false };
  } catch (error) {
    if (error instanceof errors.JWTExpired)
      return { ...(error.payload as unknown as Claims), expired: true };
    throw new Refusal('signed_out');
  }
}

/** The account that an Authorization header is good for. */
export async function ownerOf(context: Context, header: string | undefined): Promise<string> {
  const { sub, sid, expired } = await claimsOf(context, header);
  const found = await context.db
    .selectFrom('account')
    .leftJoin('session', (join) =>
      join.onRef('owner', '=', 'account.id').on('session.id', '=', sid),
    )
    .select('session.id')
    .where('account.id', '=', sub)
    .executeTakeFirst();
  if (!found) throw new Refusal('account_deleted');
  if (found.id === null) throw new Refusal('signed_out');
  if (expired) throw new Refusal('token_expired');
  return sub;
}
