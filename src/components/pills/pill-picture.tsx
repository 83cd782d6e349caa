import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PillMatch } from '@/domain/pills/contracts';
import { serverAddress } from '@/infrastructure/api/server-address';
import { corner, palette, space, Txt } from '@/ui';

const PAINTS = new Map(
  Object.entries({
    white: '#FFFFFF',
    yellow: '#F3D95C',
    pink: '#F2B3C3',
    orange: '#F2A25C',
    blue: '#7FA9DE',
    brown: '#9A6B48',
    green: '#86BE8C',
    red: '#CF4B48',
    purple: '#A07CC4',
    turquoise: '#62C7C4',
    gray: '#AEB1B3',
    black: '#2B2B2B',
  }),
);

/** Half of a regular polygon that has a corner or a side at the top. */
function halfPolygon(sides: number): string {
  const turn = sides % 2 === 0 ? 0.5 : 0;
  const at = (corner: number): [number, number] => {
    const angle = ((corner + turn) * 2 * Math.PI) / sides;
    return [32 * Math.sin(angle), -32 * Math.cos(angle)];
  };
  const corners = Array.from({ length: Math.ceil(sides / 2) }, (_, index) =>
    at(index),
  );
  return `M0 ${at(0)[1]}L${corners.join(' ')}H0`;
}

/** The right half of each outline. The left mirrors it, so that each can take its own color. */
const HALVES = new Map(
  Object.entries({
    round: 'M0-30A30 30 0 0 1 0 30',
    oval: 'M0-26A48 26 0 0 1 0 26',
    capsule: 'M0-20H36A20 20 0 0 1 36 20H0',
    rectangle: 'M0-22H44V22H0',
    diamond: 'M0-30L44 0 0 30',
    trapezoid: 'M0-24H24L42 24H0',
    tear: 'M0-32Q40 28 0 30',
    'semi circle': 'M0-20A40 40 0 0 1 40 20H0',
    'double circle': 'M0-12A25 25 0 1 1 0 12',
    triangle: halfPolygon(3),
    square: halfPolygon(4),
    pentagon: halfPolygon(5),
    hexagon: halfPolygon(6),
    octagon: halfPolygon(8),
  }),
);

/** The pill's photo. With none, a drawing of its shape and color that says it is one. */
export function PillPicture({ pill }: { pill: PillMatch }): ReactElement {
  const [broken, setBroken] = useState(false);
  if (pill.imageUrl && !broken)
    return (
      <Image
        accessible
        aria-label={`Photo of ${pill.drugName}`}
        source={{ uri: serverAddress() + pill.imageUrl }}
        resizeMode="contain"
        onError={() => setBroken(true)}
        style={[styles.well, styles.photo]}
      />
    );
  const half = HALVES.get(pill.shape);
  const [left, right = left] = pill.colors.map((color) => PAINTS.get(color));
  const drawable = half !== undefined && left !== undefined;
  return (
    <View style={[styles.well, styles.drawing]}>
      {drawable && (
        <Svg aria-hidden width={128} height={72} viewBox="-64 -36 128 72">
          <Path
            d={half}
            fill={left}
            stroke={palette.outline}
            transform="scale(-1 1)"
          />
          <Path d={half} fill={right} stroke={palette.outline} />
        </Svg>
      )}
      <Txt look="detail" centered>
        {drawable ? 'Drawing, not a photo' : 'No photo'}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: corner.control, backgroundColor: palette.well },
  photo: { width: '100%', height: 200 },
  drawing: { alignItems: 'center', padding: space.s },
});
