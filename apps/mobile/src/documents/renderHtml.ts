import escape from 'escape-html';

import type { Block, DocumentModel, Row, Sheet, Table } from './model';
import {
  CELL_INSET,
  columnShares,
  figureBox,
  type Fonts,
  ink,
  LINE_HEIGHT,
  spacingOf,
  typeSize,
} from './paper';

const fontFace = (base64: string, weight: number): string =>
  `@font-face { font-family: Heebo; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;

const styles = `
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { font: ${typeSize.body}pt/${LINE_HEIGHT} Heebo, sans-serif; color: ${ink.text};
    overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  section + section { break-before: page; }
  section > * + * { margin-top: var(--block); }
  header { border-bottom: 1.5pt solid ${ink.accent}; padding-bottom: 8pt; }
  header p { font-size: ${typeSize.subtitle}pt; }
  h1 { font-size: ${typeSize.title}pt; color: ${ink.accent}; }
  h2 { font-size: ${typeSize.heading}pt; color: ${ink.accent}; break-after: avoid; }
  h2 + *, p + p { margin-top: 4pt; }
  p { white-space: pre-line; }
  .muted { font-size: ${typeSize.small}pt; color: ${ink.muted}; }
  .figures { display: flex; gap: ${figureBox.gap}pt; break-inside: avoid; }
  .figures div { flex: 1; padding: ${figureBox.inset}pt; border: 0.5pt solid ${ink.rule};
    border-radius: ${figureBox.radius}pt; color: ${ink.muted}; }
  .figures b { display: block; font-size: ${typeSize.figure}pt; color: ${ink.text}; }
  .figures .emphasis { background: ${ink.tint}; border-color: ${ink.accent}; }
  .figures .emphasis b { color: ${ink.accent}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tbody { break-inside: avoid; border-bottom: 0.5pt solid ${ink.rule}; }
  th, td { padding: var(--row) ${CELL_INSET}pt; text-align: start; vertical-align: top; }
  th { background: ${ink.tint}; color: ${ink.accent}; }
  td.muted { padding-top: 0; }
  .numeric { text-align: end; }
  .total { font-weight: 700; border-top: 1.5pt solid ${ink.text}; border-bottom: 0; }`;

const join = <Item>(items: Item[], html: (item: Item, index: number) => string): string =>
  items.map(html).join('');

function tableHtml({ columns, rows }: Table): string {
  const shares = columnShares(columns);
  const cell = (tag: string, text: string, index: number): string =>
    `<${tag}${columns[index]?.numeric ? ' class="numeric"' : ''}>${escape(text)}</${tag}>`;
  const rowHtml = ({ cells, note, total }: Row): string =>
    `<tbody${total ? ' class="total"' : ''}>
      <tr>${join(cells, (text, index) => cell('td', text, index))}</tr>
      ${note ? `<tr><td class="muted" colspan="${columns.length}">${escape(note)}</td></tr>` : ''}
    </tbody>`;
  return `<table>
    ${join(shares, (share) => `<col style="width: ${share * 100}%">`)}
    <thead><tr>${join(columns, ({ label }, index) => cell('th', label, index))}</tr></thead>
    ${join(rows, rowHtml)}
  </table>`;
}

function blockHtml(block: Block): string {
  switch (block.kind) {
    case 'heading':
      return `<h2>${escape(block.text)}</h2>`;
    case 'paragraph':
      return `<p${block.muted ? ' class="muted"' : ''}>${escape(block.text)}</p>`;
    case 'table':
      return tableHtml(block);
    case 'figures':
      return `<div class="figures">${join(
        block.items,
        ({ label, value, emphasis }) =>
          `<div${emphasis ? ' class="emphasis"' : ''}>${escape(label)}<b>${escape(value)}</b></div>`,
      )}</div>`;
  }
}

function sheetHtml(sheet: Sheet, footer: string): string {
  const { row, block } = spacingOf(sheet);
  return `<section style="--row: ${row}pt; --block: ${block}pt">
    <header><h1>${escape(sheet.title)}</h1><p>${escape(sheet.subtitle)}</p></header>
    ${join(sheet.blocks, blockHtml)}
    <p class="muted">${escape(footer)}</p>
  </section>`;
}

/** The page that expo-print turns into a PDF. `margin` is in points. */
export function renderHtml(model: DocumentModel, fonts: Fonts, margin: number): string {
  return `<!DOCTYPE html>
<html lang="${escape(model.language)}" dir="${model.direction}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escape(model.fileName)}</title>
  <style>
    @page { size: A4; margin: ${margin}pt; }
    ${fontFace(fonts.regular, 400)} ${fontFace(fonts.bold, 700)} ${styles}
  </style>
</head>
<body>${join(model.sheets, (sheet) => sheetHtml(sheet, model.footer))}</body>
</html>`;
}
