import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { Refusal } from '../terminal';

const causes: Record<string, string> = {
  ENOENT: 'no such file',
  EISDIR: 'this is a folder, not a file',
  EACCES: 'no permission to read it',
};

/** Null for a file past `maxBytes`. A pipe has no size, so the read itself stops there too. */
export async function readInput(file: string, maxBytes: number): Promise<Uint8Array | null> {
  try {
    if ((await stat(file)).size > maxBytes) return null;
    const bytes = await buffer(createReadStream(file, { end: maxBytes }));
    return bytes.length > maxBytes ? null : bytes;
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Refusal(`${file}: ${causes[code] ?? message}`);
  }
}
