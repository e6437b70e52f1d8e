import { z } from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string().describe('Stable identifier that clients map to their own wording.'),
    message: z.string().describe('Technical description that names the parameter.'),
    field: z.string().optional().describe('Path of the invalid parameter.'),
    current: z.unknown().optional().describe('With stale_write, the stored record.'),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    details: Pick<ErrorBody, 'field' | 'current'> = {},
  ) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export function createFieldError(field: string, code: string, requirement: string): ApiError {
  return new ApiError(422, code, `${field} ${requirement}`, { field });
}
