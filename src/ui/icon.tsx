import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { palette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: screen readers skip it, so text beside it must carry the meaning. */
export function Icon({
  name,
  size = 22,
  color = palette.green,
}: IconProps): ReactElement {
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      aria-hidden
      style={{ width: size }}
    />
  );
}
