import { getFontStyle, SIZES, SPACE, type TextVariant } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps, type TextStyle } from 'react-native';

// A multiline input grows by itself on phones; a browser needs `field-sizing`. The caret shows focus.
const WEB_STYLE =
  Platform.OS === 'web' &&
  ({ fieldSizing: 'content', outlineStyle: 'solid', outlineWidth: 0 } as TextStyle);

export interface InputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's type and colours, with no frame of its own. */
export function Input({ label, variant = 'body', style, ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.mutedOnFill}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[
        getFontStyle(variant),
        {
          color: palette.ink,
          minHeight: SIZES.touchTarget,
          minWidth: 0,
          paddingHorizontal: 0,
          paddingVertical: SPACE.md,
        },
        WEB_STYLE,
        style,
      ]}
    />
  );
}
