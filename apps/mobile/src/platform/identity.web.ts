import type * as Phone from './identity';

export const hasNativeApple = false;
export const returnsTo: typeof Phone.returnsTo = 'web';
export const nativeApple: typeof Phone.nativeApple = async () => null;

const GIVE_UP_MS = 600_000;
let cancelLast: (() => void) | undefined;

/** public/signed-in.js answers on the channel. A provider's page may cut the tie to its opener, so its closing cannot be seen. */
export const inBrowser: typeof Phone.inBrowser = (url) =>
  new Promise((resolve, reject) => {
    cancelLast?.();
    if (!window.open(url, 'sign-in', 'popup,width=480,height=680'))
      return reject(new Error('The window was blocked'));
    const channel = new BroadcastChannel('signed-in');
    const finish = (fragment?: string): void => {
      clearTimeout(timer);
      channel.close();
      resolve(fragment === undefined ? null : new URLSearchParams(fragment));
    };
    const timer = setTimeout(finish, GIVE_UP_MS);
    cancelLast = finish;
    channel.onmessage = ({ data }: MessageEvent<string>) => finish(data);
  });

/** OpenID Connect's implicit flow, so that no script of Google's runs beside the worker's data. */
export const googleIdToken: typeof Phone.googleIdToken = async (client_id, nonce) => {
  const query = new URLSearchParams({
    client_id,
    nonce,
    response_type: 'id_token',
    scope: 'openid email',
    prompt: 'select_account',
    redirect_uri: `${location.origin}/signed-in.html`,
  });
  return (
    (await inBrowser(`https://accounts.google.com/o/oauth2/v2/auth?${query}`))?.get('id_token') ??
    null
  );
};
