import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileNameOf, fileTypes, type SharedFile } from './sharedFile';

export type { SharedFile };

/** `copied` where a browser has no share sheet: tell the worker to paste it. */
export type TextShareOutcome = 'shared' | 'copied' | 'cancelled';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Opens the share sheet. The web downloads the file where it has none. Rejects on failure. */
export async function shareFile(shared: SharedFile): Promise<void> {
  // The file outlives the sheet, since the receiving app may read it later.
  const file = new File(outbox(), fileNameOf(shared));
  file.create({ intermediates: true, overwrite: true });
  file.write(shared.content);
  await shareAsync(file.uri, fileTypes[shared.type]);
}

export async function shareText(message: string): Promise<TextShareOutcome> {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

/** Removes the copies that sharing left behind, for "delete all data". */
export function deleteSharedFiles(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}
