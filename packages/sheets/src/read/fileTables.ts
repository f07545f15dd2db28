import { refused, type Parsed } from '@shiftpay/engine';

import { fileLimits } from '../limits';
import { decodeText } from './decodeText';
import type { FileProblem } from './problems';
import type { Table } from './table';
import { textTables } from './textTable';

const signatures = { xlsx: [0x50, 0x4b, 0x03, 0x04], xls: [0xd0, 0xcf, 0x11, 0xe0] };

/** Some systems export a web page under the name of a workbook. Excel can save it as a real one. */
const MARKUP = /^\s*<(\?xml|!doctype|html|head|meta|style|div|table)/i;

/** Goes by the content, since a file's name is often lost or wrong once it has been shared. */
export async function fileTables(bytes: Uint8Array): Promise<Parsed<Table[], FileProblem>> {
  if (bytes.length > fileLimits.timesheetBytes) return refused('tooLarge');
  const format = (['xlsx', 'xls'] as const).find((name) =>
    signatures[name].every((byte, index) => bytes[index] === byte),
  );
  if (format) return (await import('../xlsx')).workbookTables(bytes, format);
  const text = decodeText(bytes);
  if (text === null) return refused('notATable');
  return MARKUP.test(text) ? refused('unreadableWorkbook') : textTables(text);
}
