import { getFontStyle, SIZES, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';
import type { ChoiceProps } from '../SegmentedControl';

/** The platform's picker: a dropdown on Android and the web, a wheel on iOS. */
export function OptionPicker<Value>({
  label,
  value,
  options,
  getOptionLabel,
  onChange,
}: ChoiceProps<Value>) {
  const palette = usePalette();
  return (
    <Picker
      // The native pickers read only the older of the two label props.
      {...(Platform.OS === 'web' ? { 'aria-label': label } : { accessibilityLabel: label })}
      mode="dropdown"
      selectedValue={String(value)}
      onValueChange={(_key, index) => onChange(options[index] as Value)}
      dropdownIconColor={palette.muted}
      itemStyle={{ color: palette.ink }}
      style={{
        ...getFontStyle('rowTitle'),
        minHeight: SIZES.touchTarget,
        marginLeft: -SPACE.xs,
        color: palette.ink,
        backgroundColor: palette.page,
        borderWidth: 0,
      }}
    >
      {options.map((option) => (
        <Picker.Item key={String(option)} value={String(option)} label={getOptionLabel(option)} />
      ))}
    </Picker>
  );
}
