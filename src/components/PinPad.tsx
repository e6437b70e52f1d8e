import { useRef, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { playHaptic } from '../services/haptics';
import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const PIN_LENGTH = 4;
const KEY_SIZE = 68;
const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];

interface PinPadProps {
  prompt: string;
  errorText?: string;
  isDisabled?: boolean;
  /** Called with 4 digits. The pad then clears, and shakes unless the result is true. */
  onSubmit(pin: string): Promise<boolean>;
}

export function PinPad({ prompt, errorText, isDisabled, onSubmit }: PinPadProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  // A ref, so that two taps before the next render both count.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  useAnnouncement(errorText);

  function setDigits(text: string): void {
    digits.current = text;
    setDigitCount(text.length);
  }

  function showRejection(): void {
    playHaptic('error');
    if (isMotionReduced) return;
    const moves = SHAKE_OFFSETS.map((toValue) =>
      Animated.timing(translateX, { toValue, duration: 50, useNativeDriver: true }),
    );
    Animated.sequence(moves).start();
  }

  async function addDigit(digit: string): Promise<void> {
    if (digits.current.length === PIN_LENGTH) return;
    playHaptic('tap');
    setDigits(digits.current + digit);
    if (digits.current.length < PIN_LENGTH) return;
    if (!(await onSubmit(digits.current))) showRejection();
    setDigits('');
  }

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      label={digit}
      disabled={isDisabled}
      onPress={() => void addDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <Column style={styles.pad}>
      <AppText variant="section" isCentered>
        {prompt}
      </AppText>
      <Animated.View
        accessible
        role="img"
        aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
        style={[styles.dots, { transform: [{ translateX }] }]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </Animated.View>
      <AppText aria-live="polite" variant="label" color="danger" isCentered style={styles.error}>
        {errorText}
      </AppText>
      {['123', '456', '789'].map((row) => (
        <Row key={row} gap="xl">
          {[...row].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="xl">
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          label="Delete digit"
          disabled={digitCount === 0 || digitCount === PIN_LENGTH}
          onPress={() => setDigits(digits.current.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={28} color="text" />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: { alignItems: 'center' },
  dots: { flexDirection: 'row', gap: spacing.lg },
  dot: { width: 16, height: 16, borderRadius: radii.round, borderWidth: 2, borderColor: colors.inputBorder },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  error: { minHeight: spacing.xl },
  key: { width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: radii.round, backgroundColor: colors.card, boxShadow: colors.shadow },
}));
