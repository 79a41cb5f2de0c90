import { createTextSchema } from '@daytile/domain/fields';
import { getMediaId, getMediaKeys, MEDIA_TYPES } from '@daytile/domain/media-keys';
import { z } from 'zod';
import { idSchema } from '../ledgers/fields';

const MAX_SIDE_PX = 100_000;
const MAX_FINGERPRINT_LENGTH = 128;

export const mediaKeySchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpg|mp4|thumb\.jpg)$/);

export const mediaInputSchema = z
  .object({
    key: mediaKeySchema,
    type: z.enum(MEDIA_TYPES),
    width: z.int().min(0).max(MAX_SIDE_PX),
    height: z.int().min(0).max(MAX_SIDE_PX),
    durationSec: z.number().min(0).nullish(),
    fingerprint: createTextSchema(1, MAX_FINGERPRINT_LENGTH).nullish(),
  })
  .refine(({ key, type }) => key === getMediaKeys(getMediaId(key), type).key, {
    path: ['key'],
    message: 'must end in .jpg for a photo and .mp4 for a video',
  })
  .meta({ id: 'MediaInput' });

export const mediaKeysSchema = z.object({ key: z.string(), thumbKey: z.string() });

export const mediaSchema = mediaKeysSchema
  .extend({
    type: z.enum(MEDIA_TYPES),
    width: z.int(),
    height: z.int(),
    durationSec: z.number().nullable(),
    fingerprint: z.string().nullable().describe('A hash of the source file, made on the device.'),
    uploadState: z
      .enum(['local', 'uploading', 'uploaded', 'failed'])
      .describe('The server reports only uploading and uploaded.'),
  })
  .meta({ id: 'Media' });

export const uploadFieldsSchema = z.object({ id: idSchema });

export type MediaInput = z.output<typeof mediaInputSchema>;
export type MediaKeys = z.output<typeof mediaKeysSchema>;
