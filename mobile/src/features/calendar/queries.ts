import { useNow } from '@/hooks/use-now';
import { type PendingRules, usePendingList, usePendingRecord } from '@/hooks/use-pending-records';
import { useHasPermission } from '@/hooks/use-portal';
import { useRouteList, useRouteQuery } from '@/hooks/use-route-query';
import { useUserId } from '@/lib/session';
import {
  areRangesOverlapping,
  type CalendarEvent,
  LIMITS,
  type TimeRange,
} from '@deskfolk/contract';
import { sortBy } from 'es-toolkit';
import { useEffect } from 'react';
import { buildDayRange } from './periods';

const UPCOMING_DAY_COUNT = 14;

const PENDING_RULES: PendingRules<CalendarEvent> = {
  listRoute: 'listEvents',
  createRoute: 'createEvent',
  updateRoute: 'updateEvent',
  deleteRoute: 'deleteEvent',
  buildDefaults: ({ scope }) => ({
    id: '',
    portalId: scope.portalId ?? '',
    title: '',
    start: '',
    end: '',
    attendeeIds: [scope.userId],
    reminderMinutes: null,
    projectId: null,
    createdBy: scope.userId,
    integrationId: null,
    isAllDay: false,
    canEdit: true,
    canLeave: false,
  }),
};

/** Every event that overlaps `timeRange`. A calendar cannot page, so all pages are fetched. */
export function useEvents(timeRange: TimeRange, attendeeId?: string) {
  const list = useRouteList(
    'listEvents',
    { query: { from: timeRange.start, to: timeRange.end, attendeeId, limit: LIMITS.maxPageSize } },
    { enabled: useHasPermission('calendar.read') },
  );
  const { loadMore, error } = list;
  const loadedCount = list.data?.length;
  useEffect(() => {
    if (!error) loadMore?.();
  }, [loadMore, error, loadedCount]);

  const events = usePendingList(list, PENDING_RULES, (event) =>
    areRangesOverlapping(event, timeRange),
  );
  return { ...events, data: events.data && sortBy(events.data, ['start']) };
}

export function useUpcomingEvents() {
  const now = useNow();
  const events = useEvents(buildDayRange(now, UPCOMING_DAY_COUNT), useUserId());
  return { ...events, data: events.data?.filter((event) => Date.parse(event.end) > now) };
}

export function useEvent(id: string) {
  return usePendingRecord(useRouteQuery('getEvent', { params: { id } }), PENDING_RULES, id);
}
