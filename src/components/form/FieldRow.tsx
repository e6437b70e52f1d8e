import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';

export interface FieldRowProps {
  icon: IconName;
  label: string;
  errorText?: string;
}

interface Props extends FieldRowProps {
  valueText?: string;
  onPress?(): void;
  /** A control, or a picture before `valueText`. */
  children?: ReactNode;
}

/** A form row for a `RowGroup`: icon and label, then the value. With large text the value wraps below. */
export function FieldRow({ icon, label, errorText, valueText, onPress, children }: Props): ReactElement {
  const content = (
    <>
      <Icon name={icon} />
      <View style={styles.body}>
        <AppText style={styles.label}>{label}</AppText>
        <Row gap="sm" style={styles.value}>
          {children}
          {valueText ? (
            <AppText variant="rowTitle" style={styles.valueText}>
              {valueText}
            </AppText>
          ) : null}
        </Row>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <View style={errorText ? styles.invalid : null}>
      {onPress ? (
        <Touchable
          label={[label, valueText].filter(Boolean).join(', ')}
          onPress={() => {
            // The keyboard of a text field would cover the picker that opens.
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldError text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { paddingVertical: spacing.xs },
  value: { flexShrink: 1, maxWidth: '100%', marginLeft: 'auto' },
  valueText: { paddingVertical: spacing.xs, textAlign: 'right' },
  invalid: { paddingBottom: spacing.md },
});
