import {
  emailProof,
  emailReply,
  emailRequest,
  googleProof,
  logoutRequest,
  nonceReply,
  providersReply,
  refreshRequest,
  sessionReply,
} from '@shiftpay/records/protocol';
import * as z from 'zod';

import type { Api, Context } from '../context';
import { appleRedirectUri } from './appleGrants';
import { appleRoutes } from './appleRoutes';
import { emailMode, sendCode, verifyCode } from './emailCodes';
import { issueNonce, tokenReader, verifyIdToken } from './idTokens';
import { signIn } from './identities';
import { endSession, ownerOf, refreshSession } from './sessions';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const BODY_BYTES = 32 * 1024;
const session = { 200: sessionReply };

async function signInRoutes(api: Api, context: Context): Promise<void> {
  const { settings, addresses } = context;
  const readGoogle = tokenReader(addresses.googleKeys, GOOGLE_ISSUERS, settings.GOOGLE_CLIENT_IDS);
  const limit = api.rateLimit({ max: Math.floor(settings.SHIFTPAY_RATE_LIMIT / 20) });
  api.addHook('onRequest', limit);
  // Signing in while signed in adds a way into the same account.
  api.addHook('onRequest', async (request) => {
    if (request.headers.authorization)
      request.owner = await ownerOf(context, request.headers.authorization);
  });

  api.post('/auth/nonce', { schema: { response: { 200: nonceReply } } }, async () => ({
    nonce: await issueNonce(context),
  }));
  api.post(
    '/auth/email/request',
    { schema: { body: emailRequest, response: { 200: emailReply } } },
    async ({ body }) => ({ requestId: await sendCode(context, body.email) }),
  );
  api.post(
    '/auth/email/verify',
    { schema: { body: emailProof, response: session } },
    async ({ body, owner }) => signIn(context, await verifyCode(context, body), owner || null),
  );
  api.post(
    '/auth/google',
    { schema: { body: googleProof, response: session } },
    async ({ body, owner }) =>
      signIn(
        context,
        { provider: 'google', ...(await verifyIdToken(context, readGoogle, body)) },
        owner || null,
      ),
  );
  await appleRoutes(api, context);
}

async function sessionRoutes(api: Api, context: Context): Promise<void> {
  const {
    GOOGLE_CLIENT_IDS: [webClientId],
    APPLE_BUNDLE_ID,
    APPLE_SERVICES_ID,
  } = context.settings;
  api.addHook('onRequest', api.rateLimit());

  api.get('/auth/providers', { schema: { response: { 200: providersReply } } }, () => ({
    email: emailMode(context.settings),
    apple: {
      native: Boolean(APPLE_BUNDLE_ID),
      browser: APPLE_SERVICES_ID
        ? { clientId: APPLE_SERVICES_ID, redirectUri: appleRedirectUri(context) }
        : null,
    },
    google: webClientId ? { webClientId } : null,
  }));
  api.post('/auth/refresh', { schema: { body: refreshRequest, response: session } }, ({ body }) =>
    refreshSession(context, body.refreshToken, body.nextRefreshToken),
  );
  api.post(
    '/auth/logout',
    { schema: { body: logoutRequest, response: { 204: z.undefined() } } },
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.code(204).send(undefined);
    },
  );
}

export async function authRoutes(api: Api, context: Context): Promise<void> {
  api.addHook('onRoute', (route) => void (route.bodyLimit = BODY_BYTES));
  await api.register(signInRoutes, context);
  await api.register(sessionRoutes, context);
}
