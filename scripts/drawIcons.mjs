// Draws the app's mark into every icon file: a shekel sign inside a shift's ring of hours.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const { ink } = JSON.parse(readFileSync('apps/mobile/brand.json', 'utf8'));
const [white, overtime] = ['#FFFFFF', '#FFC24B'];
const RADIUS = 42;

/** An arc of the ring, in degrees clockwise from twelve o'clock. */
function arc(from, to, color) {
  const point = (degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return `${RADIUS * Math.sin(angle)} ${-RADIUS * Math.cos(angle)}`;
  };
  const large = to - from > 180 ? 1 : 0;
  return `<path stroke="${color}" d="M${point(from)} A${RADIUS} ${RADIUS} 0 ${large} 1 ${point(to)}"/>`;
}

/** `fill` is how much of the square the mark takes. */
function svg({ fill, ground = 'none', accent = overtime }) {
  const side = 100 / fill;
  return `<svg viewBox="${-side / 2} ${-side / 2} ${side} ${side}" style="background: ${ground}"
    fill="none" stroke-linecap="round" stroke-linejoin="round">
    <g stroke-width="10">${arc(10, 250, white)}${arc(270, 350, accent)}</g>
    <path stroke="${white}" stroke-width="7"
      d="M-18 18V-18H-5Q6-18 6-7V5 M18-18V18H5Q-6 18-6 7V-5"/>
  </svg>`;
}

const icons = {
  'assets/icon.png': { size: 1024, fill: 0.72, ground: ink },
  // Android crops this to a circle of 61%.
  'assets/adaptive-icon.png': { size: 1024, fill: 0.5 },
  'assets/notification-icon.png': { size: 96, fill: 0.96, accent: white },
  'assets/mark.png': { size: 216, fill: 0.8 },
  'public/icon-192.png': { size: 192, fill: 0.72, ground: ink },
  'public/icon-512.png': { size: 512, fill: 0.68, ground: ink },
};

const executablePath = execSync('command -v chromium', { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();
for (const [file, icon] of Object.entries(icons)) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(`<body style="margin: 0; display: grid">${svg(icon)}`);
  await page.screenshot({ path: `apps/mobile/${file}`, omitBackground: true });
}
await browser.close();
