import type { NavigatorScreenParams } from '@react-navigation/native';
import { useEffect } from 'react';
import type { NotificationTarget } from '../domain/notifications/types';
import { useServices } from '../hooks/useSession';
import type { TabParamList } from './types';
import { useParentNavigation } from './useParentNavigation';

function getDestination({ screen, ...params }: NotificationTarget): NavigatorScreenParams<TabParamList> {
  if (screen === 'Messages') return { screen: 'MessagesTab', params: { screen, pop: true } };
  // `initial: false` keeps Home beneath the item, so Back has somewhere to go.
  return { screen: 'HomeTab', params: { screen, params, initial: false } as TabParamList['HomeTab'] };
}

/** Only the parents' tabs call this, so a tap does nothing in child mode. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useParentNavigation();
  useEffect(
    () =>
      notifications.subscribeToTaps((target) =>
        navigation.navigate('Tabs', getDestination(target), { pop: true }),
      ),
    [notifications, navigation],
  );
}
