import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  /** In bytes. Known before reading, so that a file past a limit is refused at once. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

/**
 * Gives `null` when the worker cancels. Any type can be picked, since apps and drives label CSV
 * and JSON files in many ways.
 */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, bytes: () => file.bytes() };
}
