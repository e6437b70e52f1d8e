import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, spacing, touchTarget } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<TValue> {
  value: TValue;
  label: string;
  emoji?: string;
}

interface PillProps {
  option: Omit<Option<unknown>, 'value'>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isOnHeader?: boolean;
  onPress(): void;
}

export function Pill({ option, role, isSelected, isOnHeader, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  const headerLook = isSelected
    ? ({ surface: styles.headerSelected, color: 'onAccent' } as const)
    : ({ surface: styles.header, color: 'onDark' } as const);
  const pageLook = isSelected
    ? ({ surface: styles.pageSelected, color: 'onPrimary' } as const)
    : ({ surface: styles.page, color: 'primary' } as const);
  const { surface, color } = isOnHeader ? headerLook : pageLook;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={option.label}
      onPress={onPress}
      style={[styles.target, isOnHeader && styles.headerTarget]}
    >
      <View style={[styles.pill, surface]}>
        <AppText variant="detailStrong" color={color} numberOfLines={isOnHeader ? 1 : undefined}>
          {option.emoji ? `${option.emoji} ${option.label}` : option.label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface PillGroupProps<TValue> {
  label: string;
  options: readonly Option<TValue>[];
  value: TValue;
  onChange(value: TValue): void;
  /** On a header the pills scroll sideways; on a page they wrap. */
  isOnHeader?: boolean;
}

/** One choice out of a few. */
export function PillGroup<TValue>({
  label,
  options,
  value,
  onChange,
  isOnHeader,
}: PillGroupProps<TValue>): ReactElement {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isOnHeader && styles.wrapping]}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          option={option}
          isSelected={option.value === value}
          isOnHeader={isOnHeader}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return isOnHeader ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const useStyles = createThemedStyles((colors) => ({
  // It takes the header's gutters, so the pills scroll to the edge of the screen.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  target: {
    minHeight: touchTarget.parent,
    minWidth: touchTarget.parent,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  headerTarget: { maxWidth: 280 },
  pill: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: touchTarget.parent / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { backgroundColor: colors.glass },
  headerSelected: { backgroundColor: colors.onDark },
  page: { backgroundColor: colors.selected },
  pageSelected: { backgroundColor: colors.primary },
}));
