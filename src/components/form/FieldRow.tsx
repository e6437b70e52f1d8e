import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <Row gap="sm" isFlexible isWrapping style={styles.body}>
        <AppText>{label}</AppText>
        <Row gap="sm" style={styles.value}>
          {children}
          {valueText ? <AppText variant="rowTitle">{valueText}</AppText> : null}
        </Row>
      </Row>
      {onPress && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return (
    <View style={errorText ? styles.invalid : null}>
      {onPress ? (
        <Touchable
          label={[label, valueText].filter(Boolean).join(', ')}
          onPress={() => onPress()}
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
  body: { justifyContent: 'space-between', rowGap: 0 },
  value: { flexShrink: 1, maxWidth: '100%' },
  invalid: { paddingBottom: spacing.md },
});
