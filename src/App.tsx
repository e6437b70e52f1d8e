import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ReducedMotionContext, useSystemReducedMotion } from './hooks/useReducedMotion';
import { SessionContext, useSession, useSessionController } from './hooks/useSession';
import { RootNavigator } from './navigation/RootNavigator';
import type { SessionController } from './store/SessionController';
import { ColorsContext, darkColors, lightColors } from './theme';

function RestoredApp(): ReactElement | null {
  const session = useSessionController();
  const isRestored = useSession((state) => state.isRestored);
  const [restoreError, setRestoreError] = useState<unknown>();

  useEffect(() => {
    // iOS reports "inactive" under system dialogs, while the app is still on screen.
    session.setForeground(AppState.currentState !== 'background');
    session.restore().catch(setRestoreError).finally(hideSplashScreen);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state !== 'inactive' && session.setForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, [session]);

  if (restoreError) throw restoreError;
  return isRestored ? <RootNavigator /> : null;
}

export function App({ session }: { session: SessionController }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorsContext value={useColorScheme() === 'dark' ? darkColors : lightColors}>
          <ReducedMotionContext value={useSystemReducedMotion()}>
            <SessionContext value={session}>
              <StatusBar style="light" />
              <ErrorBoundary>
                <RestoredApp />
              </ErrorBoundary>
            </SessionContext>
          </ReducedMotionContext>
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
