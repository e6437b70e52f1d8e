import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Emoji } from '../Emoji';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

interface EmojiPickerProps {
  label: string;
  /** Each emoji with its name for screen readers. */
  namesByEmoji: Record<string, string>;
  value: string;
  onChange(emoji: string): void;
}

export function EmojiPicker({ label, namesByEmoji, value, onChange }: EmojiPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.entries(namesByEmoji).map(([emoji, name]) => (
          <Touchable
            key={emoji}
            role="radio"
            aria-checked={emoji === value}
            label={name}
            onPress={() => onChange(emoji)}
            style={styles.cell}
          >
            <View style={[styles.tile, emoji === value && styles.selected]}>
              <Emoji symbol={emoji} size={26} />
            </View>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '16.66%', padding: spacing.xs },
  tile: {
    height: 50,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selected },
}));
