import type { IconName } from '@/constants/icons';
import { useState } from 'react';
import { MenuSheet } from './Menu';
import { Row } from './Row';
import type { ChoiceProps } from './SegmentedControl';
import { SupportingText } from './Text';

/** A settings row that shows the current option and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  value,
  options,
  getOptionLabel,
  onChange,
}: ChoiceProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={label}
        trailing={<SupportingText>{getOptionLabel(value)}</SupportingText>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={label}
          onClose={() => setIsOpen(false)}
          items={options.map((option) => ({
            title: getOptionLabel(option),
            isChecked: option === value,
            onPress: () => onChange(option),
          }))}
        />
      )}
    </>
  );
}
