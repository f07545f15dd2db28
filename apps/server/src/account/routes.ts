import { deletionReply } from '@shiftpay/records/protocol';
import { sql } from 'kysely';
import * as z from 'zod';

import { revokeAppleToken } from '../auth/appleGrants';
import { forgetAddress } from '../auth/emailCodes';
import { ownerOf } from '../auth/sessions';
import type { Api, Context } from '../context';
import { Refusal } from '../refusal';

/** Gives whether Apple's grant, if there was one, is revoked too. */
async function deleteAccount(context: Context, owner: string): Promise<boolean> {
  const { db, settings } = context;
  const identities = await db
    .selectFrom('identity')
    .selectAll()
    .where('owner', '=', owner)
    .execute();
  let revoked = true;
  for (const { provider, subject, apple_token } of identities) {
    if (provider === 'email') await forgetAddress(context, subject);
    if (provider === 'apple' && !(await revokeAppleToken(context, apple_token))) revoked = false;
  }
  // Last, so that a retry after a crash still finds Apple's token.
  // Every owned row follows by its foreign key.
  await db.deleteFrom('account').where('id', '=', owner).execute();
  // SQLite's journal would keep the deleted rows' text.
  if (!settings.DATABASE_URL) await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
  return revoked;
}

export async function accountRoutes(api: Api, context: Context): Promise<void> {
  api.addHook('onRequest', api.rateLimit());
  api.addHook('onRequest', async (request) => {
    try {
      request.owner = await ownerOf(context, request.headers.authorization);
    } catch (error) {
      // A phone that lost the first reply asks again.
      if (!(error instanceof Refusal && error.code === 'account_deleted')) throw error;
    }
  });

  api.delete(
    '/account',
    {
      schema: {
        security: [{ accessToken: [] }],
        response: { 200: deletionReply, 204: z.undefined() },
      },
    },
    async ({ owner }, reply) =>
      !owner || (await deleteAccount(context, owner))
        ? reply.code(204).send(undefined)
        : reply.send({ revokeAppleByHand: true }),
  );
}
