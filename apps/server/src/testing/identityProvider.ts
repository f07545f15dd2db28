import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { SignJWT, exportJWK, exportPKCS8, generateKeyPair } from 'jose';

const keys = Promise.all([
  generateKeyPair('RS256'),
  generateKeyPair('RS256'),
  generateKeyPair('ES256', { extractable: true }),
]);

/** Apple's and Google's key pages, and Apple's token calls, on loopback. */
export async function identityProvider() {
  const [own, stranger, team] = await keys;
  const jwks = { keys: [{ ...(await exportJWK(own.publicKey)), kid: 'one', alg: 'RS256' }] };
  const provider = { calls: [], down: false, teamKey: team.publicKey };
  const server = createServer(async (request, response) => {
    if (request.method === 'POST')
      provider.calls.push({
        path: request.url,
        ...Object.fromEntries(new URLSearchParams(await text(request))),
      });
    response
      .writeHead(provider.down ? 503 : 200)
      .end(JSON.stringify(request.method === 'GET' ? jwks : { refresh_token: 'apple-grant' }));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${server.address().port}`;

  return Object.assign(provider, {
    close: () => server.close().closeAllConnections(),
    addresses: { apple: url, googleKeys: `${url}/certs` },
    env: {
      GOOGLE_CLIENT_IDS: 'google-web, google-ios',
      APPLE_BUNDLE_ID: 'app.shiftpay',
      APPLE_SERVICES_ID: 'web.shiftpay',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: (await exportPKCS8(team.privateKey)).replaceAll('\n', '\\n'),
      PUBLIC_URL: 'https://shiftpay.example',
    },
    sign: ({ forged, ...claims }) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: 'RS256', kid: 'one' })
        .sign((forged ? stranger : own).privateKey),
  });
}
