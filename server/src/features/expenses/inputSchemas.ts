import { z } from 'zod';
import { createTextSchema, currencySchema, dateSchema, idSchema } from '../../http/fields.js';
import { categorySchema } from './recordTypes.js';

const termsSchema = z.object({
  description: createTextSchema(1, 80),
  amountMinor: z.int().min(1).describe("In the currency's minor unit; at most 1,000,000 major units."),
  currency: currencySchema,
  category: categorySchema,
  childId: idSchema.nullable(),
  date: dateSchema,
  splitPayerPct: z.int().min(0).max(100),
  receiptPhotoId: idSchema.nullable().describe('The id of a receipt, which may be uploaded afterwards.'),
});

export const newExpenseSchema = termsSchema.extend({
  id: idSchema,
  childId: termsSchema.shape.childId.default(null),
  splitPayerPct: termsSchema.shape.splitPayerPct.default(50),
  receiptPhotoId: termsSchema.shape.receiptPhotoId.default(null),
});

export const revisionSchema = termsSchema.partial();

export const acceptanceSchema = z.object({
  version: z.int().min(1).describe('The version that the parent saw.'),
});

export const disputeSchema = acceptanceSchema.extend({ note: createTextSchema(1, 500) });

export type Terms = z.output<typeof termsSchema>;
