import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { DocumentModel } from '../documents/model';
import { page } from '../documents/paper';
import { renderHtml } from '../documents/renderHtml';

/** The printing web view cannot reach the app's files, so fonts go inside the page. */
async function fontBase64(font: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return new File(localUri ?? uri).base64();
}

export async function makePdf(model: DocumentModel): Promise<Uint8Array> {
  const [regular, bold] = await Promise.all([
    fontBase64(Heebo_400Regular),
    fontBase64(Heebo_700Bold),
  ]);
  const { width, height, margin } = page;
  const { uri } = await printToFileAsync({
    // iOS takes its margins from the option, and Android from the page's style.
    html: renderHtml(model, { regular, bold }, Platform.OS === 'ios' ? 0 : margin),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    width,
    height,
    // Android would otherwise apply the phone's text size to the paper.
    textZoom: 100,
  });
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  return bytes;
}
