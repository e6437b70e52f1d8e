import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { House, Moon } from '../../components/House';
import { createThemedStyles, parentColors, radii, spacing, useColors } from '../../theme';

const stars = [
  ['10%', 44],
  ['31%', 14],
  ['53%', 56],
  ['67%', 10],
  ['39%', 84],
  ['91%', 90],
] as const;

// Below this height the full picture would push "Create an account" off the screen.
const MIN_FULL_HEIGHT = 700;
const COMPACT_SCALE = 0.6;

/** The name and the mark: two lit houses under one night sky, with a path between their doors. */
export function NightScene(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height - insets.top - insets.bottom < MIN_FULL_HEIGHT;
  const scale = isCompact ? COMPACT_SCALE : 1;
  const haloSize = 156 * scale;
  return (
    <LinearGradient
      colors={colors.nightSky}
      style={[styles.sky, { paddingTop: insets.top + spacing.xxxl * scale }]}
    >
      <View style={styles.brand}>
        <AppText role="heading" variant="figure" color="onDark" maxFontSizeMultiplier={1.3}>
          Twinporch
        </AppText>
        <AppText variant="section" color="onDarkSecondary" maxFontSizeMultiplier={1.3} style={styles.tagline}>
          Two homes. One plan.
        </AppText>
      </View>
      <View aria-hidden style={[styles.scene, { height: 190 * scale }]}>
        <Svg width="100%" height={100} style={StyleSheet.absoluteFill}>
          {stars.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y * scale} r={1.3} fill={colors.onDarkSecondary} />
          ))}
        </Svg>
        <View style={styles.moon}>
          <Moon size={40 * scale} />
        </View>
        {parentColors.slice(0, 2).map((color) => (
          <View key={color} style={styles.plot}>
            <View style={[styles.halo, { width: haloSize, height: haloSize, bottom: -32 * scale }]} />
            <View>
              <House size={128 * scale} color={color} />
            </View>
          </View>
        ))}
      </View>
      <View style={{ marginTop: -7 * scale }}>
        <Svg aria-hidden width="100%" height={56 * scale} viewBox="0 0 390 56" preserveAspectRatio="none">
          <Path d="M0 8Q195-6 390 8V56H0z" fill={colors.nightGround} />
          <Path
            d="M80 14Q175 54 272 16"
            fill="none"
            stroke={colors.onDarkHighlight}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="1.5 11"
          />
        </Svg>
      </View>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sky: { flexGrow: 1, justifyContent: 'space-between', backgroundColor: colors.nightSky[0] },
  brand: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  tagline: { fontWeight: '400' },
  scene: { flexDirection: 'row', alignItems: 'flex-end' },
  moon: { position: 'absolute', top: 0, right: '13%' },
  plot: { flex: 1, alignItems: 'center' },
  halo: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.warmGlow },
}));
