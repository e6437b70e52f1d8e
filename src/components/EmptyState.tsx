import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, parentColors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { House } from './House';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  text: string;
  action?: Pick<ButtonProps, 'title' | 'onPress' | 'isBusy'>;
}

/** The two houses with the module's icon between them, one sentence and one call to action. */
export function EmptyState({ icon, text, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <House size={64} color={parentColors[0]} />
        <View style={styles.disc}>
          <Icon name={icon} size={28} color="primary" />
        </View>
        <House size={64} color={parentColors[1]} />
      </View>
      <AppText color="textSecondary" isCentered>
        {text}
      </AppText>
      {action && <Button {...action} isCompact />}
    </View>
  );
}

/** A request that failed, with a retry. */
export function ErrorState({ text, onRetry }: { text: string; onRetry(): void }): ReactElement {
  return (
    <EmptyState icon="cloud-offline-outline" text={text} action={{ title: 'Try again', onPress: onRetry }} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.divider,
  },
  disc: {
    width: 56,
    height: 56,
    marginBottom: spacing.xxl,
    borderRadius: radii.round,
    backgroundColor: colors.selected,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
