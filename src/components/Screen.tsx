import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { FamilyContext } from '../hooks/useFamily';
import { createThemedStyles, spacing, useIsLargeText } from '../theme';
import { KeyboardScrollView } from './KeyboardScrollView';
import { SyncNotices } from './SyncNotices';

/** How far a scrolling header's colour extends above the content. */
export const OVERSCROLL_HEIGHT = 1000;

/** The status bar's backdrop and the sync notices. A screen with a virtualized list uses it directly. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFamily = useContext(FamilyContext) !== null;
  return (
    <View style={styles.frame}>
      <View style={[styles.statusBar, { paddingTop: insets.top }]}>{hasFamily && <SyncNotices />}</View>
      {children}
    </View>
  );
}

/** The gutter, the gap between cards, and room for the tab bar. */
export function useContentStyle(): StyleProp<ViewStyle> {
  return [useStyles().content, { paddingBottom: useBottomInset() + spacing.xxl }];
}

interface ScreenProps {
  header: ReactNode;
  /** For a tall header, which would otherwise crowd a small phone. With large text every header scrolls. */
  isHeaderScrolling?: boolean;
  children: ReactNode;
}

export function Screen({ header, isHeaderScrolling, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const isHeaderFixed = !useIsLargeText() && !isHeaderScrolling;
  return (
    <ScreenFrame>
      {isHeaderFixed && header}
      <KeyboardScrollView>
        {!isHeaderFixed && <View style={styles.overscroll} />}
        {!isHeaderFixed && header}
        <View style={contentStyle}>{children}</View>
      </KeyboardScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header[0] },
  // iOS shows what is above the content when it is pulled down.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header[0],
  },
  content: { padding: spacing.lg, gap: spacing.md },
}));
