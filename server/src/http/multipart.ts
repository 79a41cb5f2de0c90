import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { z } from 'zod';
import { isSystemError } from '../system-error';
import { ApiError } from './api-error';
import { runMiddleware } from './input';

/** Room for the boundaries, the text fields and a small second file such as a video's poster. */
const OVERHEAD_BYTES = 2 * 1024 * 1024;
const FIELD_LIMITS = { fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };

export const filePartSchema = z.string().meta({ format: 'binary' });

interface MultipartOptions {
  storage: StorageEngine;
  /** The file parts that are accepted besides `file`. */
  optionalFileFields?: string[];
  maxFileBytes: number;
  sizeErrorCode: string;
}

type UploadedFile = Express.Multer.File;

/** Returns the file parts by field name, and leaves the text fields in `request.body`. */
export async function readMultipartFiles(
  request: Request,
  response: Response,
  { storage, optionalFileFields = [], maxFileBytes, sizeErrorCode }: MultipartOptions,
): Promise<{ file: UploadedFile } & Partial<Record<string, UploadedFile>>> {
  const sizeError = new ApiError(413, sizeErrorCode, `file exceeds ${maxFileBytes} bytes`);
  if (Number(request.headers['content-length']) > maxFileBytes + OVERHEAD_BYTES) throw sizeError;
  const middleware = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { ...FIELD_LIMITS, fileSize: maxFileBytes },
  }).fields(['file', ...optionalFileFields].map((name) => ({ name, maxCount: 1 })));

  await runMiddleware(middleware, request, response).catch((error: unknown) => {
    if (isSystemError(error)) throw error;
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw sizeError;
    throw new ApiError(400, 'invalid_request', `multipart body cannot be read: ${String(error)}`);
  });

  const parts = Object.values(request.files ?? {}).flat() as UploadedFile[];
  const { file, ...otherFiles } = Object.fromEntries(parts.map((part) => [part.fieldname, part]));
  if (!file) throw new ApiError(400, 'invalid_request', 'body.file: a file part is required');
  return { file, ...otherFiles };
}
