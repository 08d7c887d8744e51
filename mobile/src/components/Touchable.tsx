import { OPACITIES, SIZES } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May be async. Presses are ignored while it runs, and a failure is shown as a toast. */
  onPress(): unknown;
  style?: ViewStyle;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

const MINIMUM_TARGET: ViewStyle = {
  minHeight: SIZES.touchTarget,
  minWidth: SIZES.touchTarget,
  justifyContent: 'center',
};

/** The base of everything that can be pressed. Its target is at least 44 points, whatever it draws. */
export function Touchable({
  onPress,
  style,
  children,
  disabled,
  role = 'button',
  ...props
}: TouchableProps) {
  const [runAction, isBusy] = useAction(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={() => runAction()}
      style={({ pressed }) => [
        MINIMUM_TARGET,
        style,
        pressed && { opacity: OPACITIES.pressed },
        disabled && { opacity: OPACITIES.disabled },
      ]}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}
