import { MAX_UPLOAD_BYTES } from '@daytile/domain/limits';
import multer from 'multer';
import { z } from 'zod';
import { parseInput } from '../../http/input';
import { filePartSchema, readMultipartFiles } from '../../http/multipart';
import type { RateLimit } from '../../http/rate-limiter';
import { defineRoute } from '../../http/route';
import { sendMedia } from './download';
import { mediaKeySchema, mediaKeysSchema, uploadFieldsSchema } from './schemas';
import { runInStagingDirectory } from './storage';
import { uploadMedia } from './upload';

const UPLOAD_LIMIT: RateLimit = { name: 'media-upload', maxAttemptCount: 2000, windowSec: 600 };

export const mediaRoutes = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Store a photo, or a video with its poster, without metadata',
    multipartBody: uploadFieldsSchema.extend({
      file: filePartSchema,
      poster: filePartSchema.optional(),
    }),
    status: 201,
    response: mediaKeysSchema,
    errors: {
      403: ['media_forbidden'],
      413: ['media_size_limit', 'media_pixel_limit', 'media_quota_exceeded'],
      415: ['media_type_unsupported'],
      422: ['media_unreadable', 'media_duration_limit', 'media_poster_missing'],
      429: ['rate_limited'],
      507: ['server_storage_full'],
    },
    async handle({ dependencies, user, request, response }) {
      await dependencies.rateLimiter.consumeAttempt(UPLOAD_LIMIT, user.id);
      return runInStagingDirectory(dependencies.config.mediaDirectory, async (stagingDirectory) => {
        const { file, poster } = await readMultipartFiles(request, response, {
          storage: multer.diskStorage({ destination: stagingDirectory }),
          optionalFileFields: ['poster'],
          maxFileBytes: MAX_UPLOAD_BYTES,
          sizeErrorCode: 'media_size_limit',
        });
        const { id } = parseInput(uploadFieldsSchema, request.body, 'body');
        const files = { filePath: file.path, posterPath: poster?.path };
        return uploadMedia(dependencies, user.id, { id, stagingDirectory, ...files });
      });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/media/{key}',
    operationId: 'downloadMedia',
    summary: 'Download a photo, a video or a thumbnail; supports Range',
    params: z.object({ key: mediaKeySchema }),
    rawResponseTypes: ['image/jpeg', 'video/mp4'],
    errors: { 404: ['media_not_found'], 416: ['invalid_request'] },
    handle: ({ dependencies, user, params, response }) =>
      sendMedia(dependencies, user.id, params.key, response),
  }),
];
