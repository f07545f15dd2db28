import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';

export const fontFiles = { Heebo: Heebo_400Regular, HeeboBold: Heebo_700Bold };
export const fonts = { regular: 'Heebo', bold: 'HeeboBold' } satisfies Record<
  string,
  keyof typeof fontFiles
>;
