import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ParentColor } from '../../api/types';
import { createThemedStyles, parentColors, parentPalette, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

interface ColorPickerProps {
  value: ParentColor;
  onChange(color: ParentColor): void;
  /** The other parent's colour, which cannot be chosen. */
  takenColor?: ParentColor;
}

export function ColorPicker({ value, onChange, takenColor }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <AppText variant="label">Your colour</AppText>
      <View role="radiogroup" aria-label="Your colour" style={styles.grid}>
        {parentColors.map((color) => (
          <View key={color} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={color === value}
              label={
                color === takenColor
                  ? `${parentPalette[color].name}, your co-parent’s colour`
                  : parentPalette[color].name
              }
              disabled={color === takenColor}
              onPress={() => onChange(color)}
              style={[styles.ring, color === value && styles.selectedRing]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && <Icon name="checkmark" color="onDark" />}
                {color === takenColor && <Icon name="person" size={16} color="onDark" />}
              </View>
            </Touchable>
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '25%', alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.round },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 40,
    height: 40,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
