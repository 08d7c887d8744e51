import { SIZES, SPACE } from '@/constants/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { Box } from './Box';
import { Card } from './Card';
import { Text } from './Text';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <Box
        flex={1}
        alignItems="center"
        justifyContent="center"
        padding="xl"
        backgroundColor="scrim"
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Card
          width="100%"
          maxWidth={SIZES.dialog}
          maxHeight={SIZES.dialogMaxHeight}
          padding={0}
          borderRadius="sheet"
        >
          <ScrollView contentContainerStyle={{ padding: SPACE.xl, gap: SPACE.md }}>
            <Text variant="headline" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
          </ScrollView>
        </Card>
      </Box>
    </Modal>
  );
}
