import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/fields.js';

/** Two years of a weekly event. */
const MAX_REPEAT_COUNT = 105;
const REMINDER_OFFSETS = [15, 60, 1440];

const detailsSchema = z.object({
  title: createTextSchema(1, 80),
  start: instantSchema.describe('With allDay, midnight UTC of the first date.'),
  end: instantSchema.nullable().describe('With allDay, midnight UTC of the last date.'),
  allDay: z.boolean(),
  location: createTextSchema(0, 120),
  childIds: z.array(idSchema).max(6),
  reminderOffsets: z
    .array(z.int().refine((offset) => REMINDER_OFFSETS.includes(offset), 'must be 15, 60 or 1440'))
    .max(REMINDER_OFFSETS.length)
    .describe('Minutes before the start: 15, 60 or 1440.'),
});

const seenUpdatedAtSchema = instantSchema
  .optional()
  .describe('updatedAt of the version that the user edited.');

const occurrenceSchema = detailsSchema.pick({ start: true, end: true });

export const createEventSchema = detailsSchema.extend({
  id: idSchema,
  repeats: z
    .array(occurrenceSchema.extend({ id: idSchema }))
    .max(MAX_REPEAT_COUNT)
    .default([])
    .describe('Later occurrences. With any, all of the events get id as their seriesId.'),
});

export const updateEventSchema = detailsSchema.partial().extend({
  seenUpdatedAt: seenUpdatedAtSchema,
  following: z
    .array(occurrenceSchema.partial().extend({ id: idSchema, seenUpdatedAt: seenUpdatedAtSchema }))
    .max(MAX_REPEAT_COUNT)
    .default([])
    .describe('Other events of the series that take the same change, each with its own times.'),
});

export const deleteEventSchema = z.object({
  followingIds: z.array(idSchema).max(MAX_REPEAT_COUNT).default([]),
});

export type EventDetails = z.output<typeof detailsSchema>;
