import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { useUnreadText } from './useUnreadText';

export function UnreadTile(): ReactElement {
  const navigation = useParentNavigation();
  const unreadText = useUnreadText();
  return (
    <Tile
      icon="chatbubbles"
      tone="info"
      title={`${unreadText ?? 'No'} unread`}
      detail="Messages"
      onPress={() => navigation.navigate('MessagesTab', { screen: 'Messages', pop: true })}
    />
  );
}
