import type { z } from 'zod';
import { ApiError } from './errors.js';

function getIssueCode(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return issue.params?.code ?? 'invalid_value';
  if (issue.code === 'invalid_type' && issue.input === undefined) return 'required';
  if (issue.code === 'too_small' || issue.code === 'too_big') return issue.code;
  return 'invalid_value';
}

/** A refinement chooses its error code with `{ params: { code } }`. */
export function parseInput<TSchema extends z.ZodType>(
  schema: TSchema,
  input: unknown,
  sourceName: string,
): z.output<TSchema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  const field = issue.path.join('.') || sourceName;
  throw new ApiError(422, getIssueCode(issue), `${field}: ${issue.message}`, { field });
}
