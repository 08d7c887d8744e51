import { Text } from '@/components/Text';
import { TimelineEntry } from '@/components/Timeline';
import type { Tone } from '@/constants/theme';
import { describeScope } from '@/features/agents/access-levels';
import { describeOperation } from '@/features/runs/descriptions';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNames } from '@/hooks/use-names';
import { joinDetails } from '@/lib/text';
import en from '@/locales/en.json';
import type {
  ActivityDetails,
  ActivityEntry,
  ActivityKind,
  Permission,
  Section,
} from '@deskfolk/contract';
import { upperFirst } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

const KIND_TONES: Partial<Record<ActivityKind, Tone>> = {
  action_approved: 'success',
  action_automatic: 'success',
  request_approved: 'success',
  action_refused: 'warning',
  action_failed: 'danger',
  member_suspended: 'danger',
};

function isLabelledField(name: string): name is keyof typeof en.fields {
  return name in en.fields;
}

function listDetailLines(t: TFunction, details: ActivityDetails): string[] {
  const describePermissions = (permissions: Permission[] = []) =>
    permissions.map((permission) => t(`scopes.${permission}`));
  const describeSections = (sections: Section[] = []) =>
    sections.map((section) => t(`resources.${section}`));
  const valuesByLabel: [string, string[]][] = [
    [
      t('activity.fields'),
      (details.fieldNames ?? []).filter(isLabelledField).map((name) => t(`fields.${name}`)),
    ],
    [t('fields.role'), details.role ? [t(`roles.${details.role}`)] : []],
    [t('activity.granted'), describePermissions(details.grantedPermissions)],
    [t('activity.revoked'), describePermissions(details.revokedPermissions)],
    [t('activity.enabled'), describeSections(details.enabledSections)],
    [t('activity.disabled'), describeSections(details.disabledSections)],
  ];
  return valuesByLabel
    .filter(([, values]) => values.length > 0)
    .map(([label, values]) => `${label}: ${values.join(', ')}`);
}

function describeAction(
  t: TFunction,
  { operation, targetType, scope, reason }: ActivityDetails,
): string {
  if (operation && targetType) {
    return joinDetails(
      describeOperation(t, { operation, targetType }),
      reason && t(`outcomes.${reason}`),
    );
  }
  return scope ? upperFirst(describeScope(t, scope)) : '';
}

export function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { kind, userId, agentId, targetId, details } = entry;
  const getName = useNames([userId, agentId, targetId]);
  const lines = [describeAction(t, details), ...listDetailLines(t, details)].filter(Boolean);
  return (
    <TimelineEntry
      title={joinDetails(t(`activityKinds.${kind}`), getName(agentId), getName(targetId))}
      detail={joinDetails(getName(userId), formatDateTime(entry.createdAt))}
      tone={KIND_TONES[kind]}
    >
      {lines.map((line) => (
        <Text key={line} variant="supporting">
          {line}
        </Text>
      ))}
    </TimelineEntry>
  );
}
