import { randomUUID } from 'node:crypto';

import type { Session } from '@shiftpay/records/protocol';

import type { Context } from '../context';
import type { Provider } from '../db/tables';
import { Refusal } from '../refusal';
import { startSession } from './sessions';

export interface Identity {
  provider: Provider;
  subject: string;
  email: string | null;
  /** Apple's refresh token, sealed: deleting the account revokes it. */
  appleToken?: string | null;
}

/** An identity joins an account only when that account is signed in: never by a shared address. */
export async function signIn(
  context: Context,
  { provider, subject, email, appleToken = null }: Identity,
  signedIn: string | null,
): Promise<Session> {
  const account = await context.db.transaction().execute(async (db) => {
    const fresh = randomUUID();
    await db
      .insertInto('account')
      .values({ id: fresh, email, seq: 0, row_count: 0, byte_count: 0 })
      .execute();
    const { owner } = await db
      .insertInto('identity')
      .values({ provider, subject, owner: signedIn ?? fresh, apple_token: appleToken })
      .onConflict((conflict) =>
        conflict.columns(['provider', 'subject']).doUpdateSet(({ fn }) => ({
          apple_token: fn.coalesce('excluded.apple_token', 'identity.apple_token'),
        })),
      )
      .returning('owner')
      .executeTakeFirstOrThrow();
    if (signedIn !== null && owner !== signedIn) throw new Refusal('linked_elsewhere');
    if (owner !== fresh) await db.deleteFrom('account').where('id', '=', fresh).execute();
    return db
      .selectFrom('account')
      .select(['id', 'email'])
      .where('id', '=', owner)
      .executeTakeFirstOrThrow();
  });
  return startSession(context, account);
}
