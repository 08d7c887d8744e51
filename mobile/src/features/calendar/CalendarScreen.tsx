import { Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FilterBar } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatCalendarDate, useDateFormat } from '@/hooks/use-date-format';
import { useHasPermission } from '@/hooks/use-portal';
import { upperFirst } from 'es-toolkit';
import { router } from 'expo-router';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarViewProps } from './calendar-view-props';
import { MonthView } from './MonthView';
import {
  buildDayRange,
  CALENDAR_VIEWS,
  type CalendarView,
  listVisibleDays,
  shiftPeriod,
} from './periods';
import { useEvents } from './queries';
import { TimeGrid } from './TimeGrid';
import { WeekView } from './WeekView';

const VIEW_COMPONENTS: Record<CalendarView, ComponentType<CalendarViewProps>> = {
  day: TimeGrid,
  week: WeekView,
  month: MonthView,
};

export function CalendarScreen() {
  const { t } = useTranslation();
  const { formatPattern, formatDate } = useDateFormat();
  const [view, setView] = useState<CalendarView>('month');
  const [date, setDate] = useState(() => new Date());
  const days = listVisibleDays(view, date);
  const events = useEvents(buildDayRange(days[0] ?? date, days.length));
  const canCreate = useHasPermission('calendar.write');
  const ViewComponent = VIEW_COMPONENTS[view];

  function selectDay(day: Date): void {
    setDate(day);
    if (view === 'week') setView('day');
  }

  return (
    <Screen
      kind="tab"
      title={t('tabs.calendar')}
      actions={
        canCreate && (
          <IconButton
            icon="add"
            label={t('calendar.new')}
            onPress={() =>
              router.push({ pathname: '/events/new', params: { date: formatCalendarDate(date) } })
            }
          />
        )
      }
    >
      <FilterBar
        label={t('common.show')}
        value={view}
        options={CALENDAR_VIEWS}
        getOptionLabel={(option) => t(`calendarViews.${option}`)}
        onChange={setView}
      />
      <Inline gap={0} paddingLeft="xl" paddingRight="sm">
        <Text variant="heading" flex={1} numberOfLines={1}>
          {upperFirst(view === 'day' ? formatDate(date) : formatPattern(date, 'LLLL yyyy'))}
        </Text>
        <Button
          variant="link"
          isSmall
          label={t('dates.today')}
          onPress={() => setDate(new Date())}
        />
        <IconButton
          icon="chevron-back"
          variant="muted"
          label={t('calendar.previous')}
          onPress={() => setDate(shiftPeriod(view, date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          variant="muted"
          label={t('calendar.next')}
          onPress={() => setDate(shiftPeriod(view, date, 1))}
        />
      </Inline>
      <QueryView query={events}>
        {(items) => (
          <ViewComponent date={date} days={days} events={items} onSelectDay={selectDay} />
        )}
      </QueryView>
    </Screen>
  );
}
