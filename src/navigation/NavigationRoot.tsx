import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColors } from '../theme';

/** Each top-level navigator has its own container, so no navigation state passes from one to the next. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => {
    const base = colors.isDark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background, card: colors.card, primary: colors.primary },
    };
  }, [colors]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
