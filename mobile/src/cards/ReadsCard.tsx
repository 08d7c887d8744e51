import { Inline } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { SupportingText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { summarizeReads } from '@/features/runs/descriptions';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ChatCardProps } from './chat-cards';

export function ReadsCard({ run }: ChatCardProps['reads']) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/runs/${run.id}`)} style={{ marginVertical: -SPACE.xs }}>
      <Inline>
        <Icon name="checkmark-circle" size="small" color="success" />
        <SupportingText flexShrink={1}>{summarizeReads(t, run.steps)}</SupportingText>
        <Icon name="chevron-forward" size="tiny" color="muted" />
      </Inline>
    </Touchable>
  );
}
