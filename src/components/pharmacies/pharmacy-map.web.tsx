import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { boxAround, formatMiles } from '@/domain/pharmacies/geography';
import { cardSurface, fontNames, palette } from '@/ui';

import { FRAMED, framedMiles, MAP_HEIGHT, type MapProps } from './map-frame';

const EDGE = MAP_HEIGHT / 2;
const RING = 0.8;
const LETTERING = {
  fontFamily: fontNames.bold,
  fontSize: 13,
  textAnchor: 'middle',
} as const;

/** Plots the nearest pharmacies by direction and distance. It has no streets, so no tile service learns where the member is. */
export function PharmacyMap({ center, pharmacies }: MapProps): ReactElement {
  const miles = framedMiles(pharmacies);
  const { north, east } = boxAround(center, miles);
  const pins = pharmacies.slice(0, FRAMED).map(({ id, lat, lng }, index) => ({
    id,
    number: index + 1,
    x: (EDGE * (lng - center.lng)) / (east - center.lng),
    y: (EDGE * (center.lat - lat)) / (north - center.lat),
  }));
  return (
    <View
      role="img"
      aria-label="Map of the nearest pharmacies listed below"
      style={cardSurface}
    >
      <Svg
        aria-hidden
        width="100%"
        height={MAP_HEIGHT}
        viewBox={`-160 ${-EDGE} 320 ${MAP_HEIGHT}`}
      >
        <Circle
          r={EDGE * RING}
          fill={palette.paleGreen}
          stroke={palette.line}
        />
        <Circle r={(EDGE * RING) / 2} fill="none" stroke={palette.line} />
        <Text {...LETTERING} x={-135} y={-68} fill={palette.softInk}>
          N
        </Text>
        <Path d="M-135 -96l6 13h-12z" fill={palette.softInk} />
        <Text
          {...LETTERING}
          textAnchor="end"
          x={150}
          y={EDGE - 10}
          fill={palette.softInk}
        >
          {`Edge: ${formatMiles(miles * RING)}`}
        </Text>
        <Circle
          r={6}
          fill={palette.terracotta}
          stroke={palette.card}
          strokeWidth={2}
        />
        {pins.reverse().map(({ id, number, x, y }) => (
          <G key={id}>
            <Circle
              cx={x}
              cy={y}
              r={11}
              fill={palette.green}
              stroke={palette.card}
              strokeWidth={1.5}
            />
            <Text {...LETTERING} x={x} y={y + 4.5} fill={palette.card}>
              {number}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
