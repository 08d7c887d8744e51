import { Inline } from '../Box';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows a field's value, or `placeholder` without one, and opens its picker. */
export function ValueButton({
  label,
  value,
  placeholder,
  onPress,
}: {
  label: string;
  value: string | undefined;
  placeholder?: string;
  onPress(): void;
}) {
  return (
    <Touchable aria-label={`${label}: ${value || placeholder}`} onPress={onPress}>
      <Inline>
        <Text
          variant={value ? 'rowTitle' : 'body'}
          color={value ? 'ink' : 'muted'}
          flex={1}
          numberOfLines={3}
        >
          {value || placeholder}
        </Text>
        <Icon name="chevron-forward" size="small" color="muted" />
      </Inline>
    </Touchable>
  );
}
