import { Badge, PendingBadge } from '@/components/Badge';
import { Box, Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SupportingText, Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/use-date-format';
import { sendMutation } from '@/lib/mutation';
import { joinDetails } from '@/lib/text';
import type { AccessRequest } from '@deskfolk/contract';
import { useTranslation } from 'react-i18next';

export function AccessRequestCard({ request }: { request: AccessRequest }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isPending = request.status === 'pending';

  return (
    <Card paddingBottom="xs" gap="xs">
      <Inline paddingBottom="xs">
        <Box flex={1} gap="xxs">
          <Text variant="rowTitle">{request.portalName}</Text>
          <SupportingText>
            {joinDetails(t('portals.sent'), formatDateTime(request.createdAt))}
          </SupportingText>
        </Box>
        {isPending ? <PendingBadge /> : <Badge tone="danger" label={t('portals.declined')} />}
      </Inline>
      <SupportingText>
        {isPending ? t('portals.pendingHint') : t('portals.declinedHint')}
      </SupportingText>
      <Inline>
        <Button
          variant="link"
          label={isPending ? t('portals.withdraw') : t('common.dismiss')}
          onPress={() => sendMutation('withdrawAccessRequest', { params: { id: request.id } })}
        />
      </Inline>
    </Card>
  );
}
