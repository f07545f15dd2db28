import type { ApiErrorCode } from '@shiftpay/records/protocol';
import type { FastifyError } from 'fastify';

const replies: Record<ApiErrorCode, [status: number, message: string]> = {
  bad_request: [400, 'The request is not valid.'],
  not_found: [404, 'There is nothing at this address.'],
  too_large: [413, 'The body is over the size limit.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  token_expired: [401, 'The access token has expired. Refresh it.'],
  signed_out: [401, 'Sign in first.'],
  account_deleted: [401, 'This account was deleted.'],
  provider_off: [403, 'This server has not set up that way of signing in.'],
  bad_identity: [401, "The provider's token was not accepted."],
  linked_elsewhere: [409, 'That sign-in belongs to another account.'],
  wrong_code: [401, 'The code is wrong, used or expired.'],
  too_many_tries: [429, 'Too many tries for this address. Try again in an hour.'],
  unavailable: [503, 'The server cannot do this now. Try again later.'],
};

export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message = replies[code][1],
    statusCode = replies[code][0],
  ) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** Null for the server's own failures, whose messages may quote stored values. */
export function refusalFor(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return null;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 429) return new Refusal('rate_limited');
  return new Refusal('bad_request', message.slice(0, 500), statusCode);
}
