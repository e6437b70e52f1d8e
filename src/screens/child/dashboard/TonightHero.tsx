import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { House, Moon } from '../../../components/House';
import { Column } from '../../../components/Layout';
import { describeCurrentHome, getHomeName, NO_SCHEDULE_HINT } from '../../../domain/child/childText';
import type { CustodyStatus } from '../../../domain/custody/custodyStatus';
import { usePeople } from '../../../hooks/useFamily';
import { getParentGradient, radii, spacing, typography, useColors } from '../../../theme';
import { useChildViewer } from '../childContext';
import { NextHome } from './NextHome';
import { ReadAloudButton } from './ReadAloudButton';

const MAX_HOUSE_SIZE = 172;
// The mean width of a letter of the large text, and the share of the window that the house leaves to it.
const LETTER_WIDTH = typography.figure.fontSize * 0.6;
const TEXT_WIDTH_SHARE = 0.48;
const MAX_FONT_SCALE = 1.3;
const stars = [
  ['66%', '6%'],
  ['73%', '33%'],
  ['94%', '42%'],
  ['52%', '70%'],
  ['38%', '82%'],
];

/** Where the child sleeps tonight, in that parent's colour, and when that next changes. */
export function TonightHero({
  status,
  spokenText,
}: {
  status: CustodyStatus;
  spokenText: string;
}): ReactElement {
  const colors = useColors();
  const people = usePeople();
  const { isOlder } = useChildViewer();
  const { width, fontScale } = useWindowDimensions();
  const parent = status.tonightParentId ? people.getParent(status.tonightParentId) : undefined;
  const homeName = parent ? getHomeName(people, parent.id) : '';
  const currentHomeText = describeCurrentHome(status, people);
  const nameWidth = homeName.length * LETTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const isCompact = isOlder || nameWidth > width * TEXT_WIDTH_SHARE;
  const houseSize = Math.min(MAX_HOUSE_SIZE, width * (isCompact ? 0.27 : 0.44));
  // The large text may reach over the slope of the roof.
  const textInset = isCompact ? houseSize + spacing.md : houseSize * 0.8;

  return (
    <View style={[styles.card, isOlder && styles.calmCard]}>
      <LinearGradient
        testID="tonight-sky"
        colors={parent ? getParentGradient(parent.color) : colors.nightSky}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[styles.sky, !isOlder && styles.tallSky]}
      >
        {!isOlder && (
          <>
            <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
              {stars.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={1.5} fill={colors.onDarkSecondary} />
              ))}
            </Svg>
            <View style={styles.moon}>
              <Moon size={40} />
            </View>
          </>
        )}
        {parent && (
          <View style={styles.house}>
            <House size={houseSize} color={parent.color} isOnColor />
          </View>
        )}
        <Column style={[styles.content, { paddingRight: parent ? textInset : spacing.xxxl * 2 }]}>
          <Column gap="none" accessible>
            {currentHomeText && (
              <AppText variant="rowTitle" color="onDark" style={styles.currentHome}>
                {currentHomeText}
              </AppText>
            )}
            {parent ? (
              <AppText
                role="heading"
                color="onDark"
                variant={isOlder ? 'rowTitle' : 'childBody'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                Tonight you’re at{'\n'}
                <AppText
                  variant={isCompact ? 'childTitle' : 'figure'}
                  color="onDark"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {homeName} house
                </AppText>
              </AppText>
            ) : (
              <>
                <AppText role="heading" variant="childTitle" color="onDark">
                  No schedule
                </AppText>
                <AppText variant="childBody" color="onDark">
                  {NO_SCHEDULE_HINT}
                </AppText>
              </>
            )}
          </Column>
          <ReadAloudButton label="Read my day aloud" text={spokenText} surface="color" />
        </Column>
      </LinearGradient>
      {status.nextHandover && <NextHome handover={status.nextHandover} sleepCount={status.sleepCount ?? 0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.childCard, overflow: 'hidden' },
  calmCard: { borderRadius: radii.card },
  sky: { overflow: 'hidden' },
  tallSky: { minHeight: 224 },
  content: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xl },
  currentHome: { marginBottom: spacing.sm },
  moon: { position: 'absolute', top: spacing.xl, right: spacing.xxl },
  house: { position: 'absolute', right: spacing.md, bottom: 0 },
});
