import { SIZES } from '@/constants/theme';
import { Box, Inline } from './Box';
import { Eyebrow, Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  label: string;
  value: NoInfer<Value>;
  options: readonly Value[];
  getOptionLabel(value: Value): string;
  onChange(value: NoInfer<Value>): unknown;
}

export function SegmentedControl<Value extends string>({
  label,
  value,
  options,
  getOptionLabel,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Inline role="radiogroup" aria-label={label} gap={0} paddingHorizontal="xxs">
      <Box
        position="absolute"
        top="xs"
        bottom="xs"
        left={0}
        right={0}
        borderRadius="field"
        backgroundColor="track"
      />
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={{ flex: 1 }}
          >
            <Box
              minHeight={SIZES.segment}
              marginHorizontal={SIZES.hairline}
              alignItems="center"
              justifyContent="center"
              borderRadius="badge"
              backgroundColor={isSelected ? 'page' : 'clear'}
            >
              <Text
                variant={isSelected ? 'strong' : 'label'}
                color={isSelected ? 'ink' : 'mutedOnFill'}
                numberOfLines={1}
              >
                {getOptionLabel(option)}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Inline>
  );
}

export function LabelledSegmentedControl<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <Box gap="xs">
      <Eyebrow paddingHorizontal="xs">{props.label}</Eyebrow>
      <SegmentedControl {...props} />
    </Box>
  );
}

/** A segmented control above a list. */
export function FilterBar<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <Box paddingHorizontal="lg" paddingTop="xs">
      <SegmentedControl {...props} />
    </Box>
  );
}
