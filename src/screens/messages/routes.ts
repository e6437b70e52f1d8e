import type { AreaRoutes } from '../../navigation/types';
import { EditMessageScreen } from './EditMessageScreen';
import { MessageDayScreen } from './MessageDayScreen';
import { MessageSearchScreen } from './MessageSearchScreen';
import { MessageVersionsScreen } from './MessageVersionsScreen';

export type MessageParams = {
  MessageSearch: undefined;
  MessageDay: { messageId: string; sentAt: string };
  MessageVersions: { messageId: string };
  EditMessage: { messageId: string };
};

export const messageRoutes: AreaRoutes = {
  details: {
    MessageSearch: MessageSearchScreen,
    MessageDay: MessageDayScreen,
    MessageVersions: MessageVersionsScreen,
  },
  sheets: { EditMessage: EditMessageScreen },
};
