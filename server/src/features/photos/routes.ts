import { eq } from 'drizzle-orm';
import type { Response } from 'express';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { idParamsSchema } from '../../http/fields.js';
import { parseInput } from '../../http/parseInput.js';
import { defineRoute } from '../../http/route.js';
import { defineListRoute } from '../../sync/readRoutes.js';
import { getRecord } from '../../sync/records.js';
import { defineWriteRoute, runMemberWrite, writeHeadersSchema } from '../../sync/writeRoute.js';
import { parseUpload, uploadSchema } from './parseUpload.js';
import { getThumbnailKey } from './photoFiles.js';
import { processImage } from './processImage.js';
import { kindSchema, photoSchema, photoType } from './recordType.js';
import { addPhoto, deletePhoto } from './service.js';
import { photos } from './tables.js';

// A photo's content never changes, but only the session that fetched it may reuse it.
const IMAGE_HEADERS = { 'Cache-Control': 'private, max-age=31536000, immutable', Vary: 'Authorization' };

function sendImage(response: Response, filePath: string): Promise<void> {
  const options = { headers: IMAGE_HEADERS, dotfiles: 'allow', acceptRanges: false } as const;
  return new Promise((resolve, reject) =>
    response.sendFile(filePath, options, (error?: NodeJS.ErrnoException) => {
      if (!error || error.code === 'ECONNABORTED') resolve();
      else reject(error.code === 'ENOENT' ? new ApiError(404, 'not_found', 'id has no stored file') : error);
    }),
  );
}

export const photoRoutes = [
  defineListRoute(photoType, {
    path: '/photos',
    access: 'member',
    sortField: 'uploadedAt',
    filter: {
      query: z.object({ kind: kindSchema.default('album') }),
      getCondition: ({ kind }) => eq(photos.kind, kind),
    },
  }),
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Store one album photo or receipt',
    method: 'post',
    path: '/photos',
    access: 'parent',
    headers: writeHeadersSchema,
    consumes: { mediaType: 'multipart/form-data', parser: parseUpload },
    body: uploadSchema,
    response: photoSchema,
    async handle({ context, session: { reader }, body: { file, ...input }, request }) {
      const idempotencyKey = parseInput(writeHeadersSchema, request.headers, 'headers')['idempotency-key'];
      const image = await processImage(file);
      await runMemberWrite(context, { reader, idempotencyKey }, (write) => addPhoto(write, input, image));
      return getRecord({ db: context.db, reader }, photoType, input.id);
    },
  }),
  defineRoute({
    operationId: 'downloadPhoto',
    summary: 'Get the image of a photo, or its thumbnail',
    method: 'get',
    path: '/photos/:id',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
    produces: 'image/jpeg',
    async handle({ context: { db, fileStore }, session: { reader }, params, query, response }) {
      const { storageKey } = await getRecord({ db, reader }, photoType, params.id);
      await sendImage(
        response,
        fileStore.getPath(query.size === 'full' ? storageKey : getThumbnailKey(storageKey)),
      );
    },
  }),
  defineWriteRoute({
    operationId: 'deletePhoto',
    summary: 'Delete an album photo that the caller uploaded',
    method: 'delete',
    path: '/photos/:id',
    access: 'parent',
    params: idParamsSchema,
    apply: (write, { params }) => deletePhoto(write, params.id),
  }),
];
