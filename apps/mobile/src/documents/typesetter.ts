import bidiFactory from 'bidi-js';
import type { jsPDF } from 'jspdf';

import type { DocumentModel } from './model';
import { type Fonts, LINE_HEIGHT } from './paper';

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
}

/** Draws what Heebo cannot, such as Arabic, Russian and emoji. */
export interface SystemFonts {
  width(text: string, style: TextStyle): number;
  /** A PNG of one line, as wide as the text and one line high, with its baseline at `BASELINE`. */
  picture(text: string, style: TextStyle): string;
}

/** A text wrapped to a width, ready to draw. */
export interface SetText {
  height: number;
  /** `edge` is the text's left or right side, as `align` says. */
  draw(edge: number, top: number, align: 'left' | 'right'): void;
}

export interface Typesetter {
  /** One entry for each line. */
  lines(text: string, style: TextStyle, width: number): SetText[];
}

/** How far below a line's top its baseline lies, in font sizes. */
export const BASELINE = 0.96;

const bidi = bidiFactory();
const invisible = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
// jsPDF's own reordering garbles numbers in Hebrew, so it is told that there is nothing to do.
const asOrdered = {
  isInputVisual: true,
  isOutputVisual: true,
  isInputRtl: false,
  isOutputRtl: false,
};

/** Where each line starts and ends. A word wider than a line is broken between letters. */
function wrap(text: string, fits: (line: string) => boolean): [number, number][] {
  if (fits(text)) return [[0, text.length]];
  const ranges: [number, number][] = [];
  let [start, end] = [0, 0];
  for (const word of text.split(/(?<= )/)) {
    for (const piece of fits(word.trimEnd()) ? [word] : word) {
      if (end > start && !fits(text.slice(start, end + piece.length).trimEnd())) {
        ranges.push([start, start + text.slice(start, end).trimEnd().length]);
        start = end;
      }
      end += piece.length;
    }
  }
  return [...ranges, [start, end]];
}

export function createTypesetter(
  pdf: jsPDF,
  direction: DocumentModel['direction'],
  fonts: Fonts,
  systemFonts: SystemFonts,
): Typesetter {
  pdf.addFileToVFS('regular.ttf', fonts.regular).addFont('regular.ttf', 'Heebo', 'normal');
  pdf.addFileToVFS('bold.ttf', fonts.bold).addFont('bold.ttf', 'Heebo', 'bold');
  const heebo = pdf.setFont('Heebo', 'normal').getFont().metadata;

  const pdfIn = ({ size, bold }: TextStyle): jsPDF =>
    pdf.setFont('Heebo', bold ? 'bold' : 'normal').setFontSize(size);
  const shown = (text: string): string => text.replace(invisible, '');
  const inHeebo = (text: string): boolean =>
    [...shown(text)].every((letter) => heebo.characterToGlyph(letter.codePointAt(0)) !== 0);
  const widthOf = (text: string, style: TextStyle): number =>
    inHeebo(text) ? pdfIn(style).getTextWidth(shown(text)) : systemFonts.width(text, style);

  function paragraph(text: string, style: TextStyle, maxWidth: number): SetText[] {
    const levels = bidi.getEmbeddingLevels(text, direction);
    const height = style.size * LINE_HEIGHT;
    return wrap(text, (line) => widthOf(line, style) <= maxWidth).map(([start, end]) => ({
      height,
      draw(edge, top, align) {
        const line = text.slice(start, end);
        if (line === '') return;
        const width = widthOf(line, style);
        const left = align === 'left' ? edge : edge - width;
        if (!inHeebo(line)) {
          const picture = systemFonts.picture(line, style);
          pdf.addImage(picture, 'PNG', left, top, width, height, undefined, 'FAST');
          return;
        }
        const ordered = bidi.getReorderedString(text, levels, start, end - 1).slice(start, end);
        pdfIn(style).setTextColor(style.color);
        pdf.text(shown(ordered), left, top + style.size * BASELINE, asOrdered);
      },
    }));
  }

  return {
    lines: (text, style, width) =>
      text.split('\n').flatMap((part) => paragraph(part.replace(/\s+/g, ' '), style, width)),
  };
}
