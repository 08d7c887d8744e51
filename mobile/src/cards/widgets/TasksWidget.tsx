import { Badge } from '@/components/Badge';
import { SupportingText, Text } from '@/components/Text';
import { useTasks } from '@/features/tasks/queries';
import { TaskRow } from '@/features/tasks/TaskRow';
import { formatCalendarDate } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { useUserId } from '@/lib/session';
import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { WidgetCard } from './WidgetCard';

export function TasksWidget() {
  const { t } = useTranslation();
  const assigneeId = useUserId();
  const openTasks = useTasks({ assigneeId, status: 'open' });
  const yesterday = formatCalendarDate(addDays(useNow(), -1));
  const overdueCount = useTasks({ assigneeId, status: 'open', dueTo: yesterday }).totalCount ?? 0;

  return (
    <WidgetCard
      type="tasks"
      href="/tasks"
      list={openTasks}
      renderItem={(task) => <TaskRow task={task} showsProject />}
      badge={
        overdueCount > 0 && (
          <Badge tone="danger" label={t('tasks.overdueCount', { count: overdueCount })} />
        )
      }
    >
      <Text variant="metric">
        {openTasks.totalCount}{' '}
        <SupportingText letterSpacing={0}>
          {t('tasks.open', { count: openTasks.totalCount })}
        </SupportingText>
      </Text>
    </WidgetCard>
  );
}
