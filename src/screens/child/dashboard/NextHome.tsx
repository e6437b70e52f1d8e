import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { House, Moon } from '../../../components/House';
import { Column, Row } from '../../../components/Layout';
import { formatSleeps, getHomeName } from '../../../domain/child/childText';
import type { Handover } from '../../../domain/custody/handovers';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { createThemedStyles, spacing } from '../../../theme';
import { useChildViewer } from '../childContext';

// More than a fortnight of moons is no longer something that a small child can count.
const MAX_MOON_COUNT = 14;

function getMoonSize(sleepCount: number): number {
  if (sleepCount <= 2) return 34;
  return sleepCount <= 3 ? 28 : 18;
}

function Moons({ sleepCount }: { sleepCount: number }): ReactElement {
  const styles = useStyles();
  if (sleepCount === 0) return <Emoji symbol="🎒" size={32} />;
  return (
    <Row testID="sleep-moons" aria-hidden gap="xs" isWrapping style={styles.moons}>
      {Array.from({ length: Math.min(sleepCount, MAX_MOON_COUNT) }, (_, index) => (
        <Moon key={index} size={getMoonSize(sleepCount)} />
      ))}
      {sleepCount > MAX_MOON_COUNT && <AppText color="onDarkHighlight">…</AppText>}
    </Row>
  );
}

export function NextHome({ handover, sleepCount }: { handover: Handover; sleepCount: number }): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const formatter = useFormatter();
  const { isOlder } = useChildViewer();
  const timeText = `${formatter.formatDate(handover.date)}, ${formatter.formatFamilyTime(handover)}`;
  return (
    <Row style={styles.strip}>
      <House size={isOlder ? 36 : 46} color={people.getParent(handover.toParentId).color} />
      <Row gap="sm" isFlexible isWrapping style={styles.countdown}>
        <Column gap="none" accessible style={styles.text}>
          <AppText variant={isOlder ? 'subhead' : 'body'} color="onDarkSecondary">
            {getHomeName(people, handover.toParentId)} house
          </AppText>
          <AppText variant={isOlder ? 'section' : 'heading'} color="onDark">
            {formatSleeps(sleepCount, isOlder)}
          </AppText>
          {isOlder && (
            <AppText variant="subhead" color="onDark">
              {[timeText, handover.location].filter(Boolean).join(' · ')}
            </AppText>
          )}
        </Column>
        {!isOlder && <Moons sleepCount={sleepCount} />}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, backgroundColor: colors.navy },
  countdown: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
  moons: { flexShrink: 1 },
}));
