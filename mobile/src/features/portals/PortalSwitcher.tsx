import { Inline } from '@/components/Box';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Separated } from '@/components/Separated';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePortal, usePortals } from '@/hooks/use-portal';
import { selectPortal } from '@/lib/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PortalRow } from './PortalRow';

export function PortalSwitcher() {
  const { t } = useTranslation();
  const portals = usePortals().data ?? [];
  const name = usePortal()?.name;
  const [isOpen, setIsOpen] = useState(false);
  const label = t('portals.switch');

  return (
    <>
      <Touchable aria-label={`${name}, ${label}`} onPress={() => setIsOpen(true)}>
        <Inline>
          <Text variant="topBar" numberOfLines={1} flexShrink={1}>
            {name}
          </Text>
          <Icon name="chevron-down" />
        </Inline>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Separated>
            {portals.map((portal) => (
              <PortalRow key={portal.id} portal={portal} onSelect={() => setIsOpen(false)} />
            ))}
          </Separated>
          <Button
            variant="secondary"
            label={t('portals.showAll')}
            onPress={() => selectPortal(null)}
          />
        </Sheet>
      )}
    </>
  );
}
