export const fileTypes = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

export interface SharedFile {
  /** Without the extension. May hold the worker's own text. */
  name: string;
  type: keyof typeof fileTypes;
  /** Text is written as UTF-8. */
  content: Uint8Array | string;
}

/** File systems allow 255 bytes, and a letter takes up to four. */
const MAX_NAME_LETTERS = 60;

/** Keeps only letters, digits and hyphens, so that no name is read as a path or an address. */
export function fileNameOf({ name, type }: Pick<SharedFile, 'name' | 'type'>): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? ['shiftpay'];
  return `${[...words.join('-')].slice(0, MAX_NAME_LETTERS).join('')}.${type}`;
}
