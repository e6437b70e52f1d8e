import { getDaysInMonth } from 'date-fns';
import { z } from 'zod';
import { idSchema, timeSchema, weekdaySchema } from '../../http/fields.js';

export const PROPOSAL_STATUSES = ['proposed', 'accepted', 'declined', 'withdrawn'] as const;
export const PATTERN_TYPES = [
  'alt_week',
  '2-2-3',
  '2-2-5-5',
  'custom',
  '3-4-4-3',
  '4-3',
  'alt_weekends',
  'monthly_weekends',
] as const;

const LEAP_YEAR = 2024;
const monthSchema = z.int().min(1).max(12);

export const anchorSchema = z
  .discriminatedUnion('type', [
    z
      .object({ type: z.literal('fixed_date'), month: monthSchema, day: z.int().min(1).max(31) })
      .refine(({ month, day }) => day <= getDaysInMonth(new Date(LEAP_YEAR, month - 1)), {
        path: ['day'],
        message: 'does not exist in month',
      }),
    z.object({
      type: z.literal('nth_weekday'),
      month: monthSchema,
      weekday: weekdaySchema,
      occurrence: z
        .int()
        .min(-1)
        .max(4)
        .refine((occurrence) => occurrence !== 0, 'must be 1 to 4, or -1')
        .describe('1 to 4, or -1 for the last.'),
    }),
    z.object({ type: z.literal('easter') }),
  ])
  .meta({ id: 'HolidayAnchor' });

export const monthlyWeekendsSchema = z.object({
  parentId: idSchema,
  ordinals: z
    .array(z.int().min(1).max(5))
    .min(1)
    .max(5)
    .describe("Weekends, numbered by the month's Fridays."),
  nightCount: z.int().min(2).max(3).describe('Nights from Friday.'),
});

export const weekdayHandoverTimesSchema = z
  .array(z.object({ weekday: weekdaySchema, time: timeSchema }))
  .max(7);

export type Anchor = z.infer<typeof anchorSchema>;
export type MonthlyWeekends = z.infer<typeof monthlyWeekendsSchema>;
export type WeekdayHandoverTimes = z.infer<typeof weekdayHandoverTimesSchema>;
