import { jsPDF } from 'jspdf';

import type { Block, DocumentModel, Figures, Sheet, Table } from './model';
import {
  CELL_INSET,
  columnShares,
  figureBox,
  type Fonts,
  ink,
  page,
  spacingOf,
  typeSize,
} from './paper';
import {
  createTypesetter,
  type SetText,
  type SystemFonts,
  type TextStyle,
  type Typesetter,
} from './typesetter';

const WIDTH = page.width - 2 * page.margin;
const BOTTOM = page.height - page.margin - 8;
/** Room for a heading together with the start of what it heads. */
const HEADING_ROOM = 64;
const PARAGRAPH_GAP = 4;

const styles = {
  title: { size: typeSize.title, color: ink.accent, bold: true },
  subtitle: { size: typeSize.subtitle, color: ink.text },
  heading: { size: typeSize.heading, color: ink.accent, bold: true },
  body: { size: typeSize.body, color: ink.text },
  label: { size: typeSize.body, color: ink.muted },
  column: { size: typeSize.body, color: ink.accent, bold: true },
  total: { size: typeSize.body, color: ink.text, bold: true },
  figure: { size: typeSize.figure, color: ink.text, bold: true },
  small: { size: typeSize.small, color: ink.muted },
} satisfies Record<string, TextStyle>;

const heightOf = (lines: SetText[]): number => lines.reduce((sum, line) => sum + line.height, 0);

/** Writes down the pages. Offsets are measured from the margin where a line starts. */
class Writer {
  private y = page.margin;

  constructor(
    private readonly pdf: jsPDF,
    private readonly type: Typesetter,
    private readonly rtl: boolean,
  ) {}

  sheet(sheet: Sheet): void {
    const spacing = spacingOf(sheet);
    this.newPage();
    this.flow(sheet.title, styles.title);
    this.flow(sheet.subtitle, styles.subtitle);
    this.y += 8;
    this.rule(ink.accent, 1.5);
    sheet.blocks.forEach((block, index) => {
      const above = sheet.blocks[index - 1]?.kind;
      const close = above === 'heading' || (above === 'paragraph' && block.kind === 'paragraph');
      this.y += close ? PARAGRAPH_GAP : spacing.block;
      this.block(block, spacing.row);
    });
  }

  footers(text: string): void {
    const count = this.pdf.getNumberOfPages();
    for (let number = 1; number <= count; number++) {
      this.pdf.setPage(number);
      const top = page.height - page.margin;
      this.put(this.type.lines(text, styles.small, WIDTH), 0, top);
      this.put(this.type.lines(`${number}/${count}`, styles.small, WIDTH), WIDTH, top, true);
    }
  }

  private block(block: Block, rowInset: number): void {
    switch (block.kind) {
      case 'heading':
        this.makeRoom(HEADING_ROOM);
        return this.flow(block.text, styles.heading);
      case 'paragraph':
        return this.flow(block.text, block.muted ? styles.small : styles.body);
      case 'figures':
        return this.figures(block);
      case 'table':
        return this.table(block, rowInset);
    }
  }

  private figures({ items }: Figures): void {
    const { inset, gap, radius } = figureBox;
    const width = (WIDTH + gap) / items.length - gap;
    const texts = items.map(({ label, value, emphasis }) => {
      const style = { ...styles.figure, color: emphasis ? ink.accent : ink.text };
      return [
        ...this.type.lines(label, styles.label, width - 2 * inset),
        ...this.type.lines(value, style, width - 2 * inset),
      ];
    });
    const height = Math.max(...texts.map(heightOf)) + 2 * inset;
    this.makeRoom(height);
    texts.forEach((lines, index) => {
      const offset = index * (width + gap);
      const emphasis = items[index]?.emphasis;
      const left = Math.min(this.x(offset), this.x(offset + width));
      this.pdf.setLineWidth(0.5).setFillColor(ink.tint);
      this.pdf.setDrawColor(emphasis ? ink.accent : ink.rule);
      this.pdf.roundedRect(left, this.y, width, height, radius, radius, emphasis ? 'FD' : 'S');
      this.put(lines, offset + inset, this.y + inset);
    });
    this.y += height;
  }

  private table({ columns, rows }: Table, inset: number): void {
    const widths = columnShares(columns).map((share) => share * WIDTH);
    const set = (cells: string[], style: TextStyle): SetText[][] =>
      widths.map((width, at) => this.type.lines(cells[at] ?? '', style, width - 2 * CELL_INSET));
    const rowHeight = (cells: SetText[][]): number => Math.max(...cells.map(heightOf)) + 2 * inset;
    const write = (cells: SetText[][]): void => {
      let offset = 0;
      widths.forEach((width, at) => {
        const numeric = columns[at]?.numeric;
        const edge = offset + (numeric ? width - CELL_INSET : CELL_INSET);
        this.put(cells[at] ?? [], edge, this.y + inset, numeric);
        offset += width;
      });
      this.y += rowHeight(cells);
    };
    const labels = columns.map(({ label }) => label);
    const head = set(labels, styles.column);

    rows.forEach((row, index) => {
      const cells = set(row.cells, row.total ? styles.total : styles.body);
      const note = row.note ? this.type.lines(row.note, styles.small, WIDTH - 2 * CELL_INSET) : [];
      const noteHeight = row.note ? heightOf(note) + inset : 0;
      const needed = rowHeight(cells) + noteHeight + (index === 0 ? rowHeight(head) : 0);
      if (this.makeRoom(needed) || index === 0) {
        this.pdf.setFillColor(ink.tint).rect(page.margin, this.y, WIDTH, rowHeight(head), 'F');
        write(head);
      }
      if (row.total) this.rule(ink.text, 1);
      write(cells);
      this.put(note, CELL_INSET, this.y);
      this.y += noteHeight;
      if (!row.total) this.rule(ink.rule, 0.5);
    });
  }

  private flow(text: string, style: TextStyle): void {
    for (const line of this.type.lines(text, style, WIDTH)) {
      this.makeRoom(line.height);
      this.put([line], 0, this.y);
      this.y += line.height;
    }
  }

  private put(lines: SetText[], offset: number, top: number, endsThere = false): void {
    const align = this.rtl === endsThere ? 'left' : 'right';
    let y = top;
    for (const line of lines) {
      line.draw(this.x(offset), y, align);
      y += line.height;
    }
  }

  private rule(color: string, thickness: number): void {
    this.pdf.setDrawColor(color).setLineWidth(thickness);
    this.pdf.line(page.margin, this.y, page.margin + WIDTH, this.y);
  }

  private x(offset: number): number {
    return page.margin + (this.rtl ? WIDTH - offset : offset);
  }

  /** Tells whether it had to turn the page. */
  private makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM) return false;
    this.newPage();
    return true;
  }

  private newPage(): void {
    this.pdf.addPage();
    this.y = page.margin;
  }
}

/** Draws the PDF itself, for the web, where a browser can only print. */
export function renderPdf(
  model: DocumentModel,
  fonts: Fonts,
  systemFonts: SystemFonts,
): Uint8Array {
  const format = [page.width, page.height];
  const pdf = new jsPDF({ unit: 'pt', format, compress: true, putOnlyUsedFonts: true });
  const type = createTypesetter(pdf, model.direction, fonts, systemFonts);
  const writer = new Writer(pdf, type, model.direction === 'rtl');
  model.sheets.forEach((sheet) => writer.sheet(sheet));
  // jsPDF opens with a page, and every sheet adds its own.
  pdf.deletePage(1);
  writer.footers(model.footer);
  return new Uint8Array(pdf.output('arraybuffer'));
}
