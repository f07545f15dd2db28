import { test } from './app';
import { tourBusy, tourEmpty } from './tour';

const all = process.env.ALL_SCREENS;
const inReadme = ['clock', 'calendar', 'payslip', 'check'];
const views = all
  ? [360, 430].flatMap((width) =>
      ['he', 'en'].flatMap((language) =>
        ['light', 'dark'].map((colorScheme) => ({ width, language, colorScheme })),
      ),
    )
  : [{ width: 390, language: 'he', colorScheme: 'light' }];

for (const { width, language, colorScheme } of views) {
  test.describe(`${width} ${language} ${colorScheme}`, () => {
    test.use({
      viewport: { width, height: Math.round(width * 2.1) },
      colorScheme,
      deviceScaleFactor: all ? 1 : 1.5,
    });
    for (const tour of all ? [tourEmpty, tourBusy] : [tourBusy]) {
      test(tour.name, ({ app, page }) =>
        tour(app, language, async (screen) => {
          if (!all && !inReadme.includes(screen)) return;
          await page.screenshot({
            path: all
              ? `.cache/screens/${width}-${language}-${colorScheme}/${screen}.png`
              : `docs/screenshots/${screen}.png`,
          });
        }),
      );
    }
  });
}
