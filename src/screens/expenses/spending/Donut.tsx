import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { AppText } from '../../../components/AppText';

const SIZE = 200;
const CENTER = SIZE / 2;
const THICKNESS = 22;
const RADIUS = CENTER - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;

interface DonutProps {
  slices: { key: string; fraction: number; color: string }[];
  caption: string;
  figure: string;
}

/** A ring of slices around a figure. The ring is decorative: the bars below it give each value as text. */
export function Donut({ slices, caption, figure }: DonutProps): ReactElement {
  const gapLength = slices.length > 1 ? GAP_LENGTH : 0;
  return (
    <View accessible role="group" aria-label={`${caption} ${figure}`} style={styles.frame}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ key, fraction, color }, index) => {
            const startFraction = slices.slice(0, index).reduce((sum, slice) => sum + slice.fraction, 0);
            return (
              <Circle
                key={key}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={color}
                strokeWidth={THICKNESS}
                strokeDasharray={[Math.max(fraction * CIRCUMFERENCE - gapLength, 1), CIRCUMFERENCE]}
                strokeDashoffset={-startFraction * CIRCUMFERENCE}
              />
            );
          })}
        </Svg>
      </View>
      <AppText variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    padding: THICKNESS,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
