import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

import type { DocumentModel } from '../documents/model';
import { LINE_HEIGHT } from '../documents/paper';
import { renderPdf } from '../documents/renderPdf';
import { BASELINE, type SystemFonts, type TextStyle } from '../documents/typesetter';

/** Pixels to a point: about 300 to the inch. */
const SCALE = 4;

async function fontBase64(font: number): Promise<string> {
  const response = await fetch(Asset.fromModule(font).uri);
  if (!response.ok) throw new Error(`The font did not load: ${response.status}`);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}

function browserFonts(direction: DocumentModel['direction']): SystemFonts {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const penFor = ({ size, bold, color }: TextStyle): CanvasRenderingContext2D =>
    Object.assign(context, {
      font: `${bold ? 'bold ' : ''}${size * SCALE}px sans-serif`,
      fillStyle: color,
      textAlign: 'left',
      direction,
    });
  const width: SystemFonts['width'] = (text, style) =>
    penFor(style).measureText(text).width / SCALE;

  return {
    width,
    picture(text, style) {
      canvas.width = Math.max(1, Math.ceil(width(text, style) * SCALE));
      canvas.height = Math.ceil(style.size * LINE_HEIGHT * SCALE);
      penFor(style).fillText(text, 0, style.size * BASELINE * SCALE);
      return canvas.toDataURL();
    },
  };
}

/** Loaded on demand: jsPDF is large. */
export async function drawPdf(model: DocumentModel): Promise<Uint8Array> {
  const [regular, bold] = await Promise.all([
    fontBase64(Heebo_400Regular),
    fontBase64(Heebo_700Bold),
  ]);
  return renderPdf(model, { regular, bold }, browserFonts(model.direction));
}
