import { useAction } from '@/hooks/use-action';
import { usePalette } from '@/hooks/use-palette';
import { Platform, Switch } from 'react-native';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const palette = usePalette();
  const [changeValue] = useAction(onChange);
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={changeValue}
      trackColor={{ true: palette.ink, false: palette.muted }}
      thumbColor={Platform.OS === 'ios' ? palette.page : palette.border}
    />
  );
}
