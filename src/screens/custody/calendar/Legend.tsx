import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import type { CalendarDay } from '../../../domain/custody/calendarDays';
import { formatCount } from '../../../domain/text';
import { usePeople } from '../../../hooks/useFamily';
import { createThemedStyles, radii, spacing } from '../../../theme';

function Entry({ text, children }: { text: string; children: ReactElement }): ReactElement {
  return (
    <Row gap="sm" style={useStyles().entry}>
      {children}
      <AppText variant="detail" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}

/** Each parent's nights, and a key to whatever else these days show. A night in both homes counts as "split". */
export function Legend({ days }: { days: CalendarDay[] }): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const wholeNightOwners = days
    .filter(({ households }) => households.length <= 1)
    .map(({ households }) => households[0]?.parentId ?? null);
  const splitCount = days.length - wholeNightOwners.length;
  const hasSchedule = splitCount > 0 || wholeNightOwners.some((id) => id !== null);
  const parentIds = new Set([
    ...(hasSchedule ? people.parents.map(({ id }) => id) : []),
    ...wholeNightOwners.filter((id) => id !== null),
  ]);

  return (
    <Row isWrapping style={styles.legend}>
      {[...parentIds].map((id) => (
        <Entry
          key={id}
          text={`${people.getParent(id).label} ${formatCount(wholeNightOwners.filter((owner) => owner === id).length, 'night')}`}
        >
          <ParentAvatar parent={people.getParent(id)} size="small" />
        </Entry>
      ))}
      {splitCount > 0 && (
        <Entry text={`Children apart ${formatCount(splitCount, 'night')}`}>
          <View style={[styles.swatch, styles.split]} />
        </Entry>
      )}
      {wholeNightOwners.includes(null) && (
        <Entry text="No schedule">
          <View style={[styles.swatch, styles.unscheduled]} />
        </Entry>
      )}
      {days.some(({ proposedNights }) => proposedNights.length > 0) && (
        <Entry text="Proposed">
          <View style={[styles.swatch, styles.proposed]} />
        </Entry>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { rowGap: spacing.xs, padding: spacing.xs },
  entry: { maxWidth: '100%' },
  swatch: { width: 20, height: 16, borderRadius: radii.small },
  split: { borderTopWidth: 8, borderTopColor: colors.inputBorder, backgroundColor: colors.divider },
  unscheduled: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  proposed: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
