import type { CalendarEvent } from '@deskfolk/contract';

export interface CalendarViewProps {
  date: Date;
  days: Date[];
  events: CalendarEvent[];
  onSelectDay(day: Date): void;
}
