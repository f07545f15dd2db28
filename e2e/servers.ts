import { join, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';

import { startServer } from '../apps/server/src';
import { identityProvider } from '../apps/server/src/testing/identityProvider';
import { runServer } from '../bench/runningServer';
import { test as base } from './app';

export const test = base.extend({
  /** A server of the test's own, whose console and database it can read. */
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await runServer();
    await provide({
      ...server,
      rowCounts() {
        const db = new Sqlite(join(server.folder, 'shiftpay.db'), { readonly: true });
        const tables = db
          .prepare(
            "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'kysely%' AND name != 'server'",
          )
          .pluck()
          .all();
        const counts = tables.map((name) => [
          name,
          db.prepare(`SELECT count(*) FROM "${name}"`).pluck().get(),
        ]);
        db.close();
        return Object.fromEntries(counts.filter(([, count]) => count > 0));
      },
    });
    await server.stop();
  },
  /** A server with Apple and Google set up, whose keys and pages are stand-ins. */
  providersUrl: async ({ context }, provide, testInfo) => {
    const { env, addresses, sign, close } = await identityProvider();
    const server = await startServer({
      env: { ...env, PORT: '0', SHIFTPAY_DATA: testInfo.outputPath('data') },
      webRoot: resolve('dist/web'),
      print: () => {},
      addresses,
    });
    const answer = (iss, pageWith) =>
      context.route(`${iss}/**`, async (route) => {
        const asked = Object.fromEntries(new URL(route.request().url()).searchParams);
        const claims = {
          iss,
          aud: asked.client_id,
          nonce: asked.nonce,
          exp: Date.now() / 1000 + 60,
        };
        const token = await sign({ ...claims, sub: 'person', email: 'worker@example.com' });
        await route.fulfill({ contentType: 'text/html', body: pageWith(token, asked) });
      });
    await answer(
      'https://accounts.google.com',
      (token, { redirect_uri }) =>
        `<script>location.replace('${redirect_uri}#id_token=${token}')</script>`,
    );
    await answer(
      'https://appleid.apple.com',
      (token, { redirect_uri, state }) =>
        `<form method="post" action="${redirect_uri.replace(env.PUBLIC_URL, server.url)}">
          <input name="id_token" value="${token}"><input name="state" value="${state}">
        </form><script>document.forms[0].submit()</script>`,
    );
    await provide(server.url);
    await server.close().then(close);
  },
});
