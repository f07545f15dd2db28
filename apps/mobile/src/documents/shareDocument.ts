import { shareFile } from '../platform/share';
import { makePdf } from '../platform/pdf';
import type { DocumentModel } from './model';

/** Makes a PDF and opens the share sheet, or downloads it. Rejects on failure. */
export async function shareDocument(model: DocumentModel): Promise<void> {
  await shareFile({ name: model.fileName, type: 'pdf', content: await makePdf(model) });
}
