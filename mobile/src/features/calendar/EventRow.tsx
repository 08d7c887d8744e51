import { PendingBadge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SIZES } from '@/constants/theme';
import { MINUTES_PER_DAY } from '@/constants/time';
import { useDateFormat } from '@/hooks/use-date-format';
import type { WithPending } from '@/hooks/use-pending-records';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { type CalendarEvent, MINUTE_MS } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { describeDuration } from './reminders';

function getDurationMinutes({ start, end, isAllDay }: CalendarEvent): number {
  const minutes = Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  // A day with a clock change lasts 23 or 25 hours.
  return isAllDay ? Math.round(minutes / MINUTES_PER_DAY) * MINUTES_PER_DAY : minutes;
}

export function EventRow({
  event,
  showsDay,
}: {
  event: WithPending<CalendarEvent>;
  showsDay?: boolean;
}) {
  const { t } = useTranslation();
  const { formatTime, formatDay } = useDateFormat();
  return (
    <Row
      leading={
        <Text variant="button" minWidth={SIZES.hourGutter}>
          {event.isAllDay ? t('calendar.allDay') : formatTime(event.start)}
        </Text>
      }
      title={event.title}
      subtitle={joinDetails(
        showsDay && formatDay(event.start),
        describeDuration(t, getDurationMinutes(event)),
        event.attendeeIds.length > 1 &&
          t('recordCounts.person', { count: event.attendeeIds.length }),
      )}
      trailing={event.isPending && <PendingBadge />}
      onPress={() => openRecord('event', event.id)}
    />
  );
}
