import type { DocumentModel } from '../documents/model';

export async function makePdf(model: DocumentModel): Promise<Uint8Array> {
  const { drawPdf } = await import('./browserPdf');
  return drawPdf(model);
}
