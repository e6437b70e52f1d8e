import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, radii, spacing, useColors } from '../theme';
import type { TabParamList } from './types';

const tabs = {
  HomeTab: { title: 'Home', icon: 'home' },
  CalendarTab: { title: 'Calendar', icon: 'calendar' },
  MessagesTab: { title: 'Messages', icon: 'chatbubbles' },
  ExpensesTab: { title: 'Expenses', icon: 'wallet' },
  FamilyTab: { title: 'Family', icon: 'people' },
} as const satisfies Record<keyof TabParamList, unknown>;

/** It floats over the screens, which leave room for it with `useBottomInset`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {Platform.OS === 'ios' && (
        <BlurView
          intensity={100}
          tint={colors.isDark ? 'systemChromeMaterialDark' : 'systemChromeMaterialLight'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {state.routes.map((route, index) => {
        const { title, icon } = tabs[route.name as keyof TabParamList];
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        const badge = descriptors[route.key]?.options.tabBarBadge;

        // A tab's stack listens to tabPress and returns to its first screen.
        function openTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            label={badge ? `${title}, ${badge} unread` : title}
            onPress={openTab}
            style={styles.tab}
          >
            <View style={[styles.iconSquare, isActive && styles.activeSquare]}>
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              {badge ? (
                <AppText
                  variant="captionStrong"
                  color="onDark"
                  isCentered
                  maxFontSizeMultiplier={1}
                  numberOfLines={1}
                  style={styles.badge}
                >
                  {badge}
                </AppText>
              ) : null}
            </View>
            <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: Platform.OS === 'ios' ? colors.transparent : colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  iconSquare: {
    width: 48,
    height: 32,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeSquare: { backgroundColor: colors.selected },
  badge: {
    position: 'absolute',
    top: -2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: colors.dangerSolid,
  },
}));
