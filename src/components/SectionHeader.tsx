import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTarget } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { title: string; label?: string; onPress(): void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {action && (
        <Touchable
          label={action.label ?? action.title}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="label" color="link">
            {action.title}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: touchTarget.parent,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  action: {
    minHeight: touchTarget.parent,
    minWidth: touchTarget.parent,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
