import { createHash } from 'node:crypto';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { ApiError, createFieldError } from '../../http/errors.js';
import { MAX_EXPORT_BYTES } from './createExport.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const createTooLargeError = (): ApiError =>
  new ApiError(413, 'file_too_large', `file must have at most ${MAX_EXPORT_BYTES} bytes`);

/** The SHA-256 of the `file` part, hashed as it arrives. The content reaches neither a buffer nor the disk. */
export async function readUploadDigest(request: Request, response: Response): Promise<string> {
  if (Number(request.get('Content-Length')) > MAX_EXPORT_BYTES + MULTIPART_OVERHEAD_BYTES)
    throw createTooLargeError();

  const hash = createHash('sha256');
  const storage: StorageEngine = {
    _handleFile: (_request, { stream }, callback) =>
      void stream.on('data', (chunk) => hash.update(chunk)).on('end', () => callback(null, {})),
    _removeFile: (_request, _file, callback) => callback(null),
  };
  const parseUpload = multer({
    storage,
    limits: { fileSize: MAX_EXPORT_BYTES + 1, files: 1, fields: 0 },
  }).single('file');
  const error = await new Promise<unknown>((resolve) => parseUpload(request, response, resolve));

  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') throw createTooLargeError();
  if (error || !request.file)
    throw createFieldError('file', 'required', 'must be the only part of a multipart body');
  return hash.digest('hex');
}
