import { ICON_SIZES } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { usePalette } from '@/hooks/use-palette';
import { Platform, Switch } from 'react-native';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  const [changeValue] = useAction(onChange);
  // react-native-web has its own prop for the thumb of a switch that is on, and a smaller size.
  const webProps = Platform.OS === 'web' && {
    activeThumbColor: palette.page,
    style: { height: ICON_SIZES.large },
  };
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          {...webProps}
          aria-label={rowProps.title}
          value={value}
          onValueChange={changeValue}
          trackColor={{ true: palette.ink, false: palette.muted }}
          thumbColor={palette.page}
        />
      }
    />
  );
}
