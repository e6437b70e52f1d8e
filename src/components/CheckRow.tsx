import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useAction } from '../hooks/useAction';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { playHaptic } from '../services/haptics';
import { spacing, touchTarget, useColors } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './form/FieldError';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { SyncBadge } from './SyncBadge';

const sizes = {
  regular: { diameter: 28, variant: 'rowTitle' },
  large: { diameter: 42, variant: 'childBody' },
} as const;

export interface CheckRowProps {
  text: string;
  isChecked: boolean;
  onChange(isChecked: boolean): Promise<void>;
  size?: keyof typeof sizes;
  emoji?: string;
  /** Shows "Waiting to sync" while this record has a queued edit. */
  recordId?: string;
  /** Below the text. */
  children?: ReactNode;
}

/** A packing item or a routine step. The whole row is the checkbox. */
export function CheckRow({
  text,
  isChecked,
  onChange,
  size = 'regular',
  emoji,
  recordId,
  children,
}: CheckRowProps): ReactElement {
  const colors = useColors();
  const { diameter, variant } = sizes[size];
  const toggle = useAction(() => {
    playHaptic('tap');
    return onChange(!isChecked);
  });
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={text}
      aria-checked={isChecked}
      useBuiltInState={false}
      isChecked={isChecked}
      onPress={() => void toggle.run()}
      size={diameter}
      bounceEffectIn={useReducedMotion() ? 1 : undefined}
      fillColor={colors.successSolid}
      innerIconStyle={[styles.ring, !isChecked && { borderColor: colors.inputBorder }]}
      iconComponent={isChecked && <Icon name="checkmark" size={diameter * 0.62} color="onDark" />}
      style={styles.row}
      textComponent={
        <Row isFlexible>
          <Column gap="none" isFlexible>
            <AppText variant={variant} color={isChecked ? 'textSecondary' : 'text'}>
              {text}
            </AppText>
            {children}
            {recordId ? <SyncBadge recordId={recordId} /> : null}
            <FieldError text={toggle.errorText} />
          </Column>
          {emoji ? <IconTile emoji={emoji} /> : null}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchTarget.child, gap: spacing.md, paddingVertical: spacing.xs },
  ring: { borderWidth: 2.5 },
});
