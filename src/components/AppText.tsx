import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useColors, type Colors, type TextVariant, type ToneName } from '../theme';

type TextColorName =
  | 'text'
  | 'textSecondary'
  | 'primary'
  | 'onPrimary'
  | 'link'
  | 'onDark'
  | 'onDarkSecondary'
  | 'onDarkHighlight'
  | 'onAccent';

/** A colour token, or a tone's text colour. */
export type ForegroundColor = TextColorName | ToneName;

export function getForegroundColor(colors: Colors, name: ForegroundColor): string {
  return name in colors.tones ? colors.tones[name as ToneName].text : colors[name as TextColorName];
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        variantStyles[variant],
        { color: getForegroundColor(colors, color) },
        styles.text,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
