import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { ApiError, createFieldError } from '../../http/errors.js';
import { createTextSchema, idSchema, instantSchema } from '../../http/fields.js';
import { kindSchema } from './recordType.js';

const MAX_FILE_BYTES = 15 * 1024 * 1024;

export const uploadSchema = z.object({
  id: idSchema,
  kind: kindSchema.default('album'),
  caption: createTextSchema(0, 200).default(''),
  takenAt: instantSchema.optional(),
  file: z
    .custom<Buffer>(Buffer.isBuffer, { message: 'must be a file part', params: { code: 'required' } })
    .meta({ type: 'string', format: 'binary', maxLength: MAX_FILE_BYTES }),
});

// The upload stays in memory, so a refused one leaves no file behind.
const parseMultipart = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 8, fieldSize: 4096 },
}).single('file');

function toUploadError(error: Error): ApiError {
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE')
    return new ApiError(413, 'file_too_large', `file must have at most ${MAX_FILE_BYTES} bytes`, {
      field: 'file',
    });
  if (code === 'LIMIT_FILE_COUNT')
    return createFieldError('file', 'too_many_files', 'must be the only file part');
  return new ApiError(400, 'malformed_request', `Cannot parse the multipart body: ${error.message}`);
}

/** Leaves the text parts and the content of the `file` part in `request.body`. */
export const parseUpload: RequestHandler = (request, response, next) => {
  if (!request.is('multipart/form-data'))
    throw new ApiError(415, 'malformed_request', 'Content-Type must be multipart/form-data');
  parseMultipart(request, response, (error: unknown) => {
    if (error) return next(toUploadError(error as Error));
    request.body = { ...request.body, file: request.file?.buffer };
    next();
  });
};
