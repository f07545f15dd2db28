import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import { errorReply } from '@shiftpay/records/protocol';
import Fastify, { type FastifyError } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import type { Api, Context } from './context';
import { Refusal, refusalFor } from './refusal';
import { syncRoutes } from './sync/routes';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account, or empty. */
    owner: string;
  }
}

const securityHeaders = {
  contentSecurityPolicy: {
    directives: {
      'font-src': ["'self'"],
      'style-src': ["'self'", "'unsafe-inline'"],
      'upgrade-insecure-requests': null,
    },
  },
  // Sign-in opens the provider's page in a window of its own.
  crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  // The TLS proxy knows whether the whole domain is on HTTPS.
  strictTransportSecurity: false,
} as const;

export async function buildApi(context: Context, webRoot: string): Promise<Api> {
  const { settings, db, print } = context;
  const api = Fastify({
    forceCloseConnections: true,
    requestTimeout: 60_000,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
  }).withTypeProvider<ZodTypeProvider>();
  api
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .decorateRequest('owner', '');
  api.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  api.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (!refusal)
      print(`${request.method} ${request.routeOptions.url} failed: ${error.code ?? error.name}`);
    const { statusCode, code, message } = refusal ?? new Refusal('unavailable');
    return reply.code(statusCode).send({ error: code, message });
  });

  await api.register(helmet, securityHeaders);
  await api.register(rateLimit, {
    global: false,
    max: settings.SHIFTPAY_RATE_LIMIT,
    timeWindow: 60_000,
  });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shiftpay backup', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', () => api.swagger());
  api.get('/health', async () => {
    await sql`SELECT 1`.execute(db);
    return { status: 'ok' };
  });
  await api.register(async (owned: Api) => {
    owned.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
    owned.addHook('onRoute', (route) => {
      const response = { ...(route.schema?.response as object | undefined), '4xx': errorReply };
      route.schema = { ...route.schema, response };
    });
    for (const routes of [authRoutes, syncRoutes, accountRoutes])
      await owned.register(routes, context);
  });
  await api.register(fastifyStatic, { root: webRoot, preCompressed: true });
  return api;
}
