import Svg, { Rect } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

interface MarkProps {
  size: number;
  horizontalColor?: ColorName;
}

const OUTLINE = { rx: 7, strokeWidth: 4, fill: 'none' };

/** The Tallwide logo. Decorative. */
export function Mark({ size, horizontalColor = 'textPrimary' }: MarkProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect
        x={4}
        y={16.25}
        width={56}
        height={31.5}
        stroke={colors[horizontalColor]}
        {...OUTLINE}
      />
      <Rect x={16.25} y={4} width={31.5} height={56} stroke={colors.accent} {...OUTLINE} />
    </Svg>
  );
}
