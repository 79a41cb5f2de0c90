import { z } from 'zod';

/** Lowercase, as PostgreSQL returns it, so that ids compare equal in memory. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const ledgerQuerySchema = z.object({ ledgerId: idSchema });

export const deviceTimeSchema = z.iso
  .datetime({ offset: true })
  .describe('When the device saved the row; a time in the future is replaced by the current time.');
