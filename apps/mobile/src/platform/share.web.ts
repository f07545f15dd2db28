import type { TextShareOutcome } from './share';
import { fileNameOf, fileTypes, type SharedFile } from './sharedFile';

const DOWNLOAD_START_MS = 60_000;

/** Gives nothing when the browser has no sheet for this, or refuses to open it. */
async function openShareSheet(data: ShareData): Promise<'shared' | 'cancelled' | undefined> {
  // A computer's share sheet has no "save", which is what people there want.
  if (!matchMedia('(pointer: coarse)').matches || !navigator.canShare?.(data)) return undefined;
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : undefined;
  }
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareFile(shared: SharedFile): Promise<void> {
  const type = fileTypes[shared.type].mimeType;
  const file = new File([shared.content as BlobPart], fileNameOf(shared), { type });
  if (!(await openShareSheet({ files: [file] }))) download(file);
}

export async function shareText(text: string): Promise<TextShareOutcome> {
  const outcome = await openShareSheet({ text });
  if (outcome) return outcome;
  await navigator.clipboard.writeText(text);
  return 'copied';
}

/** A browser keeps no copy of what it shared. */
export function deleteSharedFiles(): void {}
