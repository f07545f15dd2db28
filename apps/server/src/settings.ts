import { homedir } from 'node:os';
import { join } from 'node:path';

import * as z from 'zod';

export const SECRET_LENGTH = 32;

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const schema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https$/ }).optional(),
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: list.default([]),
  SHIFTPAY_DATA: z.string().default(join(homedir(), '.shiftpay')),
  SHIFTPAY_SECRET: z.string().min(SECRET_LENGTH).optional(),
  /** Requests a minute from one address. Sign-in gets a twentieth of them. */
  SHIFTPAY_RATE_LIMIT: z.coerce.number().int().min(20).default(600),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://...')
    .optional(),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'expected smtp://... or smtps://...')
    .optional(),
  SMTP_FROM: z.string().default('Shiftpay <shiftpay@localhost>'),
  /** The web client's id comes first. */
  GOOGLE_CLIENT_IDS: list.default([]),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_SERVICES_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  /** Many hosts take a setting on one line only. */
  APPLE_PRIVATE_KEY: z
    .string()
    .transform((text) => text.replaceAll('\\n', '\n'))
    .optional(),
});

export type Settings = z.infer<typeof schema>;
export type Environment = Record<string, string | undefined>;

export function readSettings(env: Environment): Settings {
  const { data, error } = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
    );
  if (data.APPLE_SERVICES_ID && !data.PUBLIC_URL)
    throw new Error('APPLE_SERVICES_ID needs PUBLIC_URL, for Apple to return to');
  return data;
}

export const providerAddresses = {
  apple: 'https://appleid.apple.com',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
};
