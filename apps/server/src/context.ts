import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Keys } from './auth/keys';
import type { Database } from './db/tables';
import type { Settings, providerAddresses } from './settings';

/** What every part of the server works with. */
export interface Context {
  settings: Settings;
  db: Database;
  keys: Keys;
  addresses: typeof providerAddresses;
  /** The server's log. It never gets a token, a mailed code or a record. */
  print: (line: string) => void;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
