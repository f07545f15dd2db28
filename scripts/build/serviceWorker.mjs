import { generateSW } from 'workbox-build';

/** Writes sw.js, which keeps every file of the build, the on-demand ones too. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,json,ttf,png,ico}'],
    // The default would skip the fonts, which Expo exports under assets/**/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    // The app lives at "/" alone. Other paths belong to the server.
    ignoreURLParametersMatching: [/./],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    importScripts: ['keep-earlier-code.js'],
    runtimeCaching: [
      { urlPattern: /\/_expo\//, handler: 'CacheFirst', options: { cacheName: 'earlier-code' } },
    ],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: `${folder}/sw.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
