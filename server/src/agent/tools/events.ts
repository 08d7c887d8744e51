import {
  eventCreateSchema,
  eventFieldsSchema,
  eventFilterSchema,
  freeTimeQuerySchema,
  idParamsSchema,
  personIdsSchema,
} from '@deskfolk/contract';
import { union } from 'es-toolkit';
import { findFreeTime } from '../../modules/events/availability';
import { listEvents, lockEvent } from '../../modules/events/queries';
import { createEvent, deleteEvent, updateEvent } from '../../modules/events/service';
import { defineReadTool, defineWriteTool } from './definition';
import { defineSearchTool, localizeInstants, searchParameters } from './search';

const MAX_FREE_RANGES = 20;

export const eventTools = [
  defineSearchTool({
    name: 'search_events',
    scope: 'calendar.read',
    description:
      'Find events that overlap from..to, sorted by start. attendeeId excludes company-wide events.',
    recordType: 'event',
    inputSchema: eventFilterSchema.extend(searchParameters),
    listItems: listEvents,
    fieldNames: [
      'id',
      'title',
      'start',
      'end',
      'isAllDay',
      'attendeeIds',
      'createdBy',
      'projectId',
    ],
    linkItem: ({ id, title, projectId }) => ({ id, title, projectId }),
  }),
  defineReadTool({
    name: 'find_free_time',
    scope: 'calendar.read',
    description:
      "List the earliest ranges in which the requester and attendeeIds are all free, within each one's working hours.",
    recordType: 'calendar',
    inputSchema: freeTimeQuerySchema.extend({ attendeeIds: personIdsSchema.optional() }),
    async read(actor, input) {
      const ranges = await findFreeTime(actor, input);
      return {
        output: {
          totalCount: ranges.length,
          items: ranges
            .slice(0, MAX_FREE_RANGES)
            .map((range) => localizeInstants(range, actor.timeZone)),
        },
        records: union([actor.userId], input.attendeeIds ?? []).map((id) => ({
          id,
          title: '',
          projectId: null,
        })),
      };
    },
  }),
  defineWriteTool({
    name: 'create_event',
    scope: 'calendar.write',
    description: 'Book a meeting or event. The requester always attends.',
    operation: 'create',
    targetType: 'event',
    inputSchema: eventCreateSchema.omit({ id: true }),
    write: (actor, id, input) => createEvent(actor, { ...input, id }),
    lockTarget: lockEvent,
    undo: deleteEvent,
  }),
  defineWriteTool({
    name: 'update_event',
    scope: 'calendar.write',
    description:
      'Change an event that the requester created. To move it, pass start and end. attendeeIds replaces the list.',
    operation: 'update',
    targetType: 'event',
    inputSchema: idParamsSchema.extend(eventFieldsSchema.partial().shape),
    write: updateEvent,
    lockTarget: lockEvent,
    undo: (actor, id, before) => updateEvent(actor, id, eventFieldsSchema.parse(before)),
  }),
  defineWriteTool({
    name: 'delete_event',
    scope: 'calendar.write',
    description: 'Cancel an event that the requester created.',
    operation: 'delete',
    targetType: 'event',
    inputSchema: idParamsSchema,
    write: deleteEvent,
    lockTarget: lockEvent,
    undo: (actor, id, before) => createEvent(actor, eventCreateSchema.parse({ ...before, id })),
  }),
];
