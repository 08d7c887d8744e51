import { SIZES, type Tone } from '@/constants/theme';
import { Box, type BoxProps } from './Box';

export function Card({ tone, ...props }: BoxProps & { tone?: Tone }) {
  return (
    <Box
      padding="lg"
      gap="sm"
      borderRadius="card"
      borderWidth={SIZES.hairline}
      borderColor={tone ? `${tone}Border` : 'border'}
      backgroundColor={tone ? `${tone}Tint` : 'page'}
      {...props}
    />
  );
}
