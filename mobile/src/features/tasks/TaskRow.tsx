import { MemberAvatar } from '@/components/Avatar';
import { Badge, PendingBadge } from '@/components/Badge';
import { Box, Inline } from '@/components/Box';
import { Icon, type IconProps } from '@/components/Icon';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACE } from '@/constants/theme';
import { formatCalendarDate, useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import type { WithPending } from '@/hooks/use-pending-records';
import { openRecord } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { isTaskOverdue, type Task } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';
import { updateTask } from './queries';

const STATUS_ICONS: Record<Task['status'], IconProps> = {
  todo: { name: 'ellipse-outline', color: 'muted' },
  in_progress: { name: 'contrast', color: 'review' },
  done: { name: 'checkmark-circle', color: 'success' },
};

function StatusToggle({ task }: { task: Task }) {
  const isDone = task.status === 'done';
  const icon = <Icon {...STATUS_ICONS[task.status]} size="large" />;
  if (!task.canEdit) {
    return (
      <Box width={SIZES.touchTarget} alignItems="center">
        {icon}
      </Box>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={task.title}
      onPress={() => updateTask(task, { status: isDone ? 'todo' : 'done' })}
      style={{ alignItems: 'center' }}
    >
      {icon}
    </Touchable>
  );
}

function TaskDetailLine({ task, projectName }: { task: Task; projectName: string }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const isOverdue = isTaskOverdue(task, formatCalendarDate(useNow()));
  const dueDay = task.dueDate && task.status !== 'done' ? formatDay(task.dueDate) : '';
  if (!dueDay && !projectName) return null;
  return (
    <SupportingText numberOfLines={1}>
      {isOverdue ? (
        <Text variant="strong" color="danger">
          {joinDetails(t('tasks.overdue'), dueDay)}
        </Text>
      ) : (
        dueDay
      )}
      {dueDay && projectName ? ` · ${projectName}` : projectName}
    </SupportingText>
  );
}

/** Outside its project a row names the project; inside, it shows the assignee. */
export function TaskRow({
  task,
  showsProject,
}: {
  task: WithPending<Task>;
  showsProject?: boolean;
}) {
  const { t } = useTranslation();
  const isDone = task.status === 'done';
  return (
    <Inline gap="xxs" marginLeft={-SPACE.sm}>
      {/* The key drops a recycled row's busy state. */}
      <StatusToggle key={task.id} task={task} />
      <Touchable onPress={() => openRecord('task', task.id)} style={{ flex: 1 }}>
        <Inline minHeight={SIZES.row} paddingVertical="sm">
          <Box flex={1} gap="xxs">
            <Text variant="rowTitle" color={isDone ? 'muted' : 'ink'} numberOfLines={2}>
              {task.title}
            </Text>
            <TaskDetailLine task={task} projectName={showsProject ? task.projectName : ''} />
          </Box>
          {task.isPending && <PendingBadge />}
          {task.priority === 'high' && !isDone && (
            <Badge tone="warning" label={t('priorities.high')} />
          )}
          {task.assigneeId && !showsProject && <MemberAvatar id={task.assigneeId} size="small" />}
        </Inline>
      </Touchable>
    </Inline>
  );
}
