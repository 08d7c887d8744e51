import { Inline } from '@/components/Box';
import { Card } from '@/components/Card';
import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SIZES, SPACE } from '@/constants/theme';
import { showErrorToast } from '@/lib/toast';
import type { WidgetType } from '@deskfolk/contract';
import { difference, without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import { replaceWidgets, useAvailableWidgetTypes, useWidgetTypes } from './queries';

function WidgetRow({ type, types }: { type: WidgetType; types: WidgetType[] }) {
  const { t } = useTranslation();
  const name = t(`widgets.${type}`);
  const index = types.indexOf(type);
  const others = without(types, type);
  const moveToIndex = (newIndex: number) =>
    replaceWidgets([...others.slice(0, newIndex), type, ...others.slice(newIndex)]);

  return (
    <Card flexDirection="row" alignItems="center" gap={0} padding="xs" backgroundColor="wash">
      <Sortable.Handle style={{ flex: 1 }}>
        <Inline minHeight={SIZES.button} paddingLeft="sm">
          <Icon name="reorder-three" size="large" color="muted" />
          <Text variant="rowTitle" flex={1} userSelect="none">
            {name}
          </Text>
        </Inline>
      </Sortable.Handle>
      <IconButton
        icon="arrow-up"
        variant="muted"
        label={t('home.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="muted"
        label={t('home.moveDown', { name })}
        isDisabled={index === others.length}
        onPress={() => moveToIndex(index + 1)}
      />
      <IconButton
        icon="remove-circle-outline"
        variant="muted"
        label={t('home.remove', { name })}
        onPress={() => replaceWidgets(others)}
      />
    </Card>
  );
}

export function WidgetsScreen() {
  const { t } = useTranslation();
  const availableTypes = useAvailableWidgetTypes();
  return (
    <Screen title={t('home.editWidgets')} isScrollable>
      <QueryView query={useWidgetTypes()}>
        {(types) => (
          <>
            <Sortable.Grid
              data={types}
              keyExtractor={(type) => type}
              columns={1}
              rowGap={SPACE.sm}
              customHandle
              dragActivationDelay={0}
              activeItemScale={1}
              overDrag="vertical"
              renderItem={({ item }) => <WidgetRow type={item} types={types} />}
              onDragEnd={({ data }) => void replaceWidgets(data).catch(showErrorToast)}
            />
            <Group label={t('home.addWidget')}>
              {difference(availableTypes, types).map((type) => (
                <Row
                  key={type}
                  icon="add-circle-outline"
                  title={t(`widgets.${type}`)}
                  onPress={() => replaceWidgets([...types, type])}
                />
              ))}
            </Group>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
