import { secret as secretText, sessionReply, type Session } from '@shiftpay/records/protocol';
import type { z } from 'zod';

import type { InTurn } from '../store/queue';
import { ApiError, codeOf } from './api';
import type { AuthProvider } from './authProvider';

/** One value in the secure store. */
export interface Secret {
  read: () => Promise<string | null>;
  write: (text: string | null) => Promise<void>;
}

export interface Tokens {
  session: () => Promise<Session | null>;
  keep: (session: Session | null) => Promise<void>;
  /** Makes a call as `owner`, with one refresh if the access token is refused. */
  as: <Reply>(
    owner: string | null,
    call: (accessToken: string) => Promise<Reply>,
  ) => Promise<Reply>;
}

const keptSession = sessionReply.extend({ nextRefreshToken: secretText.optional() });
type KeptSession = z.infer<typeof keptSession>;

function sessionIn(text: string | null): KeptSession | null {
  try {
    return text === null ? null : keptSession.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function tokensIn(
  secret: Secret,
  auth: AuthProvider,
  inTurn: InTurn,
  randomSecret: () => string,
): Tokens {
  const write = (session: KeptSession | null): Promise<void> =>
    secret.write(session && JSON.stringify(session));
  // A secure store that does not answer is a failure to try again, and no sign-out.
  const read = (): Promise<KeptSession | null> => secret.read().then(sessionIn);

  async function sessionOf(owner: string | null): Promise<KeptSession> {
    const session = await read();
    if (session?.sub !== owner) throw new ApiError('signed_out');
    return session;
  }

  const refresh = (refused: Session): Promise<Session> =>
    inTurn(async () => {
      const session = await sessionOf(refused.sub);
      if (session.refreshToken !== refused.refreshToken) return session;
      // Stored before it is sent, so that after a lost reply the same pair is asked for again.
      const nextRefreshToken = session.nextRefreshToken ?? randomSecret();
      await write({ ...session, nextRefreshToken });
      const fresh = await auth.refresh(session.refreshToken, nextRefreshToken);
      await write(fresh);
      return fresh;
    });

  return {
    session: () => inTurn(read).catch(() => null),
    keep: (session) => inTurn(() => write(session)),
    async as(owner, call) {
      const session = await sessionOf(owner);
      try {
        return await call(session.accessToken);
      } catch (error) {
        if (codeOf(error) !== 'token_expired' && codeOf(error) !== 'signed_out') throw error;
        return call((await refresh(session)).accessToken);
      }
    },
  };
}
