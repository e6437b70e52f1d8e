import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { createThemedStyles, spacing } from '../../../theme';
import { ViewerButton } from './ViewerButton';

interface ViewerFrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** The dark, full-screen surround of an image. */
export function ViewerFrame({ title, subtitle, actions, onClose, children }: ViewerFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photo viewer" onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row style={styles.bar}>
            <ViewerButton icon="close" label="Close" onPress={onClose} />
            <Column gap="none" isFlexible>
              <AppText role="heading" variant="rowTitle" color="onDark" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="detail" color="onDarkSecondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            {actions}
          </Row>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.nightSky[0] },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
