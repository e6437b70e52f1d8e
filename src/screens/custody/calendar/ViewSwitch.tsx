import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radii, spacing, touchTarget } from '../../../theme';
import type { CalendarView } from './calendarStore';

const viewOptions = [
  { view: 'month', label: 'Month' },
  { view: 'week', label: 'Week' },
] as const;

interface ViewSwitchProps {
  value: CalendarView;
  onChange(view: CalendarView): void;
}

/** Both choices share one track, which sets them apart from the child filter beside them. */
export function ViewSwitch({ value, onChange }: ViewSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="View" style={styles.group}>
      <View style={styles.track} />
      {viewOptions.map(({ view, label }) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          label={label}
          onPress={() => onChange(view)}
          style={styles.segment}
        >
          {view === value && <View style={[styles.track, styles.thumb]} />}
          <AppText variant="detailStrong" color={view === value ? 'onAccent' : 'onDark'}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.round,
    backgroundColor: colors.glass,
  },
  thumb: { backgroundColor: colors.onDark },
  segment: {
    minHeight: touchTarget.parent,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    justifyContent: 'center',
  },
}));
