import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import { test as base, expect, type Page } from '@playwright/test';
import fastify from 'fastify';

const CODE = '/_expo/static/js/web';

/** A copy of the built app on a server of its own, which a test can stop or release to. */
const test = base.extend<{ site: { url: string; folder: string; stop(): Promise<void> } }>({
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), 'shiftpay-site-'));
    cpSync(join(__dirname, '../dist/web'), folder, { recursive: true });
    const server = fastify({ forceCloseConnections: true });
    await server.register(fastifyStatic, { root: folder });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    await provide({ url, folder, stop: () => server.close() });
    await server.close();
    rmSync(folder, { recursive: true });
  },
});

test.use({ serviceWorkers: 'allow' });

async function visit(page: Page, url: string) {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

const pdfCode = (folder: string) =>
  `${CODE}/${readdirSync(folder + CODE).find((name) => /^browserPdf.*\.js$/.test(name))}`;

const loads = (page: Page, path: string) =>
  page.evaluate((url) => fetch(url, { cache: 'no-store' }).then(({ ok }) => ok), path);

test('the app can be installed', async ({ page, context, site }) => {
  await visit(page, site.url);
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/', lang: 'he' });
  for (const { src, sizes } of manifest.icons) {
    const size = await page.evaluate(async (url) => {
      const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
      return `${width}x${height}`;
    }, src);
    expect(size).toBe(sizes);
  }
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
});

test('after one visit it opens offline, with its fonts and on-demand code', async ({
  page,
  site,
}) => {
  await visit(page, site.url);
  await site.stop();
  await page.goto(`${site.url}/?shortcut=clock-in`);
  await expect(page.locator('#root > *').first()).toBeVisible();

  const files = readdirSync(site.folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /^(_expo|assets).*\.(js|ttf|png)$/.test(name))
    .map((name) => `/${name}`);
  expect(files).toContain(pdfCode(site.folder));
  for (const file of files) expect(await loads(page, file), file).toBe(true);
});

test('a new release leaves the open page working, and shows on reload', async ({ page, site }) => {
  await visit(page, site.url);
  await page.evaluate(() => {
    document.body.prepend(Object.assign(document.createElement('input'), { id: 'draft' }));
    navigator.serviceWorker.oncontrollerchange = () => document.body.classList.add('released');
  });
  await page.locator('#draft').fill('חצי משפט');

  const oldCode = pdfCode(site.folder);
  const index = join(site.folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<html', '<html data-release="2"'));
  for (const file of [oldCode, '/sw.js']) rmSync(site.folder + file);
  const { writeServiceWorker } = await import('../scripts/build/serviceWorker.mjs');
  await writeServiceWorker(site.folder);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.locator('body')).toHaveClass('released', { timeout: 20_000 });
  await expect(page.locator('#draft')).toHaveValue('חצי משפט');
  expect(await loads(page, oldCode)).toBe(true);

  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-release', '2');
});

test('neither the page nor its service worker calls another origin', async ({
  page,
  context,
  site,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await visit(page, site.url);
  await page.reload({ waitUntil: 'networkidle' });
  expect([...origins]).toEqual([site.url]);
});
