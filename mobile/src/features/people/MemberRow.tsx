import { MemberAvatar } from '@/components/Avatar';
import { Box, Inline } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useName } from '@/hooks/use-names';
import { useHasPermission } from '@/hooks/use-portal';
import { confirmDestructiveAction } from '@/lib/confirmation';
import { openRecord } from '@/lib/navigation';
import { useTranslation } from 'react-i18next';

interface MemberRowProps {
  userId: string;
  subtitle?: string;
  /** Adds a remove button that asks first. */
  onRemove?(): Promise<unknown>;
}

/** A person in a list of members, attendees or participants. */
export function MemberRow({ userId, subtitle, onRemove }: MemberRowProps) {
  const { t } = useTranslation();
  const name = useName(userId);
  const canOpenCard = useHasPermission('people.read');

  const removeMember = () =>
    confirmDestructiveAction({
      title: t('common.removeTitle', { name }),
      confirmLabel: t('common.remove'),
      onConfirm: () => onRemove?.(),
    });

  return (
    <Inline>
      <Box flex={1}>
        <Row
          leading={<MemberAvatar id={userId} size="medium" />}
          title={name}
          subtitle={subtitle}
          onPress={canOpenCard && name ? () => openRecord('person', userId) : undefined}
        />
      </Box>
      {onRemove && (
        <IconButton
          icon="remove-circle-outline"
          variant="muted"
          label={t('people.remove', { name })}
          onPress={removeMember}
        />
      )}
    </Inline>
  );
}
