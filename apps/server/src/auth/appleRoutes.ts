import formBody from '@fastify/formbody';
import { appleProof, sessionReply } from '@shiftpay/records/protocol';
import * as z from 'zod';

import type { Api, Context } from '../context';
import { Refusal } from '../refusal';
import { APPLE_ISSUER, exchangeAppleCode } from './appleGrants';
import { tokenReader, verifyIdToken } from './idTokens';
import { signIn } from './identities';

const HANDOFF_SECONDS = 300;
/** `state` names one of these, so the callback never redirects anywhere else. */
const returnTo = { app: 'shiftpay://signed-in', web: '/signed-in.html' };

const callbackForm = z.object({
  state: z.enum(['app', 'web']),
  id_token: z.string().max(8000).optional(),
  code: z.string().max(1000).optional(),
});
const appleEvent = z.object({ type: z.string(), sub: z.string() });

export async function appleRoutes(api: Api, context: Context): Promise<void> {
  const { settings, addresses, keys, db } = context;
  const audiences = [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID].filter(
    (id) => id !== undefined,
  );
  const read = tokenReader(`${addresses.apple}/auth/keys`, [APPLE_ISSUER], audiences);

  api.post(
    '/auth/apple',
    { schema: { body: appleProof, response: { 200: sessionReply } } },
    async ({ body, owner }) => {
      const { idToken, authorizationCode } =
        'handoff' in body
          ? await keys
              .unseal<{ idToken: string; authorizationCode?: string }>(body.handoff)
              .catch(() => Promise.reject(new Refusal('bad_identity')))
          : body;
      const { clientId, ...person } = await verifyIdToken(context, read, {
        idToken,
        nonce: body.nonce,
      });
      const appleToken = authorizationCode
        ? await exchangeAppleCode(context, clientId, authorizationCode)
        : null;
      return signIn(context, { provider: 'apple', ...person, appleToken }, owner || null);
    },
  );

  api.post(
    '/auth/apple/events',
    { schema: { body: z.object({ payload: z.string() }), response: { 200: z.undefined() } } },
    async ({ body }, reply) => {
      const { events } = await read(body.payload, ['events']);
      const event = appleEvent.parse(typeof events === 'string' ? JSON.parse(events) : events);
      if (/^(consent-revoked|account-deleted?)$/.test(event.type)) {
        const owners = db
          .selectFrom('identity')
          .select('owner')
          .where('provider', '=', 'apple')
          .where('subject', '=', event.sub);
        await db.deleteFrom('session').where('owner', 'in', owners).execute();
      }
      return reply.send(undefined);
    },
  );

  await api.register(async (forms: Api) => {
    await forms.register(formBody);
    // The handoff is useless without the nonce, which never left the app, and works once.
    forms.post(
      '/auth/apple/callback',
      {
        schema: {
          consumes: ['application/x-www-form-urlencoded'],
          body: callbackForm,
          response: { 303: z.undefined() },
        },
      },
      async ({ body }, reply) => {
        const exp = Math.floor(Date.now() / 1000) + HANDOFF_SECONDS;
        const handoff = body.id_token
          ? await keys.seal({ idToken: body.id_token, authorizationCode: body.code, exp })
          : '';
        return reply.redirect(`${returnTo[body.state]}#handoff=${handoff}`, 303);
      },
    );
  });
}
