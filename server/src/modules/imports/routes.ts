import { MAX_IMPORT_BYTES } from '@daytile/domain/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { parseInput } from '../../http/input';
import { filePartSchema, readMultipartFiles } from '../../http/multipart';
import type { RateLimit } from '../../http/rate-limiter';
import { defineRoute } from '../../http/route';
import { idParamsSchema, ledgerQuerySchema } from '../ledgers/fields';
import { getMemberLedgerRow } from '../ledgers/queries';
import { listImports, undoImport } from './history';
import {
  importFieldsSchema,
  importListSchema,
  importSchema,
  previewFieldsSchema,
  previewSchema,
} from './schemas';
import { confirmImport, previewImport } from './service';

const IMPORT_LIMIT: RateLimit = { name: 'import', maxAttemptCount: 200, windowSec: 600 };

const FILE_ERRORS = {
  404: ['ledger_not_found'],
  413: ['import_size_limit', 'import_row_limit'],
  415: ['import_file_type', 'import_encoding'],
  422: ['import_empty', 'import_csv_syntax', 'import_unreadable'],
  429: ['rate_limited'],
};

interface UploadContext {
  dependencies: Dependencies;
  user: User;
  request: Request;
  response: Response;
}

async function readImportFile({
  dependencies,
  user,
  request,
  response,
}: UploadContext): Promise<Express.Multer.File> {
  await dependencies.rateLimiter.consumeAttempt(IMPORT_LIMIT, user.id);
  const { file } = await readMultipartFiles(request, response, {
    storage: multer.memoryStorage(),
    maxFileBytes: MAX_IMPORT_BYTES,
    sizeErrorCode: 'import_size_limit',
  });
  return file;
}

export const importRoutes = [
  defineRoute({
    method: 'post',
    path: '/imports/preview',
    operationId: 'previewImport',
    summary: 'Show what a CSV or xlsx file would add, without writing anything',
    multipartBody: previewFieldsSchema.extend({ file: filePartSchema }),
    response: previewSchema,
    errors: FILE_ERRORS,
    async handle(context) {
      const { buffer } = await readImportFile(context);
      const fields = parseInput(previewFieldsSchema, context.request.body, 'body');
      return previewImport(context.dependencies, context.user.id, fields, buffer);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/imports',
    operationId: 'confirmImport',
    summary: "Add a file's expenses in one transaction",
    multipartBody: importFieldsSchema.extend({ file: filePartSchema }),
    status: 201,
    response: importSchema,
    errors: {
      ...FILE_ERRORS,
      402: ['access_expired'],
      409: ['id_conflict'],
      422: [...FILE_ERRORS[422], 'import_ambiguous'],
    },
    async handle(context) {
      const { buffer, originalname } = await readImportFile(context);
      const fields = parseInput(importFieldsSchema, context.request.body, 'body');
      return confirmImport(
        context.dependencies,
        context.user,
        { fileName: originalname, ...fields },
        buffer,
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/imports',
    operationId: 'listImports',
    summary: "List a ledger's imports, newest first",
    query: ledgerQuerySchema,
    response: importListSchema,
    errors: { 404: ['ledger_not_found'] },
    async handle({ dependencies: { db }, user, query }) {
      await getMemberLedgerRow(db, user.id, query.ledgerId);
      return { imports: await listImports(db, query.ledgerId) };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/imports/{id}',
    operationId: 'undoImport',
    summary: "Remove an import's expenses, after which its file imports again",
    params: idParamsSchema,
    errors: { 403: ['forbidden'], 404: ['import_not_found'] },
    handle: ({ dependencies: { db, clock }, user, params }) =>
      db.transaction((tx) => undoImport(tx, user.id, params.id, clock.getNow())),
  }),
];
