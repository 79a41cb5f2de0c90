import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../../http/api-error';
import { readCsv } from './csv';
import {
  decodeText,
  detectEncoding,
  type EncodingChoices,
  listEncodingChoices,
  type SelectableEncoding,
} from './encoding';
import type { Table } from './table';
import { readWorkbook } from './workbook';

/** file-type takes the UTF-16LE byte order mark for an MPEG audio frame header. */
const TEXT_FILE_EXTENSIONS = [undefined, 'mp1'];

interface FileContent {
  tables: Table[];
  encoding: EncodingChoices | null;
}

/** The type comes from the content: pickers and mail apps change names and MIME types. */
export async function readContent(
  bytes: Buffer,
  selectedEncoding?: SelectableEncoding,
): Promise<FileContent> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension === 'xlsx') return { tables: await readWorkbook(bytes), encoding: null };
  if (!TEXT_FILE_EXTENSIONS.includes(extension)) {
    throw new ApiError(415, 'import_file_type', `file type ${extension} is neither CSV nor xlsx`);
  }
  const encoding = selectedEncoding ?? detectEncoding(bytes);
  return {
    tables: [await readCsv(decodeText(bytes, encoding))],
    encoding: listEncodingChoices(bytes, encoding),
  };
}
