import * as z from 'zod';

import { id } from './units';

export const syncLimits = {
  bodyBytes: 2 * 1024 * 1024,
  pushRows: 500,
  pullRows: 2000,
  /** A page ends with the row that takes it past this. */
  pullBytes: 2 * 1024 * 1024,
  accountRows: 200_000,
  accountBytes: 100 * 1024 * 1024,
} as const;

const apiErrors = [
  'bad_request',
  'not_found',
  'too_large',
  'rate_limited',
  'token_expired',
  'signed_out',
  'account_deleted',
  'provider_off',
  'bad_identity',
  'linked_elsewhere',
  'wrong_code',
  'too_many_tries',
  'unavailable',
] as const;
export type ApiErrorCode = (typeof apiErrors)[number];
export const errorReply = z.object({ error: z.enum(apiErrors), message: z.string() });

/** 256 random bits, in hexadecimal. */
export const secret = z.string().regex(/^[0-9a-f]{64}$/);
const token = z.string().min(1).max(16_000);

export const providersReply = z.object({
  /** `console`: the code is printed where the server runs. */
  email: z.enum(['mail', 'console', 'off']),
  apple: z.object({
    native: z.boolean(),
    browser: z.object({ clientId: z.string(), redirectUri: z.string() }).nullable(),
  }),
  google: z.object({ webClientId: z.string() }).nullable(),
});

/** The provider is given this nonce's SHA-256, and the server the nonce itself. */
export const nonceReply = z.object({ nonce: secret });

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const emailRequest = z.object({ email: emailAddress });
export const emailReply = z.object({ requestId: secret });
export const emailProof = z.object({
  email: emailAddress,
  requestId: secret,
  code: z.string().regex(/^\d{6}$/),
});

export const googleProof = z.object({ idToken: token, nonce: secret });
export const appleProof = z.union([
  z.object({ idToken: token, nonce: secret, authorizationCode: token.nullish() }),
  z.object({ handoff: token, nonce: secret }),
]);

export const sessionReply = z.object({
  sub: id,
  email: z.string().nullable(),
  accessToken: token,
  refreshToken: secret,
});

/** The phone makes and stores the next token first, so that a lost reply can be asked for again. */
export const refreshRequest = z.object({ refreshToken: secret, nextRefreshToken: secret });
export const logoutRequest = z.object({ refreshToken: secret });

export const deletionReply = z.object({ revokeAppleByHand: z.boolean() });

/** All that the merge needs of a record. The rest may come from a later version. */
export const stampedDoc = z.looseObject({ id, updatedAt: z.int().min(0) });

export const pushRequestOf = <Doc extends z.ZodType>(doc: Doc) =>
  z.object({
    rows: z
      .array(z.object({ doc, baseUpdatedAt: z.int().min(0).nullable() }))
      .max(syncLimits.pushRows),
  });

export const pushReplyOf = <Doc extends z.ZodType>(doc: Doc) =>
  z.object({
    /** The stored versions of the rows that were not taken. */
    conflicts: z.array(doc),
    rejected: z.array(z.object({ id, reason: z.enum(['invalid', 'accountFull']) })),
  });

export const pullReplyOf = <Doc extends z.ZodType>(doc: Doc) =>
  z.object({
    docs: z.array(doc),
    /** The account's own counter, never a time. */
    checkpoint: z.int().min(0),
    more: z.boolean(),
    /** Changes when the server is restored from a backup, and phones must send everything again. */
    epoch: z.string(),
  });

export const pushReply = pushReplyOf(stampedDoc);
export const pullReply = pullReplyOf(stampedDoc);

export type Providers = z.infer<typeof providersReply>;
export type Session = z.infer<typeof sessionReply>;
export type StampedDoc = z.infer<typeof stampedDoc>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;
