import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { describeCurrentHome, getHomeName, NO_SCHEDULE_HINT } from '../../../domain/child/childText';
import type { CustodyStatus } from '../../../domain/custody/custodyStatus';
import { usePeople } from '../../../hooks/useFamily';
import { getParentGradient, radii, spacing, useColors } from '../../../theme';
import { useChildViewer } from '../childContext';
import { NextHome } from './NextHome';
import { ReadAloudButton } from './ReadAloudButton';
import { TonightPicture } from './TonightPicture';

// A longer name is set smaller, so that it fits on a line of a narrow phone.
const MAX_LARGE_NAME_LENGTH = 7;
// The large name then equals the smaller one at 200 %.
const MAX_LARGE_NAME_SCALE = 1.4;

interface HomeTextProps {
  status: CustodyStatus;
  homeName: string;
  isLarge: boolean;
}

function HomeText({ status, homeName, isLarge }: HomeTextProps): ReactElement {
  const { isOlder } = useChildViewer();
  const currentHomeText = describeCurrentHome(status, usePeople());
  return (
    <Column gap="sm" accessible>
      {currentHomeText && (
        <AppText variant="rowTitle" color="onDark">
          {currentHomeText}
        </AppText>
      )}
      <AppText role="heading" color="onDark" variant={isOlder ? 'rowTitle' : 'childBody'}>
        Tonight you’re at{'\n'}
        {isLarge ? (
          <AppText variant="figure" color="onDark" maxFontSizeMultiplier={MAX_LARGE_NAME_SCALE}>
            {homeName}
            {'\n'}house
          </AppText>
        ) : (
          <AppText variant="childTitle" color="onDark">
            {homeName} house
          </AppText>
        )}
      </AppText>
    </Column>
  );
}

function NoScheduleText(): ReactElement {
  return (
    <Column gap="none" accessible>
      <AppText role="heading" variant="childTitle" color="onDark">
        No schedule
      </AppText>
      <AppText variant="childBody" color="onDark">
        {NO_SCHEDULE_HINT}
      </AppText>
    </Column>
  );
}

interface TonightHeroProps {
  status: CustodyStatus;
  spokenText: string;
}

/** Where the child sleeps tonight, in that parent's colour, and when that next changes. */
export function TonightHero({ status, spokenText }: TonightHeroProps): ReactElement {
  const colors = useColors();
  const people = usePeople();
  const { isOlder } = useChildViewer();
  const parent = status.tonightParentId ? people.getParent(status.tonightParentId) : undefined;
  const homeName = parent && getHomeName(people, parent.id);
  const isLarge = !isOlder && homeName !== undefined && homeName.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <View style={[styles.card, isOlder && styles.calmCard]}>
      <LinearGradient
        testID="tonight-sky"
        colors={parent ? getParentGradient(parent.color) : colors.nightSky}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.sky}
      >
        <Column style={styles.content}>
          {homeName ? <HomeText status={status} homeName={homeName} isLarge={isLarge} /> : <NoScheduleText />}
          <ReadAloudButton label="Read my day aloud" text={spokenText} surface="color" />
        </Column>
        <TonightPicture houseColor={parent?.color} isLarge={isLarge} />
      </LinearGradient>
      {status.nextHandover && <NextHome handover={status.nextHandover} sleepCount={status.sleepCount ?? 0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.childCard, overflow: 'hidden' },
  calmCard: { borderRadius: radii.card },
  // Where the text leaves no room beside it, the picture wraps below it.
  sky: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: { flexGrow: 1, flexShrink: 1, padding: spacing.xl },
});
