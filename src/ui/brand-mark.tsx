import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { palette } from './theme';

/** The app's icon: an envelope sealed with a capsule. The same drawing as assets/icon.svg. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={palette.green} />
      <Rect x={18} y={27} width={60} height={42} rx={7} fill={palette.page} />
      <Path
        d="M19 30 48 52 77 30"
        fill="none"
        stroke={palette.green}
        strokeWidth={3}
      />
      <G transform="rotate(-35 48 52)">
        <Rect
          x={33}
          y={45}
          width={30}
          height={14}
          rx={7}
          fill={palette.card}
          stroke={palette.green}
          strokeWidth={3}
        />
        <Path
          d="M48 45h8a7 7 0 0 1 0 14h-8z"
          fill={palette.terracotta}
          stroke={palette.green}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}
