import { Box, Inline } from '@/components/Box';
import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { RESOURCE_ICONS } from '@/constants/icons';
import { SIZES } from '@/constants/theme';
import {
  getAccessLevel,
  listAccessLevels,
  SCOPE_RESOURCES,
  setAccessLevel,
} from '@/features/agents/access-levels';
import type { Permission } from '@deskfolk/contract';
import { upperFirst, xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Edits a member's permissions or an agent's scopes as one level per area. */
export function AccessLevelsField({
  name,
  note,
}: {
  name: 'permissions' | 'scopes';
  note?: string;
}) {
  const { t } = useTranslation();
  const { field } = useController<Record<typeof name, Permission[]>, typeof name>({ name });
  return (
    <Group label={t('fields.scopes')} note={note}>
      {SCOPE_RESOURCES.map((resource) => {
        const label = t(`resources.${resource}`);
        const levels = listAccessLevels(resource);
        return (
          <Inline
            key={resource}
            minHeight={SIZES.row}
            flexWrap="wrap"
            alignContent="center"
            rowGap={0}
            paddingVertical="xs"
          >
            <Icon name={RESOURCE_ICONS[resource]} />
            <Text variant="rowTitle" flexGrow={1}>
              {label}
            </Text>
            <Box width={SIZES.segmentWidth * levels.length} marginLeft="auto">
              <SegmentedControl
                label={label}
                value={getAccessLevel(field.value, resource)}
                options={levels}
                getOptionLabel={(level) => t(`accessLevels.${level}`)}
                onChange={(level) => field.onChange(setAccessLevel(field.value, resource, level))}
              />
            </Box>
          </Inline>
        );
      })}
      {name === 'permissions' && (
        <SwitchRow
          icon="mark"
          title={upperFirst(t('scopes.agents.use'))}
          value={field.value.includes('agents.use')}
          onChange={() => field.onChange(xor(field.value, ['agents.use']))}
        />
      )}
    </Group>
  );
}
