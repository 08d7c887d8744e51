import { z } from 'zod';
import {
  idParamsSchema,
  instantSchema,
  noContentSchema,
  personIdsSchema,
  searchSchema,
  timestampSchema,
  titleSchema,
} from '../fields';
import { createNewIdSchema, idSchema } from '../ids';
import { LIMITS } from '../limits';
import {
  countedPageQuerySchema,
  createPageSchema,
  createQueryListSchema,
  queryIntegerSchema,
} from '../query';
import type { RouteGroup } from '../route';

const timeRangeSchema = z.object({ start: timestampSchema, end: timestampSchema });
export type TimeRange = z.infer<typeof timeRangeSchema>;

/** Both ends are UTC ISO strings, which compare chronologically. */
export function isEndAfterStart(range: TimeRange): boolean {
  return range.end > range.start;
}

export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

const eventSchema = timeRangeSchema.extend({
  id: z.string(),
  portalId: z.string(),
  title: z.string(),
  /** Includes the creator. Empty for an event of a calendar feed. */
  attendeeIds: z.array(z.string()),
  reminderMinutes: z.int().nullable(),
  projectId: z.string().nullable(),
  /** Null for an event of a calendar feed. */
  createdBy: z.string().nullable(),
  /** The calendar feed that this read-only event comes from. */
  integrationId: z.string().nullable(),
  /** Such an event starts and ends at midnight in the viewer's time zone. `end` is exclusive. */
  isAllDay: z.boolean(),
  canEdit: z.boolean(),
  canLeave: z.boolean(),
});
export type CalendarEvent = z.infer<typeof eventSchema>;

export const eventFieldsSchema = z.object({
  title: titleSchema,
  start: instantSchema,
  end: instantSchema,
  attendeeIds: personIdsSchema,
  reminderMinutes: z.int().min(0).max(LIMITS.reminderMinutes).nullable(),
  projectId: idSchema.nullable(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventCreateSchema = eventFieldsSchema
  .partial({ attendeeIds: true, reminderMinutes: true, projectId: true })
  .extend({ id: createNewIdSchema('event').optional() });
export type EventCreate = z.infer<typeof eventCreateSchema>;

/** `from` and `to` match the events that overlap that range. */
export const eventFilterSchema = z
  .object({ from: instantSchema, to: instantSchema, attendeeId: idSchema, projectId: idSchema })
  .partial();

const eventQuerySchema = countedPageQuerySchema.extend({
  ...eventFilterSchema.shape,
  search: searchSchema.optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const freeTimeQuerySchema = z.object({
  attendeeIds: createQueryListSchema(idSchema).optional(),
  from: instantSchema.optional(),
  to: instantSchema.optional(),
  durationMinutes: queryIntegerSchema.min(5).max(480).default(30),
});
export type FreeTimeQuery = z.infer<typeof freeTimeQuerySchema>;

export const eventRoutes = {
  listEvents: {
    method: 'get',
    path: '/events',
    summary: 'List events by start time, with those of calendar feeds',
    access: 'calendar.read',
    query: eventQuerySchema,
    response: createPageSchema(eventSchema),
  },
  getEvent: {
    method: 'get',
    path: '/events/:id',
    summary: 'Get an event',
    access: 'calendar.read',
    params: idParamsSchema,
    response: eventSchema,
  },
  findFreeTime: {
    method: 'get',
    path: '/free-time',
    summary: 'List the working-hour ranges in which the caller and the attendees are all free',
    access: 'calendar.read',
    query: freeTimeQuerySchema,
    response: createPageSchema(timeRangeSchema),
  },
  createEvent: {
    method: 'post',
    path: '/events',
    summary: 'Create an event',
    access: 'calendar.write',
    body: eventCreateSchema,
    response: eventSchema,
    status: 201,
  },
  updateEvent: {
    method: 'patch',
    path: '/events/:id',
    summary: 'Edit an event as its creator',
    access: 'calendar.write',
    params: idParamsSchema,
    body: eventFieldsSchema.partial(),
    response: eventSchema,
  },
  deleteEvent: {
    method: 'delete',
    path: '/events/:id',
    summary: 'Delete an event as its creator',
    access: 'calendar.write',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
  leaveEvent: {
    method: 'post',
    path: '/events/:id/leave',
    summary: 'Stop attending an event',
    access: 'calendar.write',
    params: idParamsSchema,
    response: noContentSchema,
    status: 204,
  },
} satisfies RouteGroup;
