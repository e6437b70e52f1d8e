import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ParentColor } from '../../../api/types';
import { House, Moon } from '../../../components/House';
import { spacing, touchTarget, useColors } from '../../../theme';

const MAX_HOUSE_SIZE = 172;
const MOON_SIZE = 40;
const stars = [
  ['38%', '16%'],
  ['50%', '42%'],
  ['96%', '88%'],
  ['22%', '84%'],
];

interface TonightPictureProps {
  /** Without one there is only the moon. */
  houseColor: ParentColor | undefined;
  /** The small house has no sky above it, which leaves that room to a long name. */
  isLarge: boolean;
}

/** The house under the night sky, in the lower right corner of the tonight card. */
export function TonightPicture({ houseColor, isLarge }: TonightPictureProps): ReactElement {
  const colors = useColors();
  const size = Math.min(MAX_HOUSE_SIZE, useWindowDimensions().width * (isLarge ? 0.44 : 0.28));
  if (!houseColor) {
    return (
      <View style={[styles.picture, styles.loneMoon]}>
        <Moon size={touchTarget.child} />
      </View>
    );
  }
  return (
    // The text may reach over the slope of the roof.
    <View style={[styles.picture, { marginLeft: -size * 0.3 - spacing.xl }]}>
      {isLarge && (
        <View style={styles.sky}>
          <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {stars.map(([x, y]) => (
              <Circle key={x} cx={x} cy={y} r={1.5} fill={colors.onDarkSecondary} />
            ))}
          </Svg>
          <Moon size={MOON_SIZE} />
        </View>
      )}
      <House size={size} color={houseColor} isOnColor />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a line of its own, it rises beside the read-aloud button.
  picture: {
    alignSelf: 'flex-end',
    marginTop: -touchTarget.child - spacing.xl,
    marginRight: spacing.md,
    pointerEvents: 'none',
  },
  loneMoon: { paddingRight: spacing.sm, paddingBottom: spacing.xl },
  sky: {
    position: 'absolute',
    top: -MOON_SIZE - spacing.md,
    width: '100%',
    height: 2 * MOON_SIZE,
    alignItems: 'flex-end',
    paddingRight: spacing.md,
  },
});
