import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { isInRange } from '../../../domain/calendarDate';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useShownRange, type CalendarStore } from './calendarStore';

/** It floats above the tab bar, so nothing moves when it appears. */
export function TodayButton({ store }: { store: CalendarStore }): ReactElement | null {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  // Deferred, so that mounting the button does not delay the new page.
  const isTodayShown = useDeferredValue(isInRange(useFormatter().today, useShownRange(store)));
  if (isTodayShown) return null;
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.sm }]}>
      <Button
        title="Today"
        label="Back to today"
        variant="accent"
        isCompact
        onPress={() => store.setState({ chosenDate: null })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.control,
    boxShadow: `0 4px 12px ${colors.scrim}`,
  },
}));
