import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { MapColors } from '../../../src/theme/mapColors';
import type { Point } from './projection';

const TILE_SIZE = 720;
const AVENUE_SPACING = 120;
const PARKS = [
  { x: 68, y: 488, width: 104, height: 64 },
  { x: 124, y: 124, width: 72, height: 112 },
  { x: 284, y: 44, width: 72, height: 52 },
  { x: 364, y: 244, width: 112, height: 92 },
  { x: 524, y: 604, width: 72, height: 72 },
  { x: 564, y: 64, width: 72, height: 52 },
  { x: 604, y: 444, width: 72, height: 32 },
];
// Each path leaves the tile where it enters on the opposite edge, so that tiles join.
const RIVER_PATH = 'M0 640C90 640 120 600 220 610S350 690 450 560S560 530 620 580S680 640 720 640';
const HIGHWAY_PATH = 'M620 0C620 120 520 160 520 300S640 440 650 560S620 660 620 720';
const DIAGONAL_PATH = 'M0 0L720 720';

function createGridPath(columnSpacing: number, rowSpacing: number): string {
  const getOffsets = (spacing: number) =>
    Array.from({ length: TILE_SIZE / spacing + 1 }, (_, index) => index * spacing);
  return [
    ...getOffsets(columnSpacing).map((x) => `M${x} 0V${TILE_SIZE}`),
    ...getOffsets(rowSpacing).map((y) => `M0 ${y}H${TILE_SIZE}`),
  ].join('');
}

const STREET_PATH = createGridPath(40, 20);
const AVENUE_PATH = createGridPath(AVENUE_SPACING, AVENUE_SPACING) + DIAGONAL_PATH;

interface SchematicBackdropProps {
  colors: MapColors;
  /** Moving the origin pans the backdrop. */
  origin: Point;
}

/** An endless fictional city. It depicts no real geography. */
export function SchematicBackdrop({ colors, origin }: SchematicBackdropProps) {
  const patternId = useId();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${origin.x} ${origin.y}) rotate(-8) translate(360 330)`}
          width={TILE_SIZE}
          height={TILE_SIZE}
        >
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={colors.building} />
          <Path d={STREET_PATH} stroke={colors.land} strokeWidth={6} />
          <Path d={STREET_PATH} stroke={colors.street} strokeWidth={1.5} />
          {PARKS.map((park) => (
            <Rect key={park.x} {...park} rx={6} fill={colors.park} />
          ))}
          <Path d={RIVER_PATH} stroke={colors.park} strokeWidth={40} fill="none" />
          <Path d={RIVER_PATH} stroke={colors.water} strokeWidth={20} fill="none" />
          <Path d={AVENUE_PATH} stroke={colors.street} strokeWidth={4} />
          <Path d={HIGHWAY_PATH} stroke={colors.street} strokeWidth={9} fill="none" />
          <Path d={HIGHWAY_PATH} stroke={colors.highway} strokeWidth={6} fill="none" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
