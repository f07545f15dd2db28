import { collections, recordSchema } from '@shiftpay/records';
import {
  pullReplyOf,
  pushReplyOf,
  pushRequestOf,
  stampedDoc,
  syncLimits,
} from '@shiftpay/records/protocol';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { ownerOf } from '../auth/sessions';
import type { Api, Context } from '../context';
import { pull } from './pull';
import { push } from './push';

/** A bad row is rejected by itself, so that it never holds up the rest. */
const pushedDoc = z.union([
  recordSchema,
  z.object({ id: stampedDoc.shape.id }).transform(({ id }) => id),
]);

const pullQuery = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(syncLimits.pullRows).default(syncLimits.pullRows),
  collection: z.enum(collections).optional(),
});

/** Records go out as the JSON that was stored, without being parsed again. */
function sendWithDocs(
  reply: FastifyReply,
  name: string,
  docs: readonly string[],
  rest: object,
): FastifyReply {
  return reply
    .type('application/json')
    .send(`{"${name}":[${docs.join()}],${JSON.stringify(rest).slice(1)}`);
}

export async function syncRoutes(api: Api, context: Context): Promise<void> {
  const security = [{ accessToken: [] }];
  api.addHook('onRequest', api.rateLimit());
  api.addHook('onRequest', async (request) => {
    request.owner = await ownerOf(context, request.headers.authorization);
  });

  api.post(
    '/sync/push',
    {
      bodyLimit: syncLimits.bodyBytes,
      schema: {
        security,
        body: pushRequestOf(pushedDoc),
        response: { 200: pushReplyOf(recordSchema) },
      },
    },
    async ({ owner, body }, reply) => {
      const valid = body.rows.flatMap(({ doc, baseUpdatedAt }) =>
        typeof doc === 'string' ? [] : [{ doc, baseUpdatedAt }],
      );
      const { conflicts, overLimit } = await push(context.db, owner, valid);
      const rejected = [
        ...body.rows.flatMap(({ doc }) =>
          typeof doc === 'string' ? [{ id: doc, reason: 'invalid' }] : [],
        ),
        ...overLimit.map((id) => ({ id, reason: 'accountFull' })),
      ];
      return sendWithDocs(reply, 'conflicts', conflicts, { rejected });
    },
  );

  api.get(
    '/sync/pull',
    { schema: { security, querystring: pullQuery, response: { 200: pullReplyOf(recordSchema) } } },
    async ({ owner, query }, reply) => {
      const { docs, ...page } = await pull(context.db, owner, query);
      return sendWithDocs(reply, 'docs', docs, page);
    },
  );
}
