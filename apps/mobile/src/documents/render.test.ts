import { jsPDF } from 'jspdf';

import { renderHtml } from './renderHtml';
import { renderPdf } from './renderPdf';
import { fonts, noSystemFonts } from './testing/nodeFonts';
import { createTypesetter } from './typesetter';

const style = { size: 10, color: '#000000' };

const saying = (text, rows = 1) => ({
  fileName: text,
  language: 'he',
  direction: 'rtl',
  footer: text,
  sheets: [
    {
      title: text,
      subtitle: text,
      blocks: [
        { kind: 'figures', items: [{ label: text, value: text }] },
        { kind: 'heading', text },
        { kind: 'paragraph', text },
        {
          kind: 'table',
          columns: [{ label: text, width: 1 }],
          rows: Array(rows).fill({ cells: [text], note: text }),
        },
      ],
    },
  ],
});

/** The letters of each drawn line, from left to right. */
function drawnLines(text, width, systemFonts = noSystemFonts) {
  const pdf = new jsPDF({ unit: 'pt' });
  const written = jest.spyOn(pdf, 'text');
  jest.spyOn(pdf, 'addImage').mockReturnValue(pdf);
  const lines = createTypesetter(pdf, 'rtl', fonts, systemFonts).lines(text, style, width);
  lines.forEach((line) => line.draw(500, 0, 'right'));
  return written.mock.calls.map(([line]) => line);
}

test("a worker's text stays text in every part of the page", () => {
  const html = renderHtml(saying('<b>"קפה" & co</b>'), fonts, 0);
  expect(html).not.toContain('co</b>');
  expect(html.split('&lt;b&gt;&quot;קפה&quot; &amp; co&lt;/b&gt;')).toHaveLength(11 + 1);
});

test.each([
  ['ינואר 2027', '2027 ראוני'],
  ['אב (גד)', '(דג) בא'],
  ['אב \u206622:00–06:00\u2069', '22:00–06:00 בא'],
  ['אב \u2066-12.50\u2069', '-12.50 בא'],
])('draws %s in reading order', (text, leftToRight) => {
  expect(drawnLines(text, 500)).toEqual([leftToRight]);
});

test('wraps between words, and inside a word only when it is wider than a line', () => {
  expect(drawnLines('אבגד הוזח טיכל', 30)).toEqual(['דגבא', 'חזוה', 'לכיט']);
  const pieces = drawnLines('W'.repeat(60), 100);
  expect(pieces.length).toBeGreaterThan(4);
  expect(pieces.join('')).toBe('W'.repeat(60));
});

test("only a line with letters that Heebo lacks is left to the system's fonts", () => {
  const picture = jest.fn(() => 'png');
  expect(drawnLines('אב\nمطعم 🍕', 500, { width: () => 50, picture })).toEqual(['בא']);
  expect(picture.mock.calls).toEqual([['مطعم 🍕', style]]);
});

test('a long table runs on to further pages', () => {
  const pagesOf = (rows) =>
    Buffer.from(renderPdf(saying('שורה', rows), fonts, noSystemFonts))
      .toString('latin1')
      .match(/\/Type \/Page\n/g).length;
  expect(pagesOf(5)).toBe(1);
  // A row with its note is 28 points high, so no page holds more than 27.
  expect(pagesOf(100)).toBeGreaterThanOrEqual(4);
});
