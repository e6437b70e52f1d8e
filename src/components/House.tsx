import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { ParentColor } from '../api/types';
import { parentPalette, useColors } from '../theme';

interface HouseProps {
  size: number;
  color: ParentColor;
  /** A navy roof, for a house that stands on its own parent's colour. */
  isOnColor?: boolean;
}

/** The lit house of the Twinporch mark. Its base touches the bottom edge. */
export function House({ size, color, isOnColor }: HouseProps): ReactElement {
  const colors = useColors();
  const trim = isOnColor ? colors.navy : color;
  const light = colors.onDarkHighlight;
  return (
    <Svg aria-hidden width={size} height={size * 0.88} viewBox="0 0 100 88">
      <Rect x={61} y={4} width={12} height={20} rx={2} fill={trim} />
      <Path d="M14 40 50 9l36 31v48H14z" fill={parentPalette[color].lightTint} />
      <Path d="M14 40 50 9l36 31v48H14z" fill={colors.onDark} opacity={0.45} />
      <Path
        d="M5 44 50 6l45 38"
        fill="none"
        stroke={trim}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={50} cy={37} r={6} fill={light} />
      <Path d="M25 88V66a9.5 9.5 0 0 1 19 0v22z" fill={trim} />
      <Circle cx={39.5} cy={75} r={1.6} fill={light} />
      <Path
        d="M58 54h6v8.5h-9.5v-5A3.5 3.5 0 0 1 58 54m8 0h6a3.5 3.5 0 0 1 3.5 3.5v5H66zM54.5 64.5H64V73h-6a3.5 3.5 0 0 1-3.5-3.5zm11.5 0h9.5v5A3.5 3.5 0 0 1 72 73h-6z"
        fill={light}
      />
    </Svg>
  );
}

export function Moon({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Path d="M19 1a19 19 0 1 0 19 28A16.5 16.5 0 0 1 19 1z" fill={useColors().onDarkHighlight} />
    </Svg>
  );
}
