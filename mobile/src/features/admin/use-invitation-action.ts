import type { ButtonProps } from '@/components/Button';
import { buildInvitationUrl } from '@/features/portals/invitation';
import { usePortal } from '@/hooks/use-portal';
import { copyText } from '@/lib/clipboard';
import { useSession } from '@/lib/session';
import { useTranslation } from 'react-i18next';

export function useInvitationAction(): ButtonProps {
  const { t } = useTranslation();
  const url = buildInvitationUrl(
    useSession((session) => session.serverUrl),
    usePortal()?.code ?? '',
  );
  return {
    variant: 'secondary',
    icon: 'link-outline',
    label: t('admin.copyInvitation'),
    onPress: () => copyText(url),
  };
}
