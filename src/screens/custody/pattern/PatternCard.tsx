import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NightStrip } from '../../../components/calendar/NightStrip';
import { SelectionMark } from '../../../components/form/OptionRow';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import type { PatternDefinition } from '../../../domain/custody/getPatternOwner';
import {
  getPatternShare,
  listPreviewOwners,
  patternNames,
  type PatternType,
} from '../../../domain/custody/patternPresets';
import { usePeople } from '../../../hooks/useFamily';
import { createThemedStyles, radii, spacing } from '../../../theme';

const summaries: Record<PatternType, string> = {
  alt_week: '1 handover a week',
  '2-2-3': 'Never more than 3 nights apart',
  '2-2-5-5': 'Same weekdays every week',
  custom: 'Tap out 7 to 28 nights',
  '3-4-4-3': 'Half the week each',
  '4-3': 'The same every week',
  alt_weekends: 'From Friday',
  monthly_weekends: 'Like 1st, 3rd and 5th',
};

interface PatternCardProps {
  type: PatternType;
  definition: PatternDefinition;
  isSelected: boolean;
  hasShare: boolean;
  onSelect(): void;
  /** The pattern's own options. */
  children?: ReactNode;
}

export function PatternCard({
  type,
  definition,
  isSelected,
  hasShare,
  onSelect,
  children,
}: PatternCardProps): ReactElement {
  const styles = useStyles();
  const { me, coParent } = usePeople();
  const myShare = hasShare ? getPatternShare(definition, me.id) : undefined;
  const shareText =
    myShare === undefined ? '' : `You ${myShare}% · ${coParent.displayName} ${100 - myShare}%`;
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={patternNames[type]}
        accessibilityHint={`${summaries[type]}. ${shareText}`}
        onPress={onSelect}
        style={styles.body}
      >
        <Row>
          <View style={styles.titles}>
            <AppText variant="rowTitle">{patternNames[type]}</AppText>
            <AppText variant="detail" color="textSecondary">
              {summaries[type]}
            </AppText>
          </View>
          <SelectionMark role="radio" isSelected={isSelected} />
        </Row>
        {type !== 'custom' && <NightStrip parentIds={listPreviewOwners(definition)} />}
        {hasShare && (
          <AppText variant="detail" color="textSecondary">
            {shareText}
          </AppText>
        )}
      </Touchable>
      {children ? <View style={styles.options}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  selected: { borderColor: colors.primary },
  body: { padding: spacing.md, gap: spacing.sm },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
