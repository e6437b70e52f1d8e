import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, timeSchema } from '../../http/fields.js';
import {
  anchorSchema,
  monthlyWeekendsSchema,
  PATTERN_TYPES,
  weekdayHandoverTimesSchema,
} from './valueSchemas.js';

export const MAX_OVERRIDE_NIGHT_COUNT = 366;

const termsFields = {
  note: createTextSchema(0, 300).default(''),
  replyBy: dateSchema.nullable().default(null),
};

const subjectFields = {
  id: idSchema,
  childIds: z.array(idSchema).min(1).max(6),
  handoverLocation: createTextSchema(0, 80).default(''),
};

const boundaryTimeFields = {
  startTime: timeSchema.nullable().default(null),
  endTime: timeSchema.nullable().default(null),
};

export const patternInputSchema = z.object({
  ...subjectFields,
  ...termsFields,
  type: z.enum(PATTERN_TYPES),
  startDate: dateSchema,
  sequence: z.array(idSchema).min(7).max(28),
  monthlyWeekends: monthlyWeekendsSchema.nullable().default(null),
  handoverTime: timeSchema,
  weekdayHandoverTimes: weekdayHandoverTimesSchema.default([]),
});

const overrideSchema = z.object({
  ...subjectFields,
  ...boundaryTimeFields,
  name: createTextSchema(0, 60).default(''),
  from: dateSchema,
  to: dateSchema.meta({ description: 'The last night.', 'x-maxNightCount': MAX_OVERRIDE_NIGHT_COUNT }),
  parentId: idSchema,
});

export const overrideInputSchema = overrideSchema.extend(termsFields);
export const exchangeInputSchema = z.object({ ...termsFields, overrides: z.array(overrideSchema).length(2) });

const holidayRuleSchema = z.object({
  ...subjectFields,
  ...boundaryTimeFields,
  name: createTextSchema(1, 60),
  anchor: anchorSchema,
  offsetDays: z.int().min(-30).max(30),
  nightCount: z.int().min(1).max(90),
  evenYearParentId: idSchema,
  oddYearParentId: idSchema,
  startDate: dateSchema,
});

export const holidayRulesInputSchema = z.object({
  ...termsFields,
  rules: z.array(holidayRuleSchema).min(1).max(30),
});
export const holidayRuleEndInputSchema = z.object({ ...termsFields, id: idSchema, startDate: dateSchema });

export type Terms = z.infer<z.ZodObject<typeof termsFields>>;
export type PatternInput = z.infer<typeof patternInputSchema>;
export type OverrideInput = z.infer<typeof overrideSchema>;
export type HolidayRuleInput = z.infer<typeof holidayRuleSchema>;
