import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, radii, spacing, typography, useColors } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  icon?: IconName;
  hint?: string;
  errorText?: string;
  /** Masks the text, with a button that reveals it. */
  isSecret?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  errorText,
  isSecret,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, errorText ? styles.invalid : null]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError text={errorText} />
      {hint && !errorText ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.tones.danger.text, boxShadow: `0 0 0 1px ${colors.tones.danger.text}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
}));
