import { fileTypeFromBuffer } from 'file-type';
import { ApiError } from '../../../http/api-error';
import { readCsv } from './csv';
import type { Table } from './table';
import { readWorkbook } from './workbook';

/** file-type takes the UTF-16LE byte order mark for an MPEG audio frame header. */
const TEXT_FILE_EXTENSIONS = [undefined, 'mp1'];

/** The type comes from the content: pickers and mail apps change names and MIME types. */
export async function readTables(bytes: Buffer): Promise<Table[]> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension === 'xlsx') return readWorkbook(bytes);
  if (TEXT_FILE_EXTENSIONS.includes(extension)) return [await readCsv(bytes)];
  throw new ApiError(415, 'import_file_type', `file type ${extension} is neither CSV nor xlsx`);
}
