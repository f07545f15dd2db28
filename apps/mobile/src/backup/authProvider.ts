import {
  deletionReply,
  emailReply,
  nonceReply,
  providersReply,
  sessionReply,
  type Providers,
  type Session,
} from '@shiftpay/records/protocol';
import * as z from 'zod';

import type { Call } from './api';

export type Proof =
  | { provider: 'email'; email: string; requestId: string; code: string }
  | { provider: 'google'; idToken: string; nonce: string }
  | { provider: 'apple'; idToken: string; nonce: string; authorizationCode: string | null }
  | { provider: 'apple'; handoff: string; nonce: string };

/** Each call rejects with an `ApiError`. */
export interface AuthProvider {
  providers: () => Promise<Providers>;
  nonce: () => Promise<string>;
  /** Gives the request's id. */
  mailCode: (email: string) => Promise<string>;
  /** With an access token, adds a way into that account. */
  login: (proof: Proof, accessToken?: string) => Promise<Session>;
  refresh: (refreshToken: string, nextRefreshToken: string) => Promise<Session>;
  logout: (refreshToken: string) => Promise<void>;
  deleteUser: (accessToken: string) => Promise<{ revokeAppleByHand: boolean }>;
}

const loginPaths = { email: '/auth/email/verify', google: '/auth/google', apple: '/auth/apple' };

export function serverAuth(call: Call): AuthProvider {
  return {
    providers: () => call('GET', '/auth/providers', providersReply),
    nonce: async () => (await call('POST', '/auth/nonce', nonceReply)).nonce,
    mailCode: async (email) =>
      (await call('POST', '/auth/email/request', emailReply, { body: { email } })).requestId,
    login: ({ provider, ...body }, accessToken) =>
      call('POST', loginPaths[provider], sessionReply, { body, accessToken }),
    refresh: (refreshToken, nextRefreshToken) =>
      call('POST', '/auth/refresh', sessionReply, { body: { refreshToken, nextRefreshToken } }),
    logout: (refreshToken) =>
      call('POST', '/auth/logout', z.undefined(), { body: { refreshToken } }),
    deleteUser: (accessToken) =>
      call('DELETE', '/account', deletionReply.default({ revokeAppleByHand: false }), {
        accessToken,
      }),
  };
}
