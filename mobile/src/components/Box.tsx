import { SIZES } from '@/constants/theme';
import { type GetProps, styled, View } from '@tamagui/core';

export const Box = View;
export type BoxProps = GetProps<typeof Box>;

export const Inline = styled(View, { flexDirection: 'row', alignItems: 'center', gap: 'sm' });

export const Divider = styled(View, { height: SIZES.hairline, backgroundColor: 'fill' });

/** Keeps content at a readable width in a wide window. */
export const ContentColumn = styled(View, {
  flex: 1,
  width: '100%',
  maxWidth: SIZES.content,
  alignSelf: 'center',
});
