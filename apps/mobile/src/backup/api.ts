import { errorReply, type ApiErrorCode } from '@shiftpay/records/protocol';
import type { z } from 'zod';

const TIMEOUT_MS = 15_000;

/** `unavailable` also stands for no reply in time, or one that is not the server's. */
export class ApiError extends Error {
  constructor(readonly code: ApiErrorCode) {
    super(code);
  }
}

export const codeOf = (error: unknown): ApiErrorCode | null =>
  error instanceof ApiError ? error.code : null;

export type Call = <Reply>(
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  reply: z.ZodType<Reply>,
  sent?: { body?: object; accessToken?: string },
) => Promise<Reply>;

export function apiAt(
  address: string,
  send: typeof fetch = (...request) => fetch(...request),
): Call {
  return async (method, path, reply, { body, accessToken } = {}) => {
    // React Native has no AbortSignal.timeout.
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await send(address + path, {
        method,
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: body && JSON.stringify(body),
        signal: timeout.signal,
      });
      if (!response.ok) throw new ApiError(errorReply.parse(await response.json()).error);
      return reply.parse(response.status === 204 ? undefined : await response.json());
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('unavailable');
    } finally {
      clearTimeout(timer);
    }
  };
}
