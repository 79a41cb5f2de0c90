import { createReadStream } from 'node:fs';
import { appendFile, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { getMediaKeys } from '@daytile/domain/media-keys';
import type { Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { getMediaPath, removePath } from '../media/storage';
import { type ArchiveFiles, createArchive } from './archive';
import { formatCsvHeader, formatCsvRows, getArchivePath } from './csv';
import { iterateExportPages } from './rows';
import type { ExportQuery } from './schemas';

const CSV_FILE_NAME = 'expenses.csv';

/** Writes to disk first, so that a slow download holds neither a snapshot nor a connection. */
async function writeCsvFile(
  { db, config }: Dependencies,
  query: ExportQuery,
  csvPath: string,
): Promise<ArchiveFiles> {
  const files: ArchiveFiles = new Map([[CSV_FILE_NAME, csvPath]]);
  await writeFile(csvPath, formatCsvHeader());
  await db.transaction(async (tx) => {
    for await (const rows of iterateExportPages(tx, query)) {
      await appendFile(csvPath, formatCsvRows(rows, query));
      for (const row of rows) {
        const archivePath = getArchivePath(row);
        if (!row.media || archivePath === null) continue;
        const { key } = getMediaKeys(row.media.id, row.media.type);
        files.set(archivePath, getMediaPath(config.mediaDirectory, row.media.uploaderId, key));
      }
    }
  });
  return files;
}

function isClientDisconnect(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

export async function sendExport(
  dependencies: Dependencies,
  query: ExportQuery,
  response: Response,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'daytile-export-'));
  try {
    const csvPath = join(directory, CSV_FILE_NAME);
    const files = await writeCsvFile(dependencies, query, csvPath);
    const archive = query.format === 'zip' ? await createArchive(files, dependencies.logger) : null;
    if (archive) response.set('Content-Length', String(archive.byteCount));
    response.attachment(`daytile.${query.format}`).set('Cache-Control', 'no-store');
    await pipeline(archive?.stream ?? createReadStream(csvPath), response);
  } catch (error) {
    if (!isClientDisconnect(error)) throw error;
  } finally {
    await removePath(directory);
  }
}
