import { z } from 'zod';
import { createTextSchema, limitLength } from '../../http/fields.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((email) => z.regexes.html5Email.test(email) && /@.+\./.test(email), {
    message: 'must be an e-mail address',
    params: { code: 'invalid_email' },
  });

export const newPasswordSchema = limitLength(z.string(), 8, 128);
export const passwordAttemptSchema = limitLength(z.string(), 1, 128);
export const deviceNameSchema = createTextSchema(1, 80).default('Phone');
export const tokenSchema = z.string().min(1).max(100);

export const identitySchema = z
  .object({
    accountId: z.string().nullable().describe("Null on a child's device."),
    email: z.string().nullable(),
    isEmailConfirmed: z.boolean(),
    needsPassword: z.boolean().describe('The account must set a password before it continues.'),
    canResetPassword: z.boolean().describe('setPassword needs no currentPassword.'),
    familyId: z.string().nullable(),
    parentId: z.string().nullable(),
    childId: z.string().nullable(),
  })
  .meta({ id: 'Identity' });

export const signInResponseSchema = z
  .object({ token: z.string(), identity: identitySchema })
  .meta({ id: 'SignInResponse' });

export type Identity = z.infer<typeof identitySchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
