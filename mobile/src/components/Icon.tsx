import type { IconName } from '@/constants/icons';
import { type ColorName, ICON_SIZES } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Mark } from './Mark';

export interface IconProps {
  /** `mark` is the Deskfolk mark, which stands for agents. */
  name: IconName | 'mark';
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

export function Icon({ name, size = 'medium', color = 'ink' }: IconProps) {
  const palette = usePalette();
  if (name === 'mark') return <Mark size={ICON_SIZES[size]} color={color} />;
  return <Ionicons name={name} size={ICON_SIZES[size]} color={palette[color]} aria-hidden />;
}
