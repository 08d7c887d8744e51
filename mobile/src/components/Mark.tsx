import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import Svg, { Circle, Rect } from 'react-native-svg';

/** A person (the circle) and an agent (the rounded square) at one desk. */
export function Mark({ size, color }: { size: number; color: ColorName }) {
  const fill = usePalette()[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44" aria-hidden>
      <Circle cx={11} cy={16} r={9} fill={fill} />
      <Rect x={24} y={7} width={18} height={18} rx={5} fill={fill} />
      <Rect x={0} y={29} width={44} height={8} rx={4} fill={fill} />
    </Svg>
  );
}
