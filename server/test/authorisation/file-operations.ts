import { importSchema } from '../../src/modules/imports/schemas';
import { createCsv, postImportFile } from '../support/import-files';
import { createExpense } from '../support/ledger-fixtures';
import { createJpeg, postMedia, uploadPhoto } from '../support/media-files';
import {
  allowAuthorAndOwner,
  allowMembers,
  allowUsers,
  requireAccess,
  type OperationRow,
} from './policies';

const CSV_FILE = createCsv('date,amount,note', '2026-05-01,4500,Latte');

export const FILE_OPERATIONS: Record<string, OperationRow> = {
  uploadMedia: {
    policy: allowUsers(201),
    async prepare() {
      const file = await createJpeg();
      return (actor) => postMedia(actor, file);
    },
  },
  downloadMedia: {
    policy: allowMembers(200),
    // The owner's photo, because an uploader can still read their own after a removal.
    async prepare({ ledger, owner }) {
      const media = await uploadPhoto(owner);
      await createExpense(owner, ledger, { media });
      return (actor) => actor.get(`/media/${media.key}`);
    },
  },
  previewImport: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        postImportFile(actor, '/imports/preview', ledger, CSV_FILE),
  },
  confirmImport: {
    policy: requireAccess(allowMembers(201)),
    prepare:
      ({ ledger }) =>
      (actor) =>
        postImportFile(actor, '/imports', ledger, CSV_FILE),
  },
  listImports: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/imports?ledgerId=${ledger.id}`),
  },
  undoImport: {
    policy: allowAuthorAndOwner(204),
    async prepare({ ledger, author }) {
      const { id } = importSchema.parse(
        (await postImportFile(author, '/imports', ledger, CSV_FILE)).body,
      );
      return (actor) => actor.delete(`/imports/${id}`);
    },
  },
  exportLedger: {
    policy: allowMembers(200),
    prepare:
      ({ ledger }) =>
      (actor) =>
        actor.get(`/exports?ledgerId=${ledger.id}`),
  },
};
