import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useSyncState } from '../../hooks/useFamily';
import { spacing, useColors } from '../../theme';
import { ChildContext } from './childContext';
import { ExitButton } from './mode/ExitButton';

interface ChildFrameProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  children: ReactNode;
}

/**
 * The page of every child screen. It replaces `Screen`, whose notices can show what a parent typed.
 * The header does not scroll, so its text grows less than the content's.
 */
export function ChildFrame({ title, subtitle, leading, children }: ChildFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useSyncState((state) => state.isOnline);
  const backgroundColor = useContext(ChildContext)?.isOlder ? colors.background : colors.childBackground;
  return (
    <View style={[styles.page, { paddingTop: insets.top, backgroundColor }]}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <Row style={styles.header}>
        {leading}
        <Column gap="none" isFlexible>
          <AppText role="heading" variant="childTitle" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="subhead" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <ExitButton />
      </Row>
      {!isOnline && (
        <Row aria-live="polite" gap="sm" style={styles.offline}>
          <Icon name="cloud-offline-outline" size={18} />
          <AppText variant="label" color="textSecondary">
            No internet. Your ticks are saved for later.
          </AppText>
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  offline: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
