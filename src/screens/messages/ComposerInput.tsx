import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { NO_BREAK_SPACE } from '../../domain/text';
import { createThemedStyles, radii, spacing, touchTarget, typography, useIsLargeText } from '../../theme';

const MAX_LINE_COUNT = 5;
/** More lines of large text would push Send under the keyboard. */
const MAX_LARGE_LINE_COUNT = 2;

interface ComposerInputProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(text: string): void;
}

/**
 * It grows with its text: a hidden copy sets the height, and the input fills it. That copy also draws the placeholder,
 * because a multiline input would wrap a long one.
 */
export function ComposerInput({ label, placeholder, value, onChange }: ComposerInputProps): ReactElement {
  const styles = useStyles();
  const maxLineCount = useIsLargeText() ? MAX_LARGE_LINE_COUNT : MAX_LINE_COUNT;
  return (
    <View style={styles.box}>
      {value === '' ? (
        <AppText aria-hidden color="textSecondary" numberOfLines={1} style={styles.text}>
          {placeholder}
        </AppText>
      ) : (
        <AppText aria-hidden numberOfLines={maxLineCount} style={[styles.text, styles.sizer]}>
          {/* The space gives an empty last line its height. */}
          {value + NO_BREAK_SPACE}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        multiline
        value={value}
        onChangeText={onChange}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { flex: 1, borderRadius: radii.hero, backgroundColor: colors.background },
  text: {
    ...typography.body,
    paddingHorizontal: spacing.lg,
    paddingVertical: (touchTarget.parent - typography.body.lineHeight) / 2,
  },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.hero,
    color: colors.text,
    textAlignVertical: 'top',
  },
}));
