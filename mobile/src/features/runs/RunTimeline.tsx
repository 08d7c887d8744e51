import { Box } from '@/components/Box';
import { TimelineEntry } from '@/components/Timeline';
import type { Tone } from '@/constants/theme';
import { describeScope } from '@/features/agents/access-levels';
import { useDateFormat } from '@/hooks/use-date-format';
import { useName } from '@/hooks/use-names';
import { joinDetails } from '@/lib/text';
import type { AgentAction, AgentRun, RunStep } from '@deskfolk/contract';
import { sortBy, upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { describeOperation, getActionOutcome, OUTCOME_TONES, summarizeReads } from './descriptions';

interface Entry {
  at: string;
  title: string;
  tone?: Tone;
  note?: string;
}

function describeStep(t: TFunction, step: RunStep): Entry {
  if (step.type === 'read') return { at: step.at, title: summarizeReads(t, [step]) };
  return {
    at: step.at,
    title: t('errors.outside_access'),
    note: upperFirst(describeScope(t, step.scope)),
    tone: 'warning',
  };
}

function describeAction(t: TFunction, action: AgentAction): Entry[] {
  const note = joinDetails(describeOperation(t, action.preview), action.preview.title);
  const decision = getActionOutcome({ ...action, undoneAt: null });
  const entries: Entry[] = [
    { at: action.createdAt, title: t('runs.proposed'), note, tone: 'review' },
  ];
  if (action.decidedAt) {
    entries.push({
      at: action.decidedAt,
      title: t(`outcomes.${decision}`),
      note,
      tone: OUTCOME_TONES[decision],
    });
  }
  if (action.undoneAt) entries.push({ at: action.undoneAt, title: t('outcomes.undone'), note });
  return entries;
}

export function RunTimeline({ run }: { run: AgentRun }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const name = useName(run.requestedBy);
  const entries = sortBy<Entry>(
    [
      { at: run.startedAt, title: t('runs.requestedBy', { name }) },
      ...run.steps.map((step) => describeStep(t, step)),
      ...run.actions.flatMap((action) => describeAction(t, action)),
      ...(run.finishedAt ? [{ at: run.finishedAt, title: t(`runStatuses.${run.status}`) }] : []),
    ],
    ['at'],
  );
  return (
    <Box>
      {entries.map(({ at, title, note, tone }, index) => (
        <TimelineEntry
          key={index}
          title={title}
          detail={joinDetails(note, formatDateTime(at))}
          tone={tone}
          isLast={index === entries.length - 1}
        />
      ))}
    </Box>
  );
}
