import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './app';
import { tourBusy, tourEmpty } from './tour';

/** Runs in the page: texts that are cut off or leave the screen, and controls too small for a thumb. */
function layoutFaults() {
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const clipped = [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter(shown)
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const outside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
      return (
        outside ||
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 4
      );
    });
  const small = [...document.querySelectorAll('[role="button"], [role="radio"], [role="switch"]')]
    .filter(shown)
    .filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5;
    });
  return [
    ...clipped.map((text) => `clipped: ${text.textContent}`),
    ...small.map((control) => `small: ${control.ariaLabel ?? control.textContent}`),
  ];
}

test.use({ viewport: { width: 360, height: 740 } });

for (const [language, colorScheme] of [
  ['he', 'light'],
  ['en', 'dark'],
]) {
  for (const tour of [tourEmpty, tourBusy]) {
    test(`axe finds nothing serious: ${language}, ${colorScheme}, ${tour.name}`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await tour(app, language, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
            ),
            screen,
          )
          .toEqual([]);
      });
    });

    test(`200% text is not clipped: ${language}, ${tour.name}`, async ({ app, page }) => {
      await page.addInitScript(() =>
        addEventListener(
          'DOMContentLoaded',
          () => (document.documentElement.style.fontSize = '200%'),
        ),
      );
      await tour(app, language, async (screen) => {
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      });
    });
  }
}
