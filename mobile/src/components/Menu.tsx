import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';
import { Separated } from './Separated';
import { Sheet } from './Sheet';

interface MenuProps {
  title: string;
  /** A false item is one that the user may not use. */
  items: (RowProps | false)[];
}

export function MenuSheet({ title, items, onClose }: MenuProps & { onClose(): void }) {
  function selectItem(item: RowProps) {
    onClose();
    return item.onPress?.();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Separated>
        {items.map(
          (item, index) => item && <Row key={index} {...item} onPress={() => selectItem(item)} />,
        )}
      </Separated>
    </Sheet>
  );
}

export function MenuButton(props: MenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!props.items.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
