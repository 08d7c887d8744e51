import { mapValues } from 'es-toolkit';
import type { ColorName } from '@/constants/theme';
import { Box } from './Box';

const GRID_SIZE = 44;

/** A person (the circle) and an agent (the rounded square) at one desk, in grid units. */
const SHAPES = {
  person: { left: 2, top: 7, width: 18, height: 18, borderRadius: 9 },
  agent: { left: 24, top: 7, width: 18, height: 18, borderRadius: 5 },
  desk: { left: 0, top: 29, width: 44, height: 8, borderRadius: 4 },
};

export function Mark({ size, color }: { size: number; color: ColorName }) {
  return (
    <Box width={size} height={size} aria-hidden>
      {Object.entries(SHAPES).map(([name, shape]) => (
        <Box
          key={name}
          position="absolute"
          backgroundColor={color}
          {...mapValues(shape, (units) => (units * size) / GRID_SIZE)}
        />
      ))}
    </Box>
  );
}
