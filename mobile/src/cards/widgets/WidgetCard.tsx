import { Inline } from '@/components/Box';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Separated } from '@/components/Separated';
import { Eyebrow, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { ListState } from '@/hooks/use-route-query';
import type { WidgetType } from '@deskfolk/contract';
import { type Href, router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const WIDGET_ROW_COUNT = 3;

interface WidgetCardProps<Item> {
  type: WidgetType;
  /** Where the full list is. */
  href: Href;
  list: ListState<Item>;
  renderItem(item: Item): ReactElement;
  badge?: ReactNode;
  /** Shown between the header and the rows. */
  children?: ReactNode;
}

export function WidgetCard<Item extends { id: string }>({
  type,
  href,
  list,
  renderItem,
  badge,
  children,
}: WidgetCardProps<Item>) {
  const { t } = useTranslation();
  const title = t(`widgets.${type}`);
  return (
    <Card role="region" aria-label={title} gap={0} paddingVertical="xs">
      <Touchable
        aria-label={title}
        onPress={() => router.navigate(href)}
        style={{ marginBottom: -SPACE.sm }}
      >
        <Inline>
          <Eyebrow flex={1}>{title}</Eyebrow>
          {badge}
          <Icon name="chevron-forward" size="small" color="muted" />
        </Inline>
      </Touchable>
      <QueryView query={list}>
        {(items) => (
          <>
            {children}
            {items.length === 0 && (
              <Text color="muted" paddingVertical="md">
                {t(`emptyWidgets.${type}`)}
              </Text>
            )}
            <Separated>
              {items.slice(0, WIDGET_ROW_COUNT).map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </Separated>
          </>
        )}
      </QueryView>
    </Card>
  );
}
