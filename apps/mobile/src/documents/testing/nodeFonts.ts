import { readFileSync } from 'node:fs';

import type { Fonts } from '../paper';
import type { SystemFonts } from '../typesetter';

const heebo = (weight: string) =>
  readFileSync(require.resolve(`@expo-google-fonts/heebo/${weight}/Heebo_${weight}.ttf`), 'base64');

export const fonts: Fonts = { regular: heebo('400Regular'), bold: heebo('700Bold') };

function refuse(text: string): never {
  throw new Error(`Heebo lacks a letter of "${text}"`);
}

/** For documents that Heebo alone must be able to draw. */
export const noSystemFonts: SystemFonts = { width: refuse, picture: refuse };
