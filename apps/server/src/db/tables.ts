import type { Collection } from '@shiftpay/records';
import type { Kysely } from 'kysely';

export interface RecordRow {
  owner: string;
  id: string;
  seq: number;
  updated_at: number;
  bytes: number;
  /** JSON as text, since PostgreSQL's jsonb refuses NUL and half an emoji. */
  doc: string;
}

export type Provider = 'email' | 'apple' | 'google';

/** Times are milliseconds. */
export interface Tables extends Record<Collection, RecordRow> {
  server: { name: 'epoch' | 'secret'; value: string };
  account: { id: string; email: string | null; seq: number; row_count: number; byte_count: number };
  identity: { provider: Provider; subject: string; owner: string; apple_token: string | null };
  session: { id: string; owner: string; expires_at: number };
  refresh_token: { hash: string; session_id: string; next_hash: string | null };
  nonce: { hash: string; expires_at: number };
  email_code: { hash: string; address_hash: string; expires_at: number };
  email_limit: { address_hash: string; requests: number; tries: number; expires_at: number };
}

export type Database = Kysely<Tables>;
