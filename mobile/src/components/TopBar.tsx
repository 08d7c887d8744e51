import { SIZES } from '@/constants/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Inline } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  title: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
}

export function TopBar({ title, actions, onBack }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <Inline gap={0} minHeight={SIZES.topBar} paddingLeft={onBack ? 'xxs' : 'xl'} paddingRight="md">
      {onBack && (
        <IconButton icon="chevron-back" variant="plain" label={t('common.back')} onPress={onBack} />
      )}
      <Box flex={1} paddingRight="sm">
        {typeof title === 'string' ? (
          <Text variant="topBar" role="heading" aria-level={1} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Box>
      {actions}
    </Inline>
  );
}
