import { decode } from 'iconv-lite/web';
import { chardet } from 'jschardet';

/** What Excel and Notepad save on a Hebrew Windows. */
const includeEncodings = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'windows-1255', 'cp862'];

/** Null for a file that is not text. */
export function decodeText(bytes: Uint8Array): string | null {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings,
    noMatchEncoding: 'utf-8',
    maxBytes: bytes.length || 1,
  });
  return encoding && decode(bytes, encoding.replace('-SIG', ''));
}
