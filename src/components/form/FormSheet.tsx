import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { ConfirmSheet } from '../ConfirmSheet';
import { KeyboardScrollView } from '../KeyboardScrollView';
import { Sheet, SheetSubtitle } from '../Sheet';

interface FormSheetProps<TValues extends FieldValues> {
  title: string;
  subtitle?: string;
  control: Control<TValues>;
  /** Closes the sheet without asking, for an ending other than a submit, such as a deletion. */
  isFinished?: boolean;
  children: ReactNode;
}

/** The page sheet of a form. It closes after a successful submit, and asks before discarding changes. */
export function FormSheet<TValues extends FieldValues>({
  title,
  subtitle,
  control,
  isFinished,
  children,
}: FormSheetProps<TValues>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const shouldClose = isSubmitSuccessful || isFinished === true;

  usePreventRemove(isDirty && !shouldClose, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  // iOS presents the screen as a sheet below the status bar. Elsewhere it fills the window and draws that gap itself.
  return (
    <View style={[styles.backdrop, Platform.OS !== 'ios' && { paddingTop: insets.top + spacing.md }]}>
      <Sheet
        title={title}
        onClose={navigation.goBack}
        isDraggable={Platform.OS !== 'ios'}
        style={styles.sheet}
      >
        <KeyboardScrollView
          parentTop={insets.top + spacing.md}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
        >
          <SheetSubtitle text={subtitle} />
          {children}
        </KeyboardScrollView>
      </Sheet>
      <ConfirmSheet
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={async () => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: Platform.OS === 'ios' ? colors.background : colors.sheetBackdrop },
  sheet: { flex: 1 },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
}));
